import { ASSESSMENT_ITEMS } from '../../src/assessments/assessment-content.js';
import { buildInterview } from '../factories/applications.js';
import { createLogo } from '../factories/images.js';
import { createJob } from '../factories/jobs.js';
import { takeTest } from '../factories/mock-tests.js';
import { registerDevice } from '../factories/notifications.js';
import { createResumePdf } from '../factories/pdfs.js';
import { getTrainingPath, signCompletion } from '../factories/training.js';
import { createCandidate, createRecruiter, createUser } from '../factories/users.js';
import { runConsole } from '../support/console.js';
import type { TestServer } from '../support/test-server.js';

async function createAccount(server: TestServer, name: string, role: string) {
  const user = await createUser(server, { email: `${name.toLowerCase()}@example.com` });
  const referrer = await createCandidate(server);
  await user.client.put('/me/role').send({ role, referralCode: referrer.referralCode }).expect(200);
  await server.createClient().post('/auth/link').send({ email: user.email }).expect(204);
  await registerDevice(user, { token: `token-of-${name}` });
  await user.client.patch('/me/push-settings').send({ category: 'invitations', enabled: false }).expect(200);
  const receipt = await runConsole(server, 'codes', 'issue', '--plan', 'pro', '--days', '30');
  await user.client.post('/entitlements/verify').send({ source: 'activation-code', receipt }).expect(200);
  return user;
}

/** Fills every text that an application holds. */
async function applyAndInterview(
  server: TestServer,
  recruiter,
  candidate,
  jobId: string,
  texts: { candidate: string; recruiter: string },
) {
  await recruiter.client.post(`/jobs/${jobId}/invitations`).send({ candidateId: candidate.id }).expect(204);
  const { body } = await candidate.client
    .post(`/jobs/${jobId}/applications`)
    .send({ coverNote: texts.candidate })
    .expect(201);
  const interview = buildInterview(server, { meetingUrl: `https://meet.example.com/${texts.recruiter}` });
  await recruiter.client
    .put(`/applications/${body.id}/status`)
    .send({ status: 'interview', message: texts.recruiter, interview })
    .expect(200);
  await recruiter.client.put(`/applications/${body.id}/note`).send({ note: texts.recruiter }).expect(200);
}

async function earnPoints(server: TestServer, candidate) {
  await takeTest(server, candidate, 12);
  const answers = ASSESSMENT_ITEMS.map(({ id }) => ({ itemId: id, value: 4 }));
  await candidate.client.patch('/assessment/answers').send({ answers }).expect(204);
  await candidate.client.post('/assessment/submit').expect(200);
  const path = await getTrainingPath(server);
  await candidate.client.put(`/training-paths/${path.id}/enrollment`).expect(200);
  const completion = await signCompletion(server, candidate, path, 1);
  await candidate.client.put(`/training-paths/${path.id}/modules/1/completion`).send({ completion }).expect(200);
}

/** Creates a candidate who has used every feature, with `name` in every text about them. */
export async function createActiveCandidate(server: TestServer, name: string) {
  const candidate = await createAccount(server, name, 'candidate');
  const { client } = candidate;
  await client
    .put('/me/resume')
    .attach('file', await createResumePdf(name), `${name}-old.pdf`)
    .expect(200);
  await client
    .put('/me/resume')
    .attach('file', await createResumePdf(name), `${name}.pdf`)
    .expect(200);
  const gradYear = server.clock.now().getFullYear();
  await client
    .put('/me/profile')
    .send({
      name,
      gradYear,
      degree: 'BCA',
      college: name,
      city: 'Pune',
      skills: ['Java', name],
      bio: name,
      searchable: true,
    })
    .expect(200);
  await earnPoints(server, candidate);
  const referee = await createUser(server);
  await referee.client.put('/me/role').send({ role: 'candidate', referralCode: candidate.referralCode }).expect(200);

  const recruiter = await createRecruiter(server, { plan: 'pro' });
  const job = await createJob(server, recruiter);
  await applyAndInterview(server, recruiter, candidate, job.id, { candidate: name, recruiter: name });
  await client.put(`/me/saved-jobs/${job.id}`).expect(204);
  await client.post(`/jobs/${job.id}/reports`).send({ reason: 'other', details: name }).expect(204);
  await client.put(`/me/hidden-companies/${recruiter.companyId}`).expect(204);
  return candidate;
}

/** Creates a recruiter who has used every feature, with `name` in every text that they wrote. */
export async function createActiveRecruiter(server: TestServer, name: string, applicant) {
  const recruiter = await createAccount(server, name, 'recruiter');
  const { client } = recruiter;
  await client
    .put('/me/company')
    .send({ name, website: `${name}.example.com`, sizeBand: '11-50' })
    .expect(200);
  const logo = await createLogo();
  await client.put('/me/company/logo').attach('file', logo, `${name}.png`).expect(200);

  const description = `Build payment APIs with a small team. Questions go to ${recruiter.email}.`;
  const jobFields = { title: 'Backend Engineer', description, location: 'Pune', type: 'full-time', skills: ['Java'] };
  const jobIds = [];
  for (let index = 0; index < 3; index++) jobIds.push((await client.post('/jobs').send(jobFields).expect(201)).body.id);
  for (const jobId of jobIds.slice(1)) {
    await client.put(`/jobs/${jobId}/state`).send({ state: 'open' }).expect(200);
    await applyAndInterview(server, recruiter, applicant, jobId, { candidate: 'Hello', recruiter: name });
  }
  await client.delete(`/jobs/${jobIds[1]}`).expect(204);
  return recruiter;
}
