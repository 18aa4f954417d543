import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ApplicantProfileDto, ApplicantTestDto } from '@/api/generated/api.schemas';
import { Card } from '@/components/card';
import { Row } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { ScoreBar } from '@/components/progress';
import { Text, type TextProps } from '@/components/text';
import { formatCount } from '@/lib/format-number';
import { TRACK_LABELS, TRAIT_LABELS } from '@/lib/labels';
import { useIsTextLarge } from '@/theme';

const TRAITS = Object.keys(TRAIT_LABELS) as (keyof typeof TRAIT_LABELS)[];

function Cell(props: TextProps): ReactElement {
  return <Text color="textSecondary" align="right" maxFontSizeMultiplier={1.15} style={styles.cell} {...props} />;
}

function TestRow({ test }: { test: ApplicantTestDto }): ReactElement {
  const trackLabel = TRACK_LABELS[test.track];
  const scores = `First ${test.firstScore}, best ${test.bestScore}, ${formatCount(test.attemptCount, 'attempt')}`;
  if (useIsTextLarge()) return <ListRow title={trackLabel} subtitle={scores} />;
  return (
    <Row accessible role="listitem" aria-label={`${trackLabel}. ${scores}`}>
      <Text flex>{trackLabel}</Text>
      <Cell>{test.firstScore}</Cell>
      <Cell variant="subheading" color="text">
        {test.bestScore}
      </Cell>
      <Cell style={styles.wideCell}>{test.attemptCount}</Cell>
    </Row>
  );
}

interface ScoreCardProps extends PropsWithChildren {
  title: string;
  /** A caption or column titles, beside the title. */
  trailing: ReactNode;
}

function ScoreCard({ title, trailing, children }: ScoreCardProps): ReactElement {
  return (
    <Card gap="sm">
      <Row wrap justify="space-between">
        <Text variant="subheading" role="heading">
          {title}
        </Text>
        {typeof trailing === 'string' ? (
          <Text variant="caption" color="textSecondary">
            {trailing}
          </Text>
        ) : (
          trailing
        )}
      </Row>
      {children}
    </Card>
  );
}

export function TestsCard({ tests }: Pick<ApplicantProfileDto, 'tests'>): ReactElement {
  const columnTitles = !useIsTextLarge() && (
    <Row aria-hidden>
      <Cell variant="caption">First</Cell>
      <Cell variant="caption">Best</Cell>
      <Cell variant="caption" style={styles.wideCell}>
        Attempts
      </Cell>
    </Row>
  );
  return (
    <ScoreCard title="Mock tests" trailing={tests.length > 0 ? columnTitles : 'None taken yet'}>
      {tests.map((test) => (
        <TestRow key={test.track} test={test} />
      ))}
    </ScoreCard>
  );
}

export function TraitsCard({ traits }: Pick<ApplicantProfileDto, 'traits'>): ReactElement {
  return (
    <ScoreCard title="Work style" trailing={traits ? 'Self-reported' : 'Not assessed yet'}>
      {traits &&
        [...TRAITS]
          .sort((first, second) => traits[second] - traits[first])
          .map((trait) => <ScoreBar key={trait} label={TRAIT_LABELS[trait]} value={traits[trait]} />)}
    </ScoreCard>
  );
}

const styles = StyleSheet.create({ cell: { width: 44, flexShrink: 0 }, wideCell: { width: 64, flexShrink: 0 } });
