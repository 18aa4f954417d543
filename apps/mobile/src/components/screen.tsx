import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useScrollToTop } from '@react-navigation/native';
import { createContext, useContext, useRef, useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, spacing, useIsTextLarge, type SpacingName } from '@/theme';
import { OfflineBanner } from './offline-banner';
import type { QueryState } from './query-view';
import { ScreenHeader, ScreenTitles, type ScreenHeaderProps } from './screen-header';
import { Text } from './text';
import { useRefreshControl } from './use-refresh-control';

// Leaves room below the caret for a field's error or its row of suggestions.
const FOCUSED_FIELD_CLEARANCE = 72;

/** The padding that keeps the end of a screen's scrolling content clear of the home indicator. */
export const ContentBottomPaddingContext = createContext<number>(spacing.lg);

interface ScreenProps extends ScreenHeaderProps {
  /** Replaces the standard header. */
  header?: ReactNode;
  /** The screen's main query: gives pull to refresh and the banner's "last updated" time. */
  query?: QueryState;
  /** Replaces the pull-to-refresh action when the screen has several queries. */
  onRefresh?: () => Promise<unknown>;
  /** False for content that scrolls by itself, such as a `PagedList`. It then gets no padding. */
  scroll?: boolean;
  scrollRef?: RefObject<KeyboardAwareScrollViewRef | null>;
  gap?: SpacingName;
  /** Stays between the header and the content. When text is large, it scrolls with the content. */
  toolbar?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** A caption above the footer's buttons. */
  footerNote?: ReactNode;
  children?: ReactNode;
}

export function Screen({
  header,
  query,
  onRefresh = query?.refetch,
  scroll = true,
  scrollRef,
  gap = 'md',
  toolbar,
  footer,
  footerNote,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const ownScrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  useScrollToTop(scrollRef ?? ownScrollRef);
  const [footerHeight, setFooterHeight] = useState(0);
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const contentBottomPadding = spacing.lg + (footer ? 0 : bottomInset);
  const footerBottomPadding = Math.max(bottomInset, spacing.md);
  const isTextLarge = useIsTextLarge();
  // Large titles do not fit between the header's controls, and would leave little height if they stayed in view.
  const stacksTitles = isTextLarge && Boolean(headerProps.headerRight || (scroll && headerProps.subtitle));
  const scrollsSubheader = isTextLarge && scroll;
  const subheader = (stacksTitles || Boolean(toolbar)) && (
    <View style={[styles.subheader, !scrollsSubheader && styles.pinnedSubheader]}>
      {stacksTitles && <ScreenTitles {...headerProps} />}
      {toolbar}
    </View>
  );

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {header ?? <ScreenHeader hidesTitles={stacksTitles} {...headerProps} />}
      <OfflineBanner query={query} />
      {!scrollsSubheader && subheader}
      {scroll ? (
        <KeyboardAwareScrollView
          ref={scrollRef ?? ownScrollRef}
          bottomOffset={(footer ? footerHeight : 0) + FOCUSED_FIELD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          style={styles.body}
          contentContainerStyle={[styles.content, { gap: spacing[gap], paddingBottom: contentBottomPadding }]}
        >
          {scrollsSubheader && subheader}
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <ContentBottomPaddingContext value={contentBottomPadding}>
          <View style={styles.body}>{children}</View>
        </ContentBottomPaddingContext>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: footerBottomPadding - spacing.md }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: footerBottomPadding }]}
          >
            {footerNote ? (
              <Text variant="caption" color="textSecondary" align="center">
                {footerNote}
              </Text>
            ) : null}
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  subheader: { gap: spacing.md },
  pinnedSubheader: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  body: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
    boxShadow: shadows.bar,
  },
}));
