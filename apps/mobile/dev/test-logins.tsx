import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { SessionDto } from '@/api/generated/api.schemas';
import { sendRequest } from '@/api/http-client';
import { useSessionStore } from '@/api/session-store';
import { Avatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { useSignIn } from '@/features/auth/queries';
import { spacing } from '@/theme';

interface TestLogin {
  label: string;
  description: string;
  email: string;
}

function TestLoginPicker(): ReactElement | null {
  const insets = useSafeAreaInsets();
  const signIn = useSignIn();
  const [isOpen, setIsOpen] = useState(false);
  const { data: logins } = useQuery({
    queryKey: ['test-logins'],
    queryFn: () => sendRequest<TestLogin[]>({ url: '/dev/logins' }),
    meta: { isMemoryOnly: true, isSilent: true },
  });
  const login = useMutation({
    mutationFn: (email: string) => sendRequest<SessionDto>({ url: '/dev/sessions', method: 'POST', data: { email } }),
    onSuccess: signIn,
    meta: { skipsInvalidation: true },
  });

  if (!logins?.length) return null;
  return (
    <>
      <Button
        label="Test logins"
        variant="hero"
        size="small"
        icon="flask-outline"
        onPress={() => setIsOpen(true)}
        style={{ position: 'absolute', top: insets.top + spacing.lg, right: spacing.lg }}
      />
      <Sheet
        visible={isOpen}
        title="Test logins"
        subtitle="Demo accounts of the development server"
        onClose={() => setIsOpen(false)}
      >
        <View>
          {logins.map(({ label, description, email }) => (
            <ListRow
              key={email}
              title={label}
              subtitle={description}
              leading={<Avatar name={label} />}
              disabled={login.isPending}
              onPress={() => login.mutate(email)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

/** Floats over the sign-in screens and signs in as a demo account without an email. */
export function TestLogins(): ReactElement | null {
  return useSessionStore((state) => state.session === null) ? <TestLoginPicker /> : null;
}
