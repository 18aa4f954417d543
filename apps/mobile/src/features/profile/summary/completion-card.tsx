import type { ReactElement } from 'react';
import type { ProfileDto } from '@/api/generated/api.schemas';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { AdaptiveRow, Column } from '@/components/layout';
import { ScoreRing } from '@/components/score-ring';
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
      <AdaptiveRow gap="md">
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
      </AdaptiveRow>
      <Button variant="primary" size="medium" label="Finish profile" onPress={onEditPress} />
    </Card>
  );
}
