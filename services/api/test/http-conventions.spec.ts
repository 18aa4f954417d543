import { expect, it } from 'vitest';
import { createCandidate } from './factories/users.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

it('reports health without a session', async () => {
  await server.createClient().get('/health').expect(200, { status: 'ok' });
});

it('answers an unknown route in the error format', async () => {
  const { body } = await server.createClient().get('/unknown').expect(404);

  expect(body).toMatchObject({ statusCode: 404, code: 'not_found' });
});

it('refuses malformed JSON', async () => {
  const { body } = await server.createClient().post('/auth/link').type('json').send('{"email":').expect(400);

  expect(body.code).toBe('invalid_request');
});

it('refuses a JSON array as a body', async () => {
  await server
    .createClient()
    .post('/auth/link')
    .send([{ email: 'asha@example.com' }])
    .expect(400);
});

it('refuses null as a body', async () => {
  const { client } = await createCandidate(server);

  await client.put('/me/profile').type('json').send('null').expect(400);
});

it('refuses a body over 100 KB', async () => {
  const { body } = await server
    .createClient()
    .post('/auth/link')
    .send({ email: 'a'.repeat(110_000) })
    .expect(413);

  expect(body.code).toBe('payload_too_large');
});

it('names an unknown field', async () => {
  const { body } = await server
    .createClient()
    .post('/auth/link')
    .send({ email: 'asha@example.com', emial: '' })
    .expect(400);

  expect(body.fieldErrors).toHaveProperty('emial');
});

it('accepts an empty body with the JSON content type', async () => {
  const { client } = await createCandidate(server);

  await client.post('/notifications/read').type('json').expect(204);
});

it('answers a malformed path in the error format', async () => {
  const { body } = await server.createClient().get('/jobs/%zz').expect(400);

  expect(body).toMatchObject({ statusCode: 400, code: 'invalid_request' });
});

it.each(['/terms', '/privacy', '/delete-account', '/confirm-deletion', '/auth/open', '/invite/ABCD2345'])(
  'serves %s as HTML',
  async (path) => {
    expect((await server.createClient().get(path)).type).toBe('text/html');
  },
);
