import { addDays } from 'date-fns';
import type { ApplicationStatus } from '../../src/common/enums.js';
import { Application, Match } from '../../src/database/entities/index.js';
import type { TestServer } from '../support/test-server.js';
import { createJob } from './jobs.js';
import { createCandidate, createRecruiter } from './users.js';

type ApplicationOptions = Partial<Application> & { matchScore?: number };

/** Inserts an application and its match without checking the quota. */
export async function createApplication(
  server: TestServer,
  candidate: { id: string },
  job: { id: string },
  { matchScore = 70, ...fields }: ApplicationOptions = {},
) {
  const { status = 'applied', createdAt = server.clock.now() } = fields;
  const history = [...new Set<ApplicationStatus>(['applied', status])].map((eventStatus) => ({
    status: eventStatus,
    at: createdAt.toISOString(),
  }));
  const application = await server.manager.save(
    server.manager.create(Application, {
      jobId: job.id,
      candidateId: candidate.id,
      status,
      history,
      createdAt,
      updatedAt: createdAt,
      ...fields,
    }),
  );
  await server.manager.insert(Match, {
    jobId: job.id,
    applicationId: application.id,
    score: matchScore,
    reason: 'Has 2 of 3 skills.',
    computedAt: createdAt,
  });
  return application;
}

/** Creates a recruiter with one open job. */
export async function createPostedJob(server: TestServer) {
  const recruiter = await createRecruiter(server);
  return { recruiter, job: await createJob(server, recruiter) };
}

/** Creates a candidate who has applied to `job`. */
export async function createApplicant(
  server: TestServer,
  job: { id: string },
  fields: ApplicationOptions = {},
  profile: Parameters<typeof createCandidate>[1] = {},
) {
  const candidate = await createCandidate(server, profile);
  return { candidate, application: await createApplication(server, candidate, job, fields) };
}

/** Creates a recruiter, a job, a candidate and the application that links them. */
export async function createJobWithApplicant(
  server: TestServer,
  fields: ApplicationOptions = {},
  profile: Parameters<typeof createCandidate>[1] = {},
) {
  const { recruiter, job } = await createPostedJob(server);
  return { recruiter, job, ...(await createApplicant(server, job, fields, profile)) };
}

export function buildInterview(server: TestServer, fields: object = {}) {
  return {
    startsAt: addDays(server.clock.now(), 2).toISOString(),
    meetingUrl: 'https://meet.example.com/asha',
    ...fields,
  };
}
