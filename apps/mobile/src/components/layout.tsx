import type { ReactElement } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';
import { spacing, useTheme, type ColorName, type SpacingName } from '@/theme';

export interface LayoutProps extends ViewProps {
  gap?: SpacingName;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  flex?: boolean;
}

export function Column({ gap, align, justify, flex, style, ...props }: LayoutProps): ReactElement {
  return (
    <View
      style={[{ gap: gap && spacing[gap], alignItems: align, justifyContent: justify }, flex && { flex: 1 }, style]}
      {...props}
    />
  );
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...props
}: LayoutProps & { wrap?: boolean }): ReactElement {
  return (
    <Column
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...props}
    />
  );
}

export function Divider({ color = 'divider' }: { color?: ColorName }): ReactElement {
  return <View style={{ height: 1, backgroundColor: useTheme().colors[color] }} />;
}
