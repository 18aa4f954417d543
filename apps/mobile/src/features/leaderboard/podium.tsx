import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { LeaderboardEntryDto } from '@/api/generated/api.schemas';
import { Avatar } from '@/components/avatar';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { ProBadge } from '@/components/pro-badge';
import { Text } from '@/components/text';
import { formatNumber } from '@/lib/format-number';
import { createStyles, radii, spacing } from '@/theme';
import { describeEntry, getEntryName } from './entry-labels';

export const PODIUM_SIZE = 3;
const STEP_HEIGHTS = [88, 68, 54];
/** Second, first and third, from left to right. */
const STEP_ORDER = [1, 0, 2];

function PodiumStep({ entry }: { entry: LeaderboardEntryDto }): ReactElement {
  const styles = useStyles();
  const isFirst = entry.rank === 1;
  return (
    <Column flex gap="xs" align="center" accessible role="listitem" aria-label={describeEntry(entry)}>
      <View style={[styles.avatarRing, entry.highlighted && styles.proBorder, isFirst && styles.firstRing]}>
        <Avatar name={entry.name} size={48} />
        {entry.highlighted && (
          <View style={styles.podiumBadge}>
            <ProBadge />
          </View>
        )}
      </View>
      <Text variant="label" align="center" numberOfLines={1} color={entry.isOwn ? 'primary' : 'text'}>
        {getEntryName(entry)}
      </Text>
      <View style={[styles.step, isFirst && styles.firstStep, { minHeight: STEP_HEIGHTS[entry.rank - 1] }]}>
        <Row gap="xs">
          {isFirst && <Icon name="trophy" size={18} color="onAccent" />}
          <Text variant={isFirst ? 'title' : 'heading'} color={isFirst ? 'onAccent' : 'text'}>
            {entry.rank}
          </Text>
        </Row>
        <Text variant="caption" align="center" color={isFirst ? 'onAccent' : 'accentText'}>
          {formatNumber(entry.points)} pts
        </Text>
      </View>
    </Column>
  );
}

/** The top of the leaderboard's card. The rows below continue it. */
export function Podium({ entries }: { entries: LeaderboardEntryDto[] }): ReactElement {
  const styles = useStyles();
  return (
    <Row align="flex-end" style={styles.podium}>
      {STEP_ORDER.map((index) =>
        entries[index] ? (
          <PodiumStep key={index} entry={entries[index]} />
        ) : (
          <View key={index} style={[styles.step, styles.vacantStep, { height: STEP_HEIGHTS[index] }]} />
        ),
      )}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  podium: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
  avatarRing: { padding: spacing.xxs, borderRadius: radii.pill, borderWidth: 2, borderColor: colors.surface },
  podiumBadge: { position: 'absolute', bottom: -spacing.xs, alignSelf: 'center' },
  firstRing: { borderColor: colors.accent },
  step: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radii.medium,
    borderTopRightRadius: radii.medium,
    backgroundColor: colors.primarySoft,
  },
  firstStep: { backgroundColor: colors.accent },
  vacantStep: { flex: 1, alignSelf: 'flex-end', backgroundColor: colors.background },
  proBorder: { borderColor: colors.violet },
}));
