import { readdir } from 'node:fs/promises';
import { beforeAll, expect, it } from 'vitest';
import { CandidateProfile } from '../../src/database/entities/index.js';
import { importContent } from '../factories/mock-tests.js';
import { createCandidate, createUser } from '../factories/users.js';
import { useTestServer } from '../support/test-server.js';
import { createActiveCandidate, createActiveRecruiter } from './use-every-feature.js';

const server = useTestServer();
beforeAll(() => importContent(server));

/** Searches every column of every table, including the task queue's. */
async function findTablesContaining(...texts: string[]) {
  const tables = await server.manager.query(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables WHERE schemaname IN ('public', 'graphile_worker') ORDER BY 1`,
  );
  const patterns = texts.map((text) => `%${text}%`);
  const tableNames = [];
  for (const { name } of tables) {
    const rows = await server.manager.query(`SELECT 1 FROM ${name} AS record WHERE record::text ILIKE ANY($1)`, [
      patterns,
    ]);
    if (rows.length > 0) tableNames.push(name);
  }
  return tableNames;
}

/** Lists the stored files other than the résumés of the other candidates, whom the factory names Asha Menon. */
async function listFilesOfUserUnderTest() {
  const otherProfiles = await server.manager.findBy(CandidateProfile, { name: 'Asha Menon' });
  const paths = await readdir(server.dependencies.config.STORAGE_DIRECTORY, { recursive: true });
  return paths.filter((path) => path.includes('.') && !otherProfiles.some(({ resumeKey }) => resumeKey === path));
}

async function deleteAccount(user) {
  await user.client.delete('/me').expect(204);
  await server.runTasks();
}

it("leaves no trace of a candidate's id, email, name or files", async () => {
  const candidate = await createActiveCandidate(server, 'Zarinabanu');
  await server.runTasks();
  expect(await findTablesContaining('Zarinabanu')).toEqual(
    expect.arrayContaining(['public.applications', 'public.job_reports', 'public.login_requests']),
  );
  expect(await listFilesOfUserUnderTest()).toHaveLength(1);

  await deleteAccount(candidate);

  expect(await findTablesContaining('Zarinabanu', candidate.id, candidate.referralCode)).toEqual([]);
  expect(await listFilesOfUserUnderTest()).toEqual([]);
});

it("leaves no trace of a recruiter's id, email, company name or files", async () => {
  const recruiter = await createActiveRecruiter(
    server,
    'Quillonix',
    await createCandidate(server, { searchable: true }),
  );
  await server.runTasks();
  expect(await findTablesContaining('Quillonix')).toEqual(
    expect.arrayContaining(['public.applications', 'public.companies', 'public.jobs']),
  );
  expect(await listFilesOfUserUnderTest()).toHaveLength(1);

  await deleteAccount(recruiter);

  expect(await findTablesContaining('Quillonix', recruiter.id, recruiter.referralCode)).toEqual([]);
  expect(await listFilesOfUserUnderTest()).toEqual([]);
});

it('leaves no trace of a user who never chose a role', async () => {
  const user = await createUser(server);

  await deleteAccount(user);

  expect(await findTablesContaining(user.email, user.id)).toEqual([]);
});
