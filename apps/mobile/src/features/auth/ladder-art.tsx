import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { Icon } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import { Column, Row } from '@/components/layout';
import { ScoreRing } from '@/components/score-ring';
import { Text } from '@/components/text';
import { createStyles, radii, spacing, useTheme } from '@/theme';

const ART_WIDTH = 390;
const ART_HEIGHT = 548;
const RAIL_TOP = { x: 302, y: 112 };
const RAIL_SLOPE = -72 / 404;
const RAIL_GAP = 76;
const RUNG_YS = [152, 214, 276, 338, 400];

function getRailX(y: number): number {
  return RAIL_TOP.x + (y - RAIL_TOP.y) * RAIL_SLOPE;
}

interface MilestoneProps {
  title: string;
  detail: string;
  badge: ReactNode;
  left: number;
  top: number;
}

function Milestone({ title, detail, badge, left, top }: MilestoneProps): ReactElement {
  return (
    <Row style={[useStyles().milestone, { left, top }]}>
      {badge}
      <Column>
        <Text variant="label" allowFontScaling={false}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" allowFontScaling={false}>
          {detail}
        </Text>
      </Column>
    </Row>
  );
}

/** The ladder and the milestones beside it, anchored to the bottom left of the parent. */
export function LadderArt({ milestoneCount }: { milestoneCount: number }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const stroke = { stroke: colors.heroRaised, strokeWidth: 12 };
  const milestones: MilestoneProps[] = [
    {
      title: 'Java test done',
      detail: 'New best score',
      left: 24,
      top: 434,
      badge: <ScoreRing value={85} size={40} color="primary" label="Score 85" />,
    },
    {
      title: 'Rank #128',
      detail: 'Up 14 places',
      left: 44,
      top: 366,
      badge: (
        <View style={styles.trophy}>
          <Icon name="trophy" color="onAccent" />
        </View>
      ),
    },
    {
      title: 'Offer received',
      detail: '₹6 LPA',
      left: 64,
      top: 298,
      badge: <IconTile icon="briefcase-outline" tone="success" />,
    },
  ];

  return (
    <View aria-hidden style={styles.art}>
      <Svg width={ART_WIDTH} height={ART_HEIGHT}>
        {[0, RAIL_GAP].map((offset) => (
          <Line
            key={offset}
            x1={RAIL_TOP.x + offset}
            y1={RAIL_TOP.y}
            x2={getRailX(ART_HEIGHT) + offset}
            y2={ART_HEIGHT}
            strokeLinecap="round"
            {...stroke}
          />
        ))}
        {RUNG_YS.map((y) => (
          <Line key={y} x1={getRailX(y)} y1={y} x2={getRailX(y) + RAIL_GAP} y2={y} {...stroke} />
        ))}
        <Rect x={212} y={454} width={128} height={16} rx={8} fill={colors.brandMint} />
      </Svg>
      {milestones.slice(0, milestoneCount).map((milestone) => (
        <Milestone key={milestone.title} {...milestone} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  art: { position: 'absolute', left: 0, bottom: 0, width: ART_WIDTH, height: ART_HEIGHT },
  milestone: {
    position: 'absolute',
    width: 168,
    height: 56,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  trophy: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.medium,
    backgroundColor: colors.accent,
  },
}));
