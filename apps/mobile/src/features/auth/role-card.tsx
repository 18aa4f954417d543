import type { ReactElement } from 'react';
import type { Role } from '@/api/generated/api.schemas';
import { Card } from '@/components/card';
import type { IconName } from '@/components/icon';
import { IconText } from '@/components/icon-text';
import { IconTile } from '@/components/icon-tile';
import { Column, Row } from '@/components/layout';
import { RadioMark } from '@/components/selection';
import { Text } from '@/components/text';
import { useIsTextLarge } from '@/theme';

interface RoleDescription {
  icon: IconName;
  title: string;
  audience: string;
  benefits: { icon: IconName; text: string }[];
}

const ROLE_DESCRIPTIONS: Record<Role, RoleDescription> = {
  candidate: {
    icon: 'school-outline',
    title: 'I’m looking for a job',
    audience: 'Final-year or fresh graduate',
    benefits: [
      { icon: 'sparkles-outline', text: 'Jobs matched to your skills' },
      { icon: 'ribbon-outline', text: 'Tests and training that get you noticed' },
    ],
  },
  recruiter: {
    icon: 'business-outline',
    title: 'I’m hiring',
    audience: 'Employer or HR recruiter',
    benefits: [
      { icon: 'people-outline', text: 'Applicants sorted by match' },
      { icon: 'stats-chart-outline', text: 'Test scores beside every résumé' },
    ],
  },
};

interface RoleCardProps {
  role: Role;
  selected: boolean;
  onPress: () => void;
}

export function RoleCard({ role, selected, onPress }: RoleCardProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  const { icon, title, audience, benefits } = ROLE_DESCRIPTIONS[role];
  return (
    <Card role="radio" aria-checked={selected} selected={selected} haptic="selection" gap="lg" onPress={onPress}>
      <Row gap="md">
        {!isTextLarge && <IconTile icon={icon} tone={selected ? 'hero' : 'success'} size={56} />}
        <Column flex gap="xxs">
          <Text variant="heading">{title}</Text>
          <Text color="textSecondary">{audience}</Text>
        </Column>
        <RadioMark checked={selected} />
      </Row>
      <Column gap="sm">
        {benefits.map((benefit) => (
          <IconText
            key={benefit.text}
            icon={benefit.icon}
            variant="body"
            color="text"
            iconColor={selected ? 'primary' : 'textSecondary'}
          >
            {benefit.text}
          </IconText>
        ))}
      </Column>
    </Card>
  );
}
