import type { ReactElement } from 'react';
import { Chip } from '@/components/chip';
import { Row } from '@/components/layout';
import type { ColorName } from '@/theme';

interface AddSkillChipsProps {
  names: string[];
  background?: ColorName;
  onAdd: (name: string) => void;
}

export function AddSkillChips({ names, background, onAdd }: AddSkillChipsProps): ReactElement {
  return (
    <Row wrap>
      {names.map((name) => (
        <Chip
          key={name}
          label={name}
          accessibilityLabel={`Add ${name}`}
          trailingIcon="add"
          background={background}
          onPress={() => onAdd(name)}
        />
      ))}
    </Row>
  );
}
