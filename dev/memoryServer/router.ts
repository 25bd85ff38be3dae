import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

export type Method = 'GET' | 'POST' | 'PUT' | 'DELETE';

export interface MemoryRequest<Body = unknown> {
  method: Method;
  path: string;
  /** Values of the route pattern's `{placeholders}`. */
  params: Record<string, string>;
  query: Record<string, string>;
  body: Body;
  authorization: string | undefined;
}

/** Returns the response body, or throws `HttpError` or `NetworkError`. */
export type RouteHandler<Body = unknown> = (request: MemoryRequest<Body>) => unknown;

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly body: { code: string; message: string; fields?: Record<string, string> },
  ) {
    super(`HTTP ${status}: ${body.code}`);
  }
}

/** Fails a request without a response. */
export class NetworkError extends Error {}

export interface Router {
  adapter: AxiosAdapter;
  /** Handles `pattern`, such as `/jobs/{jobId}`. The route added last wins. Returns a function that removes it. */
  addRoute<Body = unknown>(method: Method, pattern: string, handler: RouteHandler<Body>): () => void;
  /** Returns the requests received so far, optionally only those that match `method` and `pattern`. */
  getRequests(method?: Method, pattern?: string): MemoryRequest[];
}

interface Route {
  method: Method;
  pattern: string;
  handler: RouteHandler;
}

function matchPath(pattern: string, path: string): Record<string, string> | null {
  const match = new RegExp(`^${pattern.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(path);
  return match && { ...match.groups };
}

function parseRequest(config: InternalAxiosRequestConfig): MemoryRequest {
  const url = new URL(config.url ?? '', config.baseURL || undefined);
  return {
    method: config.method?.toUpperCase() as Method,
    path: url.pathname,
    params: {},
    query: { ...Object.fromEntries(url.searchParams), ...config.params },
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    authorization: config.headers.Authorization?.toString(),
  };
}

export function createRouter(): Router {
  let routes: Route[] = [];
  const requests: MemoryRequest[] = [];

  function handleRequest(request: MemoryRequest): unknown {
    for (const { method, pattern, handler } of routes) {
      const params = method === request.method && matchPath(pattern, request.path);
      if (params) {
        return handler({ ...request, params });
      }
    }
    throw new HttpError(404, { code: 'no_route', message: `No route matches ${request.method} ${request.path}.` });
  }

  return {
    async adapter(config) {
      const request = parseRequest(config);
      requests.push(request);
      const response = { config, headers: {}, statusText: '' };
      try {
        // Serializing keeps the app from sharing objects with the stored records.
        const data = JSON.stringify(await handleRequest(request));
        return { ...response, status: data === undefined ? 204 : 200, data };
      } catch (error) {
        if (error instanceof HttpError) {
          throw new AxiosError(error.message, undefined, config, null, {
            ...response,
            status: error.status,
            data: error.body,
          });
        }
        throw error instanceof NetworkError ? new AxiosError('Network Error', AxiosError.ERR_NETWORK, config) : error;
      }
    },
    addRoute(method, pattern, handler) {
      const route = { method, pattern, handler: handler as RouteHandler };
      routes = [route, ...routes];
      return () => {
        routes = routes.filter((otherRoute) => otherRoute !== route);
      };
    },
    getRequests: (method, pattern) =>
      requests.filter(
        (request) => (!method || request.method === method) && (!pattern || matchPath(pattern, request.path)),
      ),
  };
}
