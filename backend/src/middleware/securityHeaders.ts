import type { RequestHandler } from 'express';
import helmet from 'helmet';

export const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      // SQLite runs as WebAssembly, and picked files are read through blob: and data: URLs.
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      imgSrc: ["'self'", 'blob:', 'data:'],
      connectSrc: ["'self'", 'blob:', 'data:'],
      fontSrc: ["'self'", 'data:'],
      styleSrc: ["'self'", "'unsafe-inline'"],
      // Every source is same-origin, and Safari would upgrade loopback requests too.
      upgradeInsecureRequests: null,
    },
  },
});

export const disableCaching: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};
