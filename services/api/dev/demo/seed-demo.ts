import type { INestApplication } from '@nestjs/common';
import { subDays } from 'date-fns';
import { DataSource } from 'typeorm';
import type { ApplicationStatus } from '../../src/common/enums.js';
import { User } from '../../src/database/entities/index.js';
import { NightlyRankService, RANK_HISTORY_DAYS } from '../../src/rankings/nightly-rank.service.js';
import type { AdjustableClock } from '../adjustable-clock.js';
import { SeededRandom } from '../seeded-random.js';
import type { DemoContext } from './demo-context.js';
import { scheduleApplication } from './schedule-application.js';
import { scheduleAssessment, scheduleLabs, scheduleTest } from './schedule-learning.js';
import { type DemoCandidate, getDemoName, seedCandidate } from './seed-candidates.js';
import { type DemoJob, seedJobs } from './seed-jobs.js';
import { seedFreeCandidate, seedProCandidate } from './seed-test-logins.js';
import { HOURS_PER_DAY, Timeline } from './timeline.js';

const GENERATED_CANDIDATE_COUNT = 144;
const SIGN_UP_DAYS_AGO = 45;
const STATUS_WEIGHTS: Record<ApplicationStatus, number> = {
  applied: 3,
  viewed: 3,
  shortlisted: 4,
  interview: 2,
  offered: 1,
  rejected: 6,
  withdrawn: 1,
};
const WEIGHTED_STATUSES = Object.entries(STATUS_WEIGHTS).flatMap(([status, weight]) =>
  Array.from({ length: weight }, () => status as ApplicationStatus),
);

function scheduleActivity(context: DemoContext, candidate: DemoCandidate, jobs: DemoJob[]): void {
  const { random } = context;
  const { tracks, roles } = candidate.field;
  for (const track of tracks.filter(() => random.nextBoolean(0.8))) {
    scheduleTest(context, candidate, random.nextInteger(1, 40), track, random.nextInteger(8, 19));
  }
  if (random.nextBoolean(0.6)) scheduleAssessment(context, candidate, random.nextInteger(1, 40));
  if (tracks.length > 0 && candidate.plan !== 'free')
    scheduleLabs(context, candidate, random.nextInteger(1, 40), tracks[0], random.nextInteger(1, 8));

  // The recruiter test login gets more applicants than the other companies.
  const appliedJobs = jobs.filter(
    (job) => roles.includes(job.roleName) && random.nextBoolean(job.companyName === 'Paylekha' ? 0.7 : 0.25),
  );
  for (const job of appliedJobs.slice(0, 6)) {
    scheduleApplication(
      context,
      candidate,
      job,
      random.nextInteger(1, job.postedHoursAgo - 1),
      random.pickItem(WEIGHTED_STATUSES),
    );
  }
}

/** Fills an empty database with fictional companies, jobs and candidates, and 45 days of their activity. */
export async function seedDemo(app: INestApplication, clock: AdjustableClock): Promise<void> {
  if (await app.get(DataSource).manager.exists(User)) return;
  console.log('Seeding the demo...');

  const context: DemoContext = { app, clock, random: new SeededRandom(2027), timeline: new Timeline() };
  clock.setTime(subDays(new Date(), SIGN_UP_DAYS_AGO));
  const jobs = await seedJobs(context);
  await seedFreeCandidate(context, jobs);
  await seedProCandidate(context);
  for (let index = 0; index < GENERATED_CANDIDATE_COUNT; index++) {
    scheduleActivity(context, await seedCandidate(context, { name: getDemoName(index) }), jobs);
  }
  for (let daysAgo = 1; daysAgo < RANK_HISTORY_DAYS; daysAgo++) {
    context.timeline.scheduleAction(daysAgo * HOURS_PER_DAY, () => app.get(NightlyRankService).recomputeRanks());
  }
  await context.timeline.replayActions(clock);
}
