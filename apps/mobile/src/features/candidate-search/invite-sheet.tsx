import { type ReactElement, useState } from 'react';
import type { CandidateResultDto, QuotaDto } from '@/api/generated/api.schemas';
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useOwnJobsQuery } from '@/features/recruiter-jobs/queries';
import { getFirstName } from '@/lib/get-first-name';
import { playHaptic } from '@/lib/haptics';
import { getPageItems } from '@/lib/page';
import { showToast } from '@/lib/toast';
import { getContactStatus } from './contact-status';
import { OpenJobPicker } from './open-job-picker';
import { useInvitationQuotaQuery, useInviteCandidate } from './queries';

interface InviteSheetProps {
  candidate: CandidateResultDto;
  /** The job that the results are matched to. */
  matchedJobId: string | undefined;
  onClose: () => void;
}

function describeQuota({ remaining, limit }: QuotaDto): string {
  return remaining === 0
    ? `You’ve sent today’s ${limit} invitations. Send more tomorrow.`
    : `${remaining} of ${limit} invitations left today`;
}

export function InviteSheet({ candidate, matchedJobId, onClose }: InviteSheetProps): ReactElement {
  const { data: quota } = useInvitationQuotaQuery();
  const openJobs = getPageItems(useOwnJobsQuery('open').data);
  const [pickedJobId, setPickedJobId] = useState(matchedJobId);
  const availableJobs = openJobs.filter(({ id }) => !getContactStatus(candidate, id));
  const job = availableJobs.length === 1 ? availableJobs[0] : availableJobs.find(({ id }) => id === pickedJobId);
  const firstName = getFirstName(candidate.name);

  const invitation = useInviteCandidate(candidate.id, () => {
    onClose();
    playHaptic('success');
    showToast(`Invitation sent to ${firstName}`);
  });

  return (
    <Sheet
      visible
      title={`Invite ${firstName} to apply`}
      subtitle="Applying shares their email and résumé."
      onClose={onClose}
      footer={
        openJobs.length > 0 && (
          <>
            {quota && (
              <Text variant="caption" color="textSecondary" align="center">
                {describeQuota(quota)}
              </Text>
            )}
            <Button
              requiresNetwork
              label="Send invitation"
              icon="paper-plane-outline"
              disabled={!job || quota?.remaining === 0}
              loading={invitation.isPending}
              onPress={() => job && invitation.mutate(job.id)}
            />
          </>
        )
      }
    >
      <OpenJobPicker
        jobId={job?.id}
        onChange={setPickedJobId}
        getUnavailableReason={(jobId) => getContactStatus(candidate, jobId)}
        onClose={onClose}
      />
    </Sheet>
  );
}
