import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient } from '@/components/gradient';
import { Column } from '@/components/layout';
import { Logo } from '@/components/logo';
import { Text } from '@/components/text';
import { radii, spacing } from '@/theme';
import { LadderArt } from './ladder-art';

const MILESTONE_SPACING = 68;
const MILESTONE_BOTTOM_MARGIN = 26;
const HERO_MAX_FONT_SCALE = 1.3;

export function WelcomeHero(): ReactElement {
  const insets = useSafeAreaInsets();
  const [freeHeight, setFreeHeight] = useState(0);

  return (
    <Gradient style={[styles.hero, { paddingTop: insets.top + spacing.lg }]}>
      <LadderArt milestoneCount={Math.max(1, Math.floor((freeHeight - MILESTONE_BOTTOM_MARGIN) / MILESTONE_SPACING))} />
      <Logo size={40} color="onHero" />
      <Column gap="sm" style={styles.headline}>
        <Text variant="display" color="onHero" role="heading" maxFontSizeMultiplier={HERO_MAX_FONT_SCALE}>
          Your first job is{'\n'}one step up.
        </Text>
        <Text color="onHeroSecondary" maxFontSizeMultiplier={HERO_MAX_FONT_SCALE}>
          Prove your skills. Get seen by{'\n'}companies hiring freshers.
        </Text>
      </Column>
      <View style={styles.freeSpace} onLayout={(event) => setFreeHeight(event.nativeEvent.layout.height)} />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, overflow: 'hidden', paddingHorizontal: spacing.xxl, paddingBottom: radii.sheet },
  headline: { marginTop: spacing.xxl },
  freeSpace: { flexGrow: 1, minHeight: MILESTONE_SPACING + MILESTONE_BOTTOM_MARGIN },
});
