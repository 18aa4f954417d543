import { Logger } from '@nestjs/common';
import { Pool } from 'pg';
import { CONNECTION_OPTIONS } from './data-source.js';

/** Creates a pool for a library that talks to `pg` directly. A lost connection is logged, not thrown. */
export function createPool(connectionString: string, maxConnectionCount: number): Pool {
  const logger = new Logger('Pool');
  const pool = new Pool({ connectionString, max: maxConnectionCount, ...CONNECTION_OPTIONS });
  pool.on('error', (error) => logger.warn(error.message));
  pool.on('connect', (client) => client.on('error', (error) => logger.warn(error.message)));
  return pool;
}
