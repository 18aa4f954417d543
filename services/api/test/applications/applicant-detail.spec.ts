import { subDays } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { AssessmentAttempt, Notification, TrackScore } from '../../src/database/entities/index.js';
import { createJobWithApplicant } from '../factories/applications.js';
import { createRecruiter } from '../factories/users.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

async function openApplicant({ recruiter, application }) {
  return (await recruiter.client.get(`/applications/${application.id}/applicant`).expect(200)).body;
}

function insertAssessment(candidate, ageDays: number, score: number | null) {
  const startedAt = subDays(server.clock.now(), ageDays);
  const traits = score && {
    teamwork: score,
    communication: score,
    adaptability: score,
    ownership: score,
    problemSolving: score,
  };
  return server.manager.insert(AssessmentAttempt, {
    candidateId: candidate.id,
    answers: {},
    traits,
    startedAt,
    finishedAt: traits && startedAt,
  });
}

describe('GET /applications/{id}/applicant', () => {
  it('sets viewed once, even for simultaneous requests', async () => {
    const posting = await createJobWithApplicant(server);

    const applicants = await Promise.all([openApplicant(posting), openApplicant(posting), openApplicant(posting)]);

    for (const { history } of applicants) expect(history).toMatchObject([{ status: 'applied' }, { status: 'viewed' }]);
    expect(await server.manager.countBy(Notification, { userId: posting.candidate.id })).toBe(1);
  });

  it('keeps a later status and offers only the statuses after it', async () => {
    const applicant = await openApplicant(await createJobWithApplicant(server, { status: 'shortlisted' }));

    expect(applicant).toMatchObject({ status: 'shortlisted', nextStatuses: ['interview', 'offered', 'rejected'] });
  });

  it('shows the email, the résumé and the shared and missing skills', async () => {
    const posting = await createJobWithApplicant(server);

    expect(await openApplicant(posting)).toMatchObject({
      candidate: { email: posting.candidate.email, resume: { fileName: 'resume.pdf' } },
      match: { score: 70, sharedSkills: ['Java', 'SQL'], missingSkills: ['Docker'] },
    });
  });

  it('shows the first score, best score and attempt count of each track', async () => {
    const posting = await createJobWithApplicant(server);
    const tests = [
      { track: 'python', firstScore: 70, bestScore: 85, attemptCount: 2 },
      { track: 'java', firstScore: 55, bestScore: 55, attemptCount: 1 },
    ] as const;
    await server.manager.insert(
      TrackScore,
      tests.map((test) => ({ ...test, candidateId: posting.candidate.id })),
    );

    expect((await openApplicant(posting)).candidate.tests).toEqual(tests);
  });

  it('shows the traits of the latest finished assessment', async () => {
    const posting = await createJobWithApplicant(server);
    await insertAssessment(posting.candidate, 90, 40);
    await insertAssessment(posting.candidate, 40, 80);
    await insertAssessment(posting.candidate, 1, null);

    expect((await openApplicant(posting)).candidate.traits.ownership).toBe(80);
  });

  it('hides the email and the résumé after a withdrawal', async () => {
    const applicant = await openApplicant(await createJobWithApplicant(server, { status: 'withdrawn' }));

    expect(applicant.candidate).toMatchObject({ email: null, resume: null });
  });

  it('is a 404 for another recruiter, and sets nothing', async () => {
    const { candidate, application } = await createJobWithApplicant(server);
    const otherRecruiter = await createRecruiter(server);

    await otherRecruiter.client.get(`/applications/${application.id}/applicant`).expect(404);

    expect((await candidate.client.get(`/applications/${application.id}`)).body.status).toBe('applied');
  });
});

describe('PUT /applications/{id}/note', () => {
  it.each(['Ask about the library project', ''])('replaces the note with "%s"', async (note) => {
    const posting = await createJobWithApplicant(server, { recruiterNote: 'Call on Monday' });

    await posting.recruiter.client.put(`/applications/${posting.application.id}/note`).send({ note }).expect(200);

    expect((await openApplicant(posting)).note).toBe(note);
  });

  it('is a 404 for another recruiter', async () => {
    const { application } = await createJobWithApplicant(server);
    const otherRecruiter = await createRecruiter(server);

    await otherRecruiter.client.put(`/applications/${application.id}/note`).send({ note: 'Mine' }).expect(404);
  });
});

describe('GET /applications/{id}/resume', () => {
  it('sends the PDF under its own name', async () => {
    const resumeFileName = 'प्रिया résumé.pdf';
    const { recruiter, application } = await createJobWithApplicant(server, {}, { resumeFileName });

    const response = await recruiter.client
      .get(`/applications/${application.id}/resume`)
      .expect(200)
      .expect('Content-Type', 'application/pdf');

    expect(response.body.toString()).toBe('%PDF-1.4\n');
    expect(response.headers['content-disposition']).toContain(encodeURIComponent(resumeFileName));
  });

  it('is a 404 after a withdrawal', async () => {
    const { recruiter, application } = await createJobWithApplicant(server, { status: 'withdrawn' });

    await recruiter.client.get(`/applications/${application.id}/resume`).expect(404);
  });

  it('is a 404 for another recruiter', async () => {
    const { application } = await createJobWithApplicant(server);
    const otherRecruiter = await createRecruiter(server);

    await otherRecruiter.client.get(`/applications/${application.id}/resume`).expect(404);
  });
});
