import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { Client } from 'pg';

/** Starts a TCP proxy to the server of `databaseUrl`, and returns a URL that goes through it. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  let isCut = false;

  const proxy = createServer((socket) => {
    if (isCut) return socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');

  const url = new URL(databaseUrl);
  url.searchParams.delete('host');
  url.searchParams.delete('port');
  url.host = `127.0.0.1:${proxy.address().port}`;

  return {
    databaseUrl: url.href,
    /** Destroys every connection, and refuses new ones until `restoreConnections`. */
    cutConnections() {
      isCut = true;
      for (const socket of sockets) socket.destroy();
    },
    restoreConnections() {
      isCut = false;
    },
    close: () => proxy.close(),
  };
}
