import type { ApplicationDto, ChangeStatusDto } from '../../apps/mobile/src/api/generated/api.schemas';
import { executeSql } from './database';
import { createJob, createRecruiter } from './factories';
import type { Server } from './server';
import type { TestUser } from './users';

const FREE_APPLICATION_LIMIT = 10;

export function applyToJob(candidate: TestUser, job: { id: string }, coverNote?: string): Promise<ApplicationDto> {
  return candidate.api.post(`/jobs/${job.id}/applications`, { coverNote });
}

export async function exhaustFreeApplications(server: Server, candidate: TestUser): Promise<void> {
  const recruiter = await createRecruiter(server, { plan: 'pro' });
  for (let index = 0; index < FREE_APPLICATION_LIMIT; index++) await applyToJob(candidate, await createJob(recruiter));
}

export function changeStatus(user: TestUser, application: { id: string }, change: ChangeStatusDto): Promise<void> {
  return user.api.put(`/applications/${application.id}/status`, change);
}

/** Inserts new applicants with distinct names directly, because hundreds of résumé uploads would take minutes. */
export async function insertApplicants(server: Server, job: { id: string }, applicantCount: number): Promise<void> {
  await executeSql(
    server,
    `WITH applicants AS MATERIALIZED (
       SELECT index, gen_random_uuid() AS user_id, gen_random_uuid() AS application_id, now() - index * interval '1 minute' AS applied_at
       FROM generate_series(1, $2::int) AS index
     ), new_users AS (
       INSERT INTO users (id, email, role, referral_code, created_at)
       SELECT user_id, user_id || '@example.com', 'candidate', user_id, applied_at FROM applicants
     ), new_profiles AS (
       INSERT INTO candidate_profiles (user_id, name, degree, city, complete)
       SELECT user_id, 'Applicant ' || index, 'B.Tech', 'Pune', true FROM applicants
     ), new_applications AS (
       INSERT INTO applications (id, job_id, candidate_id, status, history, created_at, updated_at)
       SELECT application_id, $1, user_id, 'applied', jsonb_build_array(jsonb_build_object('status', 'applied', 'at', applied_at)), applied_at, applied_at
       FROM applicants
     )
     INSERT INTO matches (application_id, job_id, score, reason, computed_at)
     SELECT application_id, $1, index * 37 % 101, 'Has 2 of 3 skills.', applied_at FROM applicants`,
    [job.id, applicantCount],
  );
}
