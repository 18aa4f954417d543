import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import {
  createStyles,
  durations,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  useEasedValue,
  useIsTextLarge,
  useTheme,
} from '@/theme';
import { Text } from './text';
import { Touchable } from './touchable';

// The tab bars of iOS and Android also limit the growth of their labels.
const LABEL_MAX_FONT_SCALE = 1.2;

function TabPill(): ReactElement {
  const progress = useEasedValue(1, durations.transition);
  const revealStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: 0.7 + 0.3 * progress.get() }] }));
  return <Animated.View style={[useStyles().pill, revealStyle]} />;
}

export function PillTabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const paddingHorizontal = useIsTextLarge() ? spacing.md : spacing.xl;

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      {state.routes.map((route, index) => {
        const isActive = index === state.index;
        const { title = route.name, tabBarIcon } = descriptors[route.key].options;

        function handlePress(): void {
          const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isActive && !event.defaultPrevented) navigation.navigate(route.name, route.params);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={isActive}
            haptic="selection"
            onPress={handlePress}
            style={[styles.tab, isActive ? [styles.activeTab, { paddingHorizontal }] : styles.idleTab]}
          >
            {isActive && <TabPill />}
            {tabBarIcon?.({
              focused: isActive,
              color: isActive ? colors.onPrimary : colors.textSecondary,
              size: isActive ? 20 : 24,
            })}
            {isActive && (
              <Text
                variant="label"
                color="onPrimary"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
              >
                {title}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
    boxShadow: shadows.bar,
  },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  idleTab: { flex: 1, minWidth: MIN_TOUCH_SIZE },
  activeTab: { flexShrink: 1, minWidth: 116 },
  pill: { position: 'absolute', inset: 0, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
