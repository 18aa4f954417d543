import { useNavigation } from '@react-navigation/native';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';
import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { MaxFontScaleContext, Text } from './text';

export const HEADER_HEIGHT = 56;
const HEADER_MAX_FONT_SCALE = 1.4;
const CONTROL_MAX_FONT_SCALE = 1.2;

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

export function ScreenHeader({
  title,
  subtitle,
  overline,
  leading = 'back',
  onLeadingPress,
  headerRight,
  hidesBell = false,
}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  const bell = useContext(HeaderBellContext);
  const lineProps = { numberOfLines: 1, maxFontSizeMultiplier: HEADER_MAX_FONT_SCALE };
  const handleLeadingPress = onLeadingPress ?? navigation.goBack;

  return (
    <Row style={styles.header}>
      {leading === 'back' && <IconButton icon="chevron-back" label="Back" onPress={handleLeadingPress} />}
      {leading === 'close' && <IconButton icon="close" label="Close" onPress={handleLeadingPress} />}
      <Column flex style={styles.titles}>
        {overline ? (
          <Text variant="caption" color="textSecondary" {...lineProps}>
            {overline}
          </Text>
        ) : null}
        {title ? (
          <Text variant={leading === 'none' ? 'title' : 'heading'} role="heading" {...lineProps}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" color="textSecondary" {...lineProps}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <MaxFontScaleContext value={CONTROL_MAX_FONT_SCALE}>{headerRight}</MaxFontScaleContext>
      {!hidesBell && bell}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: HEADER_HEIGHT, marginBottom: spacing.xs, paddingHorizontal: spacing.lg },
  titles: { paddingLeft: spacing.xs },
});
