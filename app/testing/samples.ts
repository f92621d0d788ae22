import type { Page, Product, Tokens, User, Video } from '@bogosa/contract';
import { randomUUID } from 'expo-crypto';

const CREATED_AT = '2026-03-02T09:00:00.000Z';

export const aPage = <Item>(items: Item[], nextCursor: string | null = null): Page<Item> => ({
  items,
  nextCursor,
});

export const aUser = (overrides: Partial<User> = {}): User => ({
  id: randomUUID(),
  handle: 'minji',
  displayName: 'Minji',
  avatarUrl: null,
  bio: '',
  isCreator: false,
  isSeller: false,
  shopName: null,
  business: null,
  isComplete: true,
  createdAt: CREATED_AT,
  ...overrides,
});

export function aProduct(overrides: Partial<Product> = {}): Product {
  const seller = { ...aUser({ handle: 'dewy', displayName: 'Dewy' }), shopName: 'Dewy Lab' };
  return {
    id: randomUUID(),
    title: '수분크림',
    description: '',
    priceKrw: 19_990,
    hasPriceRange: false,
    stock: 10,
    optionLabels: [],
    soldCount: 0,
    status: 'active',
    imageUrl: null,
    images: [],
    imageIds: [],
    options: [],
    variants: [],
    preferenceItemIds: [],
    sellerId: seller.id,
    seller,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function aVideo(overrides: Partial<Video> = {}): Video {
  const { id = randomUUID(), creator = aUser({ handle: 'hana', displayName: 'Hana' }) } = overrides;
  return {
    id,
    creatorId: creator.id,
    creator,
    mediaId: randomUUID(),
    url: `/videos/${id}/video.mp4`,
    renditions: [{ height: 1280, url: `/videos/${id}/video.mp4` }],
    coverUrl: `/videos/${id}/cover.jpg`,
    caption: 'Morning routine',
    durationSec: 10,
    durationMs: 10_000,
    visibility: 'public',
    status: 'published',
    failure: null,
    presetId: null,
    recipeId: null,
    products: [],
    moments: [],
    viewCount: 0,
    likeCount: 0,
    commentCount: 0,
    shareCount: 0,
    isLiked: false,
    isFollowed: false,
    premiere: null,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function tokensFor({ id }: { id: string }, lifetimeSec = 900): Tokens {
  const iat = Math.floor(Date.now() / 1000);
  const claims = { sub: id, iat, exp: iat + lifetimeSec, jti: randomUUID() };
  return {
    accessToken: `header.${btoa(JSON.stringify(claims))}.signature`,
    refreshToken: randomUUID(),
  };
}
