import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { RankHistoryEntryDto, RankTrack, StandingDto } from '@/api/generated/api.schemas';
import { Button } from '@/components/button';
import { HeroCard } from '@/components/card';
import { IconText } from '@/components/icon-text';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { formatCount, formatNumber } from '@/lib/format-number';
import { TRACK_LABELS } from '@/lib/labels';
import { openTab } from '@/navigation/navigation-ref';
import { RankChart } from './rank-chart';

export function OwnRankCard({
  standing,
  history,
}: {
  standing: StandingDto;
  history: RankHistoryEntryDto[];
}): ReactElement {
  const rankGain = history[0].rank - standing.rank;
  const places = formatCount(Math.abs(rankGain), 'place');
  return (
    <HeroCard gap="xs">
      <Row wrap justify="space-between">
        <Row gap="md">
          <Text variant="display" color="accent">
            #{formatNumber(standing.rank)}
          </Text>
          <Column>
            <Text variant="label" color="onHero">
              Your rank
            </Text>
            <Text variant="caption" color="onHeroSecondary">
              {formatCount(standing.points, 'point')}
            </Text>
          </Column>
        </Row>
        {rankGain !== 0 && (
          <IconText
            icon={rankGain > 0 ? 'arrow-up' : 'arrow-down'}
            variant="label"
            color={rankGain > 0 ? 'accent' : 'onHeroSecondary'}
            aria-label={`${rankGain > 0 ? 'Up' : 'Down'} ${places}`}
          >
            {places}
          </IconText>
        )}
      </Row>
      <RankChart history={history} />
    </HeroCard>
  );
}

export function UnrankedCard({ track }: { track: RankTrack }): ReactElement {
  const navigation = useNavigation();
  return (
    <HeroCard>
      <Column gap="xxs">
        <Text variant="heading" color="onHero" role="heading">
          Take a test to get ranked
        </Text>
        <Text color="onHeroSecondary">Your best score becomes rank points, and recruiters see your rank.</Text>
      </Column>
      {track === 'overall' ? (
        <Button variant="light" size="medium" label="Choose a test" onPress={() => openTab('Learn')} />
      ) : (
        <Button
          variant="light"
          size="medium"
          label={`Take the ${TRACK_LABELS[track]} test`}
          onPress={() => navigation.navigate('TestIntro', { track })}
        />
      )}
    </HeroCard>
  );
}
