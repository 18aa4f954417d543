import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { ApplicantFunnelDto } from '@/api/generated/api.schemas';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { formatNumber } from '@/lib/format-number';
import { type ColorName, createStyles, radii, spacing, useTheme } from '@/theme';

const STAGES: { status: keyof ApplicantFunnelDto; color: ColorName }[] = [
  { status: 'applied', color: 'primary' },
  { status: 'viewed', color: 'primaryMuted' },
  { status: 'shortlisted', color: 'violet' },
  { status: 'interview', color: 'action' },
  { status: 'offered', color: 'success' },
];

// The card shows the number of new applicants in its own badge.
const LEGEND_STAGES = STAGES.filter(({ status }) => status !== 'applied');

/** A narrower window, measured at the normal font size, gets the legend in two columns. */
const ONE_LINE_LEGEND_WIDTH = 385;

export function describeFunnel(funnel: ApplicantFunnelDto): string {
  return [`${funnel.applied} new`, ...LEGEND_STAGES.map(({ status }) => `${funnel[status]} ${status}`)].join(', ');
}

export function ApplicantFunnel({ funnel }: { funnel: ApplicantFunnelDto }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < ONE_LINE_LEGEND_WIDTH;
  const filledStages = STAGES.filter(({ status }) => funnel[status] > 0);
  return (
    <>
      <Row gap="xxs">
        {filledStages.map(({ status, color }) => (
          <View key={status} style={[styles.segment, { flex: funnel[status], backgroundColor: colors[color] }]} />
        ))}
        {filledStages.length === 0 && <View style={[styles.segment, styles.emptyBar]} />}
      </Row>
      <Row wrap gap="xs" justify="space-between">
        {LEGEND_STAGES.map(({ status, color }) => (
          <Row key={status} gap="xs" style={isNarrow && styles.legendColumn}>
            <View style={[styles.dot, { backgroundColor: colors[color] }]} />
            <Text variant="caption" color="textSecondary">
              <Text variant="caption">{formatNumber(funnel[status])}</Text> {status}
            </Text>
          </Row>
        ))}
      </Row>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  segment: { minWidth: 10, height: 10, borderRadius: radii.pill },
  emptyBar: { flex: 1, backgroundColor: colors.surfaceMuted },
  legendColumn: { minWidth: '48%' },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
}));
