import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useCurrentUser } from '@/api/current-user';
import { openApiPage } from '@/api/open-api-page';
import { refetchActiveQueries } from '@/api/query-client';
import { Avatar, CompanyAvatar } from '@/components/avatar';
import { Icon } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import { ListCard, ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { SectionHeader } from '@/components/section-header';
import { SegmentedControl } from '@/components/segmented-control';
import { Text } from '@/components/text';
import { useSignOutPrompt } from '@/features/auth/use-sign-out-prompt';
import { useOwnCompanyQuery } from '@/features/company/queries';
import { PLAN_LABELS } from '@/lib/labels';
import { openPlans } from '@/navigation/navigation-ref';
import type { ScreenProps } from '@/navigation/route-params';
import { setAppearance, useAppearanceStore } from '@/theme';
import { NotificationSettings } from './notification-settings';
import { PrivacySettings } from './privacy-settings';
import { useContactSupport } from './use-contact-support';

const AVATAR_SIZE = 40;

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

function OwnCompanyAvatar({ name }: { name: string }): ReactElement {
  return <CompanyAvatar name={name} logoUrl={useOwnCompanyQuery().data?.logoUrl} size={AVATAR_SIZE} />;
}

function HelpLinks(): ReactElement {
  const contactSupport = useContactSupport();
  const linkProps = { role: 'link', trailing: <Icon name="open-outline" size={18} color="textSecondary" /> } as const;
  return (
    <ListCard>
      <ListRow
        {...linkProps}
        title="Contact support"
        leading={<IconTile icon="chatbubble-ellipses-outline" />}
        onPress={() => contactSupport('Help with Firstrung')}
      />
      <ListRow
        {...linkProps}
        title="Terms of use"
        leading={<IconTile icon="document-text-outline" />}
        onPress={() => openApiPage('/terms')}
      />
      <ListRow
        {...linkProps}
        title="Privacy policy"
        leading={<IconTile icon="shield-checkmark-outline" />}
        onPress={() => openApiPage('/privacy')}
      />
    </ListCard>
  );
}

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { displayName, email, plan, role } = useCurrentUser();
  const name = displayName ?? email;
  const appearance = useAppearanceStore((state) => state.appearance);
  const { confirmSignOut, isSigningOut } = useSignOutPrompt();

  return (
    <Screen title="Settings" onRefresh={refetchActiveQueries}>
      <ListCard>
        <ListRow
          title={name}
          subtitle={email}
          leading={role === 'recruiter' ? <OwnCompanyAvatar name={name} /> : <Avatar name={name} size={AVATAR_SIZE} />}
        />
        <ListRow
          title={`${PLAN_LABELS[plan]} plan`}
          subtitle="Usage and upgrades"
          leading={<IconTile icon="diamond-outline" tone="violet" />}
          onPress={() => openPlans()}
        />
      </ListCard>

      <NotificationSettings />
      {role === 'candidate' && <PrivacySettings />}

      <SectionHeader title="Appearance" />
      <SegmentedControl options={APPEARANCE_OPTIONS} value={appearance} onChange={setAppearance} />

      <SectionHeader title="Help" />
      <HelpLinks />

      <SectionHeader title="Account" />
      <ListCard>
        <ListRow
          title="Sign out"
          leading={<IconTile icon="log-out-outline" tone="neutral" />}
          trailing={null}
          disabled={isSigningOut}
          onPress={() => void confirmSignOut()}
        />
        <ListRow
          title="Delete account"
          titleColor="danger"
          leading={<IconTile icon="trash-outline" tone="danger" />}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>
      <Text variant="caption" color="textSecondary" align="center">
        Firstrung {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
