import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';
import { afterAll, beforeEach, expect } from 'vitest';

import { getTestDatabaseUrl } from './databaseUrl.js';

function getDatabaseAddress() {
  const { host, port } = new pg.Client(getTestDatabaseUrl());
  return host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
}

/**
 * A TCP proxy to the test database. It reproduces an outage for its own connections only, because
 * the PostgreSQL server is not the tests' to restart. Call it once, at the top level.
 */
export async function startDatabaseProxy() {
  const applicationName = randomUUID();
  const clientSockets = new Set();
  let isAvailable = true;
  let refusedCount = 0;

  const server = createServer((clientSocket) => {
    if (!isAvailable) {
      refusedCount += 1;
      clientSocket.resetAndDestroy();
      return;
    }
    clientSockets.add(clientSocket);
    pipeline(clientSocket, connect(getDatabaseAddress()), clientSocket, () =>
      clientSockets.delete(clientSocket),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(getTestDatabaseUrl());
  url.host = `127.0.0.1:${server.address().port}`;
  url.searchParams.delete('host');
  url.searchParams.set('application_name', applicationName);

  function resetConnections() {
    for (const socket of clientSockets) socket.resetAndDestroy();
  }

  beforeEach(() => {
    isAvailable = true;
    refusedCount = 0;
  });
  afterAll(() => {
    server.close();
    resetConnections();
  });

  return {
    url: url.href,
    /** As in a crash: every connection is reset, and new ones are refused. */
    crash() {
      isAvailable = false;
      resetConnections();
    },
    /** As in a fast shutdown: PostgreSQL terminates every connection, and new ones are refused. */
    async shutDown() {
      isAvailable = false;
      const client = new pg.Client(getTestDatabaseUrl());
      await client.connect();
      await client.query(
        'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE application_name = $1',
        [applicationName],
      );
      await client.end();
    },
    /** As in a failover: the open connections never answer again, and new ones work. */
    stallConnections() {
      for (const socket of clientSockets) socket.unpipe().resume();
    },
    /** Ends the outage once it has refused a connection. */
    async restart() {
      await expect.poll(() => refusedCount, { interval: 5 }).toBeGreaterThan(0);
      isAvailable = true;
    },
  };
}
