import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { expect, it } from 'vitest';
import { createLogo } from '../factories/images.js';
import { createResumePdf } from '../factories/pdfs.js';
import { createRecruiter, createUser } from '../factories/users.js';
import { useTcpProxy } from '../support/tcp-proxy.js';
import { useTestServer } from '../support/test-server.js';
import { S3_ENVIRONMENT, useS3Server } from './s3-server.js';

const s3 = useS3Server();
const proxy = useTcpProxy(() => s3.url);
const server = useTestServer({ getEnvironment: () => ({ ...S3_ENVIRONMENT, S3_ENDPOINT: proxy.url }) });

async function createCandidateWithResume() {
  const { client } = await createUser(server, { role: 'candidate' });
  const resume = await createResumePdf();
  await client.put('/me/resume').attach('file', resume, 'resume.pdf').expect(200);
  return { client, resume };
}

it('stores and returns a résumé', async () => {
  const { client, resume } = await createCandidateWithResume();

  expect((await client.get('/me/resume').expect(200)).body).toEqual(resume);
});

it('deletes a replaced résumé from the bucket', async () => {
  const { client } = await createCandidateWithResume();
  const previousFiles = await s3.listFiles('resumes');

  await client
    .put('/me/resume')
    .attach('file', await createResumePdf('Rohan Iyer'), 'new.pdf')
    .expect(200);
  await server.runTasks();

  const files = await s3.listFiles('resumes');
  expect(files).toHaveLength(previousFiles.length);
  expect(files).not.toEqual(previousFiles);
});

it('serves an uploaded logo', async () => {
  const { client } = await createRecruiter(server);

  const { body } = await client
    .put('/me/company/logo')
    .attach('file', await createLogo(), 'logo.png')
    .expect(200);

  await supertest(server.origin).get(body.logoUrl).expect(200).expect('Content-Type', 'image/webp');
});

it('answers 404 for a logo that is not in the bucket', async () => {
  await server.createClient().get(`/logos/${randomUUID()}.webp`).expect(404);
});

it('answers 503 during an outage and keeps the previous résumé', async () => {
  const { client, resume } = await createCandidateWithResume();

  proxy.cut();
  await client
    .put('/me/resume')
    .attach('file', await createResumePdf('Rohan Iyer'), 'new.pdf')
    .expect(503);
  await client.get('/me/resume').expect(503);
  proxy.restore();

  expect((await client.get('/me/resume').expect(200)).body).toEqual(resume);
});
