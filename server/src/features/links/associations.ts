import { SHARED_KINDS } from '@bogosa/contract';

import type { Settings } from '../../platform/settings';

/** The files in which iOS and Android look for this domain's leave to open its links in an app. */
export function associationFiles({
  iosAppId,
  androidApp,
}: Settings): Record<string, object | undefined> {
  const components = SHARED_KINDS.map((kind) => ({ '/': `/app/${kind}/*` }));
  return {
    'apple-app-site-association': iosAppId
      ? { applinks: { details: [{ appIDs: [iosAppId], components }] } }
      : undefined,
    'assetlinks.json': androidApp && [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: androidApp.packageName,
          sha256_cert_fingerprints: androidApp.fingerprints,
        },
      },
    ],
  };
}
