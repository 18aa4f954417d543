import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { LeaderboardEntryDto } from '@/api/generated/api.schemas';
import { Avatar } from '@/components/avatar';
import { Icon } from '@/components/icon';
import { AdaptiveRow, Column, Row } from '@/components/layout';
import { ProBadge } from '@/components/pro-badge';
import { Text } from '@/components/text';
import { formatCount, formatNumber } from '@/lib/format-number';
import { createStyles, radii, spacing } from '@/theme';

export const PODIUM_SIZE = 3;
const STEP_HEIGHTS = [88, 68, 54];
/** Second, first and third, from left to right. */
const STEP_ORDER = [1, 0, 2];

function getName({ name, isOwn }: LeaderboardEntryDto): string {
  return isOwn ? `${name} (you)` : name;
}

function describeEntry(entry: LeaderboardEntryDto): string {
  return `Rank ${entry.rank}, ${getName(entry)}, ${formatCount(entry.points, 'point')}${entry.highlighted ? ', Pro' : ''}`;
}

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
        {getName(entry)}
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
              {getName(entry)}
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
