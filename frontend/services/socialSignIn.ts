import { AuthRequest, ResponseType } from 'expo-auth-session';

import type { SocialProvider } from '@/types/account';

import { ApiError } from './http';

/** Where the server's callback sends the browser. The server accepts no other address. */
const APP_REDIRECT_URI = 'roomwright://social-sign-in';

export interface SocialGrant {
  idToken: string;
  /** The preimage of the ID token's nonce. Without it, an intercepted token is useless. */
  codeVerifier: string;
  /** The server exchanges Apple's for the token that it revokes when the account is deleted. */
  authorizationCode?: string;
  /** Apple gives the name once, beside the token and not in it. */
  displayName: string | null;
}

export interface SocialSignIn {
  /** Resolves to null when the user cancels. */
  requestGrant(provider: SocialProvider): Promise<SocialGrant | null>;
}

export function createSocialSignIn(apiUrl: string): SocialSignIn {
  return {
    async requestGrant(provider) {
      const request = new AuthRequest({
        clientId: 'roomwright',
        redirectUri: APP_REDIRECT_URI,
        responseType: ResponseType.IdToken,
      });
      const result = await request.promptAsync({
        authorizationEndpoint: `${apiUrl}/auth/social/${provider}/authorize`,
      });
      if (!('params' in result) || result.params.error === 'access_denied') return null;
      if (result.type === 'error' || !request.codeVerifier) throw new ApiError('invalid_social_token');
      return {
        idToken: result.params.id_token,
        codeVerifier: request.codeVerifier,
        authorizationCode: result.params.code,
        displayName: result.params.display_name ?? null,
      };
    },
  };
}
