import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Callout } from '@/components/callout';
import { useLoginLinkStore } from './auth-stores';

export function LoginLinkError(): ReactElement | null {
  const errorMessage = useLoginLinkStore((state) => state.errorMessage);
  if (!errorMessage) return null;
  return (
    <View accessible role="alert" aria-live="polite">
      <Callout icon="alert-circle-outline" tone="danger" title={errorMessage} />
    </View>
  );
}
