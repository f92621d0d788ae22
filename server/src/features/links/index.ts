import { endpoint, SHARED_KINDS } from '@bogosa/contract';

import type { Feature } from '../../platform/feature';
import { publicUrlOf } from '../../platform/http/public-url';
import { route } from '../../platform/http/route';
import { notFound } from '../../platform/refusal';
import { associationFiles } from './associations';
import { writePage } from './page';
import { createPictures } from './picture';
import { findPreview } from './previews';

/** These are for browsers, chat apps and phones' systems, so the contract does not list them. */
const file = <const Path extends string>(path: Path, produces: string) =>
  endpoint({ summary: '', method: 'get', path, access: 'visitor', produces });

export const links: Feature = (ctx) => {
  const { settings } = ctx;
  const pictureOf = createPictures();

  const pages = SHARED_KINDS.flatMap((kind) => [
    route(file(`/app/${kind}/:id`, 'text/html'), async ({ params, request, response }) => {
      const preview = await findPreview(ctx, kind, params.id);
      const page = await writePage(settings.webDir, publicUrlOf(settings, request), preview);
      response.set('Cache-Control', 'no-cache').send(page);
    }),
    route(file(`/app/${kind}/:id/preview.jpg`, 'image/jpeg'), async ({ params, response }) => {
      const preview = await findPreview(ctx, kind, params.id);
      if (preview?.kind !== kind) throw notFound();
      const picture = await pictureOf(preview);
      // Other sites show it.
      response.set({
        'Cache-Control': 'max-age=60',
        'Cross-Origin-Resource-Policy': 'cross-origin',
      });
      response.type('jpeg').send(picture);
    }),
  ]);

  const associations = Object.entries(associationFiles(settings)).map(([name, content]) =>
    route(file(`/.well-known/${name}`, 'application/json'), async ({ response }) => {
      if (!content) throw notFound();
      response.json(content);
    }),
  );
  return { routes: [...pages, ...associations] };
};
