import type { ServerResponse } from 'node:http';
import path from 'node:path';
import { Router, type Request } from 'express';
import serveCompressedFiles from 'express-static-gzip';

const CONTENT_HASH_PATTERN = /[.-][0-9a-f]{32}[.@]/;

function setCacheHeaders(response: ServerResponse, filePath: string): void {
  const isImmutable = CONTENT_HASH_PATTERN.test(path.basename(filePath));
  response.setHeader('Cache-Control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
}

/** The app routes screens itself. A screen's path may contain a dot, but only a navigation asks for HTML. */
function isScreenRequest(request: Request): boolean {
  return path.extname(request.path) === '' || request.accepts().includes('text/html');
}

/** Serves the browser build, preferring a `.br` or `.gz` file beside the requested one. */
export function createWebAppRouter(webDirectory: string): Router {
  const router = Router();

  router.use((request, _response, next) => {
    if (request.path !== '/' && isScreenRequest(request)) request.url = '/index.html';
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
