import { Image } from 'expo-image';
import { createContext, useContext, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getInitials } from '@/lib/get-initials';
import { radii, TONES, useTheme, type Tone } from '@/theme';
import { Gradient } from './gradient';
import { Text } from './text';

const AVATAR_TONES: Tone[] = ['primary', 'violet', 'success'];

/** The origin that relative image URLs resolve against. */
export const ImageOriginContext = createContext('');

interface AvatarProps {
  name: string;
  size?: number;
}

function getAvatarTone(name: string): Tone {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length];
}

function getInitialsStyle(size: number): { fontSize: number; lineHeight: number } {
  return { fontSize: Math.round(size * 0.34), lineHeight: Math.round(size * 0.6) };
}

export function Avatar({ name, size = 40 }: AvatarProps): ReactElement {
  const { foreground, background } = TONES[getAvatarTone(name)];
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { width: size, height: size, borderRadius: radii.pill, backgroundColor: useTheme().colors[background] },
      ]}
    >
      <Text variant="label" color={foreground} allowFontScaling={false} style={getInitialsStyle(size)}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

export function CompanyAvatar({ name, logoUrl, size = 44 }: AvatarProps & { logoUrl?: string | null }): ReactElement {
  const { colors } = useTheme();
  const origin = useContext(ImageOriginContext);
  const [failedUrl, setFailedUrl] = useState<string>();
  const frame = { width: size, height: size, borderRadius: Math.round(size * 0.32) };

  if (logoUrl && logoUrl !== failedUrl) {
    const uri = logoUrl.startsWith('/') ? origin + logoUrl : logoUrl;
    return (
      <Image
        source={{ uri }}
        recyclingKey={uri}
        contentFit="contain"
        alt={`${name} logo`}
        onError={() => setFailedUrl(logoUrl)}
        style={[frame, { backgroundColor: colors.onHero }]}
      />
    );
  }
  return (
    <Gradient aria-hidden style={[styles.frame, frame]}>
      <Text variant="label" color="onHero" allowFontScaling={false} style={getInitialsStyle(size)}>
        {[...getInitials(name)][0]}
      </Text>
    </Gradient>
  );
}

const styles = StyleSheet.create({ frame: { alignItems: 'center', justifyContent: 'center' } });
