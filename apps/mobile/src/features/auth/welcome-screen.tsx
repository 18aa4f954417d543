import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { z } from 'zod';
import { requestLoginLinkBodyEmailMax } from '@/api/generated/limits/auth';
import { openApiPage } from '@/api/open-api-page';
import { useFormMutation } from '@/api/use-form-mutation';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { Column } from '@/components/layout';
import { Text } from '@/components/text';
import { FormTextField } from '@/components/text-field';
import { useIsOffline } from '@/lib/use-is-offline';
import type { ScreenProps } from '@/navigation/route-params';
import { createStyles, radii, spacing } from '@/theme';
import { LoginLinkError } from './login-link-error';
import { sendLoginLink } from './queries';
import { WelcomeHero } from './welcome-hero';

// Only the shape, so that no address the server accepts is refused here.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+$/;
const INVALID_EMAIL_MESSAGE = 'Enter an email address like name@example.com.';

const EMAIL_SCHEMA = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .max(requestLoginLinkBodyEmailMax, INVALID_EMAIL_MESSAGE)
    .regex(EMAIL_PATTERN, INVALID_EMAIL_MESSAGE),
});

// Keeps the field's error and the button below it above the keyboard.
const KEYBOARD_CLEARANCE = 120;

function LegalNotice(): ReactElement {
  const linkProps = { variant: 'caption', color: 'primary', role: 'link' } as const;
  return (
    <Text variant="caption" color="textSecondary" align="center">
      By continuing you accept our{' '}
      <Text {...linkProps} onPress={() => openApiPage('/terms')}>
        Terms
      </Text>{' '}
      and{' '}
      <Text {...linkProps} onPress={() => openApiPage('/privacy')}>
        Privacy Policy
      </Text>
      .
    </Text>
  );
}

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const form = useForm({ resolver: zodResolver(EMAIL_SCHEMA), defaultValues: { email: '' } });
  const linkRequest = useFormMutation(form, {
    mutationFn: sendLoginLink,
    onSuccess: (_result, email) => navigation.navigate('CheckEmail', { email }),
    defaultErrorField: 'email',
  });
  const submit = form.handleSubmit(({ email }) => {
    if (!linkRequest.isPending) linkRequest.mutate(email);
  });

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      style={styles.screen}
      contentContainerStyle={styles.content}
    >
      {isFocused && <StatusBar style="light" />}
      <WelcomeHero />
      <Column gap="lg" style={[styles.sheet, { paddingBottom: insets.bottom + spacing.xl }]}>
        <Column gap="xs">
          <Text variant="title" role="heading">
            Sign in or join
          </Text>
          <Text color="textSecondary">No password. We send a one-time link.</Text>
        </Column>
        {isOffline ? (
          <Callout icon="cloud-offline-outline" tone="neutral" title="Offline. Reconnect to sign in." />
        ) : (
          <LoginLinkError />
        )}
        <FormTextField
          control={form.control}
          name="email"
          label="Email"
          icon="mail-outline"
          placeholder="you@example.com"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          onSubmitEditing={() => void submit()}
        />
        <Button label="Email me a link" requiresNetwork loading={linkRequest.isPending} onPress={submit} />
        <LegalNotice />
      </Column>
    </KeyboardAwareScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1 },
  sheet: {
    marginTop: -radii.sheet,
    padding: spacing.xxl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
}));
