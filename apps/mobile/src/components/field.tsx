import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { createStyles, radii, spacing } from '@/theme';
import { IconText } from './icon-text';
import { AdaptiveRow, Column } from './layout';
import { Text } from './text';

export interface FieldProps {
  label: string;
  hidesLabel?: boolean;
  optional?: boolean;
  hint?: string;
  error?: string;
}

/** The label above any input, and its hint, error and counter below. */
export function Field({
  label,
  hidesLabel = false,
  optional = false,
  hint,
  error,
  counter,
  children,
}: PropsWithChildren<FieldProps & { counter?: ReactElement }>): ReactElement {
  // aria-live has no effect on iOS.
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(`${label}: ${error}`);
  }, [label, error]);

  return (
    <Column gap="sm">
      {!hidesLabel && (
        <Text variant="label">
          {label}
          {optional && (
            <Text variant="label" color="textSecondary">
              {' '}
              (optional)
            </Text>
          )}
        </Text>
      )}
      {children}
      {Boolean(error || hint || counter) && (
        <AdaptiveRow align="flex-start">
          <Column flex>
            {error ? (
              <IconText icon="alert-circle" color="danger" role="alert">
                {error}
              </IconText>
            ) : (
              <Text variant="caption" color="textSecondary">
                {hint}
              </Text>
            )}
          </Column>
          {counter}
        </AdaptiveRow>
      )}
    </Column>
  );
}

export const useInputBoxStyles = createStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.medium,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderWidth: 2, borderColor: colors.primary, paddingHorizontal: spacing.lg - 1 },
  invalid: { borderColor: colors.danger },
}));
