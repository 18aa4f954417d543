import type { ReactElement } from 'react';
import { Chip, ChipRow } from '@/components/chip';

interface SuggestionRowProps {
  names: string[];
  onSelect: (name: string) => void;
}

/** One row high, so that it fits between a focused field and the keyboard. */
export function SuggestionRow({ names, onSelect }: SuggestionRowProps): ReactElement | null {
  if (names.length === 0) return null;
  return (
    <ChipRow>
      {names.map((name) => (
        <Chip
          key={name}
          label={name}
          accessibilityLabel={`Choose ${name}`}
          background="surfaceMuted"
          onPress={() => onSelect(name)}
        />
      ))}
    </ChipRow>
  );
}
