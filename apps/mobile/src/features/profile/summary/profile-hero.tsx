import type { ReactElement } from 'react';
import { useCurrentUser } from '@/api/current-user';
import type { ProfileDto } from '@/api/generated/api.schemas';
import { Avatar } from '@/components/avatar';
import { HeroCard } from '@/components/card';
import { IconText } from '@/components/icon-text';
import { Column, Divider, Row } from '@/components/layout';
import { ProBadge } from '@/components/pro-badge';
import { Text } from '@/components/text';
import { useRankSummary } from '@/features/leaderboard/queries';
import { formatNumber } from '@/lib/format-number';
import { joinDetails } from '@/lib/labels';
import type { ColorName } from '@/theme';

const NO_VALUE = '–';

function Statistic({ label, value, color }: { label: string; value?: string; color: ColorName }): ReactElement {
  return (
    <Column flex accessible aria-label={`${label}: ${value ?? 'none yet'}`}>
      <Text variant="heading" color={value ? color : 'onHeroSecondary'}>
        {value ?? NO_VALUE}
      </Text>
      <Text variant="caption" color="onHeroSecondary">
        {label}
      </Text>
    </Column>
  );
}

export function ProfileHero({ profile }: { profile: ProfileDto }): ReactElement {
  const { name, degree, college, gradYear, city, completionPercent } = profile;
  const { plan } = useCurrentUser();
  const standing = useRankSummary().data?.standing ?? undefined;
  const details = joinDetails(gradYear !== null && `Class of ${gradYear}`, city);

  return (
    <HeroCard>
      <Row gap="md">
        <Avatar name={name} size={60} />
        <Column flex gap="xxs" align="flex-start">
          <Text variant="title" color="onHero" role="heading">
            {name}
          </Text>
          {details ? <Text color="onHeroSecondary">{details}</Text> : null}
          {plan === 'pro' && <ProBadge />}
        </Column>
      </Row>
      {degree || college ? (
        <Column gap="xs">
          {degree ? (
            <IconText icon="ribbon-outline" variant="body" color="onHero" iconColor="brandMint">
              {degree}
            </IconText>
          ) : null}
          {college ? (
            <IconText icon="school-outline" variant="body" color="onHero" iconColor="brandMint">
              {college}
            </IconText>
          ) : null}
        </Column>
      ) : null}
      <Divider color="heroRaised" />
      <Row align="flex-start">
        <Statistic label="Rank" value={standing && `#${formatNumber(standing.rank)}`} color="accent" />
        <Statistic label="Rank points" value={standing && formatNumber(standing.points)} color="accent" />
        <Statistic label="Complete" value={`${completionPercent}%`} color="brandMint" />
      </Row>
    </HeroCard>
  );
}
