import { expect } from 'vitest';
import { createApplicant, createPostedJob } from '../factories/applications.js';
import { createCandidate } from '../factories/users.js';
import { createApiClient, type TestServer } from '../support/test-server.js';

const WRITE_COUNT_PER_KIND = 15;
const RESPONSE_COUNT_BEFORE_FAULT = 4;

/** Prepares applies and status changes. `countEffects` returns how often each part of a write was stored. */
export async function createWrites(server: TestServer) {
  const countRows = async (sql: string, id: string) => (await server.manager.query(sql, [id])).length;
  const writes = [];
  for (let index = 0; index < WRITE_COUNT_PER_KIND; index++) {
    const { recruiter, job } = await createPostedJob(server);
    const { application } = await createApplicant(server, job);
    const candidate = await createCandidate(server);
    writes.push(
      {
        send: (origin: string) =>
          createApiClient(origin, candidate.sessionToken).post(`/jobs/${job.id}/applications`).send({}),
        countEffects: async () => [
          await countRows('SELECT FROM applications WHERE candidate_id = $1', candidate.id),
          await countRows(
            'SELECT FROM notifications, generate_series(1, event_count) WHERE user_id = $1',
            recruiter.id,
          ),
        ],
      },
      {
        send: (origin: string) =>
          createApiClient(origin, recruiter.sessionToken)
            .put(`/applications/${application.id}/status`)
            .send({ status: 'shortlisted' }),
        countEffects: async () => [
          await countRows(
            `SELECT FROM applications, jsonb_array_elements(history) event WHERE id = $1 AND event->>'status' = 'shortlisted'`,
            application.id,
          ),
          await countRows('SELECT FROM notifications WHERE application_id = $1', application.id),
        ],
      },
    );
  }
  return writes;
}

/** Sends all writes at once, and calls `causeFault` after the first few responses. A lost response is `undefined`. */
export function sendWithFault(writes, origin: string, causeFault: () => unknown) {
  let responseCount = 0;
  return Promise.all(
    writes.map(async (write) => {
      const response = await write.send(origin).catch(() => undefined);
      if (++responseCount === RESPONSE_COUNT_BEFORE_FAULT) await causeFault();
      return response;
    }),
  );
}

/** Checks that acknowledged writes survived, and that repeating the others at `origin` stores each exactly once. */
export async function expectEachWriteOnce(writes, responses, origin: string) {
  expect(responses.some((response) => response?.ok)).toBe(true);
  for (const [index, write] of writes.entries()) {
    if (!responses[index]?.ok) expect((await write.send(origin)).status).toBeOneOf([200, 201, 409]);
    expect(await write.countEffects()).toEqual([1, 1]);
  }
}
