// Usage: npm run migration:generate -- <PascalCaseName> | --check
// Compares the entities with a temporary database that has every migration applied.
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { resolvePackagePath } from '../src/common/package-path.js';
import { runEntryPoint, StartupError } from '../src/common/startup-error.js';
import { runMigrations } from '../src/database/run-migrations.js';
import { createDatabase, dropDatabase, generateTestDatabaseName } from './databases.js';

await runEntryPoint(async () => {
  const [argument] = process.argv.slice(2);
  if (!argument) throw new StartupError('Pass a migration name, or --check.');

  const databaseName = generateTestDatabaseName();
  const databaseUrl = await createDatabase(databaseName);
  try {
    await runMigrations(databaseUrl);
    const typeormPath = createRequire(import.meta.url).resolve('typeorm/cli.js');
    const dataSourcePath = resolvePackagePath('.build', 'dev', 'cli-data-source.js');
    const target =
      argument === '--check' ? ['Drift', '--check'] : [resolvePackagePath('src/database/migrations', argument)];
    const { status } = spawnSync(
      process.execPath,
      [typeormPath, 'migration:generate', ...target, '-d', dataSourcePath],
      {
        env: { ...process.env, DATABASE_URL: databaseUrl },
        stdio: 'inherit',
      },
    );
    process.exitCode = status ?? 1;
  } finally {
    await dropDatabase(databaseName);
  }
});
