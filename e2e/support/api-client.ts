export interface ApiClient {
  get: <Result>(path: string) => Promise<Result>;
  post: <Result>(path: string, body?: object) => Promise<Result>;
  put: <Result>(path: string, body?: object) => Promise<Result>;
  patch: <Result>(path: string, body?: object) => Promise<Result>;
  delete: <Result>(path: string) => Promise<Result>;
}

/** Returns a client for paths below /api/v1. A body is JSON or `FormData`. An error status throws. */
export function createApiClient(origin: string, token?: string): ApiClient {
  async function sendRequest<Result>(method: string, path: string, body?: object): Promise<Result> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${origin}/api/v1${path}`, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} failed with status ${response.status}: ${text}`);
    return JSON.parse(text || 'null');
  }

  return {
    get: (path) => sendRequest('GET', path),
    post: (path, body) => sendRequest('POST', path, body),
    put: (path, body) => sendRequest('PUT', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
    delete: (path) => sendRequest('DELETE', path),
  };
}
