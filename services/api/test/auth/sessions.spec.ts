import { describe, expect, it } from 'vitest';
import { Session } from '../../src/database/entities/index.js';
import { createCandidate, createUser } from '../factories/users.js';
import { connectSocket, waitForEvent } from '../support/socket.js';
import { useTestServer } from '../support/test-server.js';

const DAY_SECONDS = 24 * 60 * 60;
const server = useTestServer();

describe('session', () => {
  it('expires 90 days after its last use', async () => {
    const user = await createUser(server);
    server.clock.advanceSeconds(90 * DAY_SECONDS + 1);

    await user.client.get('/me').expect(401);
  });

  it('is extended by use', async () => {
    const user = await createUser(server);
    server.clock.advanceSeconds(60 * DAY_SECONDS);
    await user.client.get('/me').expect(200);
    server.clock.advanceSeconds(60 * DAY_SECONDS);

    await user.client.get('/me').expect(200);
  });

  it('records its use once a day', async () => {
    const user = await createUser(server);
    const { lastUsedAt } = await server.manager.findOneByOrFail(Session, { userId: user.id });
    server.clock.advanceSeconds(DAY_SECONDS / 2);

    await user.client.get('/me').expect(200);

    expect(await server.manager.findOneBy(Session, { userId: user.id })).toMatchObject({ lastUsedAt });
  });

  it('is stored only as a hash', async () => {
    const user = await createUser(server);

    const session = await server.manager.findOneByOrFail(Session, { userId: user.id });

    expect(JSON.stringify(session)).not.toContain(user.sessionToken);
  });

  it('ends at sign-out', async () => {
    const user = await createUser(server);

    await user.client.delete('/auth/session').expect(204);

    await user.client.get('/me').expect(401);
  });

  it('loses its socket at sign-out', async () => {
    const user = await createUser(server);
    const disconnection = waitForEvent(await connectSocket(server.origin, user.sessionToken), 'disconnect');

    await user.client.delete('/auth/session').expect(204);

    expect(await disconnection).toBe('io server disconnect');
  });

  it('is required for a socket', async () => {
    await expect(connectSocket(server.origin, 'unknown-token')).rejects.toThrow('unauthenticated');
  });
});

describe('role choice', () => {
  it('stores the role', async () => {
    const user = await createUser(server);

    const { body } = await user.client.put('/me/role').send({ role: 'recruiter' }).expect(200);

    expect(body.role).toBe('recruiter');
  });

  it('cannot be changed', async () => {
    const candidate = await createCandidate(server);

    const { body } = await candidate.client.put('/me/role').send({ role: 'recruiter' }).expect(409);

    expect(body.code).toBe('role_already_chosen');
  });
});
