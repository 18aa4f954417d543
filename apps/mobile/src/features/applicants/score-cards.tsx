import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ApplicantProfileDto, ApplicantTestDto } from '@/api/generated/api.schemas';
import { Card } from '@/components/card';
import { Row } from '@/components/layout';
import { ScoreBar } from '@/components/progress';
import { Text, type TextProps } from '@/components/text';
import { formatCount } from '@/lib/format-number';
import { TRACK_LABELS, TRAIT_LABELS } from '@/lib/labels';

const TRAITS = Object.keys(TRAIT_LABELS) as (keyof typeof TRAIT_LABELS)[];

function Cell(props: TextProps): ReactElement {
  return <Text color="textSecondary" align="right" maxFontSizeMultiplier={1.15} style={styles.cell} {...props} />;
}

function TestRow({ test: { track, firstScore, bestScore, attemptCount } }: { test: ApplicantTestDto }): ReactElement {
  return (
    <Row
      accessible
      role="listitem"
      aria-label={`${TRACK_LABELS[track]}: first ${firstScore}, best ${bestScore}, ${formatCount(attemptCount, 'attempt')}`}
    >
      <Text flex>{TRACK_LABELS[track]}</Text>
      <Cell>{firstScore}</Cell>
      <Cell variant="subheading" color="text">
        {bestScore}
      </Cell>
      <Cell style={styles.wideCell}>{attemptCount}</Cell>
    </Row>
  );
}

export function TestsCard({ tests }: Pick<ApplicantProfileDto, 'tests'>): ReactElement {
  return (
    <Card gap="sm">
      <Row>
        <Text variant="subheading" role="heading" flex>
          Mock tests
        </Text>
        {tests.length > 0 && (
          <Row aria-hidden>
            <Cell variant="caption">First</Cell>
            <Cell variant="caption">Best</Cell>
            <Cell variant="caption" style={styles.wideCell}>
              Attempts
            </Cell>
          </Row>
        )}
      </Row>
      {tests.map((test) => (
        <TestRow key={test.track} test={test} />
      ))}
      {tests.length === 0 && <Text color="textSecondary">No test taken yet.</Text>}
    </Card>
  );
}

export function TraitsCard({ traits }: Pick<ApplicantProfileDto, 'traits'>): ReactElement {
  return (
    <Card gap="sm">
      <Row wrap justify="space-between">
        <Text variant="subheading" role="heading">
          Work style
        </Text>
        {traits && (
          <Text variant="caption" color="textSecondary">
            Self-reported
          </Text>
        )}
      </Row>
      {traits ? (
        [...TRAITS]
          .sort((first, second) => traits[second] - traits[first])
          .map((trait) => <ScoreBar key={trait} label={TRAIT_LABELS[trait]} value={traits[trait]} />)
      ) : (
        <Text color="textSecondary">Assessment not taken yet.</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ cell: { width: 44, flexShrink: 0 }, wideCell: { width: 64, flexShrink: 0 } });
