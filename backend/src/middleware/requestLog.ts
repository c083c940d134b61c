import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route pattern and never the URL, headers or body: those carry share codes, tokens and passwords. */
export function createRequestLog(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    const [, mountName] = request.path.split('/');
    response.once('close', () => {
      const routePath: string = request.route?.path ?? '/*';
      logger.info(
        {
          method: request.method,
          route: `/${mountName}${routePath === '/' ? '' : routePath}`,
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startTime),
          userId: response.locals.principal?.userId,
        },
        response.writableFinished ? 'Request completed' : 'Request aborted',
      );
    });
    next();
  };
}
