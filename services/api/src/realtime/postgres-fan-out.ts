import { Logger } from '@nestjs/common';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool, PoolClient, QueryResult } from 'pg';
import type { Server } from 'socket.io';
import { createPool } from '../database/create-pool.js';

const PUBLISHER_CONNECTION_COUNT = 3;
const CLOSE_RETRY_INTERVAL_MS = 500;

/** Carries the events of `server` to and from the other replicas, and recovers from a lost database connection. */
export class PostgresFanOut {
  private readonly logger = new Logger(PostgresFanOut.name);
  private readonly publisherPool: Pool;
  // Holds one connection: the adapter reconnects twice when its LISTEN fails, and would then get each event twice.
  private readonly listenerPool: Pool;
  private readonly pendingQueries = new Set<Promise<QueryResult>>();
  private isListenerLost = false;

  constructor(
    private readonly server: Server,
    databaseUrl: string,
  ) {
    this.publisherPool = createPool(databaseUrl, PUBLISHER_CONNECTION_COUNT);
    this.listenerPool = createPool(databaseUrl, 1).on('connect', (client) => this.watchListener(client));
    const pool = {
      connect: this.listenerPool.connect.bind(this.listenerPool),
      query: (statement: string, values?: unknown[]): Promise<QueryResult> => this.runPublisherQuery(statement, values),
    };
    server.adapter(createAdapter(pool as Pool, { errorHandler: (error) => this.logger.warn(error.message) }));
  }

  async close(): Promise<void> {
    const { adapter } = this.server.of('/');
    await adapter.close();
    // close() does not release a LISTEN connection that is still being set up, as after a short console command,
    // and the pool would wait for it forever.
    const retryTimer = setInterval(() => void adapter.close(), CLOSE_RETRY_INTERVAL_MS);
    await this.listenerPool.end().finally(() => clearInterval(retryTimer));
    // A pool that ends drops the queries that still wait for a connection, such as a console command's events.
    await Promise.allSettled(this.pendingQueries);
    await this.publisherPool.end();
  }

  private runPublisherQuery(statement: string, values?: unknown[]): Promise<QueryResult> {
    const query = this.publisherPool.query(statement, values).finally(() => this.pendingQueries.delete(query));
    this.pendingQueries.add(query);
    return query;
  }

  private watchListener(client: PoolClient): void {
    client.once('end', () => {
      this.isListenerLost = true;
      // The adapter replaces a lost client without releasing it.
      client.release(true);
    });
    // The adapter receives its own heartbeat, so a listening client gets a notification within five seconds.
    client.once('notification', () => {
      if (this.isListenerLost) this.closeTransports();
      this.isListenerLost = false;
    });
  }

  /** Makes clients that may have missed an event or a revocation reconnect, which authenticates and refetches. */
  private closeTransports(): void {
    for (const socket of this.server.of('/').sockets.values()) socket.conn.close();
  }
}
