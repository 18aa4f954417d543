import { useState, type ReactElement } from 'react';
import { Field, useInputBoxStyles, type FieldProps } from './field';
import { Icon } from './icon';
import { OptionSheet, type Option } from './option-sheet';
import { Text } from './text';
import { Touchable } from './touchable';

interface SelectFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
}

/** Looks like a text field and opens an `OptionSheet`. */
export function SelectField<Value>({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const boxStyles = useInputBoxStyles();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${selectedLabel ?? placeholder}`}
        onPress={() => setIsOpen(true)}
        style={[boxStyles.box, Boolean(fieldProps.error) && boxStyles.invalid]}
      >
        <Text flex color={selectedLabel ? 'text' : 'textSecondary'}>
          {selectedLabel ?? placeholder}
        </Text>
        <Icon name="chevron-down" size={18} color="textSecondary" />
      </Touchable>
      <OptionSheet
        visible={isOpen}
        title={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </Field>
  );
}
