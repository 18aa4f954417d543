import { randomUUID } from 'node:crypto';
import { Disk } from 'flydrive';
import { AuthService } from '../../src/auth/auth.service.js';
import type { Plan, Role } from '../../src/common/enums.js';
import { recordCandidateChange } from '../../src/users/candidate-changes.js';
import { CandidateProfile, Company, Entitlement, User } from '../../src/database/entities/index.js';
import { getCityKeys } from '../../src/skills/city-vocabulary.js';
import { getSkillKey } from '../../src/skills/skill-vocabulary.js';
import type { TestServer } from '../support/test-server.js';

interface UserOptions {
  email?: string;
  plan?: Plan;
}

export function generateEmail() {
  return `user-${randomUUID()}@example.com`;
}

/** Creates a signed-in user. Without `role`, the user has not passed Role Choice. */
export async function createUser(
  server: TestServer,
  { email = generateEmail(), plan = 'free', role }: UserOptions & { role?: Role } = {},
) {
  const { sessionToken, user } = await server.app.get(AuthService).startSession(email);
  if (role) await server.manager.update(User, user.id, { role });
  if (plan !== 'free') {
    await server.manager.insert(Entitlement, { userId: user.id, plan, source: 'test', createdAt: server.clock.now() });
  }
  return {
    id: user.id,
    email,
    referralCode: user.referralCode,
    sessionToken,
    client: server.createClient(sessionToken),
  };
}

/** Creates a candidate with a complete profile and a stored résumé. */
export async function createCandidate(
  server: TestServer,
  { email, plan, ...profile }: UserOptions & Partial<CandidateProfile> = {},
) {
  const user = await createUser(server, { email, plan, role: 'candidate' });
  const { skills = ['Java', 'SQL'], city = 'Bengaluru' } = profile;
  const resumeKey = `resumes/${randomUUID()}.pdf`;
  const resumeContent = '%PDF-1.4\n';
  await server.app.get(Disk).put(resumeKey, resumeContent);
  await server.manager.insert(CandidateProfile, {
    userId: user.id,
    name: 'Asha Menon',
    gradYear: server.clock.now().getFullYear(),
    degree: 'B.Tech Computer Science',
    college: 'Kaveri Institute of Technology',
    city,
    cityKeys: getCityKeys(city),
    skills,
    skillKeys: skills.map(getSkillKey),
    resumeKey,
    resumeFileName: 'resume.pdf',
    resumeSizeBytes: resumeContent.length,
    complete: true,
    ...profile,
  });
  await recordCandidateChange(server.manager, user.id);
  return user;
}

/** Creates a recruiter with a company. */
export async function createRecruiter(
  server: TestServer,
  { email, plan, ...company }: UserOptions & Partial<Company> = {},
) {
  const user = await createUser(server, { email, plan, role: 'recruiter' });
  const companyId = randomUUID();
  await server.manager.insert(Company, {
    id: companyId,
    ownerId: user.id,
    name: 'Paylekha',
    sizeBand: '11-50',
    createdAt: server.clock.now(),
    ...company,
  });
  return { ...user, companyId };
}
