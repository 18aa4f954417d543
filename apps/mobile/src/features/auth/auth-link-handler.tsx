import { useMutation } from '@tanstack/react-query';
import { addEventListener, getLinkingURL } from 'expo-linking';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { verifyLogin } from '@/api/generated/auth';
import { useSessionStore } from '@/api/session-store';
import { Gradient } from '@/components/gradient';
import { Logo } from '@/components/logo';
import { Text } from '@/components/text';
import { getErrorMessage } from '@/lib/error-messages';
import { isRejectedRequest, NetworkError } from '@/lib/errors';
import { showToast } from '@/lib/toast';
import { spacing, useTheme } from '@/theme';
import { useInviteStore, useLoginLinkStore } from './auth-stores';
import { parseAuthLink } from './parse-auth-link';
import { useSignIn } from './queries';

/** Handles login and invite links, at launch and while the app runs, and covers the screen during a sign-in. */
export function AuthLinkHandler(): ReactElement | null {
  const { colors } = useTheme();
  const [launchUrl] = useState(getLinkingURL);
  const signIn = useSignIn();
  const verification = useMutation({
    mutationFn: (token: string) => verifyLogin({ token }),
    onSuccess: signIn,
    onError(error) {
      if (isRejectedRequest(error)) useLoginLinkStore.setState({ errorMessage: getErrorMessage(error) });
      if (error instanceof NetworkError)
        useLoginLinkStore.setState({ errorMessage: 'Reconnect, then open the link again' });
    },
    meta: { showsRejections: true, skipsInvalidation: true },
  });

  const handleUrl = useEffectEvent((url: string) => {
    const link = parseAuthLink(url);
    if (link?.type === 'invite') useInviteStore.setState({ referralCode: link.code });
    if (link?.type !== 'login' || verification.isPending) return;
    // A link that someone else sent must not switch the account.
    if (useSessionStore.getState().session)
      showToast('You’re already signed in. Sign out first to use another account.', { type: 'info' });
    else verification.mutate(link.token);
  });

  useEffect(() => {
    if (launchUrl) handleUrl(launchUrl);
    const subscription = addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, [launchUrl]);

  if (!verification.isPending) return null;
  return (
    <Gradient aria-modal style={styles.cover}>
      <Logo size={40} color="onHero" />
      <ActivityIndicator color={colors.brandMint} aria-hidden />
      <Text color="onHeroSecondary" aria-live="polite">
        Signing you in…
      </Text>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
});
