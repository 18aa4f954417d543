import type { ReactElement } from 'react';
import type { ColorName } from '@/theme';
import { Chip } from './chip';
import { Field, type FieldProps } from './field';
import { Row } from './layout';
import type { Option } from './option-sheet';

interface ChipFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Called instead of `onChange` when the selected chip is pressed. */
  onClear?: () => void;
  /** The idle fill. Use `background` inside a card or a sheet. */
  background?: ColorName;
}

/** A choice among a few short options, all in view. */
export function ChipField<Value>({
  options,
  value,
  onChange,
  onClear,
  background,
  ...fieldProps
}: ChipFieldProps<Value>): ReactElement {
  return (
    <Field {...fieldProps}>
      <Row wrap role="group" aria-label={fieldProps.label}>
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            background={background}
            selected={option.value === value}
            onPress={() => (onClear && option.value === value ? onClear() : onChange(option.value))}
          />
        ))}
      </Row>
    </Field>
  );
}
