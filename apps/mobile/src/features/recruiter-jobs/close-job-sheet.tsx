import { type ReactElement, useState } from 'react';
import type { OwnJobSummaryDto } from '@/api/generated/api.schemas';
import { closeJobAndRejectApplicantsBodyMessageMax as MAX_MESSAGE_LENGTH } from '@/api/generated/limits/jobs';
import { Button } from '@/components/button';
import { useConfirm } from '@/components/confirm-dialog';
import { SwitchRow } from '@/components/selection';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { DISCARD_CONFIRMATION } from '@/components/use-discard-guard';
import { formatCount } from '@/lib/format-number';
import { joinDetails } from '@/lib/labels';
import { showToast } from '@/lib/toast';
import { useCloseJob } from './queries';

const DEFAULT_MESSAGE = 'Thank you for applying. This role is now closed, and we wish you the best in your search.';

interface CloseJobSheetProps {
  job: OwnJobSummaryDto;
  onClose: () => void;
}

/** Closes a job, and offers to reject its remaining applicants. For a closed job it only rejects. */
export function CloseJobSheet({ job, onClose }: CloseJobSheetProps): ReactElement {
  const confirm = useConfirm();
  const isOpen = job.state === 'open';
  const [rejectsApplicants, setRejectsApplicants] = useState(!isOpen);
  const [message, setMessage] = useState(DEFAULT_MESSAGE);
  const closure = useCloseJob(({ rejectedCount }) => {
    onClose();
    const rejectedText = `${formatCount(rejectedCount, 'applicant')} rejected`;
    showToast(isOpen ? joinDetails('Job closed', rejectedCount > 0 && rejectedText) : rejectedText);
  });
  const isMessageTooLong = rejectsApplicants && message.length > MAX_MESSAGE_LENGTH;
  const applicantsText = formatCount(job.activeCount, 'applicant');
  const rejectLabel = `${isOpen ? 'Close and reject' : 'Reject'} ${applicantsText}`;

  async function requestClose(): Promise<void> {
    if (message === DEFAULT_MESSAGE || (await confirm(DISCARD_CONFIRMATION))) onClose();
  }

  function submit(): void {
    closure.mutate({
      jobId: job.id,
      rejection: rejectsApplicants ? { message: message.trim() || undefined } : undefined,
    });
  }

  return (
    <Sheet
      visible
      title={isOpen ? 'Close this job?' : 'Reject the remaining applicants?'}
      subtitle={job.title}
      onClose={requestClose}
      footer={
        <Button
          requiresNetwork
          label={rejectsApplicants ? rejectLabel : 'Close job'}
          variant={rejectsApplicants ? 'danger' : 'action'}
          disabled={isMessageTooLong}
          loading={closure.isPending}
          onPress={submit}
        />
      }
    >
      {isOpen && (
        <Text color="textSecondary">Nobody new can apply. You keep its applicants, and you can reopen it later.</Text>
      )}
      {isOpen && job.activeCount > 0 && (
        <SwitchRow
          title="Reject the remaining applicants"
          subtitle={`${applicantsText} still waiting for a decision`}
          checked={rejectsApplicants}
          onChange={setRejectsApplicants}
        />
      )}
      {rejectsApplicants && (
        <TextField
          multiline
          optional
          label="Message"
          hint="This is final. Offers stay as they are."
          error={isMessageTooLong ? 'Shorten the message.' : undefined}
          characterLimit={MAX_MESSAGE_LENGTH}
          value={message}
          onChangeText={setMessage}
        />
      )}
    </Sheet>
  );
}
