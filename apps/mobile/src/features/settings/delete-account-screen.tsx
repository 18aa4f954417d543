import type { ReactElement } from 'react';
import { useCurrentUser } from '@/api/current-user';
import type { Role } from '@/api/generated/api.schemas';
import { Button } from '@/components/button';
import { useConfirm } from '@/components/confirm-dialog';
import type { IconName } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import { ListCard, ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { PageIntro } from '@/components/section-header';
import { PLAN_LABELS } from '@/lib/labels';
import type { ScreenProps } from '@/navigation/route-params';
import { useDeleteAccount } from './queries';

interface Consequence {
  icon: IconName;
  title: string;
  subtitle: string;
}

const CONSEQUENCES: Record<Role, Consequence[]> = {
  candidate: [
    { icon: 'person-outline', title: 'Your profile is erased', subtitle: 'With your email and résumé' },
    {
      icon: 'document-text-outline',
      title: 'Applications are withdrawn',
      subtitle: 'Recruiters can no longer see who applied',
    },
    { icon: 'podium-outline', title: 'Your progress is lost', subtitle: 'Test scores, labs, rank and referral points' },
  ],
  recruiter: [
    { icon: 'business-outline', title: 'Your company page is erased', subtitle: 'With your email and logo' },
    {
      icon: 'briefcase-outline',
      title: 'Every job is deleted',
      subtitle: 'Waiting applicants are rejected and notified',
    },
    { icon: 'people-outline', title: 'You lose your applicants', subtitle: 'Export any list that you need first' },
  ],
};

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const { email, plan, role } = useCurrentUser();
  const confirm = useConfirm();
  const deleteAccount = useDeleteAccount();
  const consequences = [...CONSEQUENCES[role ?? 'candidate']];
  if (plan !== 'free') {
    consequences.push({
      icon: 'diamond-outline',
      title: `${PLAN_LABELS[plan]} ends now`,
      subtitle: 'Unused days don’t carry over',
    });
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete for good?',
      message: `This can’t be undone. The account is ${email}.`,
      confirmLabel: 'Delete for good',
      destructive: true,
    });
    if (isConfirmed) deleteAccount.mutate();
  }

  return (
    <Screen
      title="Delete account"
      hidesBell
      footer={
        <>
          <Button
            variant="danger"
            label="Delete my account"
            loading={deleteAccount.isPending}
            requiresNetwork
            onPress={() => void confirmDeletion()}
          />
          <Button variant="link" label="Keep my account" onPress={navigation.goBack} />
        </>
      }
    >
      <PageIntro
        title="Before you go"
        message="Deleting takes effect at once. You can join again with the same email, starting fresh."
      />
      <ListCard>
        {consequences.map(({ icon, ...text }) => (
          <ListRow key={icon} leading={<IconTile icon={icon} tone="danger" />} {...text} />
        ))}
      </ListCard>
    </Screen>
  );
}
