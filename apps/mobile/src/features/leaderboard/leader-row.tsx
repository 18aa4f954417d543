import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { LeaderboardEntryDto } from '@/api/generated/api.schemas';
import { Avatar } from '@/components/avatar';
import { AdaptiveRow, Row } from '@/components/layout';
import { ProBadge } from '@/components/pro-badge';
import { Text } from '@/components/text';
import { formatNumber } from '@/lib/format-number';
import { createStyles, radii, spacing } from '@/theme';
import { describeEntry, getEntryName } from './entry-labels';

export function LeaderRow({ entry, hasDivider }: { entry: LeaderboardEntryDto; hasDivider: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.rowBackground}>
      {hasDivider && <View style={styles.divider} />}
      <Row
        accessible
        role="listitem"
        aria-label={describeEntry(entry)}
        gap="md"
        style={[styles.row, entry.isOwn && styles.ownRow, entry.highlighted && styles.proBorder]}
      >
        <Text variant="label" color="textSecondary" align="center" style={styles.rank}>
          {entry.rank}
        </Text>
        <Avatar name={entry.name} />
        <AdaptiveRow flex gap="xs">
          <Row flex>
            <Text variant="subheading" numberOfLines={2}>
              {getEntryName(entry)}
            </Text>
            {entry.highlighted && <ProBadge />}
          </Row>
          <Text variant="label" color="accentText">
            {formatNumber(entry.points)} pts
          </Text>
        </AdaptiveRow>
      </Row>
    </View>
  );
}

/** The top of the card when large text replaces the podium with rows. */
export function LeaderCardStart(): ReactElement {
  return <View style={useStyles().cardStart} />;
}

export function LeaderCardEnd(): ReactElement {
  return <View style={useStyles().cardEnd} />;
}

const useStyles = createStyles(({ colors }) => ({
  rowBackground: { paddingHorizontal: spacing.sm, backgroundColor: colors.surface },
  divider: { height: 1, marginHorizontal: spacing.sm, backgroundColor: colors.divider },
  row: {
    minHeight: 52,
    marginVertical: spacing.xxs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.medium,
    borderWidth: 1,
    borderColor: colors.surface,
  },
  ownRow: { backgroundColor: colors.primarySoft },
  proBorder: { borderColor: colors.violet },
  rank: { minWidth: 24, flexShrink: 0 },
  cardStart: {
    height: radii.card,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
  cardEnd: {
    height: radii.card,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
}));
