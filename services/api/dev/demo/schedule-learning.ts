import { DataSource } from 'typeorm';
import { ASSESSMENT_ITEMS, MAX_ANSWER, MIN_ANSWER } from '../../src/assessments/assessment-content.js';
import { AssessmentsService } from '../../src/assessments/assessments.service.js';
import type { Track } from '../../src/common/enums.js';
import { TestAttempt, TrainingPath } from '../../src/database/entities/index.js';
import { loadAttemptQuestions } from '../../src/mock-tests/attempt-store.js';
import { TestAttemptsService } from '../../src/mock-tests/test-attempts.service.js';
import { TestSubmissionsService } from '../../src/mock-tests/test-submissions.service.js';
import { RankingsService } from '../../src/rankings/rankings.service.js';
import { EnrollmentsService } from '../../src/training/enrollments.service.js';
import type { DemoContext, DemoUser } from './demo-context.js';
import { HOURS_PER_DAY } from './timeline.js';

const TEST_DURATION_SECONDS = 24 * 60;

export function scheduleTest(
  { app, clock, timeline }: DemoContext,
  candidate: DemoUser,
  daysAgo: number,
  track: Track,
  correctCount: number,
): void {
  timeline.scheduleAction(daysAgo * HOURS_PER_DAY, async () => {
    const { manager } = app.get(DataSource);
    const { id } = await app.get(TestAttemptsService).startAttempt(candidate, track);
    const questions = await loadAttemptQuestions(manager, await manager.findOneByOrFail(TestAttempt, { id }));
    // Multiplying by 7 spreads the wrong answers through the test.
    const answers = questions.map(({ correct, options }, index) =>
      (index * 7) % questions.length < correctCount ? correct : (correct + 1) % options.length,
    );
    clock.advanceSeconds(TEST_DURATION_SECONDS);
    await app.get(TestSubmissionsService).submitAttempt(candidate.id, id, answers);
  });
}

export function scheduleAssessment({ app, random, timeline }: DemoContext, candidate: DemoUser, daysAgo: number): void {
  const answers = ASSESSMENT_ITEMS.map(({ id, reversed }) => {
    const distanceFromBest = random.pickItem([0, 0, 0, 1, 1, 1, 2, 3]);
    return { itemId: id, value: reversed ? MIN_ANSWER + distanceFromBest : MAX_ANSWER - distanceFromBest };
  });
  timeline.scheduleAction(daysAgo * HOURS_PER_DAY, async () => {
    await app.get(AssessmentsService).saveAnswers(candidate.id, answers);
    await app.get(AssessmentsService).submitAssessment(candidate.id);
  });
}

export function scheduleLabs(
  { app, timeline }: DemoContext,
  candidate: DemoUser,
  daysAgo: number,
  track: Track,
  weekCount: number,
): void {
  timeline.scheduleAction(daysAgo * HOURS_PER_DAY, () =>
    app.get(DataSource).transaction(async (manager) => {
      const path = await manager.findOneByOrFail(TrainingPath, { track });
      for (let week = 1; week <= weekCount; week++)
        await app.get(EnrollmentsService).recordLab(manager, candidate.id, path.id, week);
      await app.get(RankingsService).refreshPoints(manager, candidate.id);
    }),
  );
}
