import { expect, it } from 'vitest';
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
