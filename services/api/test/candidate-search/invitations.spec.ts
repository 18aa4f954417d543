import { expect, it } from 'vitest';
import { DAILY_INVITATION_LIMIT } from '../../src/candidate-search/invitations.service.js';
import { Invitation } from '../../src/database/entities/index.js';
import { createApplication } from '../factories/applications.js';
import { createJob } from '../factories/jobs.js';
import { createCandidate, createRecruiter } from '../factories/users.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

async function createInvitationParties({ plan = 'pro', state = 'open', searchable = true } = {}) {
  const recruiter = await createRecruiter(server, { plan });
  return {
    recruiter,
    job: await createJob(server, recruiter, { state }),
    candidate: await createCandidate(server, { searchable }),
  };
}

function inviteCandidate({ recruiter, job, candidate }) {
  return recruiter.client.post(`/jobs/${job.id}/invitations`).send({ candidateId: candidate.id });
}

/** Records `invitationCount` invitations of the candidate, each to a new job. */
async function useInvitations({ recruiter, candidate }, invitationCount) {
  for (let index = 0; index < invitationCount; index++) {
    const job = await createJob(server, recruiter);
    await server.manager.insert(Invitation, {
      candidateId: candidate.id,
      jobId: job.id,
      createdAt: server.clock.now(),
    });
  }
}

it('notifies the candidate once, however often it is sent', async () => {
  const parties = await createInvitationParties();

  await Promise.all(Array.from({ length: 5 }, () => inviteCandidate(parties).expect(204)));

  expect((await parties.candidate.client.get('/notifications')).body.items).toMatchObject([
    { type: 'invitation', jobId: parties.job.id },
  ]);
  expect((await parties.recruiter.client.get('/me/invitation-quota')).body).toMatchObject({ used: 1 });
});

it('marks the candidate as invited in the results', async () => {
  const parties = await createInvitationParties();

  await inviteCandidate(parties);

  const { body } = await parties.recruiter.client.get('/candidates?limit=100');
  expect(body.items.find(({ id }) => id === parties.candidate.id).invitedJobIds).toEqual([parties.job.id]);
});

it.each([
  [{ plan: 'premium' }, 'plan_limit_reached'],
  [{ state: 'draft' }, 'job_not_open'],
  [{ state: 'closed' }, 'job_not_open'],
  [{ searchable: false }, 'not_found'],
])('refuses %j with %s', async (options, expectedCode) => {
  const { body } = await inviteCandidate(await createInvitationParties(options));

  expect(body.code).toBe(expectedCode);
});

it('refuses a candidate who hid the company', async () => {
  const parties = await createInvitationParties();
  await parties.candidate.client.put(`/me/hidden-companies/${parties.recruiter.companyId}`);

  await inviteCandidate(parties).expect(404);
});

it('refuses a candidate who has applied', async () => {
  const parties = await createInvitationParties();
  await createApplication(server, parties.candidate, parties.job);

  expect((await inviteCandidate(parties)).body.code).toBe('invitee_already_applied');
});

it("refuses another recruiter's job", async () => {
  const parties = await createInvitationParties();

  await inviteCandidate({ ...parties, recruiter: await createRecruiter(server, { plan: 'pro' }) }).expect(404);
});

it('holds the daily limit under concurrent requests', async () => {
  server.clock.setTime(new Date('2027-03-01T12:00:00+05:30'));
  const parties = await createInvitationParties();
  await useInvitations(parties, DAILY_INVITATION_LIMIT - 1);
  const candidates = await Promise.all(Array.from({ length: 5 }, () => createCandidate(server, { searchable: true })));

  const responses = await Promise.all(candidates.map((candidate) => inviteCandidate({ ...parties, candidate })));

  expect(responses.filter(({ body }) => body.code === 'invitation_limit_reached')).toHaveLength(4);
});

it('resets the limit at midnight in India', async () => {
  server.clock.setTime(new Date('2027-03-01T23:50:00+05:30'));
  const parties = await createInvitationParties();
  await useInvitations(parties, DAILY_INVITATION_LIMIT);
  await inviteCandidate(parties).expect(409);

  server.clock.advanceSeconds(20 * 60);

  await inviteCandidate(parties).expect(204);
});
