import { AxiosError, type AxiosAdapter, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import {
  parseRoute,
  RouteError,
  type ErrorCode,
  type Route,
  type RouteHandlers,
  type RouteRequest,
} from './routing';

/** `network_error` never reaches the handler. `lost_response` runs it and then drops its answer. */
export type ScriptedFailure = ErrorCode | 'network_error' | 'lost_response';

export interface InMemoryTransport {
  adapter: AxiosAdapter;
  /** Every request that was sent, oldest first. */
  requests: (RouteRequest & { route: Route })[];
  /** Adds or replaces route handlers. */
  setHandlers(handlers: RouteHandlers): void;
  setReachable(isReachable: boolean): void;
  /** Fails the next `count` requests to `route`. */
  failRequests(route: Route, failure: ScriptedFailure, count?: number): void;
  /** Handles the next request to `route` at once, but withholds its response until the returned function is called. */
  delayResponse(route: Route): () => void;
}

function createResponse(config: InternalAxiosRequestConfig, status: number, body: unknown): AxiosResponse {
  const response = { config, status, statusText: '' };
  if (body instanceof ArrayBuffer) return { ...response, headers: {}, data: body };
  const text = body === undefined ? '' : JSON.stringify(body);
  const data = config.responseType === 'arraybuffer' ? new TextEncoder().encode(text).buffer : text;
  return { ...response, headers: { 'content-type': 'application/json' }, data };
}

export function createInMemoryTransport(initialHandlers: RouteHandlers): InMemoryTransport {
  const handlers = { ...initialHandlers };
  const requests: InMemoryTransport['requests'] = [];
  const failures = new Map<Route, { failure: ScriptedFailure; count: number }>();
  const delays = new Map<Route, Promise<void>>();
  let isReachable = true;

  function takeFailure(route: Route): ScriptedFailure | null {
    if (!isReachable) return 'network_error';
    const scripted = failures.get(route);
    if (!scripted || scripted.count === 0) return null;
    scripted.count -= 1;
    return scripted.failure;
  }

  function handleRequest(
    config: InternalAxiosRequestConfig,
    { route, ...request }: RouteRequest & { route: Route },
    errorCode: ErrorCode | null,
  ): AxiosResponse {
    try {
      const handler = handlers[route] as ((request: RouteRequest) => unknown) | undefined;
      if (errorCode || !handler) throw new RouteError(errorCode ?? 'not_found');
      const body = handler(request);
      return createResponse(config, body === undefined ? 204 : 200, body);
    } catch (error) {
      if (!(error instanceof RouteError)) throw error;
      return createResponse(config, error.status, error.body);
    }
  }

  const adapter: AxiosAdapter = async (config) => {
    const request = {
      ...parseRoute(config.method ?? 'get', config.url ?? ''),
      body: config.data ? JSON.parse(config.data) : undefined,
      query: config.params ?? {},
      accessToken: config.headers.Authorization?.toString().replace('Bearer ', '') ?? null,
    };
    requests.push(request);
    const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const failure = takeFailure(request.route);
    if (failure === 'network_error') throw networkError;

    const response = handleRequest(config, request, failure === 'lost_response' ? null : failure);
    const delay = delays.get(request.route);
    delays.delete(request.route);
    await delay;
    if (failure === 'lost_response') throw networkError;
    if (response.status < 400) return response;
    throw new AxiosError(`Status ${response.status}`, AxiosError.ERR_BAD_REQUEST, config, null, response);
  };

  return {
    adapter,
    requests,
    setHandlers: (newHandlers) => void Object.assign(handlers, newHandlers),
    setReachable(value) {
      isReachable = value;
    },
    failRequests: (route, failure, count = 1) => void failures.set(route, { failure, count }),
    delayResponse(route) {
      let release = (): void => undefined;
      delays.set(route, new Promise((resolve) => (release = resolve)));
      return release;
    },
  };
}
