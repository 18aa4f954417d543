import { DataSource } from 'typeorm';
import { expect, it } from 'vitest';
import { Match } from '../src/database/entities/index.js';
import { MIGRATIONS } from '../src/database/migrations/index.js';
import { createJobWithApplicant } from './factories/applications.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

it('keeps a match that was stored in the initial schema', async () => {
  const { application } = await createJobWithApplicant(server);
  const match = await server.manager.findOneByOrFail(Match, { applicationId: application.id });
  const dataSource = server.app.get(DataSource);
  for (let count = MIGRATIONS.length; count > 1; count--) await dataSource.undoLastMigration();

  await dataSource.runMigrations();

  expect(await server.manager.findBy(Match, {})).toEqual([match]);
});
