import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { JobDetailDto, JobSummaryDto } from '@/api/generated/api.schemas';
import { Button } from '@/components/button';
import { formatDate } from '@/lib/format-date';
import { STATUS_LABELS } from '@/lib/labels';
import { openPlans, openTab } from '@/navigation/navigation-ref';

/** A job from a cached list has only its summary. */
type ApplicableJob = JobSummaryDto & Partial<Pick<JobDetailDto, 'application' | 'applicationQuota'>>;

export function getApplyNote(
  { application, applicationQuota: quota, state }: ApplicableJob,
  isOffline: boolean,
): string | undefined {
  if (application) return `Your application: ${STATUS_LABELS[application.status]}`;
  if (state !== 'open') return undefined;
  if (isOffline) return 'Reconnect to apply for this job';
  if (!quota?.limit) return undefined;
  if (quota.remaining === 0 && quota.resetsAt) return `No free applications left until ${formatDate(quota.resetsAt)}`;
  return `${quota.remaining} of ${quota.limit} free applications left this month`;
}

export function ApplyButton({
  job: { id, state, application, applicationQuota },
}: {
  job: ApplicableJob;
}): ReactElement {
  const navigation = useNavigation();
  if (application) {
    return (
      <Button
        variant="secondary"
        label="View application"
        onPress={() => navigation.navigate('ApplicationDetail', { applicationId: application.id })}
      />
    );
  }
  if (state !== 'open') return <Button variant="secondary" label="See more jobs" onPress={() => openTab('Home')} />;
  if (applicationQuota?.remaining === 0)
    return <Button label="Upgrade to apply" onPress={() => openPlans('applications')} />;
  return <Button label="Apply" requiresNetwork onPress={() => navigation.navigate('Apply', { jobId: id })} />;
}
