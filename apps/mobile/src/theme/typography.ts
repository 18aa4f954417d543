import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { Platform, type TextStyle } from 'react-native';

export const FONT_SOURCES = {
  Manrope_500Medium,
  Manrope_600SemiBold,
  Manrope_700Bold,
  SpaceGrotesk_700Bold,
  ...Ionicons.font,
};

export const MAX_FONT_SCALE = 2;

export const typography = {
  display: { fontFamily: 'SpaceGrotesk_700Bold', fontSize: 32, lineHeight: 38, letterSpacing: -0.4 },
  title: { fontFamily: 'SpaceGrotesk_700Bold', fontSize: 24, lineHeight: 30, letterSpacing: -0.2 },
  heading: { fontFamily: 'SpaceGrotesk_700Bold', fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  subheading: { fontFamily: 'Manrope_700Bold', fontSize: 15, lineHeight: 20 },
  body: { fontFamily: 'Manrope_500Medium', fontSize: 14, lineHeight: 21 },
  label: { fontFamily: 'Manrope_700Bold', fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: 'Manrope_600SemiBold', fontSize: 12, lineHeight: 16 },
  code: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }), fontSize: 13, lineHeight: 20 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Large styles grow less, as in both systems' own type scales, so that a long word still fits on a line. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.3, title: 1.5, heading: 1.75 };
