export interface ApiClient {
  get<Result>(path: string): Promise<Result>;
  post<Result>(path: string, body?: object): Promise<Result>;
  put<Result>(path: string, body: object): Promise<Result>;
  delete<Result>(path: string): Promise<Result>;
}

/** A client for arranging data. `body` is sent as JSON unless it is a FormData. Any non-2xx status throws. */
export function createApiClient(serverUrl: string, token?: string): ApiClient {
  async function sendRequest<Result>(method: string, path: string, body?: object): Promise<Result> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(serverUrl + path, {
      method,
      headers: {
        ...(token !== undefined && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned status ${response.status}: ${text}`);
    }
    return JSON.parse(text || 'null');
  }

  return {
    get: (path) => sendRequest('GET', path),
    post: (path, body = {}) => sendRequest('POST', path, body),
    put: (path, body) => sendRequest('PUT', path, body),
    delete: (path) => sendRequest('DELETE', path),
  };
}
