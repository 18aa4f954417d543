import { randomUUID } from 'node:crypto';
import { ASSESSMENT_ITEMS } from '../../src/assessments/assessment-content.js';
import { QUESTION_COUNT } from '../../src/mock-tests/test-rules.js';
import { buildInterview, createApplication } from '../factories/applications.js';
import { createLogo } from '../factories/images.js';
import { createJob } from '../factories/jobs.js';
import { startTest, submitTest } from '../factories/mock-tests.js';
import { createNotifications } from '../factories/notifications.js';
import { createResumePdf } from '../factories/pdfs.js';
import { getTrainingPath, signCompletion } from '../factories/training.js';
import { createCandidate, createRecruiter, createUser, generateEmail } from '../factories/users.js';
import { JOB_INPUT } from '../jobs/job-input.js';
import { runConsole } from '../support/console.js';
import type { TestServer } from '../support/test-server.js';
import type { Operation, RequestInput } from './operations.js';

export const PRIVATE_TEXT = 'Text that only its owner may read';
const ANSWERS = Array(QUESTION_COUNT).fill(0);
const ASSESSMENT_ANSWERS = ASSESSMENT_ITEMS.map(({ id }) => ({ itemId: id, value: 4 }));

async function createFixture(server: TestServer) {
  const recruiter = await createRecruiter(server, { plan: 'pro' });
  const candidate = await createCandidate(server, { plan: 'pro', searchable: true, resumeFileName: PRIVATE_TEXT });
  const job = await createJob(server, recruiter);
  const application = await createApplication(server, candidate, job, { coverNote: PRIVATE_TEXT });
  return { server, recruiter, candidate, job, application };
}

type Fixture = Awaited<ReturnType<typeof createFixture>>;
type ValidInput = RequestInput & { caller?: { sessionToken: string } };
type InputBuilders = Record<string, (fixture: Fixture) => ValidInput | Promise<ValidInput>>;

function selectResource({ id }: { id: string }, body?: object): ValidInput {
  return { path: { id }, body };
}

async function requestEmailedToken(server: TestServer, path: string, email: string) {
  await server.createClient().post(path).send({ email });
  await server.runTasks();
  return server.sentMail.findLast(({ to }) => to === email).text.match(/token=(\S+)/)[1];
}

async function enrollCandidate({ server, candidate }: Fixture) {
  const path = await getTrainingPath(server);
  await candidate.client.put(`/training-paths/${path.id}/enrollment`).expect(200);
  return path;
}

/** The path names a resource that only the fixture's user may reach. */
export const PRIVATE_ROUTES: InputBuilders = {
  listApplicants: ({ job }) => selectResource(job),
  exportApplicants: ({ job }) => selectResource(job),
  changeApplicantStatuses: ({ server, job }) =>
    selectResource(job, { status: 'interview', interview: buildInterview(server), filter: {} }),
  openApplicant: ({ application }) => selectResource(application),
  saveApplicantNote: ({ application }) => selectResource(application, { note: 'Call on Monday' }),
  downloadApplicantResume: ({ application }) => selectResource(application),
  getApplication: ({ application }) => selectResource(application),
  changeApplicationStatus: ({ server, recruiter, application }) => ({
    ...selectResource(application, { status: 'interview', interview: buildInterview(server) }),
    caller: recruiter,
  }),
  getOwnJob: ({ job }) => selectResource(job),
  updateJob: ({ job }) => selectResource(job, { title: 'Backend Engineer' }),
  changeJobState: ({ job }) => selectResource(job, { state: 'closed' }),
  closeJobAndRejectApplicants: ({ job }) => selectResource(job, {}),
  deleteJob: ({ job }) => selectResource(job),
  getJob: async ({ server, recruiter }) => ({
    ...selectResource(await createJob(server, recruiter, { state: 'draft' })),
    caller: recruiter,
  }),
  inviteCandidate: async ({ server, recruiter, candidate }) =>
    selectResource(await createJob(server, recruiter), { candidateId: candidate.id }),
  searchCandidates: ({ job }) => ({ query: { jobId: job.id } }),
  markNotificationRead: async ({ server, candidate, job }) => {
    await createNotifications(server, { userId: candidate.id, type: 'invitation', jobId: job.id });
    return selectResource((await candidate.client.get('/notifications').expect(200)).body.items[0]);
  },
  getTestAttempt: async ({ candidate }) => selectResource(await startTest(candidate)),
  saveTestAnswers: async ({ candidate }) => selectResource(await startTest(candidate), { answers: ANSWERS }),
  submitTest: async ({ candidate }) => selectResource(await startTest(candidate), { answers: ANSWERS }),
  getTestReview: async ({ candidate }) => {
    const attempt = await startTest(candidate);
    await submitTest(candidate, attempt);
    return selectResource(attempt);
  },
};

/** The route acts on its caller's own data, or on a resource that every permitted caller may reach. */
const SHARED_ROUTES: InputBuilders = {
  requestLoginLink: () => ({ body: { email: generateEmail() } }),
  verifyLogin: async ({ server }) => ({
    body: { token: await requestEmailedToken(server, '/auth/link', generateEmail()) },
  }),
  chooseRole: async ({ server }) => ({ body: { role: 'candidate' }, caller: await createUser(server) }),
  requestDeletion: ({ candidate }) => ({ body: { email: candidate.email } }),
  getConfirmationPage: async ({ server, candidate }) => ({
    query: { token: await requestEmailedToken(server, '/delete-account', candidate.email) },
  }),
  confirmDeletion: async ({ server, candidate }) => ({
    body: { token: await requestEmailedToken(server, '/delete-account', candidate.email) },
  }),
  getInvitePage: ({ candidate }) => ({ path: { code: candidate.referralCode } }),
  registerDevice: () => ({ body: { token: randomUUID(), platform: 'android' } }),
  updatePushSetting: () => ({ body: { category: 'invitations', enabled: false } }),
  verifyReceipt: async ({ server }) => ({
    body: {
      source: 'activation-code',
      receipt: await runConsole(server, 'codes', 'issue', '--plan', 'pro', '--days', '30'),
    },
  }),

  saveProfile: () => ({ body: { name: 'Asha Menon' } }),
  uploadResume: async () => ({ file: await createResumePdf() }),
  saveCompany: () => ({ body: { name: 'Paylekha', sizeBand: '11-50' } }),
  uploadLogo: async () => ({ file: await createLogo() }),
  getLogo: async ({ recruiter }) => {
    const { body } = await recruiter.client.put('/me/company/logo').attach('file', await createLogo(), 'logo.png');
    return { path: { id: body.logoUrl.match(/([\w-]+)\.webp$/)[1] } };
  },
  getCompany: ({ recruiter }) => ({ path: { id: recruiter.companyId } }),
  listCompanyJobs: ({ recruiter }) => ({ path: { id: recruiter.companyId } }),
  hideCompany: ({ recruiter }) => ({ path: { id: recruiter.companyId } }),
  unhideCompany: ({ recruiter }) => ({ path: { id: recruiter.companyId } }),

  createJob: () => ({ body: JOB_INPUT }),
  previewSalary: () => ({ query: { type: 'full-time' } }),
  applyToJob: async ({ server, recruiter }) => selectResource(await createJob(server, recruiter), {}),
  reportJob: ({ job }) => selectResource(job, { reason: 'other', details: 'Asks for a fee' }),
  saveJob: ({ job }) => ({ path: { jobId: job.id } }),
  unsaveJob: ({ job }) => ({ path: { jobId: job.id } }),
  suggestSkills: () => ({ query: { prefix: 'ja' } }),
  suggestCities: () => ({ query: { prefix: 'pu' } }),
  suggestRelatedSkills: () => ({ body: { skills: ['Java'] } }),
  canonicalizeSkills: () => ({ body: { skills: ['Java'] } }),
  extractSkills: () => ({ body: { text: 'Java and SQL' } }),

  startTest: () => ({ body: { track: 'java' } }),
  listTestResults: () => ({ query: { track: 'java' } }),
  saveAssessmentAnswers: () => ({ body: { answers: ASSESSMENT_ANSWERS } }),
  submitAssessment: async ({ candidate }) => {
    await candidate.client.patch('/assessment/answers').send({ answers: ASSESSMENT_ANSWERS }).expect(204);
    return {};
  },
  getTrainingPath: async ({ server }) => selectResource(await getTrainingPath(server)),
  enrollInPath: async ({ server }) => selectResource(await getTrainingPath(server)),
  dropPath: async (fixture) => selectResource(await enrollCandidate(fixture)),
  createLabSession: async (fixture) => ({ path: { id: (await enrollCandidate(fixture)).id, week: 1 } }),
  completeLab: async (fixture) => {
    const path = await enrollCandidate(fixture);
    return {
      path: { id: path.id, week: 1 },
      body: { completion: await signCompletion(fixture.server, fixture.candidate, path, 1) },
    };
  },
};

/** Creates new users and resources, and returns a request to `operation` that succeeds with `sessionToken`. */
export async function createValidRequest(server: TestServer, operation: Operation) {
  const buildInput = PRIVATE_ROUTES[operation.id] ?? SHARED_ROUTES[operation.id];
  if (
    !buildInput &&
    (operation.bodySchema || operation.isUpload || operation.parameters.some(({ required }) => required))
  ) {
    throw new Error(`Route "${operation.id}" is not covered: add it to PRIVATE_ROUTES or SHARED_ROUTES`);
  }
  const fixture = await createFixture(server);
  const defaultCaller = operation.access === 'recruiter' ? fixture.recruiter : fixture.candidate;
  const { caller = defaultCaller, ...input } = (await buildInput?.(fixture)) ?? {};
  return { input, sessionToken: caller.sessionToken, fixture };
}
