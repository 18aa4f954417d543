import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { MAX_FONT_SCALE, typography, type ColorName } from '@/theme';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text, type TextProps } from './text';

interface IconTextProps extends TextProps {
  icon: IconName;
  iconColor?: ColorName;
  centered?: boolean;
}

/** A small icon before a line of text, such as a match reason or a footnote. */
export function IconText({
  icon,
  variant = 'caption',
  color = 'textSecondary',
  iconColor = color,
  centered = false,
  ...props
}: IconTextProps): ReactElement {
  const { fontSize, lineHeight } = typography[variant];
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <Row
      gap={variant === 'body' ? 'sm' : 'xs'}
      align="flex-start"
      justify={centered ? 'center' : undefined}
      style={{ flexShrink: 1 }}
    >
      <View style={{ minHeight: lineHeight * fontScale, justifyContent: 'center' }}>
        <Icon name={icon} size={fontSize + 3} color={iconColor} />
      </View>
      <Text variant={variant} color={color} {...props} />
    </Row>
  );
}
