import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ApplicantSort } from '@/api/generated/api.schemas';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { createStyles, MIN_TOUCH_SIZE, radii, spacing, useIsTextLarge } from '@/theme';
import { SORT_LABELS } from './applicant-labels';
import { CellText } from './cell-text';
import { useTableStyles } from './table-layout';

const SORTABLE_COLUMNS = ['rank', 'testScore', 'match'] as const;

interface TableHeaderProps {
  sort: ApplicantSort;
  onSortChange: (sort: ApplicantSort) => void;
  onSelectPress: () => void;
}

/** Stays above the list while its rows scroll. */
export function TableHeader({ sort, onSortChange, onSelectPress }: TableHeaderProps): ReactElement {
  const styles = useStyles();
  const tableStyles = useTableStyles();
  const columns = useIsTextLarge() ? [] : SORTABLE_COLUMNS;
  return (
    <View style={[tableStyles.row, styles.header]}>
      <Touchable aria-label="Select applicants" haptic="selection" onPress={onSelectPress} style={styles.selectButton}>
        <View style={tableStyles.checkboxCell}>
          <Icon name="checkmark-done" size={22} color="primary" />
        </View>
        <Text variant="caption" color="primary">
          Select
        </Text>
      </Touchable>
      {columns.map((column) => (
        <Touchable
          key={column}
          aria-label={`Sort by ${SORT_LABELS[column].toLowerCase()}`}
          aria-selected={column === sort}
          haptic="selection"
          onPress={() => onSortChange(column)}
          style={[styles.sortButton, tableStyles[column]]}
        >
          <CellText color={column === sort ? 'primary' : 'textSecondary'} style={styles.sortLabel}>
            {SORT_LABELS[column]}
          </CellText>
          {column === sort && <Icon name="arrow-down" size={11} color="primary" />}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    zIndex: 1,
    minHeight: MIN_TOUCH_SIZE + 1,
    marginHorizontal: spacing.lg,
    marginTop: spacing.xs,
    // Covers the list's top padding and the first row's border.
    marginBottom: -spacing.xs - 1,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  selectButton: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  sortButton: { flexDirection: 'row', alignItems: 'center' },
  sortLabel: { flexShrink: 0 },
}));
