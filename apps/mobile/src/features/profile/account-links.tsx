import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useCurrentUser } from '@/api/current-user';
import { IconTile } from '@/components/icon-tile';
import { ListCard, ListRow } from '@/components/list-row';
import { formatCount } from '@/lib/format-number';
import { PLAN_LABELS } from '@/lib/labels';
import { openPlans } from '@/navigation/navigation-ref';

/** The rows that end the Profile and Company tabs. They need no request, so they also work offline. */
export function AccountLinks(): ReactElement {
  const navigation = useNavigation();
  const { role, plan, points, email } = useCurrentUser();
  return (
    <ListCard>
      {role === 'candidate' && (
        <ListRow
          title="Saved jobs"
          leading={<IconTile icon="bookmark-outline" />}
          onPress={() => navigation.navigate('SavedJobs')}
        />
      )}
      {role === 'candidate' && (
        <ListRow
          title="Referrals"
          subtitle={points > 0 ? `${formatCount(points, 'point')} earned` : 'Invite graduates and earn points'}
          leading={<IconTile icon="gift-outline" tone="success" />}
          onPress={() => navigation.navigate('Referrals')}
        />
      )}
      <ListRow
        title="Plans"
        subtitle={`You’re on ${PLAN_LABELS[plan]}`}
        leading={<IconTile icon="diamond-outline" tone="violet" />}
        onPress={() => openPlans()}
      />
      <ListRow
        title="Settings"
        subtitle={email}
        leading={<IconTile icon="settings-outline" tone="neutral" />}
        onPress={() => navigation.navigate('Settings')}
      />
    </ListCard>
  );
}
