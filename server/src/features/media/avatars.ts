import path from 'node:path';

import type { User } from '@bogosa/contract';
import { type SQL, sql } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { lockMember, setAvatarUrl, users } from '../accounts';
import { claimMedia, imageUrl } from './claim';
import { letGoOfPhotos, type Photo } from './release';

export function setAvatar(ctx: Context, memberId: string, imageId: string | null): Promise<User> {
  return ctx.transaction(async (tx) => {
    const { avatarUrl: before } = await lockMember(tx, memberId);
    if (before) await letGoOfPhotos(tx, [path.posix.basename(before)]);
    const ids = imageId ? [imageId] : [];
    await claimMedia(tx, { ownerId: memberId, ids, kind: 'image', now: ctx.clock.now() });
    return setAvatarUrl(tx, memberId, imageId && imageUrl(imageId));
  });
}

export function isAvatar({ id, ownerId }: Photo): SQL {
  return sql`exists (
    select from ${users} where ${users.id} = ${ownerId} and ${users.avatarUrl} ilike '%/' || ${id})`;
}
