import { getStringAsync } from 'expo-clipboard';
import { useEffect, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { getCurrentUserKey } from '@/api/current-user';
import type { Role } from '@/api/generated/api.schemas';
import { chooseRole } from '@/api/generated/me';
import { queryClient } from '@/api/query-client';
import { useFormMutation } from '@/api/use-form-mutation';
import { Button } from '@/components/button';
import { useConfirm } from '@/components/confirm-dialog';
import { Column, Row } from '@/components/layout';
import { Logo } from '@/components/logo';
import { Screen } from '@/components/screen';
import { HEADER_HEIGHT } from '@/components/screen-header';
import { PageIntro } from '@/components/section-header';
import { FormTextField } from '@/components/text-field';
import { spacing } from '@/theme';
import { useInviteStore } from './auth-stores';
import { RoleCard } from './role-card';
import { useSignOut } from './use-sign-out';

interface RoleForm {
  role: Role;
  referralCode: string;
}

const ROLES: Role[] = ['candidate', 'recruiter'];

const CONFIRMATION_MESSAGES: Record<Role, string> = {
  candidate: 'This account will apply for jobs and take tests. To post jobs later, you’ll need another email address.',
  recruiter:
    'This account will post jobs and review applicants. To apply for jobs later, you’ll need another email address.',
};

// A small screen shows the code's field only after scrolling, and this is the last chance to use it.
function getConfirmationMessage({ role, referralCode }: RoleForm): string {
  const code = referralCode.trim().toUpperCase();
  const codeNote = code ? `Referral code: ${code}` : 'Have a referral code? Go back and add it first.';
  return `${CONFIRMATION_MESSAGES[role]}\n\n${codeNote}`;
}

function RoleChoiceHeader(): ReactElement {
  const signOut = useSignOut();
  return (
    <Row wrap justify="space-between" style={styles.header}>
      <Logo />
      <Button variant="link" label="Sign out" loading={signOut.isPending} onPress={signOut.mutate} />
    </Row>
  );
}

export function RoleChoiceScreen(): ReactElement {
  const confirm = useConfirm();
  const inviteCode = useInviteStore((state) => state.referralCode);
  const form = useForm<RoleForm>({ defaultValues: { role: 'candidate', referralCode: inviteCode } });
  const { field: roleField } = useController({ control: form.control, name: 'role' });
  const roleChoice = useFormMutation(form, {
    mutationFn: ({ role, referralCode }: RoleForm) =>
      chooseRole({ role, referralCode: referralCode.trim() || undefined }),
    onSuccess(user) {
      queryClient.setQueryData(getCurrentUserKey(user.id), user);
      useInviteStore.setState({ referralCode: '' });
    },
  });

  // An invite link can also open while this screen is showing.
  useEffect(() => {
    if (inviteCode) form.setValue('referralCode', inviteCode);
  }, [form, inviteCode]);

  const submit = form.handleSubmit(async (values) => {
    const isConfirmed = await confirm({
      title: `Join as a ${values.role}?`,
      message: getConfirmationMessage(values),
      confirmLabel: 'Yes, continue',
      cancelLabel: 'Go back',
    });
    if (isConfirmed) roleChoice.mutate(values);
  });

  async function pasteReferralCode(): Promise<void> {
    form.setValue('referralCode', (await getStringAsync()).trim());
    form.clearErrors('referralCode');
  }

  return (
    <Screen
      header={<RoleChoiceHeader />}
      gap="lg"
      footer={
        <Button
          label={`Continue as a ${roleField.value}`}
          trailingIcon="arrow-forward"
          requiresNetwork
          loading={roleChoice.isPending}
          onPress={submit}
        />
      }
    >
      <PageIntro title="What brings you here?" message="Choose carefully. You can’t change this later." />
      <Column gap="md" role="radiogroup">
        {ROLES.map((role) => (
          <RoleCard
            key={role}
            role={role}
            selected={roleField.value === role}
            onPress={() => roleField.onChange(role)}
          />
        ))}
      </Column>
      <FormTextField
        control={form.control}
        name="referralCode"
        label="Referral code"
        optional
        icon="gift-outline"
        placeholder="8 letters or numbers"
        hint="Got one from a friend? It can only be added now."
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        trailing={<Button variant="link" label="Paste" onPress={pasteReferralCode} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: HEADER_HEIGHT, alignContent: 'center', marginBottom: spacing.sm, paddingHorizontal: spacing.xl },
});
