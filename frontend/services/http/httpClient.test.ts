import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import { getErrorMessage } from './errorMessages';
import { createHttpClient } from './httpClient';
import { SLOW_REQUEST_THRESHOLD_MS } from './slowRequestMonitor';

const CREDENTIALS = { userId: 'ada', accessToken: 'access-1', refreshToken: 'refresh-1' };
const ROTATED_TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2' };
const OTHER_CREDENTIALS = { userId: 'grace', accessToken: 'access-other', refreshToken: 'refresh-other' };
const UNAUTHENTICATED = { code: 'unauthenticated' };

interface RecordedRequest {
  config: InternalAxiosRequestConfig;
  respond(status: number, data: unknown): Promise<void>;
  fail(code: string): Promise<void>;
}

/** A client whose requests stay open until the test settles them. */
async function createClient(storedValues = new Map<string, string>()) {
  const requests: RecordedRequest[] = [];
  const httpAdapter: AxiosAdapter = (config) =>
    new Promise((resolve, reject) => {
      requests.push({
        config,
        respond(status, data) {
          const response = { status, statusText: '', data, headers: {}, config };
          if (status < 300) resolve(response);
          else reject(new AxiosError('Request failed', undefined, config, null, response));
          return flushPromises();
        },
        fail(code) {
          reject(new AxiosError('No response', code, config));
          return flushPromises();
        },
      });
    });
  const secureStorage = {
    getItem: async (key: string) => storedValues.get(key) ?? null,
    setItem: async (key: string, value: string) => void storedValues.set(key, value),
    removeItem: async (key: string) => void storedValues.delete(key),
  };
  const services = { apiUrl: 'https://api.example.com', httpAdapter, secureStorage };
  const http = createHttpClient(services);
  const onExpiry = jest.fn();
  http.subscribeToSessionExpiry(onExpiry);
  await http.setCredentials(CREDENTIALS);

  /** Starts a request. Its `outcome` resolves to the body or the error. */
  async function startRequest(options = {}) {
    const outcome = http.request({ url: '/plans', ...options }).catch((error: unknown) => error);
    await flushPromises();
    return { outcome };
  }
  const loadStoredCredentials = () => createHttpClient(services).restoreCredentials();
  return { http, requests, onExpiry, startRequest, loadStoredCredentials };
}

async function flushPromises(): Promise<void> {
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a request', () => {
  it('carries the bearer token and a 15 s timeout', async () => {
    const { requests, startRequest } = await createClient();
    await startRequest();

    expect(requests[0].config).toMatchObject({
      timeout: 15_000,
      headers: { Authorization: 'Bearer access-1' },
    });
  });

  it('carries no token when it is public', async () => {
    const { requests, startRequest } = await createClient();
    await startRequest({ isPublic: true });

    expect(requests[0].config.headers.Authorization).toBeUndefined();
  });

  it('rejects with the code and body of a refusal', async () => {
    const { requests, startRequest } = await createClient();
    const { outcome } = await startRequest();
    const body = { code: 'version_conflict', sync: { serverTimeMs: 1 } };
    await requests[0].respond(409, body);

    expect(await outcome).toMatchObject({ code: 'version_conflict', status: 409, body, isTransient: false });
  });

  it.each([
    ['ECONNABORTED', 'timeout'],
    ['ERR_NETWORK', 'network_error'],
  ])('reports %s as a transient %s', async (axiosCode, code) => {
    const { requests, startRequest } = await createClient();
    const { outcome } = await startRequest();
    await requests[0].fail(axiosCode);

    expect(await outcome).toMatchObject({ code, status: null, isTransient: true });
  });

  it.each([200, 401, 403, 502])('treats a %d page from an intermediary as transient', async (status) => {
    const { requests, startRequest } = await createClient();
    const { outcome } = await startRequest();
    await requests[0].respond(status, '<html>Join this Wi-Fi</html>');

    expect(await outcome).toMatchObject({ code: 'unexpected_response', isTransient: true });
  });
});

describe('a 401', () => {
  it('causes one refresh for concurrent requests, which are then resent', async () => {
    const { requests, startRequest } = await createClient();
    await startRequest();
    await startRequest();
    await requests[0].respond(401, UNAUTHENTICATED);
    await requests[1].respond(401, UNAUTHENTICATED);
    await requests[2].respond(200, ROTATED_TOKENS);

    expect(requests.slice(2).map(({ config }) => [config.url, config.headers.Authorization])).toEqual([
      ['/auth/refresh', undefined],
      ['/plans', 'Bearer access-2'],
      ['/plans', 'Bearer access-2'],
    ]);
  });

  it('for an already replaced token causes no second refresh', async () => {
    const { requests, startRequest } = await createClient();
    await startRequest();
    const { outcome } = await startRequest();
    await requests[0].respond(401, UNAUTHENTICATED);
    await requests[2].respond(200, ROTATED_TOKENS);
    await requests[1].respond(401, UNAUTHENTICATED);
    await requests[4].respond(200, ['plan']);

    expect(await outcome).toEqual(['plan']);
  });

  it('stores the rotated tokens', async () => {
    const { requests, startRequest, loadStoredCredentials } = await createClient();
    await startRequest();
    await requests[0].respond(401, UNAUTHENTICATED);
    await requests[1].respond(200, ROTATED_TOKENS);

    expect(await loadStoredCredentials()).toEqual({ userId: 'ada', ...ROTATED_TOKENS });
  });

  it('is not retried a second time', async () => {
    const { requests, startRequest } = await createClient();
    const { outcome } = await startRequest();
    await requests[0].respond(401, UNAUTHENTICATED);
    await requests[1].respond(200, ROTATED_TOKENS);
    await requests[2].respond(401, UNAUTHENTICATED);

    expect(await outcome).toMatchObject(UNAUTHENTICATED);
    expect(requests).toHaveLength(3);
  });

  it('ends the session when the refresh token is refused', async () => {
    const { requests, startRequest, onExpiry, loadStoredCredentials } = await createClient();
    await startRequest();
    await requests[0].respond(401, UNAUTHENTICATED);
    await requests[1].respond(401, { code: 'invalid_refresh_token' });

    expect(onExpiry).toHaveBeenCalledTimes(1);
    expect(await loadStoredCredentials()).toBeNull();
  });

  it.each<[string, (request: RecordedRequest) => Promise<void>]>([
    ['a network failure', (request) => request.fail('ERR_NETWORK')],
    ['a server failure', (request) => request.respond(503, { code: 'service_unavailable' })],
    ['a 401 from a proxy', (request) => request.respond(401, 'Proxy sign-in')],
  ])('keeps the session after %s during the refresh', async (_name, settleRefresh) => {
    const { requests, startRequest, onExpiry, loadStoredCredentials } = await createClient();
    const { outcome } = await startRequest();
    await requests[0].respond(401, UNAUTHENTICATED);
    await settleRefresh(requests[1]);

    expect(await outcome).toMatchObject({ isTransient: true });
    expect(onExpiry).not.toHaveBeenCalled();
    expect(await loadStoredCredentials()).toEqual(CREDENTIALS);
  });

  it('retries a lost refresh with the same token', async () => {
    const { requests, startRequest } = await createClient();
    await startRequest();
    await requests[0].respond(401, UNAUTHENTICATED);
    await requests[1].fail('ECONNABORTED');
    await startRequest();
    await requests[2].respond(401, UNAUTHENTICATED);

    expect(JSON.parse(requests[3].config.data)).toEqual({ refreshToken: 'refresh-1' });
  });
});

describe('after a change of account', () => {
  it.each([
    [200, ['plan of the first account']],
    [401, UNAUTHENTICATED],
  ])('a %d for the previous account is neither delivered nor resent', async (status, body) => {
    const { http, requests, startRequest } = await createClient();
    const { outcome } = await startRequest();
    await http.setCredentials(OTHER_CREDENTIALS);
    await requests[0].respond(status, body);

    expect(await outcome).toMatchObject({ code: 'cancelled' });
    expect(requests).toHaveLength(1);
  });

  it.each([
    [200, ROTATED_TOKENS],
    [401, { code: 'invalid_refresh_token' }],
  ])('a %d for the previous refresh leaves the new credentials', async (status, body) => {
    const { http, requests, startRequest, loadStoredCredentials } = await createClient();
    await startRequest();
    await requests[0].respond(401, UNAUTHENTICATED);
    await http.setCredentials(OTHER_CREDENTIALS);
    await requests[1].respond(status, body);

    expect(await loadStoredCredentials()).toEqual(OTHER_CREDENTIALS);
  });
});

describe('the slow request signal', () => {
  it('is on from the threshold until the last slow request settles', async () => {
    const { http, requests, startRequest } = await createClient();
    const listener = jest.fn();
    http.subscribeToSlowRequests(listener);
    await startRequest();
    await startRequest();
    expect(listener).toHaveBeenLastCalledWith(false);

    await jest.advanceTimersByTimeAsync(SLOW_REQUEST_THRESHOLD_MS);
    await requests[0].respond(200, []);
    expect(listener).toHaveBeenLastCalledWith(true);

    await requests[1].fail('ERR_NETWORK');
    expect(listener).toHaveBeenLastCalledWith(false);
  });

  it('ignores background requests', async () => {
    const { http, startRequest } = await createClient();
    const listener = jest.fn();
    http.subscribeToSlowRequests(listener);
    await startRequest({ isBackground: true });
    await jest.advanceTimersByTimeAsync(SLOW_REQUEST_THRESHOLD_MS);

    expect(listener).not.toHaveBeenCalledWith(true);
  });
});

describe('getErrorMessage', () => {
  it('never shows the message of the server', () => {
    expect(getErrorMessage({ code: 'internal_error', message: 'Traceback' })).toMatch(
      /^Something went wrong/,
    );
  });
});

test('a file is requested past the system’s HTTP cache', async () => {
  const { requests, startRequest } = await createClient();
  await startRequest({ isBinary: true });
  expect(requests[0].config.headers['Cache-Control']).toBe('no-cache, no-store');
});
