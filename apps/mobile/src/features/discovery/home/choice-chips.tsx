import type { ReactElement } from 'react';
import { Chip } from '@/components/chip';
import { Field } from '@/components/field';
import { Row } from '@/components/layout';
import type { Option } from '@/components/option-sheet';

interface ChoiceChipsProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceChips<Value>({ label, options, value, onChange }: ChoiceChipsProps<Value>): ReactElement {
  return (
    <Field label={label}>
      <Row wrap>
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            background="background"
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}
