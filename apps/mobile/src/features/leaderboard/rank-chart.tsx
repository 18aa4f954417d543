import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';
import type { RankHistoryEntryDto } from '@/api/generated/api.schemas';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { formatDate } from '@/lib/format-date';
import { formatNumber } from '@/lib/format-number';
import { useTheme } from '@/theme';

const DAY_COUNT = 30;
const PLOT_HEIGHT = 68;
// Half an axis label's height, which is also room for the marker.
const PLOT_MARGIN = 8;
const MIN_AXIS_RANK = 10;

/** Rounds the worst rank up to one significant digit: 342 gives 400. */
function getAxisRank(history: RankHistoryEntryDto[]): number {
  const worstRank = Math.max(MIN_AXIS_RANK, ...history.map(({ rank }) => rank));
  const magnitude = 10 ** Math.floor(Math.log10(worstRank));
  return Math.ceil(worstRank / magnitude) * magnitude;
}

function describeHistory(history: RankHistoryEntryDto[]): string {
  const [first] = history;
  const today = `${formatNumber(history[history.length - 1].rank)} today`;
  if (history.length === 1) return `Rank chart: ${today}, your first day on the leaderboard`;
  return `Rank chart: from ${formatNumber(first.rank)} on ${formatDate(parseISO(first.date))} to ${today}`;
}

function AxisLabel({ children }: { children: string }): ReactElement {
  return (
    <Text variant="caption" color="onHeroSecondary" allowFontScaling={false}>
      {children}
    </Text>
  );
}

/** Plots `history`, which ends with today, with rank 1 at the top. */
export function RankChart({ history }: { history: RankHistoryEntryDto[] }): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const axisRank = getAxisRank(history);
  const gridRanks = [1, axisRank / 2, axisRank];
  const today = parseISO(history[history.length - 1].date);
  const bottom = PLOT_MARGIN + PLOT_HEIGHT;
  const points = history.map(({ date, rank }) => ({
    x: (width - PLOT_MARGIN) * (1 - differenceInCalendarDays(today, parseISO(date)) / (DAY_COUNT - 1)),
    y: PLOT_MARGIN + (PLOT_HEIGHT * (rank - 1)) / (axisRank - 1),
  }));
  const line = points.map(({ x, y }) => `${x},${y}`).join(' ');
  const lastPoint = points[points.length - 1];

  return (
    <Row accessible role="img" aria-label={describeHistory(history)} align="flex-start">
      <Column justify="space-between" style={styles.plot}>
        {gridRanks.map((rank) => (
          <AxisLabel key={rank}>{`#${formatNumber(rank)}`}</AxisLabel>
        ))}
      </Column>
      <Column flex>
        <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
          {width > 0 && (
            <Svg width="100%" height="100%">
              {gridRanks.map((rank, index) => {
                const y = PLOT_MARGIN + (PLOT_HEIGHT * index) / (gridRanks.length - 1);
                return <Line key={rank} x1={0} x2={width} y1={y} y2={y} stroke={colors.heroRaised} />;
              })}
              <Polygon
                points={`${points[0].x},${bottom} ${line} ${lastPoint.x},${bottom}`}
                fill={colors.onHero}
                fillOpacity={0.08}
              />
              <Polyline points={line} fill="none" stroke={colors.accent} strokeWidth={2.5} strokeLinejoin="round" />
              <Circle
                cx={lastPoint.x}
                cy={lastPoint.y}
                r={5}
                fill={colors.accent}
                stroke={colors.onHero}
                strokeWidth={2}
              />
            </Svg>
          )}
        </View>
        <Row justify="space-between">
          <AxisLabel>{history.length > 1 ? `${DAY_COUNT} days ago` : 'Your chart grows each day'}</AxisLabel>
          <AxisLabel>Today</AxisLabel>
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ plot: { height: PLOT_HEIGHT + 2 * PLOT_MARGIN } });
