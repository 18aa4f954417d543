import { addDays, addYears, subMinutes } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { APPLICATION_STATUSES } from '../../src/common/enums.js';
import { Application, Notification } from '../../src/database/entities/index.js';
import { buildInterview, createApplicant, createJobWithApplicant, createPostedJob } from '../factories/applications.js';
import { createCandidate, createRecruiter } from '../factories/users.js';
import { connectSocket, waitForEvent } from '../support/socket.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

function changeStatus(user, application, body) {
  return user.client.put(`/applications/${application.id}/status`).send(body);
}

async function getHistory(candidate, application) {
  return (await candidate.client.get(`/applications/${application.id}`).expect(200)).body.history;
}

/** Tries every status on a new application in `currentStatus`, and returns those that were accepted. */
async function findAcceptedStatuses(role: 'recruiter' | 'candidate', currentStatus) {
  const { recruiter, job } = await createPostedJob(server);
  const acceptedStatuses = [];
  for (const status of APPLICATION_STATUSES) {
    const { candidate, application } = await createApplicant(server, job, { status: currentStatus });
    const response = await changeStatus(role === 'recruiter' ? recruiter : candidate, application, { status });
    if (response.status === 200) acceptedStatuses.push(status);
    else expect(response.body.code).toBe('invalid_status_transition');
  }
  return acceptedStatuses;
}

describe('PUT /applications/{id}/status', () => {
  it.each([
    ['applied', ['viewed', 'shortlisted', 'interview', 'offered', 'rejected']],
    ['viewed', ['shortlisted', 'interview', 'offered', 'rejected']],
    ['shortlisted', ['interview', 'offered', 'rejected']],
    ['interview', ['offered', 'rejected']],
    ['offered', []],
    ['rejected', []],
    ['withdrawn', []],
  ])('lets the recruiter move from %s only to %j', async (currentStatus, expectedStatuses) => {
    expect(await findAcceptedStatuses('recruiter', currentStatus)).toEqual(expectedStatuses);
  });

  it.each([
    ['applied', ['withdrawn']],
    ['viewed', ['withdrawn']],
    ['shortlisted', ['withdrawn']],
    ['interview', ['withdrawn']],
    ['offered', []],
    ['rejected', []],
    ['withdrawn', []],
  ])('lets the candidate move from %s only to %j', async (currentStatus, expectedStatuses) => {
    expect(await findAcceptedStatuses('candidate', currentStatus)).toEqual(expectedStatuses);
  });

  it('tells the candidate live and in the inbox', async () => {
    const { recruiter, candidate, application } = await createJobWithApplicant(server);
    const event = waitForEvent(await connectSocket(server.origin, candidate.sessionToken), 'application:status');

    await changeStatus(recruiter, application, { status: 'shortlisted' }).expect(200);

    const [, { at }] = await getHistory(candidate, application);
    expect(await event).toEqual({ applicationId: application.id, status: 'shortlisted', at });
    expect(await server.manager.findBy(Notification, { userId: candidate.id })).toMatchObject([
      { type: 'application_status', status: 'shortlisted' },
    ]);
  });

  it("sends nothing to another candidate's socket", async () => {
    const { recruiter, job, application } = await createJobWithApplicant(server);
    const other = await createApplicant(server, job);
    const socket = await connectSocket(server.origin, other.candidate.sessionToken);
    const firstEvent = waitForEvent(socket, 'application:status');

    await changeStatus(recruiter, application, { status: 'shortlisted' }).expect(200);
    await changeStatus(recruiter, other.application, { status: 'rejected' }).expect(200);

    expect(await firstEvent).toMatchObject({ applicationId: other.application.id });
  });

  it('tells the recruiter live about a withdrawal', async () => {
    const { recruiter, candidate, job, application } = await createJobWithApplicant(server);
    const event = waitForEvent(await connectSocket(server.origin, recruiter.sessionToken), 'applicants:changed');

    await changeStatus(candidate, application, { status: 'withdrawn' }).expect(200);

    expect(await event).toEqual({ jobId: job.id });
  });

  it('answers 409 and notifies nobody when the recruiter shortlists after a withdrawal', async () => {
    const { recruiter, candidate, application } = await createJobWithApplicant(server);
    await changeStatus(candidate, application, { status: 'withdrawn' }).expect(200);

    await changeStatus(recruiter, application, { status: 'shortlisted' }).expect(409);

    expect(await server.manager.countBy(Notification, { userId: candidate.id })).toBe(0);
  });

  it('accepts only one of a simultaneous offer and withdrawal', async () => {
    const { recruiter, candidate, application } = await createJobWithApplicant(server);

    const responses = await Promise.all([
      changeStatus(recruiter, application, { status: 'offered' }),
      changeStatus(candidate, application, { status: 'withdrawn' }),
    ]);

    expect(responses.map(({ status }) => status)).toEqual(expect.arrayContaining([200, 409]));
    expect(await getHistory(candidate, application)).toHaveLength(2);
  });

  it('shows a message on the timeline as typed', async () => {
    const { recruiter, candidate, application } = await createJobWithApplicant(server);
    const message = '<b>धन्यवाद</b> "Asha"\nWe chose someone else.';

    await changeStatus(recruiter, application, { status: 'rejected', message }).expect(200);

    expect((await getHistory(candidate, application))[1]).toMatchObject({ status: 'rejected', message });
  });

  it('refuses a message on a withdrawal', async () => {
    const { candidate, application } = await createJobWithApplicant(server);

    await changeStatus(candidate, application, { status: 'withdrawn', message: 'Bye' }).expect(400);
  });

  it('records the first status after viewed as the first reply', async () => {
    const { recruiter, candidate, application } = await createJobWithApplicant(server);
    for (const status of ['viewed', 'shortlisted', 'offered']) {
      server.clock.setTime(addDays(server.clock.now(), 1));
      await changeStatus(recruiter, application, { status }).expect(200);
    }

    const { firstReplyAt } = await server.manager.findOneByOrFail(Application, { id: application.id });

    expect((await getHistory(candidate, application))[2]).toEqual({
      status: 'shortlisted',
      at: firstReplyAt.toISOString(),
    });
  });

  it('is a 404 for another recruiter and another candidate', async () => {
    const { application } = await createJobWithApplicant(server);

    await changeStatus(await createRecruiter(server), application, { status: 'rejected' }).expect(404);
    await changeStatus(await createCandidate(server), application, { status: 'withdrawn' }).expect(404);
  });
});

describe('an interview', () => {
  it('is stored in UTC with a complete meeting address', async () => {
    server.clock.setTime(new Date('2031-01-10T00:00:00Z'));
    const { recruiter, candidate, application } = await createJobWithApplicant(server);
    const interview = { startsAt: '2031-01-13T11:00:00+05:30', meetingUrl: ' meet.example.com/asha ' };

    await changeStatus(recruiter, application, { status: 'interview', interview }).expect(200);

    expect((await getHistory(candidate, application))[1].interview).toEqual({
      startsAt: '2031-01-13T05:30:00.000Z',
      meetingUrl: 'https://meet.example.com/asha',
    });
  });

  it('accepts a blank meeting address beside a location', async () => {
    const { recruiter, candidate, application } = await createJobWithApplicant(server);
    const interview = buildInterview(server, { meetingUrl: ' ', location: 'Indiranagar' });

    await changeStatus(recruiter, application, { status: 'interview', interview }).expect(200);

    expect((await getHistory(candidate, application)).at(-1).interview).toEqual({
      startsAt: interview.startsAt,
      location: 'Indiranagar',
    });
  });

  it('can be rescheduled, and the candidate is notified', async () => {
    const { recruiter, candidate, application } = await createJobWithApplicant(server, { status: 'interview' });
    const interview = buildInterview(server, { meetingUrl: undefined, location: '4th floor, Indiranagar' });

    await changeStatus(recruiter, application, { status: 'interview', interview }).expect(200);

    expect((await getHistory(candidate, application)).at(-1).interview).toEqual(interview);
    expect(await server.manager.findBy(Notification, { userId: candidate.id })).toMatchObject([
      { type: 'interview_rescheduled' },
    ]);
  });

  it.each([
    ['a past time', { startsAt: subMinutes(new Date(), 1).toISOString() }, 'interview.startsAt'],
    ['a time two years ahead', { startsAt: addYears(new Date(), 2).toISOString() }, 'interview.startsAt'],
    [
      'a time without an offset',
      { startsAt: addDays(new Date(), 2).toISOString().replace('Z', '') },
      'interview.startsAt',
    ],
    ['no address and no link', { meetingUrl: undefined, location: ' ' }, 'interview.location'],
    ['a javascript: link', { meetingUrl: 'javascript:alert(1)' }, 'interview.meetingUrl'],
    ['an ftp link', { meetingUrl: 'ftp://example.com/call' }, 'interview.meetingUrl'],
    ['a link that is a sentence', { meetingUrl: 'we will call you' }, 'interview.meetingUrl'],
  ])('is refused with %s', async (_name, fields, expectedField) => {
    const { recruiter, application } = await createJobWithApplicant(server);

    const { body } = await changeStatus(recruiter, application, {
      status: 'interview',
      interview: buildInterview(server, fields),
    }).expect(400);

    expect(Object.keys(body.fieldErrors)).toEqual([expectedField]);
  });

  it('is refused with any other status', async () => {
    const { recruiter, application } = await createJobWithApplicant(server);

    await changeStatus(recruiter, application, { status: 'offered', interview: buildInterview(server) }).expect(400);
  });
});
