import { notFound } from '@barbershop/core/refusal';
import { Router } from 'express';
import type { BackendSettings } from '../backend';

import APP_LINK_PATHS from '@barbershop/core/app-link-paths.json' with { type: 'json' };

/** The two files by which a phone learns that this server's links open the installed app. */
export function appLinks({
  appleAppId,
  androidPackage,
  androidFingerprints,
}: BackendSettings): Router {
  const files: Record<string, unknown> = {
    'apple-app-site-association': appleAppId && {
      applinks: {
        details: [
          {
            appIDs: [appleAppId],
            components: APP_LINK_PATHS.map((path) => ({ '/': `${path}*` })),
          },
        ],
      },
    },
    'assetlinks.json': androidPackage && [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: androidPackage,
          sha256_cert_fingerprints: androidFingerprints,
        },
      },
    ],
  };
  const router = Router();
  for (const [name, content] of Object.entries(files))
    router.get(`/.well-known/${name}`, (_request, response, next) =>
      content ? response.json(content) : next(notFound('File')),
    );
  return router;
}
