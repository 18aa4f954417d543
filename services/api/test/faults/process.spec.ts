import { once } from 'node:events';
import { createServer } from 'node:net';
import getPort from 'get-port';
import type { Response } from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createJobWithApplicant } from '../factories/applications.js';
import { generateEmail } from '../factories/users.js';
import { connectSocket, waitForEvent } from '../support/socket.js';
import { useTcpProxy } from '../support/tcp-proxy.js';
import { useTestServer } from '../support/test-server.js';
import { waitUntil } from '../support/wait-until.js';
import { createWrites, expectEachWriteOnce, sendWithFault } from './interrupted-writes.js';
import { expireTaskLocks } from './queue.js';
import { useReplicas } from './replica.js';
import { useSmtpMock } from './smtp-mock.js';

// The test server is the replica that survives.
const server = useTestServer();
const smtp = useSmtpMock();
const smtpProxy = useTcpProxy(() => smtp.url);
const { spawnReplica, startReplica } = useReplicas(server, () => ({ SMTP_URL: smtpProxy.url }));

describe('a killed replica', () => {
  it('loses no acknowledged write and duplicates none', async () => {
    const replica = await startReplica();
    const writes = await createWrites(server);

    const responses = await sendWithFault(writes, replica.origin, () => replica.stop('SIGKILL'));

    await expectEachWriteOnce(writes, responses, server.origin);
  });

  it('leaves the mail that it was sending to another replica', async () => {
    const replica = await startReplica();
    const email = generateEmail();
    smtpProxy.hold();
    await replica.createClient().post('/auth/link').send({ email }).expect(204);
    await waitUntil(() => expect(smtpProxy.heldConnectionCount).toBe(1));

    await replica.stop('SIGKILL');
    await expireTaskLocks(server);

    await waitUntil(async () => {
      await server.runTasks();
      expect(server.sentMail).toMatchObject([{ to: email }]);
    });
  });
});

describe('on SIGTERM', () => {
  it('moves sockets away, finishes a request in flight and exits with code 0', async () => {
    const replica = await startReplica();
    const { recruiter, candidate, application } = await createJobWithApplicant(server);
    const disconnection = waitForEvent(await connectSocket(replica.origin, candidate.sessionToken), 'disconnect');
    const statusEvent = waitForEvent(await connectSocket(server.origin, candidate.sessionToken), 'application:status');
    let response: Promise<Response>;

    // The row lock keeps the request in flight until the replica has stopped accepting connections.
    await server.manager.transaction(async (manager) => {
      await manager.query('SELECT FROM applications WHERE id = $1 FOR NO KEY UPDATE', [application.id]);
      response = Promise.resolve(
        replica.createClient(recruiter).put(`/applications/${application.id}/status`).send({ status: 'shortlisted' }),
      );
      const blockedQueriesSql =
        'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))';
      await waitUntil(async () => expect(await manager.query(blockedQueriesSql)).not.toEqual([]));
      void replica.stop('SIGTERM');
      await waitUntil(() => expect(replica.createClient().get('/health')).rejects.toThrow('ECONNREFUSED'));
    });

    expect((await response).status).toBe(200);
    expect(await disconnection).toBe('transport close');
    expect(await statusEvent).toMatchObject({ status: 'shortlisted' });
    expect(await replica.exitCode).toBe(0);
  });
});

describe('at start', () => {
  it('prints one line for a refused database connection', async () => {
    const replica = await spawnReplica({
      DATABASE_URL: `postgres://firstrung:secret@127.0.0.1:${await getPort()}/firstrung`,
    });

    expect(await replica.exitCode).toBe(1);
    expect(replica.output).toMatch(/^Cannot connect to PostgreSQL at .*ECONNREFUSED.*DATABASE_URL.*\n$/);
    expect(replica.output).not.toContain('secret');
  });

  it('prints one line for a busy port', async () => {
    const port = await getPort();
    const portHolder = createServer().listen(port);
    onTestFinished(() => void portHolder.close());
    await once(portHolder, 'listening');

    const replica = await spawnReplica({ PORT: String(port) });

    expect(await replica.exitCode).toBe(1);
    expect(replica.output).toBe(`Port ${port} is in use. Stop the program that holds it, or set PORT.\n`);
  });
});
