import type { ComponentProps, ReactElement } from 'react';
import type { ApplicantDetailDto, ApplicationStatus } from '@/api/generated/api.schemas';
import { Callout } from '@/components/callout';
import { getCurrentInterview } from '@/features/applications/interview';
import { InterviewCard } from '@/features/applications/interview-card';

const NOTICES: Partial<Record<ApplicationStatus, ComponentProps<typeof Callout>>> = {
  shortlisted: { icon: 'checkmark-circle-outline', tone: 'violet', title: 'On your shortlist' },
  offered: { icon: 'ribbon-outline', tone: 'success', title: 'You made an offer' },
  rejected: { icon: 'close-circle-outline', tone: 'danger', title: 'You rejected this application' },
  withdrawn: {
    icon: 'arrow-undo-outline',
    tone: 'neutral',
    title: 'Withdrawn',
    message: 'Their email and résumé are no longer shared with you.',
  },
};

interface StatusNoticeProps {
  applicant: ApplicantDetailDto;
  onReschedule: () => void;
}

export function StatusNotice({ applicant: { status, history }, onReschedule }: StatusNoticeProps): ReactElement | null {
  const interview = getCurrentInterview(history);
  if (interview) {
    return (
      <InterviewCard
        interview={interview}
        secondAction={{ label: 'Reschedule', icon: 'calendar-outline', requiresNetwork: true, onPress: onReschedule }}
      />
    );
  }
  const notice = NOTICES[status];
  return notice ? <Callout {...notice} /> : null;
}
