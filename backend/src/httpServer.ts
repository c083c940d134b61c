import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 50;
// Longer than Caddy's two minutes, so that the proxy never reuses a connection that is being closed.
const KEEP_ALIVE_TIMEOUT_MS = 125_000;

export interface HttpServer {
  port: number;
  /** Refuses new connections and lets requests in flight finish, for at most `SHUTDOWN_TIMEOUT_MS`. */
  close(): Promise<void>;
}

/** `createListener` receives the bound port, which differs from `port` when that is 0. */
export async function startHttpServer(
  host: string,
  port: number,
  createListener: (boundPort: number) => RequestListener,
): Promise<HttpServer> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS });
  await once(server.listen(port, host), 'listening');
  const boundPort = (server.address() as AddressInfo).port;
  server.on('request', createListener(boundPort));

  return {
    port: boundPort,
    async close() {
      // `server.close` ends only the connections that are idle when it is called.
      const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      const deadlineTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearInterval(idleTimer);
      clearTimeout(deadlineTimer);
    },
  };
}
