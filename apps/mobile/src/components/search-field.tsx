import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, radii, spacing } from '@/theme';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TextInput, type TextInputProps } from './text-input';

interface SearchFieldProps extends TextInputProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  onFilterPress?: () => void;
  hasActiveFilters?: boolean;
}

export function SearchField({ onFilterPress, hasActiveFilters, ...props }: SearchFieldProps): ReactElement {
  return (
    <View style={useStyles().field}>
      <Icon name="search-outline" color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={props.placeholder}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="textSecondary"
          background="none"
          onPress={() => props.onChangeText('')}
        />
      )}
      {onFilterPress && (
        <IconButton
          icon="options-outline"
          label="Filters"
          color="onPrimary"
          background="primary"
          hasDot={hasActiveFilters}
          onPress={onFilterPress}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
