// What `npm start` does before it serves. Only publishing needs ffmpeg, so it is offered once.
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { FFMPEG, offerToInstall } from './support/system-packages';

const OFFERED = '.cache/ffmpeg-offered';

if (!existsSync(OFFERED)) {
  await offerToInstall([FFMPEG], 'Publishing videos');
  mkdirSync('.cache', { recursive: true });
  writeFileSync(OFFERED, '');
}
await import('./build');
