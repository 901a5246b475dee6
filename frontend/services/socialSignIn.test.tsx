import { createHash } from 'node:crypto';

import { openAuthSessionAsync } from 'expo-web-browser';

import { createSocialSignIn } from './socialSignIn';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    getRandomValues: (array: Uint8Array) => crypto.randomFillSync(array),
    digestStringAsync: async (algorithm: string, text: string, { encoding }: { encoding: string }) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
  };
});

const openBrowser = jest.mocked(openAuthSessionAsync);
const socialSignIn = createSocialSignIn('https://api.example.com');

/** Makes the browser return as the server's callback does, echoing the request's state. */
function redirectBrowser(parameters: Record<string, string>): void {
  openBrowser.mockImplementation(async (url, returnUrl) => {
    const state = new URL(url).searchParams.get('state') ?? '';
    return { type: 'success', url: `${returnUrl}?${new URLSearchParams({ state, ...parameters })}` };
  });
}

it('returns the ID token with the verifier of the challenge that it sent', async () => {
  redirectBrowser({ id_token: 'id-token', code: 'code', display_name: 'Ada' });

  const grant = await socialSignIn.requestGrant('apple');

  const [url, returnUrl] = openBrowser.mock.lastCall!;
  const challenge = createHash('sha256').update(grant!.codeVerifier).digest('base64url');
  expect(grant).toMatchObject({ idToken: 'id-token', authorizationCode: 'code', displayName: 'Ada' });
  expect(url).toContain(`https://api.example.com/auth/social/apple/authorize?code_challenge=${challenge}&`);
  expect(returnUrl).toBe('roomwright://social-sign-in');
});

it('returns null when the browser is closed', async () => {
  openBrowser.mockResolvedValue({ type: 'cancel' } as never);

  expect(await socialSignIn.requestGrant('google')).toBeNull();
});

it('returns null when the user declines at the provider', async () => {
  redirectBrowser({ error: 'access_denied' });

  expect(await socialSignIn.requestGrant('google')).toBeNull();
});

it('rejects a redirect with another state', async () => {
  redirectBrowser({ state: 'another-state', id_token: 'id-token' });

  await expect(socialSignIn.requestGrant('google')).rejects.toMatchObject({ code: 'invalid_social_token' });
});
