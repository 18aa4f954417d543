import { type ApplicationStatus, TRACKS } from '../../src/common/enums.js';
import { createDemoUser, type DemoContext } from './demo-context.js';
import { DEMO_DATA } from './demo-data.js';
import { scheduleApplication } from './schedule-application.js';
import { scheduleAssessment, scheduleLabs, scheduleTest } from './schedule-learning.js';
import { seedCandidate } from './seed-candidates.js';
import type { DemoJob } from './seed-jobs.js';

const [BACKEND_FIELD] = DEMO_DATA.fields;

/** Company, role, hours ago and status. Each job is one that has been open for a month. */
const FREE_CANDIDATE_APPLICATIONS: [string, string, number, ApplicationStatus][] = [
  ['Tarangi Labs', 'javaTrainee', 122, 'interview'],
  ['Kesarloop', 'qa', 210, 'offered'],
  ['Paylekha', 'qa', 90, 'shortlisted'],
  ['Kesarloop', 'backend', 400, 'viewed'],
  ['Tarangi Labs', 'android', 500, 'rejected'],
];

/** Ananya is midway through everything: tests, referrals and applications. Her assessment is still to take. */
export async function seedFreeCandidate(context: DemoContext, jobs: DemoJob[]): Promise<void> {
  const candidate = await seedCandidate(context, {
    name: 'Ananya Rao',
    plan: 'free',
    field: BACKEND_FIELD,
    degree: 'B.Tech Computer Science',
    city: 'Bengaluru',
    skills: ['Java', 'SQL', 'REST APIs', 'Git', 'JUnit', 'Data Structures', 'React'],
    searchable: true,
  });
  scheduleTest(context, candidate, 28, 'java', 14);
  scheduleTest(context, candidate, 21, 'python', 16);
  scheduleTest(context, candidate, 12, 'react', 14);
  scheduleTest(context, candidate, 6, 'datascience', 11);
  scheduleTest(context, candidate, 2, 'java', 17);
  scheduleLabs(context, candidate, 5, 'java', 1);

  for (const [companyName, roleName, hoursAgo, status] of FREE_CANDIDATE_APPLICATIONS) {
    const [job] = jobs.filter(
      (candidateJob) => candidateJob.companyName === companyName && candidateJob.roleName === roleName,
    );
    scheduleApplication(context, candidate, job, hoursAgo, status);
  }

  for (const [index, name] of ['Varun Hegde', 'Shreya Kamat'].entries()) {
    scheduleTest(context, await seedCandidate(context, { name, referrer: candidate }), 3 + 9 * index, 'python', 12);
  }
  await seedCandidate(context, { name: 'Nisha Mathew', referrer: candidate });
  await createDemoUser(context, {
    email: 'new.friend@example.com',
    role: 'candidate',
    plan: 'free',
    referrer: candidate,
  });
}

/** Rohan leads the leaderboard and has applied nowhere yet. */
export async function seedProCandidate(context: DemoContext): Promise<void> {
  const candidate = await seedCandidate(context, {
    name: 'Rohan Iyer',
    plan: 'pro',
    field: BACKEND_FIELD,
    searchable: true,
  });
  TRACKS.forEach((track, index) => scheduleTest(context, candidate, 29 - 5 * index, track, 19 - index));
  scheduleAssessment(context, candidate, 18);
  scheduleLabs(context, candidate, 29, 'java', 6);
}
