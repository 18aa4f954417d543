import { createRequire } from 'node:module';
import { join } from 'node:path';
import { API_DIRECTORY } from './paths';
import type { Server } from './server';

// The driver is a dependency of the server, which has its own node_modules.
const { Client } = createRequire(join(API_DIRECTORY, 'package.json'))('pg');

/** Writes to the server's database directly, for data that is too slow to create through the API. */
export async function executeSql(server: Server, statement: string, parameters: unknown[]): Promise<void> {
  const client = new Client(server.databaseUrl);
  await client.connect();
  try {
    await client.query(statement, parameters);
  } finally {
    await client.end();
  }
}
