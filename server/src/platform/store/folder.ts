import { existsSync } from 'node:fs';
import { mkdir, open, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';

import { CACHE_CONTROL, MEDIA_FOLDER, type Store } from './types';

const RANGE_NOT_SATISFIABLE = 416;

async function syncToDisk(fileOrFolder: string): Promise<void> {
  const handle = await open(fileOrFolder);
  await handle.sync().finally(() => handle.close());
}

function unlessMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

export function folderStore(dataDir: string): Store {
  const pathOf = (key: string): string => path.join(dataDir, key);
  return {
    async put(key, file) {
      const folder = path.dirname(pathOf(key));
      await syncToDisk(file);
      await mkdir(folder, { recursive: true });
      await rename(file, pathOf(key));
      await syncToDisk(folder);
    },
    async read(key) {
      const handle = await open(pathOf(key)).catch(unlessMissing);
      return handle && { bytes: (await handle.stat()).size, stream: handle.createReadStream() };
    },
    localPath: async (key) => pathOf(key),
    send(response, { key, contentType, reach }) {
      const headers = {
        'Content-Type': contentType,
        // With the folder, a video's removal takes effect at once, whatever stands in front.
        'Cache-Control': CACHE_CONTROL[reach === 'public video' ? 'private' : reach],
      };
      return new Promise((resolve, reject) => {
        response.sendFile(pathOf(key), { headers, dotfiles: 'allow' }, (error) => {
          const { code, status } = (error ?? {}) as { code?: string; status?: number };
          if (status === RANGE_NOT_SATISFIABLE) response.status(status).end();
          // Players hang up in the middle of a file all the time.
          else if (error && code !== 'ECONNABORTED' && !response.headersSent) return reject(error);
          resolve();
        });
      });
    },
    remove: (key) => rm(pathOf(key), { force: true }),
    async *keys() {
      if (!existsSync(pathOf(MEDIA_FOLDER))) return;
      for (const shard of await readdir(pathOf(MEDIA_FOLDER))) {
        if (!/^[0-9a-f]{2}$/.test(shard)) continue;
        for (const name of await readdir(pathOf(`${MEDIA_FOLDER}/${shard}`))) {
          yield `${MEDIA_FOLDER}/${shard}/${name}`;
        }
      }
    },
  };
}
