import { describe, expect, it } from 'vitest';
import { createUser, generateEmail } from '../factories/users.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

function requestLink(email) {
  return server.createClient().post('/auth/link').send({ email });
}

function verifyLogin(body) {
  return server.createClient().post('/auth/verify').send(body);
}

async function receiveLoginEmail(email = generateEmail()) {
  await requestLink(email).expect(204);
  await server.runTasks();
  const { text } = server.sentMail.at(-1);
  return { email, token: text.match(/token=(\S+)/)[1], code: text.match(/app: (\w{8})/)[1] };
}

describe('login link', () => {
  it('signs in a new user who has no role yet', async () => {
    const { email, token } = await receiveLoginEmail();

    const { body } = await verifyLogin({ token }).expect(200);

    const me = await server.createClient(body.sessionToken).get('/me').expect(200);
    expect(me.body).toMatchObject({ email, role: null, plan: 'free', onboarded: false });
  });

  it('treats capitals and a trailing space as the same account', async () => {
    const first = await verifyLogin({ token: (await receiveLoginEmail('Asha@Example.com ')).token });
    const second = await verifyLogin({ token: (await receiveLoginEmail('asha@example.com')).token });

    expect(second.body.user.id).toBe(first.body.user.id);
  });

  it('still works after its page was opened twice', async () => {
    const { token } = await receiveLoginEmail();
    await server.createClient().get('/auth/open').query({ token }).expect(200);
    await server.createClient().get('/auth/open').query({ token }).expect(200);

    await verifyLogin({ token }).expect(200);
  });

  it('opens the app from its page', async () => {
    const page = await server.createClient().get('/auth/open').query({ token: 'abc' });

    expect(page.text).toContain('href="firstrung://auth?token=abc"');
  });

  it('works once under concurrent requests', async () => {
    const { token } = await receiveLoginEmail();

    const responses = await Promise.all([verifyLogin({ token }), verifyLogin({ token })]);

    expect(responses.map(({ body }) => body.code)).toEqual(expect.arrayContaining([undefined, 'link_expired']));
  });

  it('expires after 15 minutes', async () => {
    const { token } = await receiveLoginEmail();
    server.clock.advanceSeconds(15 * 60);

    const { body } = await verifyLogin({ token }).expect(400);

    expect(body.code).toBe('link_expired');
  });

  it('is stored only as a hash', async () => {
    const { token, code } = await receiveLoginEmail();

    const storedRows = JSON.stringify(await server.manager.query('SELECT * FROM login_requests'));

    expect(storedRows).not.toMatch(new RegExp(`${token}|${code}`));
  });

  it('is queued with nothing but the id of its request', async () => {
    await requestLink(generateEmail()).expect(204);

    const tasks = await server.manager.query('SELECT payload FROM graphile_worker._private_jobs');

    expect(tasks).toEqual([{ payload: { loginRequestId: expect.any(String) } }]);
    await server.runTasks();
  });

  it('gets the same answer whether or not the account exists', async () => {
    const { email } = await createUser(server);

    const responses = [await requestLink(email), await requestLink(generateEmail())];

    expect(responses).toMatchObject([
      { status: 204, text: '' },
      { status: 204, text: '' },
    ]);
    await server.runTasks();
  });

  it('is refused for the sixth time in 15 minutes', async () => {
    const email = generateEmail();
    for (let count = 0; count < 5; count++) await requestLink(email).expect(204);
    await server.runTasks();

    const response = await requestLink(email).expect(429);

    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it.each(['asha', 'asha@example', 'a\u0000@example.com', '\ud800@example.com', 42])(
    'names the field for email %j',
    async (email) => {
      const { body } = await requestLink(email).expect(400);

      expect(body.fieldErrors).toHaveProperty('email');
    },
  );
});

describe('login code', () => {
  it('signs in when typed in lower case with a space', async () => {
    const { email, code } = await receiveLoginEmail();

    await verifyLogin({ email, code: `${code.slice(0, 4)} ${code.slice(4)}`.toLowerCase() }).expect(200);
  });

  it('works after four wrong codes', async () => {
    const { email, code } = await receiveLoginEmail();
    for (let count = 0; count < 4; count++) await verifyLogin({ email, code: '00000000' }).expect(400);

    await verifyLogin({ email, code }).expect(200);
  });

  it('stops working after five wrong codes', async () => {
    const { email, code } = await receiveLoginEmail();
    await Promise.all(Array.from({ length: 5 }, () => verifyLogin({ email, code: '00000000' }).expect(400)));

    const { body } = await verifyLogin({ email, code }).expect(400);

    expect(body.code).toBe('link_expired');
  });

  it('does not sign in another email', async () => {
    const { code } = await receiveLoginEmail();
    const { email: otherEmail } = await receiveLoginEmail();

    await verifyLogin({ email: otherEmail, code }).expect(400);
  });
});
