import { describe, expect, it } from 'vitest';
import { encodeCursor } from '../../src/common/pagination.js';
import { createJob } from '../factories/jobs.js';
import { createNotifications } from '../factories/notifications.js';
import { createCandidate, createRecruiter } from '../factories/users.js';
import { connectSocket, waitForEvent } from '../support/socket.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

async function listNotifications(user) {
  const { body } = await user.client.get('/notifications').expect(200);
  return body.items;
}

async function createRewardNotifications(user, pointValues: number[]) {
  for (const points of pointValues) {
    server.clock.advanceSeconds(1);
    await createNotifications(server, { userId: user.id, type: 'referral_qualified', points });
  }
}

async function applyAsNewCandidates(job, count: number) {
  const candidates = await Promise.all(Array.from({ length: count }, () => createCandidate(server)));
  await Promise.all(candidates.map(({ client }) => client.post(`/jobs/${job.id}/applications`).send({}).expect(201)));
}

describe('inbox', () => {
  it('pages from the newest item to the oldest', async () => {
    const candidate = await createCandidate(server);
    await createRewardNotifications(candidate, [10, 20, 30]);

    const { body: firstPage } = await candidate.client.get('/notifications').query({ limit: 2 });
    const { body: secondPage } = await candidate.client.get('/notifications').query({ cursor: firstPage.nextCursor });

    const titles = [...firstPage.items, ...secondPage.items].map(({ title }) => title);
    expect(titles).toEqual(['You earned 30 points', 'You earned 20 points', 'You earned 10 points']);
    expect(secondPage.nextCursor).toBeNull();
  });

  it('rejects a cursor with a time that PostgreSQL cannot store', async () => {
    const candidate = await createCandidate(server);
    const cursor = encodeCursor(['0000-01-01T00:00:00.000Z', candidate.id]);

    const { body } = await candidate.client.get('/notifications').query({ cursor }).expect(400);

    expect(body.fieldErrors).toHaveProperty('cursor');
  });

  it('groups concurrent applicants by job', async () => {
    const recruiter = await createRecruiter(server);
    await applyAsNewCandidates(await createJob(server, recruiter, { title: 'QA Engineer' }), 5);
    server.clock.advanceSeconds(1);
    await applyAsNewCandidates(await createJob(server, recruiter, { title: 'Data Analyst' }), 1);

    expect(await listNotifications(recruiter)).toMatchObject([
      { title: '1 new applicant', body: 'Data Analyst' },
      { title: '5 new applicants', body: 'QA Engineer' },
    ]);
  });

  it('starts a new group of applicants after the last one was read', async () => {
    const recruiter = await createRecruiter(server);
    const job = await createJob(server, recruiter);
    await applyAsNewCandidates(job, 2);
    await recruiter.client.post('/notifications/read').expect(204);

    server.clock.advanceSeconds(1);
    await applyAsNewCandidates(job, 1);

    expect(await listNotifications(recruiter)).toMatchObject([
      { title: '1 new applicant', read: false },
      { title: '2 new applicants', read: true },
    ]);
  });

  it('marks only the items of the given job as read', async () => {
    const recruiter = await createRecruiter(server);
    const [reviewedJob, otherJob] = [await createJob(server, recruiter), await createJob(server, recruiter)];
    await applyAsNewCandidates(reviewedJob, 1);
    await applyAsNewCandidates(otherJob, 1);

    await recruiter.client.post('/notifications/read').query({ jobId: reviewedJob.id }).expect(204);

    const unreadItems = (await listNotifications(recruiter)).filter(({ read }) => !read);
    expect(unreadItems).toMatchObject([{ jobId: otherJob.id }]);
  });

  it("removes a deleted job's items from its recruiter's inbox", async () => {
    const recruiter = await createRecruiter(server);
    const [deletedJob, otherJob] = [await createJob(server, recruiter), await createJob(server, recruiter)];
    await applyAsNewCandidates(deletedJob, 1);
    await applyAsNewCandidates(otherJob, 1);

    await recruiter.client.delete(`/jobs/${deletedJob.id}`).expect(204);

    expect(await listNotifications(recruiter)).toMatchObject([{ jobId: otherJob.id }]);
  });

  it('lowers the unread count when one item is read', async () => {
    const candidate = await createCandidate(server);
    await createRewardNotifications(candidate, [10, 20]);
    const [notification] = await listNotifications(candidate);

    await candidate.client.post(`/notifications/${notification.id}/read`).expect(204);

    await candidate.client.get('/notifications/unread-count').expect(200, { unreadCount: 1 });
  });

  it("hides another user's notification", async () => {
    const [owner, otherUser] = [await createCandidate(server), await createCandidate(server)];
    await createRewardNotifications(owner, [10]);
    const [notification] = await listNotifications(owner);

    await otherUser.client.post(`/notifications/${notification.id}/read`).expect(404);

    expect(await listNotifications(otherUser)).toEqual([]);
  });

  it("tells the recipient's socket about a new item", async () => {
    const candidate = await createCandidate(server);
    const event = waitForEvent(await connectSocket(server.origin, candidate.sessionToken), 'notification:created');

    await createRewardNotifications(candidate, [10]);
    await server.runTasks();

    expect(await event).toMatchObject({ type: 'referral_qualified' });
  });
});
