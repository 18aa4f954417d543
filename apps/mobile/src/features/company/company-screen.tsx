import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { CompanyDto } from '@/api/generated/api.schemas';
import { CompanyAvatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { HeroCard } from '@/components/card';
import { IconText } from '@/components/icon-text';
import { IconTile } from '@/components/icon-tile';
import { Column } from '@/components/layout';
import { ListCard, ListRow } from '@/components/list-row';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { SectionHeader } from '@/components/section-header';
import { SkeletonPage } from '@/components/skeleton';
import { formatReplyStatistics } from '@/features/discovery/company-signals';
import { AccountLinks } from '@/features/profile/account-links';
import { HERO_PICTURE_SIZE, HeroHeading } from '@/features/profile/hero-heading';
import { formatCount } from '@/lib/format-number';
import { formatSizeBand, formatUrl } from '@/lib/labels';
import { radii, spacing } from '@/theme';
import { useOwnCompanyQuery } from './queries';

const HERO_HEIGHT = 150;

function CompanyHero({ company: { name, logoUrl, sizeBand, website } }: { company: CompanyDto }): ReactElement {
  return (
    <HeroCard>
      <HeroHeading
        name={name}
        pictureRadius={radii.card - spacing.xxs}
        picture={<CompanyAvatar name={name} logoUrl={logoUrl} size={HERO_PICTURE_SIZE} />}
      />
      <Column gap="xs">
        <IconText icon="people-outline" variant="body" color="onHero" iconColor="brandMint">
          {formatSizeBand(sizeBand)} people
        </IconText>
        {website && (
          <IconText icon="globe-outline" variant="body" color="onHero" iconColor="brandMint" numberOfLines={1}>
            {formatUrl(website)}
          </IconText>
        )}
      </Column>
    </HeroCard>
  );
}

function TrustSignals({ company: { verifiedDomain, replyStatistics } }: { company: CompanyDto }): ReactElement {
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        title={verifiedDomain ? `Email verified at ${verifiedDomain}` : 'Email not verified'}
        subtitle={
          verifiedDomain
            ? 'Shown on your jobs and company page'
            : 'Add a website that matches your sign-in email to get the badge.'
        }
        leading={
          <IconTile
            icon={verifiedDomain ? 'shield-checkmark-outline' : 'shield-outline'}
            tone={verifiedDomain ? 'success' : 'neutral'}
          />
        }
        onPress={verifiedDomain ? undefined : () => navigation.navigate('CompanyEdit')}
      />
      <ListRow
        title={replyStatistics ? formatReplyStatistics(replyStatistics) : 'No reply record yet'}
        subtitle={
          replyStatistics
            ? `From ${formatCount(replyStatistics.applicationCount, 'application')}. A rejection counts as a reply; viewing doesn’t.`
            : 'Once you have enough applicants, candidates see how often and how fast you reply.'
        }
        leading={<IconTile icon="chatbubble-ellipses-outline" tone={replyStatistics ? 'primary' : 'neutral'} />}
      />
    </ListCard>
  );
}

export function CompanyScreen(): ReactElement {
  const navigation = useNavigation();
  const query = useOwnCompanyQuery();
  return (
    <Screen
      title="Company"
      leading="none"
      query={query}
      headerRight={
        <Button
          size="medium"
          icon="create-outline"
          label="Edit"
          accessibilityLabel="Edit company"
          onPress={() => navigation.navigate('CompanyEdit')}
        />
      }
    >
      <QueryView query={query} skeleton={<SkeletonPage cardHeight={HERO_HEIGHT} rowCount={2} />} compact>
        {(company) => (
          <>
            <CompanyHero company={company} />
            <SectionHeader title="Earn candidates’ trust" />
            <TrustSignals company={company} />
          </>
        )}
      </QueryView>
      <SectionHeader title="Your account" />
      <AccountLinks />
    </Screen>
  );
}
