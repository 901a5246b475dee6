import { randomUUID } from 'node:crypto';

import type { SessionResponse, TokenPair, User } from '@/types/account';

import { RouteError, type RouteHandlers, type RouteRequest } from './routing';

export const TEST_PASSWORD = 'correct horse battery';

export interface InMemoryAccounts {
  handlers: RouteHandlers;
  addUser(fields?: Partial<User> & { password?: string }): User;
  findUser(userId: string): User | undefined;
  startSession(userId: string): SessionResponse;
  /** Throws the API's 401 unless the request carries a live access token. */
  requireUser(request: RouteRequest): User;
  expireAccessTokens(): void;
  revokeSessions(): void;
}

export function createInMemoryAccounts(): InMemoryAccounts {
  const accounts = new Map<string, { user: User; password: string }>();
  const userIdsByAccessToken = new Map<string, string>();
  const userIdsByRefreshToken = new Map<string, string>();

  const findByEmail = (email: string): { user: User; password: string } | undefined =>
    [...accounts.values()].find(({ user }) => user.email === email.trim().toLowerCase());

  function addUser({
    password = TEST_PASSWORD,
    ...fields
  }: Partial<User> & { password?: string } = {}): User {
    const user: User = {
      id: randomUUID(),
      email: 'alex@example.com',
      displayName: 'Alex',
      units: 'metric',
      hasPassword: true,
      createdAt: new Date().toISOString(),
      ...fields,
    };
    accounts.set(user.id, { user, password });
    return user;
  }

  function issueTokens(userId: string): TokenPair {
    const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
    userIdsByAccessToken.set(tokens.accessToken, userId);
    userIdsByRefreshToken.set(tokens.refreshToken, userId);
    return tokens;
  }

  function requireAccount(userId: string | undefined): { user: User; password: string } {
    const account = accounts.get(userId ?? '');
    if (!account) throw new RouteError('unauthenticated');
    return account;
  }

  const startSession = (userId: string): SessionResponse => ({
    ...issueTokens(userId),
    user: requireAccount(userId).user,
  });
  const requireUser = ({ accessToken }: RouteRequest): User =>
    requireAccount(userIdsByAccessToken.get(accessToken ?? '')).user;

  const handlers: RouteHandlers = {
    'POST /auth/register': ({ body }) => {
      if (findByEmail(body.email)) throw new RouteError('email_taken');
      return startSession(addUser({ ...body, email: body.email.trim().toLowerCase() }).id);
    },
    'POST /auth/login': ({ body }) => {
      const account = findByEmail(body.email);
      if (!account || account.password !== body.password) throw new RouteError('invalid_credentials');
      return startSession(account.user.id);
    },
    'POST /auth/refresh': ({ body }) => {
      const userId = userIdsByRefreshToken.get(body.refreshToken);
      if (!userId) throw new RouteError('invalid_refresh_token');
      if (!accounts.has(userId)) throw new RouteError('account_deleted');
      return issueTokens(userId);
    },
    'POST /auth/logout': ({ body }) => void userIdsByRefreshToken.delete(body.refreshToken),
    'GET /auth/providers': () => ({ providers: [] }),
    'GET /account': requireUser,
    'PATCH /account': (request) => {
      const account = requireAccount(requireUser(request).id);
      const { displayName, units } = request.body;
      account.user = {
        ...account.user,
        displayName: displayName ?? account.user.displayName,
        units: units ?? account.user.units,
      };
      return account.user;
    },
    'DELETE /account': (request) => void accounts.delete(requireUser(request).id),
    'POST /account/password': (request) => {
      const account = requireAccount(requireUser(request).id);
      if (account.password !== request.body.currentPassword) throw new RouteError('wrong_password');
      account.password = request.body.newPassword;
    },
  };

  return {
    handlers,
    addUser,
    findUser: (userId) => accounts.get(userId)?.user,
    startSession,
    requireUser,
    expireAccessTokens: () => userIdsByAccessToken.clear(),
    revokeSessions() {
      userIdsByAccessToken.clear();
      userIdsByRefreshToken.clear();
    },
  };
}
