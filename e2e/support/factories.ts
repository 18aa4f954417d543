import { readFile } from 'node:fs/promises';
import type {
  CreateJobDto,
  OwnJobDto,
  SaveCompanyDto,
  SaveProfileDto,
} from '../../apps/mobile/src/api/generated/api.schemas';
import { RESUME_PATH } from './files';
import type { Server } from './server';
import { createUser, type TestUser, type UserOptions } from './users';

/** Creates a candidate with a complete profile and a résumé. */
export async function createCandidate(
  server: Server,
  { email, plan, referralCode, ...profile }: Omit<UserOptions, 'role'> & SaveProfileDto = {},
): Promise<TestUser> {
  const candidate = await createUser(server, { email, plan, referralCode, role: 'candidate' });
  await completeProfile(candidate, profile);
  return candidate;
}

export async function completeProfile(candidate: TestUser, profile: SaveProfileDto = {}): Promise<void> {
  const resumeForm = new FormData();
  resumeForm.set('file', new Blob([await readFile(RESUME_PATH)]), 'resume.pdf');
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
}

/** Creates a recruiter with a company. */
export async function createRecruiter(
  server: Server,
  { email, plan, referralCode, ...company }: Omit<UserOptions, 'role'> & Partial<SaveCompanyDto> = {},
): Promise<TestUser> {
  const recruiter = await createUser(server, { email, plan, referralCode, role: 'recruiter' });
  await recruiter.api.put('/me/company', { name: 'Paylekha', sizeBand: '11-50', ...company });
  return recruiter;
}

export function createDraftJob(recruiter: TestUser, fields: Partial<CreateJobDto> = {}): Promise<OwnJobDto> {
  return recruiter.api.post('/jobs', {
    title: 'Junior Backend Engineer',
    description: 'Build and test payment APIs with a senior engineer during your first six months.',
    location: 'Bengaluru',
    type: 'full-time',
    salaryMin: 450_000,
    salaryMax: 600_000,
    skills: ['Java', 'SQL', 'Docker'],
    ...fields,
  });
}

/** Creates a job and publishes it. */
export async function createJob(recruiter: TestUser, fields: Partial<CreateJobDto> = {}): Promise<OwnJobDto> {
  const { id } = await createDraftJob(recruiter, fields);
  return recruiter.api.put(`/jobs/${id}/state`, { state: 'open' });
}
