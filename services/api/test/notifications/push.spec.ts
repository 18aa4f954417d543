import { describe, expect, it } from 'vitest';
import { Device } from '../../src/database/entities/index.js';
import { createJob } from '../factories/jobs.js';
import { createNotifications, registerDevice } from '../factories/notifications.js';
import { createCandidate, createRecruiter, createUser } from '../factories/users.js';
import { useTestServer } from '../support/test-server.js';
import { useGorushMock } from './gorush-mock.js';

const gorush = useGorushMock();
const server = useTestServer({ getEnvironment: () => ({ PUSH_GATEWAY_URL: gorush.url }) });

function createReward(user) {
  return { userId: user.id, type: 'referral_qualified', points: 100 } as const;
}

async function deliverRewards(...users) {
  await createNotifications(server, ...users.map(createReward));
  await server.runTasks();
}

async function retryFailedTasks() {
  await server.manager.query(
    'SELECT graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), run_at => now())',
  );
  await server.runTasks();
}

function getDeliveredTokens() {
  return gorush.deliveries.map(({ tokens }) => tokens[0]);
}

async function createApplicationWithDevice(platform = 'android') {
  const recruiter = await createRecruiter(server);
  const job = await createJob(server, recruiter);
  const candidate = await createCandidate(server);
  const token = await registerDevice(candidate, { platform });
  const { body: application } = await candidate.client.post(`/jobs/${job.id}/applications`).send({}).expect(201);
  return { recruiter, job, token, applicationId: application.id };
}

describe('push content', () => {
  it('pushes a status change with the data that opens its screen', async () => {
    const { recruiter, job, token, applicationId } = await createApplicationWithDevice();

    await recruiter.client.put(`/applications/${applicationId}/status`).send({ status: 'shortlisted' }).expect(200);
    await server.runTasks();

    expect(gorush.deliveries).toMatchObject([
      {
        tokens: [token],
        platform: 2,
        title: "You're shortlisted",
        message: 'Paylekha shortlisted you for Junior Backend Engineer.',
        data: { body: { type: 'application_status', applicationId, jobId: job.id } },
      },
    ]);
  });

  it('sends the bundle id as the topic of an iOS push', async () => {
    const candidate = await createCandidate(server);
    await registerDevice(candidate, { platform: 'ios' });

    await deliverRewards(candidate);

    expect(gorush.deliveries).toMatchObject([{ platform: 1, topic: 'app.firstrung.mobile' }]);
  });

  it('does not push that an application was viewed', async () => {
    const { recruiter, applicationId } = await createApplicationWithDevice();

    await recruiter.client.get(`/applications/${applicationId}/applicant`).expect(200);
    await server.runTasks();

    expect(gorush.deliveries).toEqual([]);
  });

  it('pushes an unread group of applicants at most once an hour', async () => {
    const recruiter = await createRecruiter(server);
    const job = await createJob(server, recruiter);
    await registerDevice(recruiter);

    for (const elapsedMinutes of [0, 30, 31]) {
      server.clock.advanceSeconds(elapsedMinutes * 60);
      await createNotifications(server, { userId: recruiter.id, type: 'new_applicants', jobId: job.id });
      await server.runTasks();
    }

    expect(gorush.deliveries.map(({ title }) => title)).toEqual(['1 new applicant', '3 new applicants']);
  });
});

describe('push settings', () => {
  it("lists the categories of the user's role, enabled by default", async () => {
    const recruiter = await createRecruiter(server);

    await recruiter.client
      .get('/me/push-settings')
      .expect(200, { items: [{ category: 'newApplicants', enabled: true }] });
  });

  it('keeps a muted category in the inbox without a push', async () => {
    const candidate = await createCandidate(server);
    await registerDevice(candidate);
    await candidate.client.patch('/me/push-settings').send({ category: 'referrals', enabled: false }).expect(200);

    await deliverRewards(candidate);

    expect(gorush.deliveries).toEqual([]);
    await candidate.client.get('/notifications/unread-count').expect({ unreadCount: 1 });
  });

  it('pushes a category that was enabled again while another stays muted', async () => {
    const candidate = await createCandidate(server);
    const token = await registerDevice(candidate);
    for (const [category, enabled] of [
      ['referrals', false],
      ['invitations', false],
      ['referrals', true],
    ]) {
      await candidate.client.patch('/me/push-settings').send({ category, enabled }).expect(200);
    }

    await deliverRewards(candidate);

    expect(getDeliveredTokens()).toEqual([token]);
  });
});

describe('device tokens', () => {
  it('gives a token to the account that registered it last', async () => {
    const [previousOwner, owner] = [await createCandidate(server), await createCandidate(server)];
    const token = await registerDevice(previousOwner);
    await registerDevice(owner, { token });

    await deliverRewards(previousOwner);
    expect(getDeliveredTokens()).toEqual([]);

    await deliverRewards(owner);
    expect(getDeliveredTokens()).toEqual([token]);
  });

  it('replaces the earlier token of a session', async () => {
    const candidate = await createCandidate(server);
    await registerDevice(candidate);
    const rotatedToken = await registerDevice(candidate);

    await deliverRewards(candidate);

    expect(getDeliveredTokens()).toEqual([rotatedToken]);
  });

  it('stops pushing to the device that signed out', async () => {
    const phone = await createCandidate(server);
    const tablet = await createUser(server, { email: phone.email });
    await registerDevice(phone);
    const tabletToken = await registerDevice(tablet);

    await phone.client.delete('/auth/session').expect(204);
    await deliverRewards(phone);

    expect(getDeliveredTokens()).toEqual([tabletToken]);
  });

  it.each(['BadDeviceToken', 'Unregistered', 'Requested entity was not found.'])(
    'removes a token that fails with "%s"',
    async (error) => {
      const [reachable, unreachable] = [await createCandidate(server), await createCandidate(server)];
      const validToken = await registerDevice(reachable);
      const invalidToken = await registerDevice(unreachable);
      gorush.errorsByToken[invalidToken] = error;

      await deliverRewards(reachable, unreachable);

      expect(await server.manager.existsBy(Device, { token: invalidToken })).toBe(false);
      expect(await server.manager.existsBy(Device, { token: validToken })).toBe(true);
    },
  );
});

describe('push dispatch', () => {
  it("splits 150 pushes to fit gorush's request limit", async () => {
    const candidate = await createCandidate(server);
    await registerDevice(candidate);

    await deliverRewards(...Array(150).fill(candidate));

    expect(gorush.deliveries).toHaveLength(150);
  });

  it('retries after the gateway was down', async () => {
    const candidate = await createCandidate(server);
    const token = await registerDevice(candidate);
    gorush.status = 503;
    await expect(deliverRewards(candidate)).rejects.toThrow('returned status 503');

    gorush.status = 200;
    await retryFailedTasks();

    expect(getDeliveredTokens()).toEqual([token]);
  });

  it('retries only the push that failed', async () => {
    const [first, second] = [await createCandidate(server), await createCandidate(server)];
    const tokens = [await registerDevice(first), await registerDevice(second)];
    gorush.errorsByToken[tokens[1]] = 'ServiceUnavailable';
    await expect(deliverRewards(first, second)).rejects.toThrow('1 of 2 pushes failed');

    gorush.errorsByToken = {};
    await retryFailedTasks();

    expect(getDeliveredTokens()).toEqual(tokens);
  });

  it('drops a push that is a day old', async () => {
    const candidate = await createCandidate(server);
    await registerDevice(candidate);
    await createNotifications(server, createReward(candidate));

    server.clock.advanceSeconds(25 * 60 * 60);
    await server.runTasks();

    expect(gorush.deliveries).toEqual([]);
  });
});
