import { Job } from '../../src/database/entities/index.js';
import type { TestServer } from '../support/test-server.js';

/** Inserts a job, open by default, without checking the plan limit. */
export function createJob(server: TestServer, recruiter: { companyId: string }, fields: Partial<Job> = {}) {
  return server.manager.transaction(async (manager) => {
    const [[{ revision }]] = await manager.query(
      'UPDATE job_revision_counter SET revision = revision + 1 RETURNING revision',
    );
    const job = manager.create(Job, {
      companyId: recruiter.companyId,
      title: 'Junior Backend Engineer',
      description: 'Build and test payment APIs with a senior engineer during your first six months.',
      location: 'Bengaluru',
      remote: false,
      type: 'full-time',
      salaryMin: 450_000,
      salaryMax: 600_000,
      skills: ['Java', 'SQL', 'Docker'],
      state: 'open',
      revision,
      createdAt: server.clock.now(),
      publishedAt: fields.state === 'draft' ? null : server.clock.now(),
      ...fields,
    });
    return manager.save(job);
  });
}
