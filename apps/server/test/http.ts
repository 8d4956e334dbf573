export type HttpClient = ReturnType<typeof createHttpClient>;

/** Calls `baseUrl` and returns each response's status, headers and parsed body, whatever the status. */
export function createHttpClient(baseUrl: string, token?: string) {
  const createMethod =
    (method: string) =>
    async (path: string, body?: unknown, headers: Record<string, string> = {}) => {
      const isJson = body !== undefined && !(body instanceof FormData);
      const response = await fetch(baseUrl + path, {
        method,
        body: isJson ? JSON.stringify(body) : body,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(isJson && { 'content-type': 'application/json' }),
          ...headers,
        },
      });
      const bytes = Buffer.from(await response.arrayBuffer());
      const hasJson = response.headers.get('content-type')?.includes('json');
      return {
        status: response.status,
        headers: response.headers,
        body: hasJson ? JSON.parse(bytes.toString()) : bytes,
      };
    };

  return {
    get: createMethod('GET'),
    post: createMethod('POST'),
    put: createMethod('PUT'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
  };
}

/** Returns the body of a 2xx response and throws otherwise. For set-up steps. */
export async function requireSuccess(pendingResponse: ReturnType<HttpClient['get']>) {
  const { status, body } = await pendingResponse;
  if (status >= 300) throw new Error(`Expected a 2xx status, received ${status}: ${JSON.stringify(body)}`);
  return body;
}
