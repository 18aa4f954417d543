import type { ReactElement } from 'react';
import { useCurrentUser } from '@/api/current-user';
import { Button } from '@/components/button';
import { HeroCard } from '@/components/card';
import { IconText } from '@/components/icon-text';
import { IconTile } from '@/components/icon-tile';
import { ListCard, ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { PLAN_LABELS } from '@/lib/labels';
import { openPlans } from '@/navigation/navigation-ref';
import { spacing } from '@/theme';

const BENEFITS = [
  {
    icon: 'options-outline',
    tone: 'primary',
    title: 'Filter by skill, rank and city',
    subtitle: 'Everyone here wants to be found',
  },
  {
    icon: 'sparkles-outline',
    tone: 'success',
    title: 'Sort by match to your job',
    subtitle: 'With test scores and reasons',
  },
  {
    icon: 'paper-plane-outline',
    tone: 'violet',
    title: 'Invite them to apply',
    subtitle: 'They hear from you right away',
  },
] as const;

export function SearchUpsell(): ReactElement {
  const { plan } = useCurrentUser();
  return (
    <Screen title="Candidates" leading="none">
      <HeroCard style={{ padding: spacing.xl }}>
        <IconText icon="lock-closed" variant="label" color="brandMint">
          Included in Pro
        </IconText>
        <Text variant="display" color="onHero" role="heading">
          Find graduates before they apply
        </Text>
        <Text color="onHeroSecondary">
          Search people who have proved their skills in tests and labs, and invite the best ones.
        </Text>
        <Button
          variant="light"
          label="See plans"
          trailingIcon="arrow-forward"
          style={{ marginTop: spacing.sm }}
          onPress={() => openPlans('candidateSearch')}
        />
      </HeroCard>
      <ListCard>
        {BENEFITS.map(({ icon, tone, title, subtitle }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={subtitle}
            leading={<IconTile icon={icon} tone={tone} />}
            style={{ paddingVertical: spacing.md }}
          />
        ))}
      </ListCard>
      <Text variant="caption" color="textSecondary" align="center">
        You’re on the {PLAN_LABELS[plan]} plan
      </Text>
    </Screen>
  );
}
