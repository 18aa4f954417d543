import type { ReactElement } from 'react';
import { getCurrentUserKey, useCurrentUser } from '@/api/current-user';
import { queryClient } from '@/api/query-client';
import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { PageIntro } from '@/components/section-header';
import { useSignOutPrompt } from '@/features/auth/use-sign-out-prompt';
import { CompanyFields } from './company-fields';
import { useCompanyEditor } from './use-company-editor';

export function CompanySetupScreen(): ReactElement {
  const user = useCurrentUser();
  const { confirmSignOut } = useSignOutPrompt();
  const editor = useCompanyEditor(undefined, () =>
    queryClient.refetchQueries({ queryKey: getCurrentUserKey(user.id) }),
  );

  return (
    <Screen
      title="Set up your company"
      hidesBell
      leading="close"
      onLeadingPress={confirmSignOut}
      gap="lg"
      footerNote={editor.footerNote}
      footer={
        <Button
          label="Start hiring"
          trailingIcon="arrow-forward"
          requiresNetwork
          loading={editor.isSaving}
          onPress={editor.save}
        />
      }
    >
      <PageIntro title="Who’s hiring?" message="Candidates see this beside every job you post." />
      <CompanyFields editor={editor} />
    </Screen>
  );
}
