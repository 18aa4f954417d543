import type { ReactElement } from 'react';
import { EmptyState } from '@/components/empty-state';

export function UnavailableState(): ReactElement {
  return (
    <EmptyState
      muted
      icon="school-outline"
      title="Nothing here yet"
      message="This training isn’t open right now. Please check again later."
    />
  );
}
