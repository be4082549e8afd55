import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';

import { type Config, ConfigError } from '../config.ts';

/** Exceeds the 60-second idle timeout of common proxies, so that the proxy closes first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const DRAIN_INTERVAL_MS = 50;

export type HttpServer = {
  server: Server;
  url: string;
  /** Refuses new connections, and resolves once the requests in flight are answered. */
  stop: () => Promise<void>;
};

export async function startHttpServer(
  { host, port }: Pick<Config, 'host' | 'port'>,
  listener?: RequestListener,
): Promise<HttpServer> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, listener);
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => {
    sockets.add(socket.once('close', () => sockets.delete(socket)));
  });

  function closeInactiveConnections(): void {
    server.closeIdleConnections();
    // Node does not count a connection as idle until it has carried a request.
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  }

  await once(server.listen(port, host), 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new ConfigError(
      `Cannot listen on ${host}:${port} (${error.code}); set PORT to a free port.`,
    );
  });
  return {
    server,
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    async stop() {
      // close() ends only the keep-alive connections that are idle when it is called.
      const timer = setInterval(closeInactiveConnections, DRAIN_INTERVAL_MS);
      await once(server.close(), 'close');
      clearInterval(timer);
    },
  };
}
