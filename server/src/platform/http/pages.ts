import path from 'node:path';

import express, { type Router } from 'express';
import serveCompressed from 'express-static-gzip';

// Expo puts a hash of the content in the names of these files.
const HASHED_NAME = /[.-][0-9a-f]{32}\.[\w.]+$/;

/** Serves a single-page app: its files, as the build compressed them, and its page for every screen's address. */
export function singlePageApp(folder: string): Router {
  return express
    .Router()
    .use(
      serveCompressed(folder, {
        enableBrotli: true,
        orderPreference: ['br'],
        serveStatic: {
          setHeaders(response, file) {
            const isHashed = HASHED_NAME.test(file);
            response.setHeader(
              'Cache-Control',
              isHashed ? 'max-age=31536000, immutable' : 'no-cache',
            );
          },
        },
      }),
    )
    .get('/{*screen}', (request, response, next) => {
      if (path.extname(request.path) || request.path.startsWith('/api/')) return next();
      response.set('Cache-Control', 'no-cache').sendFile('index.html', { root: folder });
    });
}
