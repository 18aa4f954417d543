import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { SaveProfileDto } from '../../apps/mobile/src/api/generated/api.schemas';
import { ROOT_DIRECTORY } from './paths';
import type { Server } from './server';
import { createUser, type TestUser, type UserOptions } from './users';

/** Creates a candidate with a complete profile and a résumé. */
export async function createCandidate(
  server: Server,
  { email, plan, referralCode, ...profile }: Omit<UserOptions, 'role'> & SaveProfileDto = {},
): Promise<TestUser> {
  const candidate = await createUser(server, { email, plan, referralCode, role: 'candidate' });
  const resumeForm = new FormData();
  resumeForm.set('file', new Blob([await readFile(join(ROOT_DIRECTORY, 'e2e/fixtures/resume.pdf'))]), 'resume.pdf');
  await candidate.api.put('/me/resume', resumeForm);
  await candidate.api.put('/me/profile', {
    name: 'Ananya Rao',
    gradYear: new Date().getFullYear(),
    degree: 'B.Tech Computer Science',
    college: 'Kaveri Institute of Technology',
    city: 'Bengaluru',
    skills: ['Java', 'SQL'],
    ...profile,
  });
  return candidate;
}
