import { ProblemError, problemSchema } from '@trm/domain/errors';
import { MEDIA_TYPES, type ExportFormat } from '@trm/domain/exports/formats';
import { UnreachableError, type ApiClient, type QueryParameters } from '@trm/sync/api-client';

export interface ExportFile {
  name: string;
  mediaType: string;
  content: ArrayBuffer;
}

interface ExportRequest {
  path: string;
  query?: QueryParameters;
  format: ExportFormat;
  signal: AbortSignal;
}

/** Resolves only once the whole file has arrived. Rejects with a `ProblemError` or an `UnreachableError`. */
export async function fetchExport(api: ApiClient, { path, query, format, signal }: ExportRequest): Promise<ExportFile> {
  try {
    const response = await fetch(api.buildUrl(path, { ...query, format }), { headers: api.getAuthHeaders(), signal });
    if (!response.ok) {
      const problem = problemSchema.parse(await response.json());
      throw new ProblemError(problem.status, problem.code, problem.detail);
    }
    const name = /^attachment; filename="([\w.-]+)"$/.exec(response.headers.get('content-disposition') ?? '')?.[1];
    // A Wi-Fi login page also has status 200.
    if (!name) throw new Error('The response has no Content-Disposition file name');
    return { name, mediaType: MEDIA_TYPES[format], content: await response.arrayBuffer() };
  } catch (error) {
    throw error instanceof ProblemError ? error : new UnreachableError({ cause: error });
  }
}
