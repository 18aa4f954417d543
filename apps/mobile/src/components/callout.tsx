import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, radii, spacing, TONES, useTheme, type Tone } from '@/theme';
import { Icon, type IconName } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface CalloutProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A tinted panel for a notice or a next step. With `onPress` it shows a chevron. */
export function Callout({ icon, title, message, tone = 'primary', trailing, onPress }: CalloutProps): ReactElement {
  const { foreground, background } = TONES[tone];
  const style = [styles.callout, { backgroundColor: useTheme().colors[background] }];
  const content = (
    <>
      <Icon name={icon} size={message ? 20 : 18} color={foreground} />
      <Column flex gap="xxs">
        <Text variant={message ? 'subheading' : 'label'} color={message ? 'text' : foreground}>
          {title}
        </Text>
        {message ? (
          <Text variant="caption" color={foreground}>
            {message}
          </Text>
        ) : null}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color={foreground} />)}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.medium,
  },
});
