import { randomUUID } from 'node:crypto';

import { api } from '@bogosa/contract';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';

import { listProduct, openShop, publishVideo } from '../../../../testing';
import { PHOTO } from '../../../../testing/world';
import { readSettings } from '../../../platform/settings';

const FINGERPRINT = Array(32).fill('AB').join(':');
const shop = await openShop({
  env: {
    WEB_DIR: 'app/public',
    PUBLIC_URL: 'https://shop.example',
    IOS_APP_ID: 'ABCDE12345.kr.bogosa.app',
    ANDROID_PACKAGE: 'kr.bogosa.app',
    ANDROID_CERT_SHA256: FINGERPRINT.toLowerCase(),
  },
});
afterAll(() => shop.close());
const [creator, seller] = [await shop.creator('glow'), await shop.seller('Dewy Lab')];
const imageIds = [(await seller.upload(PHOTO)).id];
const product = await listProduct(seller, { title: '수분크림', priceKrw: 19_990, imageIds });
const publish = (details) =>
  publishVideo(shop, creator, { demoClip: 'dewy-morning', productIds: [product.id], ...details });

const get = (path) => fetch(shop.url + path.replace('https://shop.example', ''));
async function open(path) {
  const html = await (await get(`/app/${path}`)).text();
  const tags = [...html.matchAll(/<meta property="og:([\w:]+)" content="([^"]*)"/g)];
  return { html, og: Object.fromEntries(tags.map(([, name, content]) => [name, content])) };
}
async function sizeOf(image) {
  const { width, height } = await sharp(await (await get(image)).arrayBuffer()).metadata();
  return [width, height];
}

test('a video, a product and a creator unfurl with a title, a price and a 2:1 picture', async () => {
  const video = await publish({ caption: '아침 루틴 ✨' });
  const expected = {
    [`videos/${video.id}`]: { title: '아침 루틴 ✨', description: '₩19,990 · 수분크림 · @glow' },
    [`products/${product.id}`]: {
      title: '수분크림',
      description: expect.stringMatching(/^₩19,990 · Dewy Lab/),
    },
    [`members/${creator.id}`]: { title: 'glow', description: '@glow' },
  };
  for (const [path, tags] of Object.entries(expected)) {
    const { og } = await open(path);
    expect(og).toMatchObject({ ...tags, url: `https://shop.example/app/${path}` });
    expect(og.image).toMatch(/^https:\/\/shop\.example\//);
    expect(await sizeOf(og.image)).toEqual([1200, 600]);
  }
  expect((await open(`videos/${video.id}`)).html).toMatch(
    new RegExp(`<body><video [^>]*autoplay muted[^>]*src="${video.url}"`),
  );
});

test('a new price gives the picture a new address', async () => {
  const { id } = await listProduct(seller);
  const before = (await open(`products/${id}`)).og.image;
  await seller.call(api.updateProduct, { params: { id }, body: { priceKrw: 100_000_000 } });
  expect((await open(`products/${id}`)).og.image).not.toBe(before);
});

test.each([
  `"><script>alert(1)</script></head><body> $& $' <b>&amp;`,
  '뷁'.repeat(300),
  '🎉',
  'W'.repeat(300),
])('a caption stays text, in the page and in the picture: %#', async (caption) => {
  const { html, og } = await open(`videos/${(await publish({ caption })).id}`);
  expect(html.match(/<script|<b>|<\/head>|<body>/g)).toEqual(['</head>', '<body>']);
  const characters = { quot: '"', lt: '<', gt: '>', amp: '&', '#39': "'" };
  expect(og.title.replace(/&(#?\w+);/g, (_entity, name) => characters[name])).toBe(caption);
  expect(await sizeOf(og.image)).toEqual([1200, 600]);
});

test('what is not public shows nothing of itself, from the moment that it closes', async () => {
  const plain = (await open(`videos/${randomUUID()}`)).html;
  expect(plain).not.toContain('og:');
  expect((await open('videos/not-an-id')).html).toBe(plain);
  expect((await open(`members/${(await shop.shopper()).id}`)).html).toBe(plain);

  const { id } = await publish({ caption: 'A secret' });
  const { image } = (await open(`videos/${id}`)).og;
  expect((await get(image)).status).toBe(200);
  await creator.call(api.updateVideo, { params: { id }, body: { visibility: 'followers' } });
  const { html, og } = await open(`videos/${id}`);
  expect(og.url).toBe(`https://shop.example/app/members/${creator.id}`);
  expect(html).not.toMatch(new RegExp(`secret|수분크림|<video|${id}`));
  expect((await get(image)).status).toBe(404);

  await creator.call(api.updateVideo, { params: { id }, body: { visibility: 'draft' } });
  expect((await open(`videos/${id}`)).html).toBe(plain);
  const withdrawn = await listProduct(seller);
  await seller.call(api.deleteProduct, { params: { id: withdrawn.id } });
  expect((await open(`products/${withdrawn.id}`)).html).toBe(plain);
});

test("the association files name the owner's apps", async () => {
  const apple = await get('/.well-known/apple-app-site-association');
  expect(apple.headers.get('content-type')).toMatch(/^application\/json/);
  expect((await apple.json()).applinks.details).toEqual([
    {
      appIDs: ['ABCDE12345.kr.bogosa.app'],
      components: [{ '/': '/app/videos/*' }, { '/': '/app/products/*' }, { '/': '/app/members/*' }],
    },
  ]);
  expect(await (await get('/.well-known/assetlinks.json')).json()).toMatchObject([
    { target: { package_name: 'kr.bogosa.app', sha256_cert_fingerprints: [FINGERPRINT] } },
  ]);
  expect(() => readSettings({ IOS_APP_ID: 'kr.bogosa.app' })).toThrow(/^IOS_APP_ID/);
  expect(() => readSettings({ ANDROID_PACKAGE: 'kr.bogosa.app' })).toThrow(/^ANDROID_CERT_SHA256/);
});

test('a server with no identifiers and no web build has no such files, and still unfurls', async () => {
  const bare = await openShop({ env: { WEB_DIR: 'no-such-folder' } });
  try {
    expect((await fetch(`${bare.url}/.well-known/assetlinks.json`)).status).toBe(404);
    const { id } = await publishVideo(bare, await bare.creator());
    const html = await (await fetch(`${bare.url}/app/videos/${id}`)).text();
    expect(html).toContain(`content="${bare.url}/app/videos/${id}/preview.jpg`);
  } finally {
    await bare.close();
  }
});
