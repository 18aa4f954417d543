import { DataSource } from 'typeorm';
import { StartupError } from '../common/startup-error.js';
import * as entities from './entities/index.js';
import { MIGRATIONS } from './migrations/index.js';
import { SnakeCaseNamingStrategy } from './naming-strategy.js';

/** Options of every `pg` pool. Keepalive probes end a connection whose server vanished without closing it. */
export const CONNECTION_OPTIONS = {
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
};

export function createDataSource(url: string, poolSize: number): DataSource {
  return new DataSource({
    type: 'postgres',
    url,
    poolSize,
    // Both are for long statements. JIT takes longer to compile than a request's statement runs, and a parallel plan for
    // a LIMIT can scan a whole index while it waits for one worker's first rows.
    extra: { ...CONNECTION_OPTIONS, options: '-c jit=off -c max_parallel_workers_per_gather=0' },
    entities: Object.values(entities),
    migrations: MIGRATIONS,
    namingStrategy: new SnakeCaseNamingStrategy(),
    // gen_random_uuid() is built in from PostgreSQL 13, so no extension is installed.
    uuidExtension: 'pgcrypto',
    installExtensions: false,
  });
}

export async function connectDatabase(url: string, poolSize: number = 2): Promise<DataSource> {
  try {
    return await createDataSource(url, poolSize).initialize();
  } catch (error) {
    const { message } = error instanceof AggregateError ? (error.errors[0] as Error) : (error as Error);
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${new URL(url).host} (${message}). Start PostgreSQL, or set DATABASE_URL in the environment or in services/api/.env.`,
    );
  }
}
