import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { OwnJobSummaryDto } from '@/api/generated/api.schemas';
import type { SheetAction } from '@/components/option-sheet';
import { openTab } from '@/navigation/navigation-ref';
import { JobMenu } from './job-menu';
import { useOpenJob } from './queries';

interface JobCardMenuProps {
  /** The menu is shown while this is set. */
  job: OwnJobSummaryDto | undefined;
  onClose: () => void;
}

/** A `JobMenu` with the actions that the Job Editor offers in other ways. */
export function JobCardMenu({ job, onClose }: JobCardMenuProps): ReactElement {
  const navigation = useNavigation();
  const opening = useOpenJob(() => openTab('Jobs', { state: 'open' }));

  function getActions({ id: jobId, state, nextStates, takedownReason }: OwnJobSummaryDto): SheetAction[] {
    const actions: SheetAction[] = [];
    if (takedownReason === null) {
      actions.push({
        icon: 'create-outline',
        label: 'Edit job',
        onPress: () => navigation.navigate('JobEditor', { jobId }),
      });
    }
    if (state === 'open') {
      actions.push({
        icon: 'search-outline',
        label: 'Find matching candidates',
        onPress: () => openTab('Search', { jobId }),
      });
    }
    if (nextStates.includes('open')) {
      const label = state === 'draft' ? 'Publish job' : 'Reopen job';
      actions.push({ icon: 'megaphone-outline', label, requiresNetwork: true, onPress: () => opening.mutate(jobId) });
    }
    return actions;
  }

  return <JobMenu job={job} leadingActions={job && getActions(job)} onClose={onClose} />;
}
