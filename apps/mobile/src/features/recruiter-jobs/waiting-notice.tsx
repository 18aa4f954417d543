import type { ReactElement } from 'react';
import type { JobState, OwnJobPageDto } from '@/api/generated/api.schemas';
import { Callout } from '@/components/callout';
import { formatCount, formatNumber } from '@/lib/format-number';

interface WaitingNoticeProps {
  waitingCounts: OwnJobPageDto['waitingCounts'];
  state: Exclude<JobState, 'draft'>;
  onStateChange: (state: JobState) => void;
}

/** Counts the applicants of open and closed jobs who have had no reply, and leads to those not on screen. */
export function WaitingNotice({ waitingCounts, state, onStateChange }: WaitingNoticeProps): ReactElement {
  const otherState = state === 'open' ? 'closed' : 'open';
  const otherCount = waitingCounts[otherState];
  const title = `${formatCount(waitingCounts[state] + otherCount, 'applicant has', 'applicants have')} waited 14 days`;
  if (otherCount === 0)
    return <Callout icon="time-outline" title={title} message="Even a no helps your reply record." />;
  return (
    <Callout
      icon="time-outline"
      title={title}
      message={`See ${formatNumber(otherCount)} on your ${otherState} jobs`}
      onPress={() => onStateChange(otherState)}
    />
  );
}
