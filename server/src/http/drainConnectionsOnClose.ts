import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

/**
 * Node's `close` ends only connections that are idle between two requests. This also ends those
 * that have sent no request yet, and busy ones after their response, so that shutdown completes.
 */
export function drainConnectionsOnClose(server: FastifyInstance): void {
  const sockets = new Set<Socket>();
  let isClosing = false;

  server.server.on('connection', (socket: Socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });
  server.addHook('preClose', async () => {
    isClosing = true;
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  });
  server.addHook('onSend', async (_request, reply) => {
    if (isClosing) reply.header('connection', 'close');
  });
}
