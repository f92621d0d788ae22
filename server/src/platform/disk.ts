import fs from 'node:fs';

import { MEGABYTE } from '@bogosa/contract';

/** Room for a few 16 MB segments of the embedded database's log. Unable to add one, it aborts. */
const RESERVED_BYTES = 64 * MEGABYTE;

/** Whether that many more bytes would leave the reserve untouched. */
export function hasRoom(folder: string, bytes = 0): boolean {
  const { bavail, bsize } = fs.statfsSync(folder);
  return bavail * bsize >= RESERVED_BYTES + bytes;
}
