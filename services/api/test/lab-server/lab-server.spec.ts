import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import type { INestApplication } from '@nestjs/common';
import supertest from 'supertest';
import { afterAll, afterEach, beforeAll, describe, expect, it, vi } from 'vitest';
import { AdjustableClock } from '../../dev/adjustable-clock.js';
import { DEV_ENVIRONMENT } from '../../dev/dev-environment.js';
import { startDevLabServer } from '../../dev/labs/dev-lab-server.js';
import { StandInRunner } from '../../dev/labs/stand-in-runner.js';
import { loadTrackLabs } from '../../src/lab-server/content/training-content.js';
import { LAB_TOKEN_LIFETIME_SECONDS, type LabClaims, LabTokens } from '../../src/lab-server/lab-tokens.js';

const environment = { LAB_PORT: '0', LAB_CONCURRENCY: '1', LAB_QUEUE_SIZE: '1', LAB_RUNS_PER_MINUTE: '2' };
const clock = new AdjustableClock();
const runner = new StandInRunner();
const labTokens = new LabTokens(DEV_ENVIRONMENT.LAB_SECRET_KEY!, clock);
const [lab] = loadTrackLabs('java');
let app: INestApplication;

beforeAll(async () => {
  app = await startDevLabServer(environment, clock, runner);
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => app.close());

function createClaims(): LabClaims {
  return { candidateId: randomUUID(), pathId: randomUUID(), week: 1, labUrl: lab.url };
}

function createClient(token: string) {
  return supertest.agent(app.getHttpServer()).auth(token, { type: 'bearer' });
}

async function runCode(claims: LabClaims, code: unknown = lab.solution) {
  return createClient(await labTokens.signToken('access', claims))
    .post('/api/runs')
    .send({ code });
}

/** Holds every run until the returned function is called. */
function blockRuns() {
  let releaseRuns = () => {};
  const released = new Promise<void>((resolve) => (releaseRuns = resolve));
  vi.spyOn(runner, 'run').mockImplementation((...runArguments) =>
    released.then(() => new StandInRunner().run(...runArguments)),
  );
  return releaseRuns;
}

describe('GET /api/lab', () => {
  it("describes the token's lab without its solution or check code", async () => {
    const { body } = await createClient(await labTokens.signToken('access', createClaims()))
      .get('/api/lab')
      .expect(200);

    expect(body).toEqual({
      notice: runner.notice,
      lessonHtml: expect.stringContaining('<pre><code class="language-java">'),
      taskTitle: lab.taskTitle,
      taskHtml: expect.stringContaining('<p>'),
      fileName: lab.fileName,
      starter: lab.starter,
      checkNames: lab.checks.map((check) => check.name),
      hintsHtml: lab.hints.map(() => expect.any(String)),
    });
  });

  it.each<[string, () => Promise<string>]>([
    ['a malformed token', async () => 'token'],
    ['a completion', () => labTokens.signToken('completion', createClaims())],
    ['a token signed with another key', () => new LabTokens('x'.repeat(32), clock).signToken('access', createClaims())],
  ])('refuses %s', async (_name, createToken) => {
    await createClient(await createToken())
      .get('/api/lab')
      .expect(401);
  });

  it('refuses an expired token', async () => {
    const token = await labTokens.signToken('access', createClaims());
    clock.advanceSeconds(LAB_TOKEN_LIFETIME_SECONDS.access + 1);

    await createClient(token).get('/api/lab').expect(401);
  });

  it('answers 404 for a lab that this server does not have', async () => {
    const token = await labTokens.signToken('access', { ...createClaims(), labUrl: '/labs/java/99-missing' });

    await createClient(token).get('/api/lab').expect(404);
  });
});

describe('POST /api/runs', () => {
  it('signs a completion for the same candidate and module when every check passes', async () => {
    const claims = createClaims();

    const { body } = await runCode(claims);

    expect(await labTokens.verifyToken('completion', body.completion)).toEqual(claims);
  });

  it('signs no completion when a check fails', async () => {
    const response = await runCode(createClaims(), lab.starter);

    expect(response).toMatchObject({ status: 200, body: { completion: null } });
  });

  it('requires a token', async () => {
    await supertest(app.getHttpServer()).post('/api/runs').send({ code: '' }).expect(401);
  });

  it.each([
    ['is not text', 7],
    ['is too long', 'x'.repeat(20_001)],
  ])('refuses code that %s', async (_name, code) => {
    const response = await runCode(createClaims(), code);

    expect(response).toMatchObject({ status: 400, body: { fieldErrors: { code: expect.any(String) } } });
  });

  it("limits one candidate's runs across labs without affecting others", async () => {
    const claims = createClaims();
    await runCode(claims);
    await runCode(claims);

    expect(await runCode({ ...claims, week: 2 })).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
    expect(await runCode(createClaims())).toMatchObject({ status: 200 });
  });

  it("refuses a candidate's second run while the first is in progress", async () => {
    const releaseRuns = blockRuns();
    const claims = createClaims();
    const runs = [runCode(claims), runCode(claims)];

    expect(await Promise.race(runs)).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
    releaseRuns();
    await Promise.all(runs);
  });

  it('answers 429 when the queue is full and still finishes the queued runs', async () => {
    const releaseRuns = blockRuns();
    const runs = Array.from({ length: 3 }, () => runCode(createClaims()));

    expect(await Promise.race(runs)).toMatchObject({ status: 429, body: { code: 'lab_queue_full' } });
    releaseRuns();
    expect((await Promise.all(runs)).filter((response) => response.status === 200)).toHaveLength(2);
  });
});

it('serves the lab page with all its assets in at most 300 KB gzipped', async () => {
  const getTransferSize = async (url: string): Promise<number> => {
    const { body } = await supertest(app.getHttpServer()).get(url).responseType('blob').expect(200);
    const assetUrls: string[] = body.toString().match(/\/assets\/[\w.-]+/g) ?? [];
    const assetSizes = await Promise.all(assetUrls.map(getTransferSize));
    return assetSizes.reduce((total, size) => total + size, gzipSync(body).length);
  };

  expect(await getTransferSize(lab.url)).toBeLessThanOrEqual(300_000);
});
