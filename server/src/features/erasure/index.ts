import { api } from '@bogosa/contract';
import { type SQL, sql } from 'drizzle-orm';

import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { isProductPhoto } from '../catalog';
import { isOrderPicture } from '../orders';
import { isAvatar, type Photo, releaseUnusedPhotos } from '../media';
import { deleteAccount } from './delete-account';

/** Every place that can show a photo. */
function isShown(photo: Photo): SQL {
  return sql`(${isAvatar(photo)} or ${isOrderPicture(photo)} or ${isProductPhoto(photo)})`;
}

export const erasure: Feature = (ctx) => ({
  routes: [
    route(api.deleteAccount, ({ memberId, query }) =>
      deleteAccount(ctx, memberId, query.forfeitEarnings ?? false),
    ),
  ],
  sweeps: [{ name: 'unused photos', run: () => releaseUnusedPhotos(ctx, isShown) }],
});
