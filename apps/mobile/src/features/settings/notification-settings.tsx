import type { ReactElement } from 'react';
import type { PushCategory, PushSettingDto } from '@/api/generated/api.schemas';
import { ListCard } from '@/components/list-row';
import { QueryView } from '@/components/query-view';
import { SectionHeader } from '@/components/section-header';
import { SwitchRow } from '@/components/selection';
import { SkeletonRows } from '@/components/skeleton';
import { PushPermissionCallout } from '@/features/notifications/push-permission-callout';
import { useIsOffline } from '@/lib/use-is-offline';
import { usePushSettingsQuery, useUpdatePushSetting } from './queries';

const CATEGORY_WORDING: Record<PushCategory, { title: string; subtitle: string }> = {
  applicationUpdates: { title: 'Application updates', subtitle: 'Shortlists, interviews and decisions' },
  invitations: { title: 'Invitations', subtitle: 'When a recruiter invites you to apply' },
  referrals: { title: 'Referral rewards', subtitle: 'When a friend earns you points' },
  newApplicants: { title: 'New applicants', subtitle: 'Grouped for each job' },
};

function PushToggle({ category, enabled }: PushSettingDto): ReactElement {
  const update = useUpdatePushSetting();
  const isOffline = useIsOffline();
  return (
    <SwitchRow
      {...CATEGORY_WORDING[category]}
      checked={update.isPending ? update.variables.enabled : enabled}
      disabled={isOffline}
      onChange={(checked) => update.mutate({ category, enabled: checked })}
    />
  );
}

export function NotificationSettings(): ReactElement {
  const query = usePushSettingsQuery();
  return (
    <>
      <SectionHeader title="Push notifications" />
      <PushPermissionCallout />
      <QueryView query={query} skeleton={<SkeletonRows count={2} />} compact>
        {({ items }) => (
          <ListCard>
            {items.map((setting) => (
              <PushToggle key={setting.category} {...setting} />
            ))}
          </ListCard>
        )}
      </QueryView>
    </>
  );
}
