import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createPostedJob } from '../factories/applications.js';
import { listFeedJobIds } from '../factories/matching.js';
import { createCandidate, createRecruiter } from '../factories/users.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

it("keeps a company's jobs out of the feed until it is unhidden", async () => {
  const { job } = await createPostedJob(server);
  const candidate = await createCandidate(server);

  await candidate.client.put(`/me/hidden-companies/${job.companyId}`).expect(204);
  expect(await listFeedJobIds(candidate)).not.toContain(job.id);

  await candidate.client.delete(`/me/hidden-companies/${job.companyId}`).expect(204);
  expect(await listFeedJobIds(candidate)).toContain(job.id);
});

it('lists each hidden company once, most recent first', async () => {
  const candidate = await createCandidate(server);
  const first = await createRecruiter(server, { name: 'First' });
  const second = await createRecruiter(server, { name: 'Second' });
  for (const { companyId } of [first, first, second]) {
    server.clock.advanceSeconds(1);
    await candidate.client.put(`/me/hidden-companies/${companyId}`).expect(204);
  }

  const { body: firstPage } = await candidate.client.get('/me/hidden-companies?limit=1');
  const { body: secondPage } = await candidate.client
    .get('/me/hidden-companies')
    .query({ cursor: firstPage.nextCursor });

  expect([...firstPage.items, ...secondPage.items]).toEqual([
    { id: second.companyId, name: 'Second', logoUrl: null },
    { id: first.companyId, name: 'First', logoUrl: null },
  ]);
});

it('does not find an unknown company', async () => {
  const candidate = await createCandidate(server);

  await candidate.client.put(`/me/hidden-companies/${randomUUID()}`).expect(404);
});
