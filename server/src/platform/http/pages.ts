import path from 'node:path';

import compression from 'compression';
import express, { type Router } from 'express';

// Expo puts a hash of the content in the names of these files.
const HASHED_NAME = /[.-][0-9a-f]{32}\.\w+$/;

/** Serves a single-page app: its files, and its page for every screen's address. */
export function singlePageApp(folder: string): Router {
  return express
    .Router()
    .use(compression())
    .use(
      express.static(folder, {
        setHeaders(response, file) {
          const isHashed = HASHED_NAME.test(file);
          response.set('Cache-Control', isHashed ? 'max-age=31536000, immutable' : 'no-cache');
        },
      }),
    )
    .get('/{*screen}', (request, response, next) => {
      if (path.extname(request.path) || request.path.startsWith('/api/')) return next();
      response.set('Cache-Control', 'no-cache').sendFile('index.html', { root: folder });
    });
}
