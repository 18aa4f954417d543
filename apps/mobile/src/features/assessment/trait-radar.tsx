import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Polygon, Text as SvgText } from 'react-native-svg';
import type { Trait, TraitResultDto } from '@/api/generated/api.schemas';
import { TRAIT_LABELS } from '@/lib/labels';
import { typography, useTheme } from '@/theme';

const WIDTH = 336;
const HEIGHT = 240;
const RADIUS = 104;
const CENTER = { x: 164, y: 126 };
const GRID_SCORES = [25, 50, 75, 100];

interface Axis {
  trait: Trait;
  /** The position of the label, from the end of the axis. */
  dx: number;
  dy: number;
  textAnchor: 'start' | 'middle' | 'end';
}

/** Clockwise from the top. */
const AXES: Axis[] = [
  { trait: 'ownership', dx: 0, dy: -10, textAnchor: 'middle' },
  { trait: 'teamwork', dx: 9, dy: 2, textAnchor: 'start' },
  { trait: 'adaptability', dx: 10, dy: 22, textAnchor: 'middle' },
  { trait: 'communication', dx: -10, dy: 22, textAnchor: 'middle' },
  { trait: 'problemSolving', dx: -9, dy: -4, textAnchor: 'end' },
];

function getPoint(axisIndex: number, score: number): { x: number; y: number } {
  const angle = (2 * Math.PI * axisIndex) / AXES.length;
  const distance = (RADIUS * score) / 100;
  return { x: CENTER.x + distance * Math.sin(angle), y: CENTER.y - distance * Math.cos(angle) };
}

function formatPolygon(scores: number[]): string {
  return scores
    .map((score, index) => getPoint(index, score))
    .map(({ x, y }) => `${x},${y}`)
    .join(' ');
}

export function TraitRadar({ traits }: { traits: TraitResultDto[] }): ReactElement {
  const { colors } = useTheme();
  const { fontFamily, fontSize, lineHeight } = typography.caption;
  const scores = AXES.map((axis) => traits.find(({ trait }) => trait === axis.trait)?.score ?? 0);
  const description = traits.map(({ trait, score }) => `${TRAIT_LABELS[trait]} ${score}`).join(', ');
  const gridProps = { stroke: colors.primaryMuted, strokeOpacity: 0.5, fill: 'none' };

  return (
    <View
      accessible
      role="img"
      aria-label={`Trait scores out of 100: ${description}`}
      style={{ aspectRatio: WIDTH / HEIGHT }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {GRID_SCORES.map((score) => (
          <Polygon key={score} points={formatPolygon(AXES.map(() => score))} {...gridProps} />
        ))}
        {AXES.map(({ trait, dx, dy, textAnchor }, index) => {
          const { x, y } = getPoint(index, 100);
          return [
            <Line key={trait} x1={CENTER.x} y1={CENTER.y} x2={x} y2={y} {...gridProps} />,
            TRAIT_LABELS[trait].split(' ').map((word, lineIndex) => (
              <SvgText
                key={word}
                x={x + dx}
                y={y + dy + lineIndex * lineHeight}
                textAnchor={textAnchor}
                fontFamily={fontFamily}
                fontSize={fontSize}
                fill={colors.textSecondary}
              >
                {word}
              </SvgText>
            )),
          ];
        })}
        <Polygon
          points={formatPolygon(scores)}
          fill={colors.primary}
          fillOpacity={0.2}
          stroke={colors.primary}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        {scores.map((score, index) => {
          const { x, y } = getPoint(index, score);
          return (
            <Circle key={index} cx={x} cy={y} r={5} fill={colors.primary} stroke={colors.surface} strokeWidth={2} />
          );
        })}
      </Svg>
    </View>
  );
}
