import path from 'node:path';
import { buffer } from 'node:stream/consumers';

import { formatWon, type ProductSummary, type SharedKind, type Video } from '@bogosa/contract';

import type { Context } from '../../platform/context';
import { digestOf } from '../../platform/digest';
import { VISITOR } from '../../platform/gate';
import { notFound, Refusal } from '../../platform/refusal';
import type { StoredFile } from '../../platform/store';
import { readProfile } from '../accounts';
import { readProduct } from '../catalog';
import { findUpload } from '../media';
import { findVideoPart, loadVideos, readCreatorOf } from '../videos';

/** What a link says of itself. It is read as a visitor would, whoever shared it. */
export interface Preview {
  kind: SharedKind;
  id: string;
  title: string;
  /** A product's or a shop's name, or a bio. */
  detail: string;
  price?: string;
  handle: string;
  picture?: { url: string; read(): Promise<Buffer> };
  video?: Video;
}

/** A preview has no language to say "from" in, and Korean shops write a tilde. */
function priceOf({ priceKrw, hasPriceRange }: ProductSummary): string {
  return formatWon(priceKrw) + (hasPriceRange ? '~' : '');
}

function pictureAt(ctx: Context, url: string, find: () => Promise<StoredFile>): Preview['picture'] {
  async function read(): Promise<Buffer> {
    const file = await ctx.store.read((await find()).key);
    if (!file) throw notFound();
    return buffer(file.stream);
  }
  return { url, read };
}

function photoAt(ctx: Context, url: string | null): Preview['picture'] {
  return url ? pictureAt(ctx, url, () => findUpload(ctx, path.posix.basename(url))) : undefined;
}

async function previewOfMember(ctx: Context, id: string): Promise<Preview> {
  const { displayName, shopName, handle, bio, avatarUrl } = await readProfile(ctx.db, VISITOR, id);
  const title = shopName || displayName || `@${handle}`;
  return { kind: 'members', id, title, detail: bio, handle, picture: photoAt(ctx, avatarUrl) };
}

async function previewOfProduct(ctx: Context, id: string): Promise<Preview> {
  const product = await readProduct(ctx.db, VISITOR, id);
  return {
    kind: 'products',
    id,
    title: product.title,
    detail: product.seller.shopName,
    price: priceOf(product),
    handle: product.seller.handle,
    picture: photoAt(ctx, product.imageUrl),
  };
}

/** A followers-only video shows its creator in its place. */
async function previewOfVideo(ctx: Context, id: string): Promise<Preview> {
  const [video] = await loadVideos(ctx, VISITOR, [id]);
  if (!video) return previewOfMember(ctx, (await readCreatorOf(ctx.db, VISITOR, id)).id);
  const { caption, creator, products, coverUrl } = video;
  const product = products.find(({ status }) => status === 'active') ?? products[0];
  return {
    kind: 'videos',
    id,
    title: caption || creator.displayName,
    detail: product?.title ?? '',
    price: product && priceOf(product),
    handle: creator.handle,
    picture: pictureAt(ctx, String(coverUrl), () => findVideoPart(ctx, id, 'cover')),
    video,
  };
}

const PREVIEWS = { videos: previewOfVideo, products: previewOfProduct, members: previewOfMember };

/** Nothing for a thing that a visitor may not see. */
export function findPreview(
  ctx: Context,
  kind: SharedKind,
  id: string,
): Promise<Preview | undefined> {
  return PREVIEWS[kind](ctx, id).catch((error: unknown) => {
    if (error instanceof Refusal) return undefined;
    throw error;
  });
}

/** Changes whenever the preview's picture would. */
export function pictureKeyOf({ title, detail, price, handle, picture }: Preview): string {
  return digestOf([title, detail, price, handle, picture?.url]).slice(0, 16);
}
