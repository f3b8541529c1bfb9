import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';

import { getTestDatabaseUrl } from './databaseUrl.js';

function getDatabaseAddress() {
  const { host, port } = new pg.Client(getTestDatabaseUrl());
  return host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
}

/** A TCP proxy to the test database. Stopping and starting it looks like a PostgreSQL restart. */
export async function startDatabaseProxy() {
  const clientSockets = new Set();
  const server = createServer((clientSocket) => {
    clientSockets.add(clientSocket);
    pipeline(clientSocket, connect(getDatabaseAddress()), clientSocket, () =>
      clientSockets.delete(clientSocket),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();

  const url = new URL(getTestDatabaseUrl());
  url.host = `127.0.0.1:${port}`;
  url.searchParams.delete('host');

  return {
    url: url.href,
    stop() {
      server.close();
      for (const socket of clientSockets) socket.resetAndDestroy();
    },
    async start() {
      if (!server.listening) await once(server.listen(port, '127.0.0.1'), 'listening');
    },
  };
}
