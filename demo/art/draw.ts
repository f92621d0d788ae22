// Redraws the demo shop's media and the app's icons. Needs ffmpeg and the Noto Sans CJK font.
//   npx tsx demo/art/draw.ts [name…]   where a name is "icons", a handle or a slug; none means all
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { creators, products, sellers, videos } from '../catalogue';
import { renderClip } from './clip';
import {
  avatar,
  AVATAR_SIZE,
  ICON_SIZE,
  icons,
  PHOTO_SIZE,
  settingPhoto,
  studioPhoto,
} from './stills';
import { svgDocument, type Svg } from './svg';

const names = process.argv.slice(2);
const isWanted = (name: string): boolean => names.length === 0 || names.includes(name);

async function folder(relativePath: string): Promise<string> {
  const absolutePath = join(import.meta.dirname, relativePath);
  await mkdir(absolutePath, { recursive: true });
  return absolutePath;
}

async function saveJpeg(art: Svg, size: number, file: string): Promise<void> {
  await sharp(svgDocument(art, size)).jpeg({ quality: 84, mozjpeg: true }).toFile(file);
}

if (isWanted('icons')) {
  const assets = await folder('../../app/assets');
  for (const { name, size, opaque, art } of icons) {
    const image = sharp(svgDocument(art, ICON_SIZE)).resize(size);
    await (opaque ? image.removeAlpha() : image).toFile(join(assets, `${name}.png`));
  }
}

const avatars = await folder('../media/avatars');
for (const { handle } of [...sellers, ...creators]) {
  if (isWanted(handle)) await saveJpeg(avatar(handle), AVATAR_SIZE, join(avatars, `${handle}.jpg`));
}

const photos = await folder('../media/products');
for (const [position, { slug }] of products.entries()) {
  if (!isWanted(slug)) continue;
  await saveJpeg(studioPhoto(slug, position), PHOTO_SIZE, join(photos, `${slug}-1.jpg`));
  await saveJpeg(settingPhoto(slug), PHOTO_SIZE, join(photos, `${slug}-2.jpg`));
}

const clips = await folder('../media/videos');
for (const [position, video] of videos.entries()) {
  if (isWanted(video.slug)) await renderClip(video, position, clips);
}
