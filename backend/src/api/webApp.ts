import type { ServerResponse } from 'node:http';
import path from 'node:path';
import { Router } from 'express';
import serveCompressedFiles from 'express-static-gzip';

const CONTENT_HASH_PATTERN = /[.-][0-9a-f]{32}[.@]/;

function setCacheHeaders(response: ServerResponse, filePath: string): void {
  const isImmutable = CONTENT_HASH_PATTERN.test(path.basename(filePath));
  response.setHeader('Cache-Control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
}

/** Serves the browser build, preferring a `.br` or `.gz` file beside the requested one. */
export function createWebAppRouter(webDirectory: string): Router {
  const router = Router();

  // A path without an extension is a screen, which the app routes itself. A missing asset stays a 404.
  router.use((request, _response, next) => {
    if (request.path !== '/' && path.extname(request.path) === '') request.url = '/index.html';
    next();
  });

  router.use(
    serveCompressedFiles(webDirectory, {
      enableBrotli: true,
      orderPreference: ['br'],
      serveStatic: { setHeaders: setCacheHeaders },
    }),
  );

  return router;
}
