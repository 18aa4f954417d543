import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { parse as parseContentDisposition } from 'content-disposition';
import { Disk } from 'flydrive';
import sharp from 'sharp';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { CandidateProfile } from '../../src/database/entities/index.js';
import { ProfilesService } from '../../src/profiles/profiles.service.js';
import { RATE_LIMITS } from '../../src/rate-limits/rate-limits.js';
import { createPdf, createResumePdf } from '../factories/pdfs.js';
import { createCandidate, createUser } from '../factories/users.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const MAX_BYTES = 5 * 1024 * 1024;
const resumePdf = await createResumePdf();
const jpeg = await sharp({ create: { width: 60, height: 80, channels: 3, background: 'white' } })
  .jpeg()
  .toBuffer();

function uploadResume(candidate, content = resumePdf, filename = 'cv.pdf', contentType = 'application/pdf') {
  return candidate.client.put('/me/resume').attach('file', content, { filename, contentType });
}

function downloadResume(candidate) {
  return candidate.client.get('/me/resume').responseType('blob');
}

function padPdf(sizeBytes: number) {
  return Buffer.concat([resumePdf, Buffer.alloc(sizeBytes - resumePdf.length, '\n')]);
}

async function runDelayedTasks() {
  await server.manager.query(
    'SELECT graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), run_at => now())',
  );
  await server.runTasks();
}

async function expectOnlyReferencedFiles() {
  await runDelayedTasks();
  const fileNames = await readdir(join(server.dependencies.config.STORAGE_DIRECTORY, 'resumes'));
  const profiles = await server.manager.find(CandidateProfile);
  expect(fileNames.map((name) => `resumes/${name}`).toSorted()).toEqual(
    profiles.flatMap((profile) => profile.resumeKey ?? []).toSorted(),
  );
}

function failOnce(target, methodName: string) {
  const spy = vi.spyOn(target, methodName).mockRejectedValueOnce(new Error(`Simulated failure of ${methodName}`));
  onTestFinished(() => spy.mockRestore());
}

describe('PUT /me/resume', () => {
  it('returns suggestions and writes none of them to the profile', async () => {
    const candidate = await createCandidate(server, { name: 'Asha Menon', skills: ['Tally'] });

    const { body } = await uploadResume(candidate).expect(200);

    expect(body.suggestions.skills).toEqual(['Java', 'SQL', 'React']);
    expect((await candidate.client.get('/me/profile')).body).toMatchObject({
      name: 'Asha Menon',
      skills: ['Tally'],
      resume: { fileName: 'cv.pdf', sizeBytes: resumePdf.length },
    });
  });

  it.each(['application/octet-stream', 'text/plain'])('accepts a PDF declared as %s', async (contentType) => {
    await uploadResume(await createCandidate(server), resumePdf, 'cv', contentType).expect(200);
  });

  it('accepts a PDF with no declared type', async () => {
    const { client } = await createCandidate(server);
    const header = '--part\r\nContent-Disposition: form-data; name="file"; filename="cv.pdf"\r\n\r\n';

    await client
      .put('/me/resume')
      .type('multipart/form-data; boundary=part')
      .send(Buffer.concat([Buffer.from(header), resumePdf, Buffer.from('\r\n--part--\r\n')]))
      .expect(200);
  });

  it('accepts a scan, with no suggestions', async () => {
    const scan = await createPdf((document) => document.image(jpeg));

    const { body } = await uploadResume(await createCandidate(server), scan).expect(200);

    expect(body.suggestions).toEqual({ skills: [] });
  });

  it('accepts a PDF that restricts editing but opens without a password', async () => {
    await uploadResume(
      await createCandidate(server),
      await createResumePdf('Asha Menon', { ownerPassword: 'secret' }),
    ).expect(200);
  });

  it('reads only the first pages of a long PDF', async () => {
    const longPdf = await createPdf((document) => {
      document.text('SKILLS\nJava');
      for (let pageIndex = 0; pageIndex < 500; pageIndex++) document.addPage();
      document.text('Python');
    });

    const { body } = await uploadResume(await createCandidate(server), longPdf).expect(200);

    expect(body.suggestions.skills).toEqual(['Java']);
  });

  it.each([
    ['a JPEG named cv.pdf', () => jpeg, 'JPG file, not a PDF'],
    ['an empty file', () => Buffer.alloc(0), 'not a PDF'],
    ['a truncated PDF', () => resumePdf.subarray(0, 200), 'damaged'],
    ['a password-protected PDF', () => createResumePdf('Asha Menon', { userPassword: 'secret' }), 'password'],
  ])('refuses %s with the cause, and keeps the previous résumé', async (_description, createContent, cause) => {
    const candidate = await createCandidate(server);

    const { body } = await uploadResume(candidate, await createContent()).expect(400);

    expect(body.fieldErrors.file).toContain(cause);
    expect((await candidate.client.get('/me/profile')).body.resume.fileName).toBe('resume.pdf');
  });

  it('accepts exactly 5 MB', async () => {
    await uploadResume(await createCandidate(server), padPdf(MAX_BYTES)).expect(200);
  });

  it('refuses one byte more than 5 MB', async () => {
    await uploadResume(await createCandidate(server), padPdf(MAX_BYTES + 1)).expect(413);
  });

  it('names the field when no file is sent', async () => {
    const { client } = await createCandidate(server);

    const { body } = await client.put('/me/resume').expect(400);

    expect(body.fieldErrors).toEqual({ file: 'Choose a file.' });
  });

  it('limits uploads for each user', async () => {
    const candidate = await createCandidate(server);
    for (let count = 0; count < RATE_LIMITS.uploadsPerUser.maxCount; count++)
      await uploadResume(candidate, jpeg).expect(400);

    await uploadResume(candidate).expect(429);
    await uploadResume(await createCandidate(server)).expect(200);
  });
});

describe('résumé storage', () => {
  it('keeps one file after concurrent replacements', async () => {
    const candidate = await createCandidate(server);

    await Promise.all([uploadResume(candidate).expect(200), uploadResume(candidate).expect(200)]);

    await expectOnlyReferencedFiles();
  });

  it.each([
    ['storage', () => failOnce(server.app.get(Disk), 'put')],
    ['the profile write', () => failOnce(server.app.get(ProfilesService), 'writeProfile')],
  ])('keeps only the previous file when %s fails', async (_description, injectFailure) => {
    const candidate = await createCandidate(server);
    const { body: previousContent } = await downloadResume(candidate);
    injectFailure();

    await uploadResume(candidate).expect(500);

    await expectOnlyReferencedFiles();
    expect((await downloadResume(candidate).expect(200)).body).toEqual(previousContent);
  });
});

describe('GET /me/resume', () => {
  it('returns the uploaded bytes', async () => {
    const candidate = await createCandidate(server);
    await uploadResume(candidate).expect(200);

    const { body } = await downloadResume(candidate).expect(200).expect('Content-Type', 'application/pdf');

    expect(body).toEqual(resumePdf);
  });

  it.each([
    ['प्रिया résumé.pdf', 'प्रिया résumé.pdf'],
    [encodeURIComponent('प्रिया résumé.pdf'), 'प्रिया résumé.pdf'],
    ['100% final', '100% final.pdf'],
    ['a%0D%0Ab%00.PDF', 'ab.pdf'],
    ['.pdf', 'resume.pdf'],
  ])('names a file uploaded as %j %j', async (uploadedName, expected) => {
    const candidate = await createCandidate(server);
    await uploadResume(candidate, resumePdf, uploadedName).expect(200);

    const { headers } = await downloadResume(candidate).expect(200);

    expect(parseContentDisposition(headers['content-disposition']).parameters.filename).toBe(expected);
  });

  it('is a 404 before the first upload', async () => {
    await downloadResume(await createUser(server, { role: 'candidate' })).expect(404);
  });
});
