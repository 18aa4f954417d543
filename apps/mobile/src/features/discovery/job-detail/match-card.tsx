import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { JobMatchDto, MissingSkillDto } from '@/api/generated/api.schemas';
import { Callout } from '@/components/callout';
import { Card } from '@/components/card';
import { AdaptiveRow, Column, Row } from '@/components/layout';
import { ScoreRing } from '@/components/score-ring';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { getMatchLabel } from '@/lib/labels';
import { formatTrainingWeek } from '../format-training-week';

function MissingSkills({ skills }: { skills: MissingSkillDto[] }): ReactElement {
  const navigation = useNavigation();
  const untaughtSkills = skills.filter((skill) => !skill.trainingWeek);
  return (
    <Column gap="sm">
      <Text variant="label">Skills to learn</Text>
      {skills.map(
        ({ name, trainingWeek }) =>
          trainingWeek && (
            <Callout
              key={name}
              icon="school-outline"
              title={name}
              message={formatTrainingWeek(trainingWeek)}
              onPress={() => navigation.navigate('PathDetail', { track: trainingWeek.track, week: trainingWeek.week })}
            />
          ),
      )}
      {untaughtSkills.length > 0 && (
        <Row wrap gap="xs">
          {untaughtSkills.map(({ name }) => (
            <Tag key={name} tone="neutral" label={name} />
          ))}
        </Row>
      )}
    </Column>
  );
}

type MatchCardProps = Pick<JobMatchDto, 'score' | 'reason'> & Partial<JobMatchDto>;

export function MatchCard({ score, reason, sharedSkills = [], missingSkills = [] }: MatchCardProps): ReactElement {
  return (
    <Card>
      <AdaptiveRow gap="md">
        <ScoreRing size={68} value={score} label={`${score}% match`} showsPercent />
        <Column flex gap="xxs">
          <Text variant="subheading">{getMatchLabel(score)}</Text>
          <Text color="textSecondary">{reason}</Text>
        </Column>
      </AdaptiveRow>
      {sharedSkills.length > 0 && (
        <Column gap="sm">
          <Text variant="label">Skills you have</Text>
          <Row wrap gap="xs">
            {sharedSkills.map((skill) => (
              <Tag key={skill} tone="success" icon="checkmark" label={skill} />
            ))}
          </Row>
        </Column>
      )}
      {missingSkills.length > 0 && <MissingSkills skills={missingSkills} />}
    </Card>
  );
}
