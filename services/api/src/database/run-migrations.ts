import { Logger, runMigrations as runTaskQueueMigrations } from 'graphile-worker';
import { connectDatabase } from './data-source.js';

/** Installs or upgrades the task queue's schema and the application's, and returns the names of the migrations run. */
export async function runMigrations(databaseUrl: string): Promise<string[]> {
  const dataSource = await connectDatabase(databaseUrl);
  try {
    await runTaskQueueMigrations({ connectionString: databaseUrl, logger: new Logger(() => () => {}) });
    const migrations = await dataSource.runMigrations({ transaction: 'all' });
    return migrations.map((migration) => migration.name);
  } finally {
    await dataSource.destroy();
  }
}
