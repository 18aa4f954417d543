import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient } from '@/components/gradient';
import { Column } from '@/components/layout';
import { Logo } from '@/components/logo';
import { Text } from '@/components/text';
import { radii, spacing, useIsTextLarge } from '@/theme';
import { LadderArt } from './ladder-art';

const MILESTONE_SPACING = 68;
const MILESTONE_BOTTOM_MARGIN = 26;

export function WelcomeHero(): ReactElement {
  const insets = useSafeAreaInsets();
  const [freeHeight, setFreeHeight] = useState(0);
  const milestoneCount = Math.max(1, Math.floor((freeHeight - MILESTONE_BOTTOM_MARGIN) / MILESTONE_SPACING));
  // Large text would run across the ladder.
  const showsArt = !useIsTextLarge();

  return (
    <Gradient style={[styles.hero, { paddingTop: insets.top + spacing.lg }]}>
      {showsArt && <LadderArt milestoneCount={milestoneCount} />}
      <Logo size={40} color="onHero" />
      <Column gap="sm" style={styles.headline}>
        <Text variant="display" color="onHero" role="heading">
          Your first job is{'\n'}one step up.
        </Text>
        <Text color="onHeroSecondary" style={showsArt && styles.besideArt}>
          Prove your skills. Get seen by companies hiring freshers.
        </Text>
      </Column>
      <View
        style={showsArt ? styles.artSpace : styles.bottomMargin}
        onLayout={(event) => setFreeHeight(event.nativeEvent.layout.height)}
      />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, overflow: 'hidden', paddingHorizontal: spacing.xxl, paddingBottom: radii.sheet },
  headline: { marginTop: spacing.xxl },
  besideArt: { maxWidth: 200 },
  bottomMargin: { height: spacing.xxl },
  artSpace: { flexGrow: 1, minHeight: MILESTONE_SPACING + MILESTONE_BOTTOM_MARGIN },
});
