import type { OwnJobDto, OwnJobPageDto } from '@/api/generated/api.schemas';
import { mockApi } from './mock-api';

export function createOwnJob(overrides: Partial<OwnJobDto> = {}): OwnJobDto {
  return {
    id: 'job-1',
    title: 'Junior Backend Engineer',
    description: 'Build and test payment APIs with a senior engineer during your first six months.',
    location: 'Bengaluru',
    remote: false,
    type: 'full-time',
    salaryMin: 450_000,
    salaryMax: null,
    skills: ['Java', 'SQL'],
    state: 'open',
    nextStates: ['closed'],
    createdAt: '2026-01-01T00:00:00.000Z',
    publishedAt: '2026-01-01T00:00:00.000Z',
    takedownReason: null,
    applicantCount: 0,
    activeCount: 0,
    waitingCount: 0,
    funnel: { applied: 0, viewed: 0, shortlisted: 0, interview: 0, offered: 0 },
    ...overrides,
  };
}

/** Answers GET /me/jobs from `jobs`, for a recruiter on the Free plan. */
export function mockOwnJobs(jobs: OwnJobDto[]) {
  const listJobs = (state: string) => jobs.filter((job) => job.state === state);
  const countByState = (getCount: (job: OwnJobDto) => number) => {
    const sumCounts = (state: string) => listJobs(state).reduce((sum, job) => sum + getCount(job), 0);
    return { draft: sumCounts('draft'), open: sumCounts('open'), closed: sumCounts('closed') };
  };
  const openCount = listJobs('open').length;
  mockApi.onGet('/me/jobs').reply(({ params }): [number, OwnJobPageDto] => [
    200,
    {
      items: listJobs(params.state),
      nextCursor: null,
      stateCounts: countByState(() => 1),
      waitingCounts: countByState((job) => job.waitingCount),
      openJobQuota: { used: openCount, limit: 2, remaining: 2 - openCount, resetsAt: null },
      plan: 'free',
    },
  ]);
}
