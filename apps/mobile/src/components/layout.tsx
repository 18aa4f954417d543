import { Children, type ReactElement } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';
import { spacing, useIsTextLarge, useTheme, type ColorName, type SpacingName } from '@/theme';

interface LayoutProps extends ViewProps {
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

/** A `Row` that stacks its children when text is large. */
export function AdaptiveRow({ gap = 'sm', align, justify, children, ...props }: LayoutProps): ReactElement {
  if (!useIsTextLarge())
    return (
      <Row gap={gap} align={align} justify={justify} {...props}>
        {children}
      </Row>
    );
  // A row per child keeps `flex` horizontal: in a column of automatic height it would collapse the child.
  return (
    <Column gap={gap} {...props}>
      {Children.map(children, (child) => child && <Row>{child}</Row>)}
    </Column>
  );
}

export function Divider({ color = 'divider' }: { color?: ColorName }): ReactElement {
  return <View style={{ height: 1, backgroundColor: useTheme().colors[color] }} />;
}
