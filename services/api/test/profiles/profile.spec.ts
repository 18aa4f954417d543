import { describe, expect, it } from 'vitest';
import { CandidateProfile } from '../../src/database/entities/index.js';
import { createResumePdf } from '../factories/pdfs.js';
import { createCandidate, createRecruiter, createUser } from '../factories/users.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

function createNewCandidate() {
  return createUser(server, { role: 'candidate' });
}

describe('GET /me/profile', () => {
  it('returns an empty, unsearchable profile to a new candidate', async () => {
    const { client } = await createNewCandidate();

    const { body } = await client.get('/me/profile').expect(200);

    expect(body).toMatchObject({
      name: '',
      skills: [],
      resume: null,
      searchable: false,
      complete: false,
      completionPercent: 0,
    });
    expect(body.missingFields).toEqual(['name', 'gradYear', 'degree', 'college', 'city', 'skills', 'resume']);
  });

  it('refuses a recruiter', async () => {
    const { client } = await createRecruiter(server);

    await client.get('/me/profile').expect(403);
  });
});

describe('PUT /me/profile', () => {
  it('saves an incomplete profile and names what is missing', async () => {
    const { client } = await createNewCandidate();

    await client
      .put('/me/profile')
      .send({ name: 'Asha', degree: 'B.Com', college: '', skills: ['Tally'] })
      .expect(200);

    const { body } = await client.get('/me/profile');
    expect(body).toMatchObject({
      complete: false,
      completionPercent: 43,
      missingFields: ['gradYear', 'college', 'city', 'resume'],
    });
  });

  it('finishes onboarding once the name is saved', async () => {
    const { client } = await createNewCandidate();

    await client.put('/me/profile').send({ name: 'Asha' }).expect(200);

    expect((await client.get('/me')).body).toMatchObject({ onboarded: true, displayName: 'Asha' });
  });

  it.each(['before', 'after'])('is complete without a bio when the résumé comes %s the fields', async (order) => {
    const { client } = await createNewCandidate();
    const resume = await createResumePdf();
    const fields = {
      name: 'Asha',
      gradYear: server.clock.now().getFullYear(),
      degree: 'BCA',
      college: 'Kaveri College',
      city: 'Pune',
      skills: ['SQL'],
    };

    if (order === 'before') await client.put('/me/resume').attach('file', resume, 'cv.pdf').expect(200);
    await client.put('/me/profile').send(fields).expect(200);
    if (order === 'after') await client.put('/me/resume').attach('file', resume, 'cv.pdf').expect(200);

    expect((await client.get('/me/profile')).body).toMatchObject({
      complete: true,
      completionPercent: 100,
      missingFields: [],
    });
  });

  it('becomes incomplete when the last skill is removed', async () => {
    const { client } = await createCandidate(server);

    const { body } = await client.put('/me/profile').send({ skills: [] }).expect(200);

    expect(body).toMatchObject({ complete: false, missingFields: ['skills'] });
  });

  it('changes only searchable when it is sent alone', async () => {
    const { client } = await createCandidate(server);
    const { body: previousProfile } = await client.get('/me/profile');

    await client.put('/me/profile').send({ searchable: true }).expect(200);

    expect((await client.get('/me/profile')).body).toEqual({ ...previousProfile, searchable: true });
  });

  it('keeps both of two concurrent changes to a new profile', async () => {
    const { client } = await createNewCandidate();

    await Promise.all(
      [{ name: 'Asha' }, { city: 'Pune' }].map((changes) => client.put('/me/profile').send(changes).expect(200)),
    );

    expect((await client.get('/me/profile')).body).toMatchObject({ name: 'Asha', city: 'Pune' });
  });

  it.each(['प्रिया', 'S. Karthik', "D'Souza", 'Madhu', '=1+1', '<b>Asha</b>'])(
    'keeps the name %s as typed',
    async (name) => {
      const { client } = await createNewCandidate();

      await client
        .put('/me/profile')
        .send({ name: ` ${name} ` })
        .expect(200);

      expect((await client.get('/me/profile')).body.name).toBe(name);
    },
  );

  it.each([
    [
      ['C', 'C++', 'C#', '.NET'],
      ['C', 'C++', 'C#', '.NET'],
    ],
    [['ReactJS, react.js; Node JS'], ['React', 'Node.js']],
    [['Kathak', ' kathak ', ''], ['Kathak']],
  ])('stores the skills %j as %j', async (skills, expected) => {
    const { client } = await createNewCandidate();

    const { body } = await client.put('/me/profile').send({ skills }).expect(200);

    expect(body.skills).toEqual(expected);
  });

  it('stores the canonical city, and the keys that filters compare', async () => {
    const { id, client } = await createNewCandidate();

    await client
      .put('/me/profile')
      .send({ city: 'bangalore ', skills: ['ReactJS'] })
      .expect(200);

    expect(await server.manager.findOneBy(CandidateProfile, { userId: id })).toMatchObject({
      city: 'Bengaluru',
      cityKeys: ['bengaluru'],
      skillKeys: ['react'],
    });
  });

  it.each([
    ['name', 'a blank name', '  '],
    ['name', 'a null name', null],
    ['name', 'a NUL character', 'A\u0000sha'],
    ['bio', 'a bio of 501 characters', 'a'.repeat(501)],
    ['gradYear', 'a fractional year', 2026.5],
    ['skills', '21 skills pasted as one list', [Array.from({ length: 21 }, (_, index) => `Skill ${index}`).join(', ')]],
    ['skills', 'a very long list', [','.repeat(90_000)]],
    ['skills', 'a skill that is not text', [7]],
    ['complete', 'a field that the server owns', true],
  ])('names %s when refusing %s, and changes nothing', async (field, _description, value) => {
    const { client } = await createCandidate(server, { degree: 'BCA' });

    const { body } = await client
      .put('/me/profile')
      .send({ degree: 'MCA', [field]: value })
      .expect(400);

    expect(Object.keys(body.fieldErrors)).toEqual([field]);
    expect((await client.get('/me/profile')).body.degree).toBe('BCA');
  });
});

describe('the graduation year', () => {
  it.each([
    [2027, 400],
    [2028, 200],
    [2031, 200],
    [2032, 400],
  ])('%i gets %i just after midnight on 1 January 2030 in India', async (gradYear, expectedStatus) => {
    server.clock.setTime(new Date('2030-01-01T00:10:00+05:30'));
    const { client } = await createNewCandidate();

    await client.put('/me/profile').send({ gradYear }).expect(expectedStatus);
  });

  it('stays valid and on offer after it leaves the range', async () => {
    server.clock.setTime(new Date('2030-06-01T00:00:00Z'));
    const { client } = await createCandidate(server, { gradYear: 2025 });

    const { body } = await client.put('/me/profile').send({ gradYear: 2025, bio: 'Open to relocation.' }).expect(200);

    expect(body).toMatchObject({ complete: true, gradYearOptions: [2025, 2028, 2029, 2030, 2031] });
  });
});
