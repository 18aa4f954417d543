import { TZDate } from '@date-fns/tz';
import { addDays, set } from 'date-fns';
import { ApplicantDetailService } from '../../src/applications/applicant-detail.service.js';
import { ApplicationsService } from '../../src/applications/applications.service.js';
import type { ChangeStatusDto } from '../../src/applications/dto/status-change.dto.js';
import { StatusChangesService } from '../../src/applications/status-changes.service.js';
import type { ApplicationStatus } from '../../src/common/enums.js';
import type { DemoContext, DemoUser } from './demo-context.js';
import { DEMO_DATA } from './demo-data.js';
import type { DemoJob } from './seed-jobs.js';

const STATUS_PATHS: Record<ApplicationStatus, ApplicationStatus[]> = {
  applied: [],
  viewed: ['viewed'],
  shortlisted: ['viewed', 'shortlisted'],
  interview: ['viewed', 'shortlisted', 'interview'],
  offered: ['viewed', 'shortlisted', 'interview', 'offered'],
  rejected: ['viewed', 'rejected'],
  withdrawn: ['withdrawn'],
};

const STATUS_MESSAGES: Partial<Record<ApplicationStatus, string>> = {
  interview: 'We liked your project. Come ready to walk us through it, followed by one short exercise.',
  offered: 'Congratulations! We would love you to join us. The offer letter will reach your email today.',
  rejected:
    'Thank you for applying. We chose someone with more practice in the main skill, and hope you will try again.',
};

function buildStatusChange({ clock }: DemoContext, job: DemoJob, status: ApplicationStatus): ChangeStatusDto {
  const interviewDay = addDays(new TZDate(clock.now(), 'Asia/Kolkata'), 3);
  const startsAt = new Date(set(interviewDay, { hours: 11, minutes: 0, seconds: 0, milliseconds: 0 })).toISOString();
  const interview =
    status === 'interview' ? { startsAt, meetingUrl: `https://meet.${job.domain}/first-round` } : undefined;
  return { status, message: STATUS_MESSAGES[status], interview };
}

/** Schedules an application and its steps towards `finalStatus`. A recent application gets only part of the way. */
export function scheduleApplication(
  context: DemoContext,
  candidate: DemoUser,
  job: DemoJob,
  appliedHoursAgo: number,
  finalStatus: ApplicationStatus,
): void {
  const { app, random, timeline } = context;
  const coverNote = random.nextBoolean(0.6) ? random.pickItem(DEMO_DATA.coverNotes) : undefined;
  let applicationId: string;
  timeline.scheduleAction(appliedHoursAgo, async () => {
    ({ id: applicationId } = await app.get(ApplicationsService).applyToJob(candidate, job.id, { coverNote }));
  });

  let hoursAgo = appliedHoursAgo;
  for (const status of STATUS_PATHS[finalStatus]) {
    hoursAgo -= random.nextInteger(30, 40);
    timeline.scheduleAction(hoursAgo, () => {
      if (status === 'viewed') return app.get(ApplicantDetailService).openApplicant(job.recruiter.id, applicationId);
      const actor = status === 'withdrawn' ? candidate : job.recruiter;
      return app.get(StatusChangesService).changeStatus(actor, applicationId, buildStatusChange(context, job, status));
    });
  }
}
