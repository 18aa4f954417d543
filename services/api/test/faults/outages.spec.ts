import { rename, rm, writeFile } from 'node:fs/promises';
import getPort from 'get-port';
import supertest from 'supertest';
import { beforeAll, describe, expect, it } from 'vitest';
import { LoginRequestsService } from '../../src/auth/login-requests.service.js';
import { LoginRequest } from '../../src/database/entities/index.js';
import { createJobWithApplicant } from '../factories/applications.js';
import { registerDevice } from '../factories/notifications.js';
import { createResumePdf } from '../factories/pdfs.js';
import { createCandidate, generateEmail } from '../factories/users.js';
import { useGorushMock } from '../notifications/gorush-mock.js';
import { connectSocket, waitForEvent } from '../support/socket.js';
import { useTcpProxy } from '../support/tcp-proxy.js';
import { useTestServer } from '../support/test-server.js';
import { waitUntil } from '../support/wait-until.js';
import { createWrites, expectEachWriteOnce, sendWithFault } from './interrupted-writes.js';
import { expireTaskLocks, waitForTaskFailure } from './queue.js';
import { type Replica, useReplicas } from './replica.js';
import { useSmtpMock } from './smtp-mock.js';

const server = useTestServer();
const smtp = useSmtpMock();
const gorush = useGorushMock();
const databaseProxy = useTcpProxy(() => server.environment.DATABASE_URL);
const smtpProxy = useTcpProxy(() => smtp.url);
const gorushProxy = useTcpProxy(() => gorush.url);
const { startReplica } = useReplicas(server);

// One process serves every test, so each also shows that it recovered from the earlier ones without a restart.
let replica: Replica;
let metricsPort: number;
beforeAll(async () => {
  metricsPort = await getPort();
  replica = await startReplica({
    DATABASE_URL: databaseProxy.url,
    PGAPPNAME: 'replica',
    SMTP_URL: smtpProxy.url,
    PUSH_GATEWAY_URL: gorushProxy.url,
    METRICS_PORT: String(metricsPort),
  });
});

function shortlistApplicant(recruiter, application) {
  return recruiter.client.put(`/applications/${application.id}/status`).send({ status: 'shortlisted' }).expect(200);
}

/** Returns the backend process of the replica's connection for socket events, once it is not `previousPid`. */
function waitForListener(previousPid = 0) {
  return waitUntil(async () => {
    const rows = await server.manager.query(
      `SELECT pid FROM pg_stat_activity
       WHERE datname = current_database() AND application_name = 'replica' AND query LIKE 'LISTEN "socket.io%' AND pid <> $1`,
      [previousPid],
    );
    expect(rows).not.toEqual([]);
    return rows[0].pid;
  });
}

describe('an SMTP outage', () => {
  it('delays the sign-in email, even past the hourly clean-up', async () => {
    const email = generateEmail();
    smtpProxy.cut();
    await replica.createClient().post('/auth/link').send({ email }).expect(204);
    await waitForTaskFailure(server, 'send-login-email');
    server.clock.advanceSeconds(2 * 60 * 60);
    await server.app.get(LoginRequestsService).deleteExpiredRequests();

    smtpProxy.restore();

    const token = await smtp.waitForLoginToken(email);
    await replica.createClient().post('/auth/verify').send({ token }).expect(200);
    expect(smtp.listMessages(email)).toHaveLength(1);
  });
});

describe('a refused recipient', () => {
  it('is not retried if the mailbox does not exist', async () => {
    const email = generateEmail();
    smtp.refusals.set(email, '5.1.1 No such mailbox');

    await replica.createClient().post('/auth/link').send({ email }).expect(204);

    await waitUntil(async () =>
      expect(await server.manager.findOneBy(LoginRequest, { email })).toMatchObject({ sent: true }),
    );
    expect(smtp.listMessages(email)).toEqual([]);
  });

  it('is retried if the server refuses to relay', async () => {
    const email = generateEmail();
    smtp.refusals.set(email, '5.7.1 Relaying denied');
    await replica.createClient().post('/auth/link').send({ email }).expect(204);
    await waitForTaskFailure(server, 'send-login-email');

    smtp.refusals.delete(email);

    expect(await smtp.waitForLoginToken(email)).toBeTruthy();
  });
});

describe('a push gateway outage', () => {
  it('delays the push', async () => {
    const { recruiter, candidate, application } = await createJobWithApplicant(server);
    const token = await registerDevice(candidate);
    gorushProxy.cut();
    await shortlistApplicant(recruiter, application);
    await waitForTaskFailure(server, 'deliver-notifications');

    gorushProxy.restore();

    await waitUntil(() => expect(gorush.deliveries).toMatchObject([{ tokens: [token] }]));
  });
});

describe('a storage failure', () => {
  it('answers 503 and keeps the previous résumé', async () => {
    const client = replica.createClient(await createCandidate(server));
    const previousResume = (await client.get('/me/resume').expect(200)).body;
    const directory = server.environment.STORAGE_DIRECTORY;
    // A file in place of the directory fails reads and writes for root too, which ignores permissions.
    await rename(directory, `${directory}-moved`);
    await writeFile(directory, '');

    await client
      .put('/me/resume')
      .attach('file', await createResumePdf(), 'new.pdf')
      .expect(503);
    await client.get('/me/resume').expect(503);
    await rm(directory);
    await rename(`${directory}-moved`, directory);

    expect((await client.get('/me/resume').expect(200)).body).toEqual(previousResume);
  });
});

describe('a database outage', () => {
  it('answers 503 until the database is back', async () => {
    const client = replica.createClient(await createCandidate(server));

    databaseProxy.cut();
    await client.get('/health').expect(503);
    await client.post('/auth/link').send({ email: generateEmail() }).expect(503);
    expect((await client.get('/matches').expect(503)).body.code).toBe('service_unavailable');
    databaseProxy.restore();

    await client.get('/matches').expect(200);
  });

  it('leaves the metrics available', async () => {
    databaseProxy.cut();

    await supertest(`http://127.0.0.1:${metricsPort}`)
      .get('/metrics')
      .expect(200, /firstrung_sockets 0/);
  });

  it('loses no acknowledged write and duplicates none', async () => {
    const writes = await createWrites(server);

    const responses = await sendWithFault(writes, replica.origin, () => databaseProxy.cut());
    databaseProxy.restore();

    for (const response of responses) expect(response?.status).toBeOneOf([200, 201, 503]);
    await expectEachWriteOnce(writes, responses, replica.origin);
  });

  it('resumes a task whose result could not be written', async () => {
    const email = generateEmail();
    smtpProxy.hold();
    await replica.createClient().post('/auth/link').send({ email }).expect(204);
    await waitUntil(() => expect(smtpProxy.heldConnectionCount).toBe(1));
    const outputOffset = replica.output.length;

    databaseProxy.cut();
    smtpProxy.cut();
    await waitUntil(() => expect(replica.output.slice(outputOffset)).toContain('A background write failed'));
    databaseProxy.restore();
    smtpProxy.restore();
    await expireTaskLocks(server);

    const token = await smtp.waitForLoginToken(email);
    await replica.createClient().post('/auth/verify').send({ token }).expect(200);
  });

  it('makes a client that missed an event reconnect, and then shows the status', async () => {
    const { recruiter, candidate, application } = await createJobWithApplicant(server);
    await waitForListener();
    const disconnection = waitForEvent(await connectSocket(replica.origin, candidate.sessionToken), 'disconnect');

    databaseProxy.cut();
    await shortlistApplicant(recruiter, application);
    databaseProxy.restore();

    expect(await disconnection).toBe('transport close');
    const { body } = await replica.createClient(candidate).get(`/applications/${application.id}`).expect(200);
    expect(body.status).toBe('shortlisted');
  });

  it('listens for socket events again after each of several outages', async () => {
    const listenerPids = [await waitForListener()];

    for (let outageCount = 0; outageCount < 3; outageCount++) {
      databaseProxy.cut();
      databaseProxy.restore();
      listenerPids.push(await waitForListener(listenerPids.at(-1)));
    }

    expect(new Set(listenerPids).size).toBe(4);
  });

  it('leaks no connection that would block a shutdown', async () => {
    expect(await replica.stop('SIGTERM')).toBe(0);
  });
});
