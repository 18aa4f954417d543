import type { PushData } from '@/adapters/push';
import { navigationRef, openTab } from '@/navigation/navigation-ref';
import { useMarkRead } from './queries';

function navigateToTarget({ type, applicationId, jobId }: PushData): void {
  if (applicationId) navigationRef.navigate('ApplicationDetail', { applicationId });
  else if (type === 'invitation' && jobId) navigationRef.navigate('JobDetail', { jobId });
  else if (type === 'new_applicants' && jobId) navigationRef.navigate('Applicants', { jobId });
  else if (type === 'job_taken_down') openTab('Jobs', { state: 'closed' });
  else if (type === 'referral_qualified') navigationRef.navigate('Referrals');
  else navigationRef.navigate('Inbox');
}

/** Returns the function that marks an inbox item or a push as read and opens its screen. */
export function useOpenNotification(): (notification: PushData) => void {
  const markRead = useMarkRead();
  return (notification) => {
    markRead.mutate(notification.id);
    navigateToTarget(notification);
  };
}
