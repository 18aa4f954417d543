import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, radii } from '@/theme';
import { Text } from './text';

/** Marks a candidate on the Pro plan. The row or card that holds it takes a `violet` edge. */
export function ProBadge(): ReactElement {
  return (
    <View style={useStyles().badge}>
      <Text variant="caption" color="onPrimary">
        Pro
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: { paddingHorizontal: 6, borderRadius: radii.small, backgroundColor: colors.violet },
}));
