import { ProblemError, problemSchema } from '@trm/domain/errors';
import { IDEMPOTENCY_KEY_HEADER } from '@trm/domain/sync/changes';
import type { z } from 'zod';

const DEFAULT_TIMEOUT_MS = 30_000;

/** No response arrived, or it was not this server's, such as a Wi-Fi login page. The request may have been applied. */
export class UnreachableError extends Error {
  constructor(options?: ErrorOptions) {
    super('Can’t reach the server. Check the connection and try again.', options);
  }
}

export interface FetchOptions {
  method: string;
  headers: Record<string, string>;
  body: string | FormData | undefined;
  signal: AbortSignal;
}

export type Fetch = (url: string, options: FetchOptions) => Promise<Response>;

export type QueryParameters = Record<string, string | number | boolean | readonly string[] | null | undefined>;

export interface ApiRequest<Body> {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  query?: QueryParameters;
  body?: object;
  /** The expected response body. A 2xx response that does not match is not this server's. */
  schema: z.ZodType<Body>;
  idempotencyKey?: string;
  timeoutMs?: number;
}

export interface ApiResponse<Body> {
  body: Body;
  headers: Headers;
}

export interface ApiClientOptions {
  baseUrl: string;
  token?: string;
  fetch?: Fetch;
}

async function parseResponse<Body>(response: Response, schema: z.ZodType<Body>): Promise<ApiResponse<Body>> {
  const json: unknown = response.status === 204 ? undefined : await response.json();
  if (response.ok) return { body: schema.parse(json), headers: response.headers };
  const { status, code, detail, errors } = problemSchema.parse(json);
  throw new ProblemError(status, code, detail, errors);
}

/** Every method rejects with either the server's `ProblemError` or an `UnreachableError`. */
export class ApiClient {
  constructor(private readonly options: ApiClientOptions) {}

  buildUrl(path: string, query: QueryParameters = {}): string {
    const parameters = new URLSearchParams();
    for (const [name, value] of Object.entries(query)) {
      if (value !== undefined && value !== null) parameters.set(name, String(value));
    }
    const queryString = parameters.toString();
    return this.options.baseUrl + path + (queryString && `?${queryString}`);
  }

  getAuthHeaders(): Record<string, string> {
    return this.options.token ? { authorization: `Bearer ${this.options.token}` } : {};
  }

  async request<Body>(request: ApiRequest<Body>): Promise<Body> {
    return (await this.requestWithHeaders(request)).body;
  }

  async requestWithHeaders<Body>(request: ApiRequest<Body>): Promise<ApiResponse<Body>> {
    const { method = 'GET', idempotencyKey, timeoutMs = DEFAULT_TIMEOUT_MS } = request;
    const body = request.body instanceof FormData ? request.body : request.body && JSON.stringify(request.body);
    const headers = this.getAuthHeaders();
    if (typeof body === 'string') headers['content-type'] = 'application/json';
    if (idempotencyKey) headers[IDEMPOTENCY_KEY_HEADER] = idempotencyKey;

    const sendRequest = this.options.fetch ?? fetch;
    const controller = new AbortController();
    const timeoutTimer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const url = this.buildUrl(request.path, request.query);
      return await parseResponse(
        await sendRequest(url, { method, headers, body, signal: controller.signal }),
        request.schema,
      );
    } catch (error) {
      throw error instanceof ProblemError ? error : new UnreachableError({ cause: error });
    } finally {
      clearTimeout(timeoutTimer);
    }
  }
}
