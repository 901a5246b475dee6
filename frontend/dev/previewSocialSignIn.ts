import axios from 'axios';

import type { SocialGrant, SocialSignIn } from '@/services/socialSignIn';

/** A browser cannot follow the redirect into the app, so this asks the dev API's local provider directly. */
export function createPreviewSocialSignIn(apiUrl: string): SocialSignIn {
  return {
    requestGrant: async (provider) =>
      (await axios.post<SocialGrant>(`${apiUrl}/dev/social/${provider}/grant`)).data,
  };
}
