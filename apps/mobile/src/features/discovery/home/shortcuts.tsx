import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/card';
import { Icon, type IconName } from '@/components/icon';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { openTab } from '@/navigation/navigation-ref';
import { spacing, useIsTextLarge, type ColorName } from '@/theme';

interface ShortcutProps {
  icon: IconName;
  color: ColorName;
  label: string;
  onPress: () => void;
}

function Shortcut({ icon, color, label, onPress }: ShortcutProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  return (
    <Card gap="xs" aria-label={label} onPress={onPress} style={[styles.shortcut, isTextLarge && styles.halfWidth]}>
      <Icon name={icon} size={24} color={color} />
      <Text variant="label" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Card>
  );
}

export function Shortcuts(): ReactElement {
  const navigation = useNavigation();
  return (
    <Row wrap align="stretch">
      <Shortcut icon="timer-outline" color="primary" label="Tests" onPress={() => openTab('Learn')} />
      <Shortcut
        icon="map-outline"
        color="violet"
        label="Training"
        onPress={() => navigation.navigate('TrainingCatalog')}
      />
      <Shortcut
        icon="gift-outline"
        color="success"
        label="Referrals"
        onPress={() => navigation.navigate('Referrals')}
      />
      <Shortcut icon="bookmark-outline" color="text" label="Saved" onPress={() => navigation.navigate('SavedJobs')} />
    </Row>
  );
}

const styles = StyleSheet.create({
  shortcut: { flexGrow: 1, flexBasis: '20%', alignItems: 'center', paddingHorizontal: spacing.xs, paddingVertical: 11 },
  halfWidth: { flexBasis: '40%' },
});
