import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds the API's host to app.json as a verified domain, so that a sign-in link opens the app. */
export default function addVerifiedLinks({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  // Both systems verify a host over HTTPS only.
  if (!apiUrl?.startsWith('https://')) return config;
  const host = new URL(apiUrl).hostname;

  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`, `webcredentials:${host}`] },
    android: {
      ...config.android,
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: [{ scheme: 'https', host, path: '/sign-in' }],
        },
      ],
    },
  };
}
