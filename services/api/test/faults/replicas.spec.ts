import getPort from 'get-port';
import supertest from 'supertest';
import { beforeAll, describe, expect, it } from 'vitest';
import { RATE_LIMITS } from '../../src/rate-limits/rate-limits.js';
import { createJobWithApplicant } from '../factories/applications.js';
import { createCandidate, createRecruiter, generateEmail } from '../factories/users.js';
import { JOB_INPUT } from '../jobs/job-input.js';
import { runConsole } from '../support/console.js';
import { connectSocket, waitForEvent } from '../support/socket.js';
import { useTestServer } from '../support/test-server.js';
import { waitUntil } from '../support/wait-until.js';
import { type Replica, useReplicas } from './replica.js';
import { useSmtpMock } from './smtp-mock.js';

const MINUTELY_TASK = 'unlock-abandoned-tasks';

const server = useTestServer();
const smtp = useSmtpMock();
const { startReplica } = useReplicas(server, () => ({ SMTP_URL: smtp.url, LOG_LEVEL: 'debug' }));

let first: Replica;
let second: Replica;
let metricsPort: number;
beforeAll(async () => {
  // Both replicas find cron minutes to catch up on as they start, and the trigger records each task that they add.
  await server.manager.query(`
    INSERT INTO graphile_worker._private_known_crontabs (identifier, known_since) VALUES ('${MINUTELY_TASK}', now() - interval '1 hour');
    CREATE TABLE added_tasks (task_id int, run_at timestamptz);
    CREATE FUNCTION record_task() RETURNS trigger LANGUAGE plpgsql
      AS 'BEGIN INSERT INTO added_tasks VALUES (NEW.task_id, NEW.run_at); RETURN NEW; END';
    CREATE TRIGGER record_task AFTER INSERT ON graphile_worker._private_jobs FOR EACH ROW EXECUTE FUNCTION record_task()`);
  metricsPort = await getPort();
  [first, second] = await Promise.all([startReplica({ METRICS_PORT: String(metricsPort) }), startReplica()]);
});

/** Sends `requestCount` simultaneous requests, alternating between the replicas, and returns the sorted statuses. */
async function sendToBoth(requestCount: number, sendRequest) {
  const requests = Array.from({ length: requestCount }, (_value, index) => sendRequest(index % 2 ? first : second));
  return (await Promise.all(requests)).map(({ status }) => status).toSorted((left, right) => left - right);
}

describe('two replicas', () => {
  it('deliver a status change to a socket on the other replica', async () => {
    const { recruiter, candidate, application } = await createJobWithApplicant(server);
    const event = waitForEvent(await connectSocket(second.origin, candidate.sessionToken), 'application:status');

    await first
      .createClient(recruiter)
      .put(`/applications/${application.id}/status`)
      .send({ status: 'shortlisted' })
      .expect(200);

    expect(await event).toMatchObject({ applicationId: application.id, status: 'shortlisted' });
  });

  it('revoke a session and its socket on both', async () => {
    const candidate = await createCandidate(server);
    await second.createClient(candidate).get('/me').expect(200);
    const disconnection = waitForEvent(await connectSocket(second.origin, candidate.sessionToken), 'disconnect');

    await first.createClient(candidate).delete('/auth/session').expect(204);

    await second.createClient(candidate).get('/me').expect(401);
    expect(await disconnection).toBe('io server disconnect');
  });

  it('share the limit on sign-in links', async () => {
    const email = generateEmail();
    const { maxCount } = RATE_LIMITS.loginLinksPerEmail;

    const statuses = await sendToBoth(maxCount + 2, (replica) =>
      replica.createClient().post('/auth/link').send({ email }),
    );

    expect(statuses).toEqual([...Array(maxCount).fill(204), 429, 429]);
  });

  it('accept a sign-in link once', async () => {
    const email = generateEmail();
    await first.createClient().post('/auth/link').send({ email }).expect(204);
    const token = await smtp.waitForLoginToken(email);

    const statuses = await sendToBoth(4, (replica) => replica.createClient().post('/auth/verify').send({ token }));

    expect(statuses).toEqual([200, 400, 400, 400]);
  });

  it('share the limit on activation code attempts', async () => {
    const candidate = await createCandidate(server);
    const { maxCount } = RATE_LIMITS.receiptsPerUser;
    const body = { source: 'activation-code', receipt: 'UNKNOWN' };

    const statuses = await sendToBoth(maxCount + 2, (replica) =>
      replica.createClient(candidate).post('/entitlements/verify').send(body),
    );

    expect(statuses).toEqual([...Array(maxCount).fill(400), 429, 429]);
  });

  it('redeem an activation code for one account', async () => {
    const candidates = [await createCandidate(server), await createCandidate(server)];
    const receipt = await runConsole(server, 'codes', 'issue', '--plan', 'pro', '--days', '30');

    const statuses = await sendToBoth(2, (replica) =>
      replica.createClient(candidates.pop()).post('/entitlements/verify').send({ source: 'activation-code', receipt }),
    );

    expect(statuses).toEqual([200, 409]);
  });

  it('show a job change in the other replica’s next feed', async () => {
    const recruiterClient = first.createClient(await createRecruiter(server));
    const candidateClient = second.createClient(await createCandidate(server));
    const listTitles = async () =>
      (await candidateClient.get('/matches?query=glassblower').expect(200)).body.items.map(({ job }) => job.title);
    const { body: job } = await recruiterClient
      .post('/jobs')
      .send({ ...JOB_INPUT, title: 'Glassblower' })
      .expect(201);

    await recruiterClient.put(`/jobs/${job.id}/state`).send({ state: 'open' }).expect(200);
    expect(await listTitles()).toEqual(['Glassblower']);
    await recruiterClient.patch(`/jobs/${job.id}`).send({ title: 'Junior Glassblower' }).expect(200);
    expect(await listTitles()).toEqual(['Junior Glassblower']);
    await recruiterClient.delete(`/jobs/${job.id}`).expect(204);
    expect(await listTitles()).toEqual([]);
  });

  it('add a cron task once for each minute', async () => {
    const countsByMinuteSql = `SELECT count(*)::int FROM added_tasks JOIN graphile_worker._private_tasks tasks ON tasks.id = task_id
      WHERE identifier = $1 GROUP BY run_at`;

    await waitUntil(async () => {
      const counts = (await server.manager.query(countsByMinuteSql, [MINUTELY_TASK])).map(({ count }) => count);
      expect(counts.length).toBeGreaterThanOrEqual(4);
      expect(new Set(counts)).toEqual(new Set([1]));
    });
  });
});

describe('metrics', () => {
  it('report requests by route, tasks, sockets and the pool', async () => {
    const { candidate, job } = await createJobWithApplicant(server);
    await first.createClient(candidate).get(`/jobs/${job.id}`).expect(200);
    await connectSocket(first.origin, candidate.sessionToken);
    await server.manager.query(`SELECT graphile_worker.add_job('delete-files', run_at => now() + interval '1 hour')`);

    const { text } = await supertest(`http://127.0.0.1:${metricsPort}`).get('/metrics').expect(200);

    expect(text).toContain('duration_seconds_count{method="GET",route="/api/v1/jobs/:id",status="200"} 1');
    expect(text).toContain('firstrung_tasks{task="delete-files",state="scheduled"} 1');
    expect(text).toContain('firstrung_sockets 1');
    expect(text).toContain('firstrung_database_pool{state="waiting"} 0');
  });

  it('are not on the public port', async () => {
    await supertest(first.origin).get('/metrics').expect(404);
  });
});

describe('the logs', () => {
  it('hold no token or personal data, after successes and failures', async () => {
    const [email, unknownEmail, name] = [generateEmail(), generateEmail(), 'Devika Thirumalai'];
    smtp.refusals.set(unknownEmail, '5.7.1 Relaying denied');
    for (const address of [email, unknownEmail])
      await first.createClient().post('/auth/link').send({ email: address }).expect(204);
    const token = await smtp.waitForLoginToken(email);
    await first.createClient().get('/auth/open').query({ token }).expect(200);
    const { body: session } = await first.createClient().post('/auth/verify').send({ token }).expect(200);
    const client = first.createClient(session);
    await connectSocket(first.origin, session.sessionToken);
    await client.put('/me/role').send({ role: 'candidate' }).expect(200);
    await client.get(`/unknown/${email}`).expect(404);
    await client.put('/me/profile').type('json').send(`{"name":${name}`).expect(400);
    // PostgreSQL's error then quotes the whole row.
    await server.manager.query(`ALTER TABLE candidate_profiles ADD CHECK (name NOT LIKE 'Devika%')`);
    await client.put('/me/profile').send({ name }).expect(500);

    const output = await waitUntil(() => {
      const combinedOutput = first.output + second.output;
      for (const text of ['"status":500', 'violates check constraint', 'SMTP delivery failed'])
        expect(combinedOutput).toContain(text);
      return combinedOutput;
    });

    for (const value of [email, unknownEmail, 'Devika', token, session.sessionToken])
      expect(output).not.toContain(value);
  });
});
