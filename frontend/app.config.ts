import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds to `app.json` the app links of the API's host, so that a share link opens the app. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  const profile = process.env.EAS_BUILD_PROFILE;
  if (profile && profile !== 'development' && !apiUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https address in the ${profile} profile, got ${apiUrl}`);
  }
  // EAS reads this file before it has loaded the build's environment.
  if (!apiUrl) return config;
  const host = new URL(apiUrl).hostname;
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
    android: {
      ...config.android,
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: [{ scheme: 'https', host, pathPrefix: '/s/' }],
        },
      ],
    },
  };
}
