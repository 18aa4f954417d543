import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createJob } from '../factories/jobs.js';
import { createCandidate, createRecruiter, createUser } from '../factories/users.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

function createImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

async function uploadLogo(recruiter, content?: Buffer) {
  const image = content ?? (await createImage(64, 64).png().toBuffer());
  return recruiter.client.put('/me/company/logo').attach('file', image, 'logo.png');
}

function fetchLogo(logoUrl: string) {
  return fetch(new URL(logoUrl, server.origin));
}

describe('PUT /me/company', () => {
  it('creates the company and finishes onboarding', async () => {
    const { client } = await createUser(server, { role: 'recruiter' });
    await client.get('/me/company').expect(404);

    await client.put('/me/company').send({ name: ' Paylekha ', sizeBand: '1-10' }).expect(200);

    expect((await client.get('/me/company')).body).toMatchObject({
      name: 'Paylekha',
      sizeBand: '1-10',
      website: null,
      logoUrl: null,
    });
    expect((await client.get('/me')).body.onboarded).toBe(true);
  });

  it('creates one company from concurrent requests', async () => {
    const { client } = await createUser(server, { role: 'recruiter' });

    const responses = await Promise.all(
      [1, 2, 3].map(() => client.put('/me/company').send({ name: 'Paylekha', sizeBand: '1-10' }).expect(200)),
    );

    expect(new Set(responses.map((response) => response.body.id)).size).toBe(1);
  });

  it('keeps the id and the logo on an edit', async () => {
    const recruiter = await createRecruiter(server);
    const { logoUrl } = (await uploadLogo(recruiter)).body;

    const { body } = await recruiter.client
      .put('/me/company')
      .send({ name: 'Paylekha Labs', sizeBand: '200+' })
      .expect(200);

    expect(body).toMatchObject({ id: recruiter.companyId, name: 'Paylekha Labs', sizeBand: '200+', logoUrl });
  });

  it('makes job search find the new name after a rename', async () => {
    const recruiter = await createRecruiter(server, { name: 'Tarangi Labs' });
    const job = await createJob(server, recruiter);
    const { client } = await createCandidate(server);
    await client.get('/matches').expect(200);

    await recruiter.client.put('/me/company').send({ name: 'Kesarloop', sizeBand: '1-10' }).expect(200);
    await server.runTasks();

    const { body } = await client.get('/matches').query({ query: 'Kesarloop' });
    expect(body.items.map((item) => item.job.id)).toEqual([job.id]);
  });

  it.each([
    ['example.com', 'https://example.com'],
    [' www.example.com/careers ', 'https://www.example.com/careers'],
    ['http://example.com', 'http://example.com'],
    [' ', null],
    [null, null],
  ])('stores the website %j as %j', async (website, expected) => {
    const { client } = await createRecruiter(server, { website: 'https://example.org' });

    const { body } = await client.put('/me/company').send({ name: 'Paylekha', sizeBand: '1-10', website }).expect(200);

    expect(body.website).toBe(expected);
  });

  it.each([
    ['website', 'javascript:alert(1)'],
    ['website', 'hr@example.com'],
    ['website', 'my company'],
    ['website', 'xn--a.example'],
    ['name', ' '],
    ['sizeBand', '5000'],
  ])('refuses the %s %j', async (field, value) => {
    const { client } = await createRecruiter(server);

    const { body } = await client
      .put('/me/company')
      .send({ name: 'Paylekha', sizeBand: '1-10', [field]: value })
      .expect(400);

    expect(Object.keys(body.fieldErrors)).toEqual([field]);
  });

  it('refuses a candidate', async () => {
    const { client } = await createCandidate(server);

    await client.put('/me/company').send({ name: 'Paylekha', sizeBand: '1-10' }).expect(403);
  });
});

describe('the logo', () => {
  it('stores a rotated 12-megapixel photo upright and small, with no EXIF data', async () => {
    const photo = await createImage(4000, 3000)
      .withExif({ IFD0: { Make: 'Phone' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();

    const { body } = await uploadLogo(await createRecruiter(server), photo);

    const { width, height, exif } = await sharp(await (await fetchLogo(body.logoUrl)).arrayBuffer()).metadata();
    expect({ width, height, exif }).toEqual({ width: 192, height: 256, exif: undefined });
  });

  it('is public and immutable', async () => {
    const { body } = await uploadLogo(await createRecruiter(server));

    const { headers } = await fetchLogo(body.logoUrl);

    expect(headers.get('content-type')).toBe('image/webp');
    expect(headers.get('cache-control')).toContain('immutable');
  });

  it.each([
    ['replaced', (recruiter) => uploadLogo(recruiter)],
    ['removed', (recruiter) => recruiter.client.delete('/me/company/logo').expect(200)],
  ])('is deleted when %s', async (_description, changeLogo) => {
    const recruiter = await createRecruiter(server);
    const { logoUrl } = (await uploadLogo(recruiter)).body;

    const { body } = await changeLogo(recruiter);
    await server.runTasks();

    expect(body.logoUrl).not.toBe(logoUrl);
    expect((await fetchLogo(logoUrl)).status).toBe(404);
  });

  it.each([
    ['text', () => Buffer.from('logo'), 'JPG, PNG or WebP'],
    ['an empty file', () => Buffer.alloc(0), 'JPG, PNG or WebP'],
    ['an SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 'JPG, PNG or WebP'],
    [
      'a truncated image',
      async () => (await createImage(900, 900).png().toBuffer()).subarray(0, 300),
      'JPG, PNG or WebP',
    ],
    ['too many pixels', () => createImage(7200, 7200).png().toBuffer(), '50 megapixels'],
  ])('refuses %s with the cause', async (_description, createContent, cause) => {
    const { body } = await uploadLogo(await createRecruiter(server), await createContent());

    expect(body.fieldErrors.file).toContain(cause);
  });

  it('refuses more than 10 MB', async () => {
    const { status } = await uploadLogo(await createRecruiter(server), Buffer.alloc(10 * 1024 * 1024 + 1));

    expect(status).toBe(413);
  });

  it('needs a company', async () => {
    const { status } = await uploadLogo(await createUser(server, { role: 'recruiter' }));

    expect(status).toBe(404);
  });
});

describe('GET /companies/{id}', () => {
  it.each([
    ['example.com', 'https://www.Example.com/careers', 'example.com'],
    ['example.org', 'https://example.com', null],
    ['my-example.com', 'https://example.com', null],
    ['gmail.com', 'https://gmail.com', null],
    ['example.com', null, null],
  ])('verifies an owner at %s with the website %s as %s', async (emailDomain, website, expected) => {
    const { companyId, email } = await createRecruiter(server, { email: `${randomUUID()}@${emailDomain}`, website });
    const { client } = await createCandidate(server);

    const { body, text } = await client.get(`/companies/${companyId}`).expect(200);

    expect(body.verifiedDomain).toBe(expected);
    expect(text).not.toContain(email);
  });

  it('is a 404 for an unknown id', async () => {
    const { client } = await createCandidate(server);

    await client.get(`/companies/${randomUUID()}`).expect(404);
  });
});
