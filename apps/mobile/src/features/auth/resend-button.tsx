import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/button';
import { showToast } from '@/lib/toast';
import { useNow } from '@/lib/use-now';
import { sendLoginLink } from './queries';

const RESEND_DELAY_SECONDS = 30;

export function ResendButton({ email, onSent }: { email: string; onSent: () => void }): ReactElement {
  const now = useNow(1000);
  const [sentAt, setSentAt] = useState(now);
  const remainingSeconds = RESEND_DELAY_SECONDS - Math.round((now - sentAt) / 1000);
  const resend = useMutation({
    mutationFn: () => sendLoginLink(email),
    onSuccess() {
      setSentAt(now);
      showToast('We sent you a new link.');
      onSent();
    },
  });

  return (
    <Button
      variant="link"
      label={remainingSeconds > 0 ? `Resend in ${remainingSeconds} s` : 'Resend email'}
      disabled={remainingSeconds > 0}
      loading={resend.isPending}
      requiresNetwork
      onPress={resend.mutate}
    />
  );
}
