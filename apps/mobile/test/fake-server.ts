import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

export interface FakeRequest {
  /** The method and path, such as "GET /games/1". */
  route: string;
  query: Record<string, string>;
  headers: InternalAxiosRequestConfig['headers'];
  body: unknown;
}

export interface FakeResponse {
  status?: number;
  data?: unknown;
  headers?: Record<string, string>;
}

type Handler = (request: FakeRequest) => FakeResponse | Promise<FakeResponse>;

function parseRequest({
  method = '',
  url = '',
  headers,
  data,
}: InternalAxiosRequestConfig): FakeRequest {
  const { pathname, searchParams } = new URL(url, 'https://api.test');
  return {
    route: `${method.toUpperCase()} ${pathname}`,
    query: Object.fromEntries(searchParams),
    headers,
    body: typeof data === 'string' ? (JSON.parse(data) as unknown) : (data as unknown),
  };
}

/** Answers the real API client in place of the network. A route without a handler is unreachable. */
export function createFakeServer() {
  const handlersByRoute = new Map<string, Handler>();
  const requests: FakeRequest[] = [];

  const adapter: AxiosAdapter = async (config) => {
    const request = parseRequest(config);
    requests.push(request);
    const handler = handlersByRoute.get(request.route);
    if (!handler) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

    const { status = 200, data, headers = {} } = await handler(request);
    const response = { status, statusText: '', data, headers, config };
    if (config.validateStatus?.(status)) return response;
    throw new AxiosError(`status=${status}`, AxiosError.ERR_BAD_RESPONSE, config, {}, response);
  };

  function handle(route: string, handler: Handler): void {
    handlersByRoute.set(route, handler);
  }

  return {
    adapter,
    requests,
    handle,
    respond: (route: string, data: unknown) => handle(route, () => ({ data })),
    refuse: (route: string, status: number, code: string) =>
      handle(route, () => ({ status, data: { code, message: code } })),
    timeOut: (route: string) =>
      handle(route, () => Promise.reject(new AxiosError('timeout', AxiosError.ECONNABORTED))),
    hang: (route: string) => handle(route, () => new Promise(() => undefined)),
    disconnect: () => handlersByRoute.clear(),
  };
}
