import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { verifyLogin } from '@/api/generated/auth';
import { useFormMutation } from '@/api/use-form-mutation';
import { Button } from '@/components/button';
import { Card, HeroCard } from '@/components/card';
import { Icon } from '@/components/icon';
import { IconText } from '@/components/icon-text';
import { Column, Row } from '@/components/layout';
import { Screen } from '@/components/screen';
import { PageIntro } from '@/components/section-header';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import type { ScreenProps } from '@/navigation/route-params';
import { typography, useIsTextLarge } from '@/theme';
import { LoginLinkError } from './login-link-error';
import { useSignIn } from './queries';
import { ResendButton } from './resend-button';

const CODE_LENGTH = 8;
// The whole code must fit its field on a 360-point screen.
const CODE_MAX_FONT_SCALE = 1.3;

function normalizeCode(text: string): string {
  return text.replace(/[\s-]/g, '').toUpperCase();
}

const CODE_SCHEMA = z.object({
  code: z
    .string()
    .transform(normalizeCode)
    .pipe(z.string().length(CODE_LENGTH, `Enter the ${CODE_LENGTH} characters from the email.`)),
});

export function CheckEmailScreen({ route, navigation }: ScreenProps<'CheckEmail'>): ReactElement {
  const { email } = route.params;
  const isTextLarge = useIsTextLarge();
  const signIn = useSignIn();
  const form = useForm({ resolver: zodResolver(CODE_SCHEMA), defaultValues: { code: '' } });
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'code' });
  const verification = useFormMutation(form, {
    mutationFn: (code: string) => verifyLogin({ email, code }),
    onSuccess: signIn,
    defaultErrorField: 'code',
    meta: { skipsInvalidation: true },
  });
  const submit = form.handleSubmit(({ code }) => {
    if (!verification.isPending) verification.mutate(code);
  });

  function handleCodeChange(text: string): void {
    onChange(text);
    // Only the first complete code is sent by itself: five wrong codes invalidate the email.
    if (verification.isIdle && normalizeCode(text).length === CODE_LENGTH) void submit();
  }

  function resetCode(): void {
    form.reset();
    verification.reset();
  }

  return (
    <Screen footer={<Button label="Sign in" requiresNetwork loading={verification.isPending} onPress={submit} />}>
      <PageIntro title="Check your email" message="Open the link on this phone to sign in." />
      <LoginLinkError />
      <HeroCard>
        <Row gap="md">
          {!isTextLarge && <Icon name="mail-unread-outline" size={36} color="onHero" />}
          <Column flex gap="xxs">
            <Text variant="caption" color="onHeroSecondary">
              We sent a link to
            </Text>
            <Text variant="subheading" color="onHero">
              {email}
            </Text>
          </Column>
        </Row>
        <IconText icon="time-outline" color="brandMint">
          It works once, for the next 15 minutes
        </IconText>
      </HeroCard>
      <Card>
        <TextField
          ref={ref}
          value={value}
          onChangeText={handleCodeChange}
          error={fieldState.error?.message}
          label="Code from the email"
          hint="Reading it on another device? Type the code here."
          placeholder="••••••••"
          autoComplete="one-time-code"
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={() => void submit()}
          maxFontSizeMultiplier={CODE_MAX_FONT_SCALE}
          style={styles.code}
        />
      </Card>
      <Column align="center">
        <Text variant="caption" color="textSecondary" align="center">
          Nothing yet? Look in Spam or Promotions.
        </Text>
        <Row gap="xxl" justify="center" wrap style={{ rowGap: 0 }}>
          <ResendButton email={email} onSent={resetCode} />
          <Button variant="link" label="Change address" onPress={navigation.goBack} />
        </Row>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: typography.title.fontFamily,
    fontSize: typography.title.fontSize,
    letterSpacing: 6,
    textAlign: 'center',
  },
});
