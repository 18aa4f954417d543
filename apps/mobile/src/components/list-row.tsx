import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useIsTextLarge, useTheme, type ColorName } from '@/theme';
import { Card } from './card';
import { Icon } from './icon';
import { Column, Divider, Row } from './layout';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  titleColor?: ColorName;
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`; `null` removes it. */
  trailing?: ReactNode;
  /** A button or tag after the text. It moves below the text when text is large. */
  action?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  onPress,
  action,
  trailing = onPress && !action && <Icon name="chevron-forward" size={18} color="textSecondary" />,
  style,
  ...props
}: ListRowProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  const content = (
    <>
      {leading}
      <Column flex gap="xxs">
        <Text variant="subheading" color={titleColor}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
        {isTextLarge && action ? <Row>{action}</Row> : null}
      </Column>
      {!isTextLarge && action}
      {trailing}
    </>
  );
  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={[styles.row, style]} {...props}>
      {content}
    </Touchable>
  );
}

/** A card that puts a divider between its rows. */
export function ListCard({ children }: PropsWithChildren): ReactElement {
  return (
    <Card style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

interface ListCardItemProps extends PropsWithChildren {
  index: number;
  count: number;
}

/** One row's part of a `ListCard`, for a `PagedList` with `ItemSeparatorComponent={null}`. */
export function ListCardItem({ index, count, children }: ListCardItemProps): ReactElement {
  const backgroundColor = useTheme().colors.surface;
  return (
    <View
      style={[
        styles.item,
        index === 0 && styles.firstItem,
        index === count - 1 && styles.lastItem,
        { backgroundColor },
      ]}
    >
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 56, paddingVertical: spacing.sm },
  card: { gap: 0, paddingVertical: spacing.xs },
  // The overlap hides the seam between rows of fractional height.
  item: { marginBottom: -1, paddingHorizontal: spacing.lg },
  firstItem: { paddingTop: spacing.xs, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastItem: { paddingBottom: spacing.xs, borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
