import { randomUUID } from 'node:crypto';
import { Disk } from 'flydrive';
import { DataSource } from 'typeorm';
import type { Plan } from '../../src/common/enums.js';
import type { SaveProfileDto } from '../../src/profiles/dto/profile.dto.js';
import { ProfilesService } from '../../src/profiles/profiles.service.js';
import { createDemoUser, type DemoContext, type DemoUser } from './demo-context.js';
import { DEMO_DATA, type DemoField } from './demo-data.js';
import { renderResumePdf } from './resume-pdf.js';

const WEIGHTED_FIELDS = DEMO_DATA.fields.flatMap((field) => Array.from({ length: field.weight }, () => field));

export interface DemoCandidate extends DemoUser {
  field: DemoField;
}

interface CandidateOptions extends SaveProfileDto {
  name: string;
  plan?: Plan;
  field?: DemoField;
  referrer?: DemoUser;
}

/** The name lists have coprime lengths, so every index gives a distinct name. */
export function getDemoName(index: number): string {
  const { firstNames, lastNames } = DEMO_DATA;
  return `${firstNames[index % firstNames.length]} ${lastNames[index % lastNames.length]}`;
}

/** Stores the file directly: an upload would also spend a worker thread on suggestions. */
async function storeResume({ app }: DemoContext, candidateId: string): Promise<void> {
  const profilesService = app.get(ProfilesService);
  await app.get(DataSource).transaction(async (manager) => {
    const profile = await profilesService.lockProfile(manager, candidateId);
    const content = await renderResumePdf(profile);
    const resumeKey = `resumes/${randomUUID()}.pdf`;
    await app.get(Disk).put(resumeKey, content);
    const resumeFileName = `${profile.name.replaceAll(' ', '_')}_Resume.pdf`;
    await profilesService.writeProfile(manager, {
      ...profile,
      resumeKey,
      resumeFileName,
      resumeSizeBytes: content.length,
    });
  });
}

export async function seedCandidate(context: DemoContext, options: CandidateOptions): Promise<DemoCandidate> {
  const { app, clock, random } = context;
  const {
    plan = random.pickItem(['free', 'free', 'free', 'free', 'premium', 'premium', 'pro'] as const),
    field = random.pickItem(WEIGHTED_FIELDS),
    referrer,
    ...profile
  } = options;
  const email = `${profile.name.toLowerCase().replaceAll("'", '').replaceAll(' ', '.')}@example.com`;
  const user = await createDemoUser(context, { email, role: 'candidate', plan, referrer });

  const [mainRole, otherRole] = [random.pickItem(field.roles), random.pickItem(field.roles)].map(
    (name) => DEMO_DATA.roles[name],
  );
  const skills = [
    ...mainRole.skills.filter((_skill, index) => index === 0 || random.nextBoolean(0.8)),
    ...otherRole.skills.filter(() => random.nextBoolean(0.5)),
  ];
  await app.get(ProfilesService).saveProfile(user.id, {
    gradYear: clock.now().getFullYear() + random.nextInteger(-1, 1),
    degree: random.pickItem(field.degrees),
    college: random.pickItem(DEMO_DATA.colleges),
    city: random.pickItem(DEMO_DATA.cities),
    skills: [...new Set(skills)],
    bio: field.bio,
    searchable: random.nextBoolean(0.8),
    ...profile,
  });
  await storeResume(context, user.id);
  return { ...user, field };
}
