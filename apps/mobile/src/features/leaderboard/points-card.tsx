import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { NextStepDto, PointSource, RankSummaryDto } from '@/api/generated/api.schemas';
import { Callout } from '@/components/callout';
import { Card } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { formatNumber } from '@/lib/format-number';
import { TRACK_LABELS } from '@/lib/labels';
import { useIsTextLarge } from '@/theme';

const SOURCE_LABELS: Record<PointSource, string> = {
  tests: 'Tests',
  assessment: 'Assessment',
  labs: 'Labs',
  paths: 'Paths',
};

function NextStep({ source, track, points }: NextStepDto): ReactElement {
  const navigation = useNavigation();
  const props = { tone: 'accent', icon: 'star' } as const;
  if (!track) {
    return (
      <Callout
        {...props}
        title={`Finish the assessment for +${points}`}
        onPress={() => navigation.navigate('Assessment')}
      />
    );
  }
  if (source === 'labs') {
    return (
      <Callout
        {...props}
        title={`Finish a ${TRACK_LABELS[track]} lab for +${points}`}
        onPress={() => navigation.navigate('PathDetail', { track })}
      />
    );
  }
  return (
    <Callout
      {...props}
      title={`Take the ${TRACK_LABELS[track]} test for up to +${points}`}
      onPress={() => navigation.navigate('TestIntro', { track })}
    />
  );
}

export function PointsCard({ breakdown, nextStep }: Pick<RankSummaryDto, 'breakdown' | 'nextStep'>): ReactElement {
  const isTextLarge = useIsTextLarge();
  return (
    <Card>
      <Row wrap>
        {breakdown.map(({ source, points }) => (
          <Column
            key={source}
            accessible
            role="img"
            aria-label={`${SOURCE_LABELS[source]}: ${points} points`}
            align="center"
            style={{ flexGrow: 1, flexBasis: isTextLarge ? '45%' : '22%' }}
          >
            <Text variant="heading" color={points > 0 ? 'text' : 'textSecondary'}>
              {formatNumber(points)}
            </Text>
            <Text variant="caption" color="textSecondary">
              {SOURCE_LABELS[source]}
            </Text>
          </Column>
        ))}
      </Row>
      {nextStep && <NextStep {...nextStep} />}
    </Card>
  );
}
