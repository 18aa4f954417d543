import { useState, type ReactElement, type ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '@/lib/format-number';
import { spacing, typography } from '@/theme';
import { Field, useInputBoxStyles, type FieldProps } from './field';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { TextInput, type TextInputProps } from './text-input';

export interface TextFieldProps extends FieldProps, TextInputProps {
  icon?: IconName;
  trailing?: ReactNode;
  /** Shows a counter. Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
}

function CharacterCounter({ count, limit }: { count: number; limit: number }): ReactElement {
  return (
    <Text variant="caption" color={count > limit ? 'danger' : 'textSecondary'}>
      {formatNumber(count)} / {formatNumber(limit)}
    </Text>
  );
}

export function TextField({
  label,
  hidesLabel,
  optional,
  hint,
  error,
  icon,
  trailing,
  characterLimit,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const boxStyles = useInputBoxStyles();
  const [isFocused, setIsFocused] = useState(false);
  const counter =
    characterLimit === undefined ? undefined : (
      <CharacterCounter count={inputProps.value?.length ?? 0} limit={characterLimit} />
    );

  return (
    <Field label={label} hidesLabel={hidesLabel} optional={optional} hint={hint} error={error} counter={counter}>
      <View style={[boxStyles.box, isFocused && boxStyles.focused, Boolean(error) && boxStyles.invalid]}>
        {icon && <Icon name={icon} color={isFocused ? 'primary' : 'textSecondary'} />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'error'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A `TextField` bound to a string field of react-hook-form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 128,
    maxHeight: 240,
    paddingVertical: spacing.md,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
});
