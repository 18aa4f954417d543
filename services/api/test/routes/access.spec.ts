import { beforeAll, describe, expect, it } from 'vitest';
import { API_PREFIX } from '../../src/http-app.js';
import { importContent } from '../factories/mock-tests.js';
import { createCandidate, createRecruiter, createUser } from '../factories/users.js';
import { useTestServer } from '../support/test-server.js';
import { type Operation, OPERATIONS, sendRequest } from './operations.js';
import { createValidRequest, PRIVATE_ROUTES, PRIVATE_TEXT } from './valid-requests.js';

const server = useTestServer();
beforeAll(() => importContent(server));

/** Returns unrelated users on the highest plan, split by whether their role may call the route. */
async function createOtherUsers({ access }: Operation) {
  const users = [
    { role: 'candidate', ...(await createCandidate(server, { plan: 'pro' })) },
    { role: 'recruiter', ...(await createRecruiter(server, { plan: 'pro' })) },
    { role: null, ...(await createUser(server)) },
  ];
  const permittedUsers = users.filter(({ role }) => access === 'session' || role === access);
  return { permittedUsers, refusedUsers: users.filter((user) => !permittedUsers.includes(user)) };
}

it('serves only the routes that these tests call', () => {
  // Every GET route answers HEAD too, through the same guards.
  const servedRoutes = server.routes
    .filter(({ method }) => method !== 'HEAD')
    .map(({ method, url }) => `${method.toLowerCase()} ${url.replace(/:(\w+)/g, '{$1}')}`);

  expect(servedRoutes.toSorted()).toEqual(
    OPERATIONS.map(({ method, path }) => `${method} /${API_PREFIX}${path}`).toSorted(),
  );
});

it('makes only the expected routes public', () => {
  const publicPaths = OPERATIONS.filter(({ access }) => access === 'public').map(({ path }) => path);

  expect(new Set(publicPaths)).toEqual(
    new Set([
      '/health',
      '/support',
      '/logos/{id}.webp',
      '/auth/link',
      '/auth/open',
      '/auth/verify',
      '/invite/{code}',
      '/terms',
      '/privacy',
      '/delete-account',
      '/confirm-deletion',
    ]),
  );
});

describe('a public route', () => {
  it.each(OPERATIONS.filter(({ access }) => access === 'public'))('$id needs no session', async (operation) => {
    const { input } = await createValidRequest(server, operation);

    const response = await sendRequest(server, operation, input);

    expect(response.ok, response.text).toBe(true);
  });
});

describe('a protected route', () => {
  it.each(OPERATIONS.filter(({ access }) => access !== 'public'))('$id serves only its owner', async (operation) => {
    const { input, sessionToken, fixture } = await createValidRequest(server, operation);
    const { permittedUsers, refusedUsers } = await createOtherUsers(operation);
    const privateValues = [PRIVATE_TEXT, fixture.candidate.email, fixture.recruiter.email, fixture.application.id];

    await sendRequest(server, operation, input).expect(401);
    for (const user of refusedUsers) await sendRequest(server, operation, input, user.sessionToken).expect(403);
    if (operation.id in PRIVATE_ROUTES) {
      for (const user of permittedUsers) await sendRequest(server, operation, input, user.sessionToken).expect(404);
    }
    // The owner's success shows that the requests above were refused for their caller, and changed nothing.
    const ownerResponse = await sendRequest(server, operation, input, sessionToken);
    expect(ownerResponse.ok, ownerResponse.text).toBe(true);

    if (operation.id in PRIVATE_ROUTES) return;
    for (const user of permittedUsers) {
      const response = await sendRequest(server, operation, input, user.sessionToken);
      expect(response.status).toBeLessThan(500);
      expect(privateValues.filter((value) => response.text?.includes(value))).toEqual([]);
    }
  });
});
