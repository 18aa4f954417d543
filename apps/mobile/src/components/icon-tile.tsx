import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import type { Track } from '@/lib/labels';
import { radii, TONES, useTheme, type Tone } from '@/theme';
import { Gradient } from './gradient';
import { Icon, type IconName } from './icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone | 'hero';
  size?: number;
  round?: boolean;
}

export function IconTile({ icon, tone = 'primary', size = 40, round = false }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const iconSize = Math.round(size / 2);
  const frame: ViewStyle = {
    width: size,
    height: size,
    borderRadius: round ? radii.pill : radii.medium,
    alignItems: 'center',
    justifyContent: 'center',
  };
  if (tone === 'hero') {
    return (
      <Gradient style={frame}>
        <Icon name={icon} size={iconSize} color="onHero" />
      </Gradient>
    );
  }
  return (
    <View style={[frame, { backgroundColor: colors[TONES[tone].background] }]}>
      <Icon name={icon} size={iconSize} color={TONES[tone].foreground} />
    </View>
  );
}

const TRACK_TILES: Record<Track, IconTileProps> = {
  java: { icon: 'cafe-outline', tone: 'primary' },
  python: { icon: 'logo-python', tone: 'success' },
  react: { icon: 'logo-react', tone: 'violet' },
  devops: { icon: 'infinite-outline', tone: 'success' },
  datascience: { icon: 'analytics-outline', tone: 'primary' },
};

export function TrackTile({ track, size }: { track: Track; size?: number }): ReactElement {
  return <IconTile {...TRACK_TILES[track]} size={size} />;
}
