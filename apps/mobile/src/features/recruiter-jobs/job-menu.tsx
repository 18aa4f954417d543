import { type ReactElement, useState } from 'react';
import type { OwnJobSummaryDto } from '@/api/generated/api.schemas';
import { useConfirm } from '@/components/confirm-dialog';
import { ActionSheet, type SheetAction } from '@/components/option-sheet';
import { formatCount } from '@/lib/format-number';
import { CloseJobSheet } from './close-job-sheet';
import { useDeleteJob } from './queries';

interface JobMenuProps {
  /** The menu is shown while this is set. */
  job: OwnJobSummaryDto | undefined;
  /** Come before closing and deleting, which every menu has. */
  leadingActions?: SheetAction[];
  onClose: () => void;
  onDeleted?: () => void;
}

function describeDeletion({ title, activeCount }: OwnJobSummaryDto): string {
  const effect = activeCount > 0 ? ` ${formatCount(activeCount, 'applicant')} will be rejected and notified.` : '';
  return `“${title}” will be removed for good.${effect}`;
}

export function JobMenu({ job, leadingActions = [], onClose, onDeleted }: JobMenuProps): ReactElement {
  const confirm = useConfirm();
  const deletion = useDeleteJob(onDeleted);
  const [closingJob, setClosingJob] = useState<OwnJobSummaryDto>();

  async function confirmDeletion(selectedJob: OwnJobSummaryDto): Promise<void> {
    const message = describeDeletion(selectedJob);
    if (await confirm({ title: 'Delete this job?', message, confirmLabel: 'Delete job', destructive: true })) {
      deletion.mutate(selectedJob.id);
    }
  }

  function getActions(selectedJob: OwnJobSummaryDto): SheetAction[] {
    const actions = [...leadingActions];
    const closing = { requiresNetwork: true, onPress: () => setClosingJob(selectedJob) };
    if (selectedJob.nextStates.includes('closed')) {
      actions.push({
        icon: 'lock-closed-outline',
        label: 'Close job',
        description: 'Stop new applications',
        ...closing,
      });
    } else if (selectedJob.activeCount > 0) {
      actions.push({
        icon: 'mail-outline',
        label: 'Reject remaining applicants',
        description: 'Let them know, with a message',
        ...closing,
      });
    }
    const onPress = (): Promise<void> => confirmDeletion(selectedJob);
    return [
      ...actions,
      { icon: 'trash-outline', label: 'Delete job', destructive: true, requiresNetwork: true, onPress },
    ];
  }

  return (
    <>
      {job && (
        <ActionSheet visible title="Job options" subtitle={job.title} actions={getActions(job)} onClose={onClose} />
      )}
      {closingJob && <CloseJobSheet job={closingJob} onClose={() => setClosingJob(undefined)} />}
    </>
  );
}
