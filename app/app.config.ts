import type { ConfigContext, ExpoConfig } from 'expo/config';

// Expo reads this file without a bundler, so it cannot import the contract's `SHARED_KINDS`.
const SHARED_PATHS = ['/app/videos/', '/app/products/', '/app/members/'];

/** Adds the owner's identifiers to app.json. With an HTTPS server, the app then opens its links. */
export default function withOwnersLinks({ config }: ConfigContext): Partial<ExpoConfig> {
  const serverUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  const packageName = process.env.ANDROID_PACKAGE;
  const host = serverUrl.startsWith('https://') && new URL(serverUrl).hostname;
  const [appleTeamId, ...bundleId] = process.env.IOS_APP_ID?.split('.') ?? [];
  const ios = appleTeamId && {
    appleTeamId,
    bundleIdentifier: bundleId.join('.'),
    ...(host && { associatedDomains: [`applinks:${host}`] }),
  };
  const android = packageName && {
    package: packageName,
    ...(host && {
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: SHARED_PATHS.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
        },
      ],
    }),
  };
  return { ...config, ios: { ...config.ios, ...ios }, android: { ...config.android, ...android } };
}
