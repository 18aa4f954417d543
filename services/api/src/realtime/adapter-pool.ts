import type { Pool, PoolClient } from 'pg';
import { createPool } from '../database/create-pool.js';

const MAX_CONNECTION_COUNT = 4;

/**
 * Creates the pool for @socket.io/postgres-adapter, which holds one client for LISTEN. It replaces a lost client
 * without releasing it, so this pool does. `onListeningResumed` is called when the replacement receives events.
 */
export function createAdapterPool(connectionString: string, onListeningResumed: () => void): Pool {
  const pool = createPool(connectionString, MAX_CONNECTION_COUNT);
  const heldClients = new Set<PoolClient>();
  let isListenerLost = false;

  pool.on('acquire', (client) => heldClients.add(client));
  pool.on('release', (_error, client) => heldClients.delete(client));
  pool.on('connect', (client) => {
    client.once('end', () => {
      if (!heldClients.has(client)) return;
      client.release(true);
      isListenerLost = true;
    });
    // The adapter receives its own heartbeat, so a listening client gets a notification within five seconds.
    client.once('notification', () => {
      if (isListenerLost) onListeningResumed();
      isListenerLost = false;
    });
  });
  return pool;
}
