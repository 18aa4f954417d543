import { z } from 'zod';
import { runEntryPoint } from './common/startup-error.js';
import { databaseUrlSchema } from './config/config.js';
import { loadEnvironment, parseEnvironment } from './config/environment.js';
import { runMigrations } from './database/run-migrations.js';

await runEntryPoint(async () => {
  const { DATABASE_URL } = parseEnvironment(z.object({ DATABASE_URL: databaseUrlSchema }), loadEnvironment());
  const migrationNames = await runMigrations(DATABASE_URL);
  console.log(migrationNames.length > 0 ? `Ran ${migrationNames.join(', ')}.` : 'The schema is up to date.');
});
