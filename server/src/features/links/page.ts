import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { OPENING_VIDEO_ID, sharedPath, type Video } from '@bogosa/contract';
import escapeHtml from 'escape-html';

import { PICTURE } from './picture';
import { pictureKeyOf, type Preview } from './previews';

/** A server with no web build still answers for the previews. */
const BARE_PAGE =
  '<!doctype html><html><head><meta charset="utf-8" /><title>Bogosa</title></head><body></body></html>';

function tagsOf(preview: Preview, origin: string): string {
  const { kind, id, title, detail, price, handle } = preview;
  const url = `${origin}/app/${sharedPath(kind, id)}`;
  const properties = {
    'og:site_name': 'Bogosa',
    'og:type': 'website',
    'og:url': url,
    'og:title': title,
    'og:description': [price, detail, `@${handle}`].filter(Boolean).join(' · '),
    // Chat apps keep a picture by its address, so a new price needs a new one.
    'og:image': `${url}/preview.jpg?v=${pictureKeyOf(preview)}`,
    'og:image:width': String(PICTURE.width),
    'og:image:height': String(PICTURE.height),
  };
  return Object.entries(properties)
    .map(([name, content]) => `<meta property="${name}" content="${escapeHtml(content)}" />`)
    .concat('<meta name="twitter:card" content="summary_large_image" />')
    .join('');
}

/** Plays while the app's script loads. The app then takes it over, and reads the card off it. */
function playerOf(video: Video): string {
  const attributes = { src: video.url, poster: video.coverUrl, 'data-card': JSON.stringify(video) };
  const written = Object.entries(attributes).map(
    ([name, value]) => `${name}="${escapeHtml(value)}"`,
  );
  return `<video id="${OPENING_VIDEO_ID}" autoplay muted loop playsinline ${written.join(' ')}></video>`;
}

/** The web app's page, with what a link's preview and its first frame need. */
export async function writePage(
  webDir: string,
  origin: string,
  preview: Preview | undefined,
): Promise<string> {
  const page = await readFile(path.join(webDir, 'index.html'), 'utf8').catch(() => BARE_PAGE);
  if (!preview) return page;
  // Functions, because a replacement string would give a caption's `$&` a meaning.
  return page
    .replace('</head>', (end) => tagsOf(preview, origin) + end)
    .replace('<body>', (start) => start + (preview.video ? playerOf(preview.video) : ''));
}
