import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

/** Forwards loopback connections to `targetUrl`. Without one, it accepts them and sends nothing. */
export async function startTcpProxy(targetUrl?: string) {
  const sockets = new Set<Socket>();
  const trackSocket = (socket: Socket) => sockets.add(socket.on('error', () => socket.destroy()));
  const server = createServer((socket) => {
    trackSocket(socket);
    if (!targetUrl) return;
    const { hostname, port } = new URL(targetUrl);
    const upstream = connect(Number(port || 5432), hostname);
    trackSocket(upstream);
    socket.pipe(upstream).pipe(socket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const closeConnections = () => sockets.forEach((socket) => socket.destroy());
  return {
    port: server.address().port,
    getConnectionCount: () => sockets.size,
    /** The open connections stay open and carry no more data. Later ones work. */
    silenceConnections: () => sockets.forEach((socket) => socket.unpipe().pause()),
    closeConnections,
    stop() {
      server.close();
      closeConnections();
    },
  };
}
