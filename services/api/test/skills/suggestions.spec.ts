import { describe, it } from 'vitest';
import { createUser } from '../factories/users.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

describe('suggestions', () => {
  it.each([
    ['/skills/suggestions', 'postg', ['PostgreSQL']],
    ['/cities/suggestions', 'gurga', ['Gurugram']],
    ['/skills/suggestions', '', []],
  ])('GET %s completes %j to %j', async (path, prefix, items) => {
    const { client } = await createUser(server);

    await client.get(path).query({ prefix }).expect(200, { items });
  });

  it.each([
    ['/skills/extraction', { text: 'You will file GST returns in Tally Prime.' }, ['GST', 'Tally']],
    ['/skills/canonicalization', { skills: ['ReactJS, react.js; Node JS'] }, ['React', 'Node.js']],
    ['/skills/related', { skills: ['django'] }, ['Flask', 'FastAPI']],
  ])('POST %s turns %j into %j', async (path, body, items) => {
    const { client } = await createUser(server);

    await client.post(path).send(body).expect(200, { items });
  });
});
