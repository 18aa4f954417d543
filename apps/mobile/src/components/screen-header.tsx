import { useNavigation } from '@react-navigation/native';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';
import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { Text } from './text';

export const HEADER_HEIGHT = 56;

/** The bell at the end of every header. The navigator provides it, because components import no feature. */
export const HeaderBellContext = createContext<ReactNode>(null);

export interface ScreenHeaderProps {
  title?: string;
  /** A line below the title. */
  subtitle?: string;
  /** A line above the title, such as a greeting. */
  overline?: string;
  /** A header without a leading button has the large title of a tab screen. */
  leading?: 'back' | 'close' | 'none';
  /** Replaces going back. */
  onLeadingPress?: () => void;
  headerRight?: ReactNode;
  hidesBell?: boolean;
}

export function ScreenTitles({ title, subtitle, overline, leading }: ScreenHeaderProps): ReactElement {
  const isTabTitle = leading === 'none';
  return (
    <Column style={styles.titles}>
      {overline ? (
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {overline}
        </Text>
      ) : null}
      {title ? (
        <Text variant={isTabTitle ? 'title' : 'heading'} role="heading" numberOfLines={isTabTitle ? 1 : 2}>
          {title}
        </Text>
      ) : null}
      {subtitle ? (
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {subtitle}
        </Text>
      ) : null}
    </Column>
  );
}

export function ScreenHeader({ hidesTitles, ...props }: ScreenHeaderProps & { hidesTitles: boolean }): ReactElement {
  const navigation = useNavigation();
  const bell = useContext(HeaderBellContext);
  const { leading = 'back', onLeadingPress = navigation.goBack, headerRight, hidesBell = false } = props;

  return (
    <Row style={styles.header}>
      {leading === 'back' && <IconButton icon="chevron-back" label="Back" onPress={onLeadingPress} />}
      {leading === 'close' && <IconButton icon="close" label="Close" onPress={onLeadingPress} />}
      <Column flex>{!hidesTitles && <ScreenTitles {...props} />}</Column>
      {headerRight}
      {!hidesBell && bell}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: HEADER_HEIGHT, marginBottom: spacing.xs, paddingHorizontal: spacing.lg },
  titles: { paddingLeft: spacing.xs },
});
