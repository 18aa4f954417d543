import { expect, it } from 'vitest';
import { generateEmail } from '../factories/users.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

it('accepts link requests from 500 students behind one address', async () => {
  const statuses = new Set();

  for (let count = 0; count < 500; count++) {
    statuses.add((await server.createClient().post('/auth/link').send({ email: generateEmail() })).status);
  }

  expect(statuses).toEqual(new Set([204]));
});
