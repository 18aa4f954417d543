import { useConfirm } from '@/components/confirm-dialog';
import { useSignOut } from './use-sign-out';

/** Signs out after a confirmation, because signing out also removes drafts. */
export function useSignOutPrompt(): { confirmSignOut: () => Promise<void>; isSigningOut: boolean } {
  const confirm = useConfirm();
  const signOut = useSignOut();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Sign out?',
      message: 'Drafts and offline lists are removed from this phone. Your account stays as it is.',
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) signOut.mutate();
  }

  return { confirmSignOut, isSigningOut: signOut.isPending };
}
