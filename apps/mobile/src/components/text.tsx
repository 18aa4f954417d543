import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { MAX_FONT_SCALE, MAX_FONT_SCALES, typography, useTheme, type ColorName, type TextVariant } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Takes the remaining width of a row, and wraps inside it. */
  flex?: boolean;
}

export function Text({ variant = 'body', color = 'text', align, flex, style, ...props }: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        flex ? { flex: 1 } : { flexShrink: 1 },
        style,
      ]}
      {...props}
    />
  );
}
