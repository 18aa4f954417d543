import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { LIGHT_PALETTE, type ColorName } from '@/theme';
import { Row } from './layout';
import { Text } from './text';

/** The mark with the name. The mark keeps its colours in both themes. */
export function Logo({ size = 32, color = 'text' }: { size?: 32 | 40; color?: ColorName }): ReactElement {
  const { primary, onHero, brandMint } = LIGHT_PALETTE;
  return (
    <Row gap={size === 40 ? 'md' : 'sm'}>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={18} fill={primary} />
        <Rect x={20} y={11} width={6} height={42} rx={3} fill={onHero} />
        <Rect x={38} y={11} width={6} height={42} rx={3} fill={onHero} />
        <Path d="M26 17h12v4H26zM26 27h12v4H26z" fill={onHero} opacity={0.45} />
        <Rect x={13} y={37} width={38} height={8} rx={4} fill={brandMint} />
      </Svg>
      <Text variant={size === 40 ? 'title' : 'heading'} color={color} allowFontScaling={false}>
        Firstrung
      </Text>
    </Row>
  );
}
