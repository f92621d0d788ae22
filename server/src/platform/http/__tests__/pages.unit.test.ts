import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import { get } from 'node:http';
import { buffer } from 'node:stream/consumers';

import express from 'express';
import { expect, it, onTestFinished } from 'vitest';

import { compressFiles } from '../../../../../scripts/support/compress';
import { openFixtures } from '../../../../testing/clips';
import { singlePageApp } from '../pages';

const SCRIPT = `index-${'0a'.repeat(16)}.js`;

it.each([
  ['gzip, deflate, br', 'br', '.br'],
  ['gzip', 'gzip', '.gz'],
  ['identity', undefined, ''],
])(
  'answers Accept-Encoding %s with the file that the build made',
  async (accepted, used, suffix) => {
    const files = await openFixtures();
    await writeFile(files.path(SCRIPT), 'console.log("보고사");'.repeat(500));
    await compressFiles(files.path('.'));
    const server = express()
      .use(singlePageApp(files.path('.')))
      .listen(0, '127.0.0.1');
    await once(server, 'listening');
    onTestFinished(() => (server.close(), files.remove()));

    const headers = { 'Accept-Encoding': accepted };
    const { port } = server.address();
    const [reply] = await once(get(`http://127.0.0.1:${port}/${SCRIPT}`, { headers }), 'response');
    const built = await readFile(files.path(SCRIPT + suffix));

    expect(await buffer(reply)).toEqual(built);
    expect(reply.headers['content-encoding']).toBe(used);
    expect(reply.headers).toMatchObject({
      'content-length': String(built.length),
      'content-type': expect.stringContaining('javascript'),
      'cache-control': expect.stringContaining('immutable'),
      vary: 'Accept-Encoding',
    });
  },
);
