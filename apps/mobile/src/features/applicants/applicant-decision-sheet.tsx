import type { ReactElement } from 'react';
import type { ApplicantDetailDto } from '@/api/generated/api.schemas';
import { changeApplicationStatus } from '@/api/generated/applications';
import { getCurrentInterview } from '@/features/applications/interview';
import { getApplicantName } from './applicant-filters';
import { DecisionSheet, type DecisionWording } from './decision-sheet';
import type { Decision, DecisionChange } from './decisions';

type Wording = Omit<DecisionWording, 'subtitle'> & { confirmation: string };

const WORDINGS: Record<Decision | 'reschedule', Wording> = {
  shortlisted: {
    title: 'Add to your shortlist',
    confirmLabel: 'Shortlist and notify',
    confirmation: 'Added to your shortlist',
  },
  interview: { title: 'Invite to an interview', confirmLabel: 'Send invitation', confirmation: 'Invitation sent' },
  reschedule: {
    title: 'Reschedule the interview',
    confirmLabel: 'Send new details',
    confirmation: 'Interview rescheduled',
  },
  offered: { title: 'Make an offer?', confirmLabel: 'Send offer', confirmation: 'Offer sent' },
  rejected: { title: 'Reject this applicant?', confirmLabel: 'Reject and notify', confirmation: 'Applicant rejected' },
};

interface ApplicantDecisionSheetProps {
  applicant: ApplicantDetailDto;
  decisions: Decision[];
  onClose: () => void;
}

export function ApplicantDecisionSheet({ applicant, decisions, onClose }: ApplicantDecisionSheetProps): ReactElement {
  function getWording(decision: Decision): Wording {
    return WORDINGS[decision === 'interview' && applicant.status === 'interview' ? 'reschedule' : decision];
  }

  async function changeStatus(change: DecisionChange): Promise<string> {
    const { confirmation } = getWording(change.status);
    await changeApplicationStatus(applicant.id, change);
    return confirmation;
  }

  return (
    <DecisionSheet
      decisions={decisions}
      getWording={(decision) => ({ ...getWording(decision), subtitle: getApplicantName(applicant.candidate) })}
      interview={getCurrentInterview(applicant.history)}
      onSubmit={changeStatus}
      onClose={onClose}
    />
  );
}
