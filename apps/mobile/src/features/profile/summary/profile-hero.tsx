import type { ReactElement } from 'react';
import { useCurrentUser } from '@/api/current-user';
import type { ProfileDto } from '@/api/generated/api.schemas';
import { Avatar } from '@/components/avatar';
import { HeroCard } from '@/components/card';
import { IconText } from '@/components/icon-text';
import { Column, Divider, Row } from '@/components/layout';
import { ProBadge } from '@/components/pro-badge';
import { Text } from '@/components/text';
import { useRankSummaryQuery } from '@/features/leaderboard/queries';
import { formatNumber } from '@/lib/format-number';
import { formatGradYear, joinDetails } from '@/lib/labels';
import { type ColorName, radii } from '@/theme';
import { HERO_PICTURE_SIZE, HeroHeading } from '../hero-heading';

const NO_VALUE = '–';

function Statistic({ label, value, color }: { label: string; value?: string; color: ColorName }): ReactElement {
  return (
    <Column style={{ flexGrow: 1 }} accessible aria-label={`${label}: ${value ?? 'not loaded'}`}>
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
  const rankSummary = useRankSummaryQuery().data;
  const standing = rankSummary?.standing;
  const details = joinDetails(formatGradYear(gradYear), city);

  return (
    <HeroCard>
      <HeroHeading name={name} picture={<Avatar name={name} size={HERO_PICTURE_SIZE} />} pictureRadius={radii.pill}>
        {details ? <Text color="onHeroSecondary">{details}</Text> : null}
        {plan === 'pro' && (
          <Row>
            <ProBadge />
          </Row>
        )}
      </HeroHeading>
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
      <Row wrap gap="lg" align="flex-start">
        <Statistic
          label="Rank"
          value={rankSummary && (standing ? `#${formatNumber(standing.rank)}` : 'Unranked')}
          color="accent"
        />
        <Statistic label="Rank points" value={rankSummary && formatNumber(standing?.points ?? 0)} color="accent" />
        {/* An incomplete profile has a card of its own. */}
        {profile.complete && <Statistic label="Complete" value={`${completionPercent}%`} color="brandMint" />}
      </Row>
    </HeroCard>
  );
}
