import { describe, expect, it } from 'vitest';
import { createCandidate, createUser, generateEmail } from '../factories/users.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

function submitForm(path: string, fields: object) {
  return server.createClient().post(path).type('form').send(fields);
}

async function requestToken(email: string) {
  await submitForm('/delete-account', { email }).expect(200);
  await server.runTasks();
  return server.sentMail.at(-1).text.match(/token=(\S+)/)[1];
}

describe('deleting an account on the web', () => {
  it('deletes the account when the emailed link is confirmed', async () => {
    const candidate = await createCandidate(server);
    const token = await requestToken(` ${candidate.email.toUpperCase()} `);

    const { text } = await submitForm('/confirm-deletion', { token }).expect(200);

    expect(text).toContain('Your account is deleted');
    await candidate.client.get('/me').expect(401);
  });

  it('deletes nothing when the link is only opened', async () => {
    const candidate = await createCandidate(server);
    const token = await requestToken(candidate.email);

    await server.createClient().get('/confirm-deletion').query({ token }).expect(200);

    await candidate.client.get('/me').expect(200);
  });

  it('answers an unknown email in the same way and sends nothing', async () => {
    const email = generateEmail();

    const { text } = await submitForm('/delete-account', { email }).expect(200);
    await server.runTasks();

    expect(text).toContain('Check your email');
    expect(server.sentMail.filter(({ to }) => to === email)).toEqual([]);
  });

  it('refuses a link after an hour', async () => {
    const candidate = await createCandidate(server);
    const token = await requestToken(candidate.email);
    server.clock.advanceSeconds(61 * 60);

    const { text } = await submitForm('/confirm-deletion', { token }).expect(400);

    expect(text).toContain('That link has expired');
    await candidate.client.get('/me').expect(200);
  });

  it('does not delete a later account with the same email', async () => {
    const { email } = await createCandidate(server);
    const token = await requestToken(email);
    await submitForm('/confirm-deletion', { token }).expect(200);
    const newUser = await createUser(server, { email });

    await submitForm('/confirm-deletion', { token }).expect(400);

    await newUser.client.get('/me').expect(200);
  });

  it('shows an invalid email again as text, with the cause', async () => {
    const { text } = await submitForm('/delete-account', { email: '"><b>asha' })
      .expect(400)
      .expect('Content-Type', /html/);

    expect(text).toContain('value="&quot;&gt;&lt;b&gt;asha"');
    expect(text).toContain('Enter an email address');
  });

  it('allows three requests an hour for one email', async () => {
    const email = generateEmail();
    for (let index = 0; index < 3; index++) await submitForm('/delete-account', { email }).expect(200);

    await submitForm('/delete-account', { email }).expect(429);
  });
});

it.each(['/terms', '/privacy'])('serves %s without a session, with the support address', async (path) => {
  const { text } = await server.createClient().get(path).expect(200);

  expect(text).toContain('mailto:support@firstrung.example');
});
