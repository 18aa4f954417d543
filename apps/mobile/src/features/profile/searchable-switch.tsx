import type { ComponentProps, ReactElement } from 'react';
import { SwitchRow } from '@/components/selection';

/** The candidate's choice to appear in Candidate Search. */
export function SearchableSwitch(props: Omit<ComponentProps<typeof SwitchRow>, 'title' | 'subtitle'>): ReactElement {
  return (
    <SwitchRow
      title="Let recruiters find me"
      subtitle="Appear in Candidate Search. Your email and résumé stay private until you apply."
      {...props}
    />
  );
}
