import type { ReactElement } from 'react';
import type { ApplicantDetailDto } from '@/api/generated/api.schemas';
import { changeApplicationStatus } from '@/api/generated/applications';
import { getCurrentInterview } from '@/features/applications/interview';
import { getApplicantName } from './applicant-labels';
import { DecisionSheet, type DecisionWording } from './decision-sheet';
import type { Decision, DecisionChange } from './decisions';
import { updateCachedApplicant } from './queries';

const WORDINGS: Record<Decision | 'reschedule', DecisionWording> = {
  shortlisted: {
    title: 'Add to your shortlist',
    confirmLabel: 'Shortlist and notify',
  },
  interview: { title: 'Invite to an interview', confirmLabel: 'Send invitation' },
  reschedule: {
    title: 'Reschedule the interview',
    confirmLabel: 'Send new details',
  },
  offered: { title: 'Make an offer?', confirmLabel: 'Send offer' },
  rejected: { title: 'Reject this applicant?', confirmLabel: 'Reject and notify' },
};

interface ApplicantDecisionSheetProps {
  applicant: ApplicantDetailDto;
  decisions: Decision[];
  onClose: () => void;
}

export function ApplicantDecisionSheet({ applicant, decisions, onClose }: ApplicantDecisionSheetProps): ReactElement {
  function getWording(decision: Decision): DecisionWording {
    return WORDINGS[decision === 'interview' && applicant.status === 'interview' ? 'reschedule' : decision];
  }

  // The screen's status notice confirms the change, so there is no toast.
  async function changeStatus(change: DecisionChange): Promise<void> {
    const { status, nextStatuses } = await changeApplicationStatus(applicant.id, change);
    const history = [...applicant.history, { ...change, at: new Date().toISOString() }];
    updateCachedApplicant(applicant.id, { status, nextStatuses, history });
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
