import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { LIGHT_PALETTE } from '@/theme';

const TALL_PHONE_MIN_HEIGHT = 800;
const TALL_PHONE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const SHORT_PHONE_INSETS = { top: 24, bottom: 0, left: 0, right: 0 };

/** Gives the browser preview a phone's width and safe-area insets. */
export function PhoneFrame({ children }: PropsWithChildren): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <SafeAreaInsetsContext value={height >= TALL_PHONE_MIN_HEIGHT ? TALL_PHONE_INSETS : SHORT_PHONE_INSETS}>
      <View style={styles.page}>
        <View style={styles.phone}>{children}</View>
      </View>
    </SafeAreaInsetsContext>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', backgroundColor: LIGHT_PALETTE.surfaceMuted },
  phone: { flex: 1, width: '100%', maxWidth: 430, overflow: 'hidden' },
});
