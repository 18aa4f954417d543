import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CountdownCircleTimer, type ColorHex } from 'react-native-countdown-circle-timer';
import type { TestAttemptDto } from '@/api/generated/api.schemas';
import { Text } from '@/components/text';
import { formatCount } from '@/lib/format-number';
import { useIsTextLarge, useTheme } from '@/theme';
import { useCountdown } from './server-clock';

const WARNING_SECONDS = 120;

export function TestTimer({ startedAt, deadline }: Pick<TestAttemptDto, 'startedAt' | 'deadline'>): ReactElement {
  const { colors } = useTheme();
  const { remainingSeconds } = useCountdown(deadline);
  const isEnding = remainingSeconds <= WARNING_SECONDS;
  const minutes = Math.floor(remainingSeconds / 60);
  const seconds = remainingSeconds % 60;
  const isTextLarge = useIsTextLarge();
  const time = (
    <Text variant="label" color={isEnding ? 'danger' : 'text'} style={{ fontVariant: ['tabular-nums'] }}>
      {minutes}:{String(seconds).padStart(2, '0')}
    </Text>
  );
  return (
    <View
      accessible
      role="timer"
      aria-label={`${minutes > 0 ? formatCount(minutes, 'minute') : formatCount(seconds, 'second')} left`}
    >
      {isTextLarge ? (
        time
      ) : (
        // The ring's own animation stops while the phone is locked, so it stays paused and restarts at each second.
        <CountdownCircleTimer
          key={remainingSeconds}
          duration={differenceInSeconds(deadline, startedAt)}
          initialRemainingTime={remainingSeconds}
          size={56}
          strokeWidth={4}
          rotation="counterclockwise"
          colors={colors[isEnding ? 'danger' : 'primary'] as ColorHex}
          trailColor={colors.surfaceMuted as ColorHex}
        >
          {() => time}
        </CountdownCircleTimer>
      )}
    </View>
  );
}
