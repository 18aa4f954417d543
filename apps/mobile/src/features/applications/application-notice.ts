import type { ApplicationDto } from '@/api/generated/api.schemas';
import type { IconName } from '@/components/icon';
import type { Tone } from '@/theme';

interface ApplicationNotice {
  icon: IconName;
  tone: Tone;
  /** Stands alone on a card of the list. */
  title: string;
  message: string;
}

/** Returns what the candidate should know about the application's outcome or its job, if anything. */
export function getApplicationNotice({
  status,
  job,
  replyOverdue,
  history,
}: ApplicationDto): ApplicationNotice | undefined {
  const companyName = job.company.name;
  const isJobDeleted = job.availability === 'deleted';

  if (status === 'withdrawn') {
    return {
      icon: 'arrow-undo-outline',
      tone: 'neutral',
      title: 'Withdrawn',
      message: `${companyName} can no longer see your email or résumé.`,
    };
  }
  if (status === 'rejected') {
    return isJobDeleted
      ? {
          icon: 'close-circle-outline',
          tone: 'danger',
          title: 'Rejected · Job removed',
          message: 'This job is no longer on Firstrung.',
        }
      : {
          icon: 'close-circle-outline',
          tone: 'danger',
          title: 'Rejected',
          message: `${companyName} isn’t taking this application further.`,
        };
  }
  if (status === 'offered') {
    return isJobDeleted
      ? {
          icon: 'information-circle-outline',
          tone: 'neutral',
          title: 'Job removed',
          message: `Ask ${companyName} whether your offer still stands.`,
        }
      : {
          icon: 'ribbon-outline',
          tone: 'success',
          title: 'You have an offer',
          message: `Congratulations! ${companyName} chose you.`,
        };
  }
  if (status === 'interview') {
    if (history.at(-1)?.interview) return undefined;
    // A socket event has only the status. The details arrive with the next request.
    return {
      icon: 'calendar-outline',
      tone: 'primary',
      title: 'Interview details to follow',
      message: 'The time and place will appear here in a moment.',
    };
  }
  if (job.availability === 'closed') {
    return {
      icon: 'lock-closed-outline',
      tone: 'neutral',
      title: 'This job has closed',
      message: `${companyName} has your application and can still reply.`,
    };
  }
  if (replyOverdue) {
    return {
      icon: 'hourglass-outline',
      tone: 'neutral',
      title: 'No reply in 14 days',
      message: 'They may still answer, but keep applying elsewhere.',
    };
  }
  return undefined;
}
