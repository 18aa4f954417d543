import type { ReactElement } from 'react';
import type { ProfileDto } from '@/api/generated/api.schemas';
import { Card } from '@/components/card';
import { Row } from '@/components/layout';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';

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
