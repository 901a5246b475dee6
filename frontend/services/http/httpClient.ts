import axios, { type AxiosRequestConfig } from 'axios';

import type { TokenPair } from '@/types/account';

import type { Services, Subscribe } from '../types';
import { ApiError, toApiError } from './apiError';
import { createCredentialStore, type Credentials } from './credentialStore';
import { createSlowRequestMonitor } from './slowRequestMonitor';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface HttpRequest {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  data?: unknown;
  params?: Record<string, string | number | boolean | null | undefined>;
  signal?: AbortSignal;
  /** The user is not waiting for this request, so it never counts as slow. */
  isBackground?: boolean;
  /** Sent without a bearer token, whoever is signed in. */
  isPublic?: boolean;
  /** The response body is an `ArrayBuffer`, and the system's HTTP cache is bypassed. */
  isBinary?: boolean;
  /** Gives the access of a share link, in addition to the account's. */
  linkToken?: string;
}

export interface HttpClient {
  /** Resolves to the response body. Rejects only with `ApiError`. */
  request<Body>(request: HttpRequest): Promise<Body>;
  /** For a socket's first message. It may have expired, in which case the next request renews it. */
  getAccessToken(): string | null;
  /** Starts using the stored credentials and returns them. */
  restoreCredentials(): Promise<Credentials | null>;
  setCredentials(credentials: Credentials): Promise<void>;
  /** Forgets the credentials and returns them, so that the caller can revoke them. */
  clearCredentials(): Promise<Credentials | null>;
  /** Reports the server's refusal of the refresh token. The credentials are already cleared. */
  subscribeToSessionExpiry: Subscribe<ApiError>;
  subscribeToSlowRequests: Subscribe<boolean>;
}

/** One sign-in. Its object identity outlasts token rotation and binds a request to its account. */
interface Session {
  credentials: Credentials;
  pendingRefresh: Promise<void> | null;
}

const BINARY_OPTIONS: AxiosRequestConfig = {
  responseType: 'arraybuffer',
  // An error keeps its JSON body, and a captive portal's page stays text.
  transformResponse(data: ArrayBuffer, headers): unknown {
    const contentType = String(headers['content-type']);
    if (contentType.startsWith('application/json')) return JSON.parse(new TextDecoder().decode(data));
    return contentType.startsWith('text/') ? new TextDecoder().decode(data) : data;
  },
};

export function createHttpClient(
  services: Pick<Services, 'apiUrl' | 'httpAdapter' | 'secureStorage'>,
): HttpClient {
  const transport = axios.create({
    baseURL: services.apiUrl,
    allowAbsoluteUrls: false,
    timeout: REQUEST_TIMEOUT_MS,
    adapter: services.httpAdapter,
  });
  const credentialStore = createCredentialStore(services.secureStorage);
  const slowRequestMonitor = createSlowRequestMonitor();
  const expiryListeners = new Set<(error: ApiError) => void>();
  let currentSession: Session | null = null;

  async function sendRequest<Body>(request: HttpRequest, accessToken?: string): Promise<Body> {
    const { method, url, data, params, signal, linkToken } = request;
    const headers = {
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
      ...(linkToken && { 'X-Link-Token': linkToken }),
      // The app stores these files itself. A second copy would outlive its account, or bring back a corrupt file.
      ...(request.isBinary && { 'Cache-Control': 'no-cache, no-store' }),
    };
    const response = await transport
      .request<Body>({ method, url, data, params, signal, headers, ...(request.isBinary && BINARY_OPTIONS) })
      .catch((error) => {
        throw toApiError(error);
      });
    // A captive portal answers 200 with a page of its own.
    if (response.status !== 204 && typeof response.data !== 'object') {
      throw new ApiError('unexpected_response', response.status);
    }
    return response.data;
  }

  async function clearCredentials(): Promise<Credentials | null> {
    const credentials = currentSession?.credentials ?? null;
    currentSession = null;
    await credentialStore.save(null);
    return credentials;
  }

  async function refreshTokens(session: Session): Promise<void> {
    try {
      const data = { refreshToken: session.credentials.refreshToken };
      const tokens = await sendRequest<TokenPair>({ method: 'POST', url: '/auth/refresh', data });
      if (session !== currentSession) return;
      session.credentials = { ...session.credentials, ...tokens };
      await credentialStore.save(session.credentials);
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
      if (session !== currentSession) return;
      void clearCredentials();
      expiryListeners.forEach((listener) => listener(toApiError(error)));
    } finally {
      session.pendingRefresh = null;
    }
  }

  async function sendInSession<Body>(request: HttpRequest, session: Session): Promise<Body> {
    const { accessToken } = session.credentials;
    try {
      return await sendRequest<Body>(request, accessToken);
    } catch (error) {
      if (!isUnauthorized(error) || session !== currentSession) throw error;
    }
    if (session.credentials.accessToken === accessToken) session.pendingRefresh ??= refreshTokens(session);
    await session.pendingRefresh;
    if (session !== currentSession) throw new ApiError('cancelled');
    return sendRequest<Body>(request, session.credentials.accessToken);
  }

  async function sendAuthenticatedRequest<Body>(request: HttpRequest): Promise<Body> {
    const session = currentSession;
    if (!session) throw new ApiError('cancelled');
    return sendInSession<Body>(request, session).finally(() => {
      // Neither a result nor a refusal may reach the state of whoever signed in meanwhile.
      if (session !== currentSession) throw new ApiError('cancelled');
    });
  }

  return {
    request<Body>(request: HttpRequest) {
      const response = request.isPublic
        ? sendRequest<Body>(request)
        : sendAuthenticatedRequest<Body>(request);
      return request.isBackground ? response : slowRequestMonitor.trackRequest(response);
    },
    getAccessToken: () => currentSession?.credentials.accessToken ?? null,
    async restoreCredentials() {
      const credentials = await credentialStore.load();
      currentSession = credentials && { credentials, pendingRefresh: null };
      return credentials;
    },
    setCredentials(credentials) {
      currentSession = { credentials, pendingRefresh: null };
      return credentialStore.save(credentials);
    },
    clearCredentials,
    subscribeToSessionExpiry(listener) {
      expiryListeners.add(listener);
      return () => expiryListeners.delete(listener);
    },
    subscribeToSlowRequests: slowRequestMonitor.subscribe,
  };
}

/** A 401 from a proxy has no error code, and says nothing about the tokens. */
function isUnauthorized(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401 && !error.isTransient;
}
