import type { ReactElement } from 'react';
import type { ProfileDto } from '@/api/generated/api.schemas';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { ScoreRing } from '@/components/score-ring';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { describeMissingFields } from '../missing-fields';

export function CompletionCard({
  profile: { completionPercent, missingFields },
  onEditPress,
}: {
  profile: ProfileDto;
  onEditPress: () => void;
}): ReactElement {
  return (
    <Card>
      <Row gap="md">
        <ScoreRing
          value={completionPercent}
          label={`Profile ${completionPercent}% complete`}
          color="primary"
          showsPercent
        />
        <Column flex gap="xxs">
          <Text variant="subheading">Finish your profile to apply</Text>
          <Text variant="caption" color="textSecondary">
            Add your {describeMissingFields(missingFields)}.
          </Text>
        </Column>
      </Row>
      <Button variant="primary" size="medium" label="Finish profile" onPress={onEditPress} />
    </Card>
  );
}

export function AboutCard({ profile: { bio, skills } }: { profile: ProfileDto }): ReactElement | null {
  if (!bio && skills.length === 0) return null;
  return (
    <Card>
      <Text variant="subheading" role="heading">
        {bio ? 'About' : 'Skills'}
      </Text>
      {bio ? <Text>{bio}</Text> : null}
      {skills.length > 0 && (
        <Row wrap>
          {skills.map((skill) => (
            <Tag key={skill} label={skill} />
          ))}
        </Row>
      )}
    </Card>
  );
}
