import { addMinutes } from 'date-fns';
import { In } from 'typeorm';
import { describe, expect, it } from 'vitest';
import { APPLICATION_STATUSES } from '../../src/common/enums.js';
import { Application, Notification } from '../../src/database/entities/index.js';
import { buildInterview, createApplicant, createJobWithApplicant, createPostedJob } from '../factories/applications.js';
import { createRecruiter } from '../factories/users.js';
import { connectSocket, waitForEvent } from '../support/socket.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

async function createJobWithStatuses(statuses: readonly Application['status'][]) {
  const { recruiter, job } = await createPostedJob(server);
  const applicants = await Promise.all(statuses.map((status) => createApplicant(server, job, { status })));
  return { recruiter, job, ids: applicants.map(({ application }) => application.id) };
}

function changeStatuses({ recruiter, job }, body) {
  return recruiter.client.put(`/jobs/${job.id}/applications/status`).send(body);
}

function getApplication(id: string) {
  return server.manager.findOneByOrFail(Application, { id });
}

function getStatuses(ids: string[]) {
  return Promise.all(ids.map(async (id) => (await getApplication(id)).status));
}

async function getNotifiedIds(ids: string[], type: Notification['type']) {
  const notifications = await server.manager.findBy(Notification, { applicationId: In(ids), type });
  return notifications.map(({ applicationId }) => applicationId!).toSorted();
}

describe('PUT /jobs/{id}/applications/status', () => {
  it('changes the selected applicants and counts those it skips', async () => {
    const posting = await createJobWithStatuses(['applied', 'viewed', 'interview', 'withdrawn', 'applied']);

    await changeStatuses(posting, { status: 'shortlisted', applicationIds: posting.ids.slice(0, 4) }).expect(200, {
      changedCount: 2,
      skippedCount: 2,
    });

    expect(await getStatuses(posting.ids)).toEqual(['shortlisted', 'shortlisted', 'interview', 'withdrawn', 'applied']);
    expect(await getNotifiedIds(posting.ids, 'application_status')).toEqual(posting.ids.slice(0, 2).toSorted());
  });

  it('sends the message and the live event to each candidate', async () => {
    const posting = await createJobWithApplicant(server);
    const event = waitForEvent(
      await connectSocket(server.origin, posting.candidate.sessionToken),
      'application:status',
    );

    await changeStatuses(posting, { status: 'rejected', message: 'The role is filled.', filter: {} }).expect(200);

    expect(await event).toMatchObject({ applicationId: posting.application.id, status: 'rejected' });
    expect((await getApplication(posting.application.id)).history.at(-1).message).toBe('The role is filled.');
  });

  it('changes everyone who matches the filter', async () => {
    const posting = await createJobWithApplicant(server, {}, { city: 'Pune' });
    const other = await createApplicant(server, posting.job, {}, { city: 'Kochi' });

    await changeStatuses(posting, { status: 'rejected', filter: { city: 'pune' } }).expect(200, {
      changedCount: 1,
      skippedCount: 0,
    });

    expect(await getStatuses([posting.application.id, other.application.id])).toEqual(['rejected', 'applied']);
  });

  it('leaves out excluded statuses and ids', async () => {
    const posting = await createJobWithStatuses(['applied', 'viewed', 'shortlisted']);

    await changeStatuses(posting, {
      status: 'rejected',
      filter: { excludedStatuses: ['shortlisted'], excludedIds: [posting.ids[0]] },
    }).expect(200);

    expect(await getStatuses(posting.ids)).toEqual(['applied', 'rejected', 'shortlisted']);
  });

  it('leaves out an applicant who arrived after the list was read', async () => {
    const posting = await createJobWithApplicant(server);
    const { body: page } = await posting.recruiter.client.get(`/jobs/${posting.job.id}/applications`).expect(200);
    const later = await createApplicant(server, posting.job, { createdAt: addMinutes(page.listedAt, 1) });

    await changeStatuses(posting, { status: 'rejected', filter: { appliedUntil: page.listedAt } }).expect(200);

    expect(await getStatuses([posting.application.id, later.application.id])).toEqual(['rejected', 'applied']);
  });

  it('does not overwrite an interview that is already arranged', async () => {
    const posting = await createJobWithStatuses(['shortlisted', 'interview']);

    await changeStatuses(posting, { status: 'interview', interview: buildInterview(server), filter: {} }).expect(200, {
      changedCount: 1,
      skippedCount: 1,
    });
  });

  it('changes each applicant once under simultaneous requests', async () => {
    const posting = await createJobWithStatuses(Array(20).fill('applied'));
    const idLists = [posting.ids, posting.ids.toReversed(), posting.ids.toSorted()];

    const responses = await Promise.all(
      idLists.map((applicationIds) => changeStatuses(posting, { status: 'rejected', applicationIds }).expect(200)),
    );

    expect(responses.reduce((sum, { body }) => sum + body.changedCount, 0)).toBe(20);
    expect(await getNotifiedIds(posting.ids, 'application_status')).toEqual(posting.ids.toSorted());
  });

  it('skips an application of another job', async () => {
    const { application } = await createJobWithApplicant(server);

    await changeStatuses(await createPostedJob(server), {
      status: 'rejected',
      applicationIds: [application.id],
    }).expect(200, { changedCount: 0, skippedCount: 1 });
  });

  it('cannot withdraw for a candidate', async () => {
    await changeStatuses(await createJobWithApplicant(server), { status: 'withdrawn', filter: {} }).expect(200, {
      changedCount: 0,
      skippedCount: 1,
    });
  });

  it('is a 404 for another recruiter', async () => {
    const { job } = await createJobWithApplicant(server);

    await changeStatuses({ recruiter: await createRecruiter(server), job }, { status: 'rejected', filter: {} }).expect(
      404,
    );
  });

  it.each([
    ['no selection', {}, 'applicationIds'],
    ['both selections', { applicationIds: [], filter: {} }, 'applicationIds'],
    ['a malformed id', { applicationIds: ['1'] }, 'applicationIds'],
    ['1,001 ids', { applicationIds: Array(1001).fill(crypto.randomUUID()) }, 'applicationIds'],
    ['a null filter', { filter: null }, 'filter'],
    ['a misspelled filter', { filter: { town: 'Pune' } }, 'filter.town'],
  ])('refuses %s', async (_name, selection, expectedField) => {
    const { body } = await changeStatuses(await createPostedJob(server), { status: 'rejected', ...selection }).expect(
      400,
    );

    expect(Object.keys(body.fieldErrors)).toEqual([expectedField]);
  });
});

describe('StatusChangesService', () => {
  it('rejects the active applications of a deleted job and also notifies offers', async () => {
    const { recruiter, job, ids } = await createJobWithStatuses(APPLICATION_STATUSES);

    await recruiter.client.delete(`/jobs/${job.id}`).expect(204);

    expect(await getStatuses(ids)).toEqual([
      'rejected',
      'rejected',
      'rejected',
      'rejected',
      'offered',
      'rejected',
      'withdrawn',
    ]);
    expect(await getNotifiedIds(ids, 'job_deleted')).toEqual(ids.slice(0, 5).toSorted());
  });

  it.each([
    ['interview', ['applied', 'interview', 'withdrawn']],
    ['offered', ['applied', 'offered']],
  ])('anonymises an application in status %s', async (status, expectedStatuses) => {
    const posting = await createJobWithApplicant(server, { coverNote: 'I am Asha', recruiterNote: 'Call Asha' });
    const interview = status === 'interview' ? buildInterview(server) : undefined;
    await changeStatuses(posting, { status, message: 'Hello Asha', interview, filter: {} }).expect(200);

    await posting.candidate.client.delete('/me').expect(204);

    const { body, text } = await posting.recruiter.client
      .get(`/applications/${posting.application.id}/applicant`)
      .expect(200);
    expect(text).not.toMatch(/asha/i);
    expect(body.history.map((event) => event.status)).toEqual(expectedStatuses);
  });
});
