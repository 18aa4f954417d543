import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { JobDetailDto } from '@/api/generated/api.schemas';
import { CompanyAvatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconTile } from '@/components/icon-tile';
import { AdaptiveRow } from '@/components/layout';
import { ListCard, ListRow } from '@/components/list-row';
import { SectionHeader } from '@/components/section-header';
import { Text } from '@/components/text';
import type { StackNavigation } from '@/navigation/route-params';
import { spacing } from '@/theme';
import { CompanySignals } from '../company-signals';
import { useHideCompany } from '../queries';
import { JobHeaderCard } from './job-header-card';
import { MatchCard } from './match-card';
import { ReportSheet } from './report-sheet';

function SafetyCard({ job }: { job: JobDetailDto }): ReactElement {
  const [isReportOpen, setIsReportOpen] = useState(false);
  const hideMutation = useHideCompany(job.company);
  return (
    <Card gap="sm">
      <ListRow
        title="Never pay for a job"
        subtitle="A real employer never charges for an interview, training or an offer letter."
        leading={<IconTile icon="shield-outline" tone="danger" />}
        style={{ paddingTop: 0 }}
      />
      <AdaptiveRow>
        <Button
          flex
          variant="danger"
          size="medium"
          label="Report job"
          requiresNetwork
          onPress={() => setIsReportOpen(true)}
        />
        <Button
          flex
          variant="secondary"
          size="medium"
          label="Hide company"
          requiresNetwork
          loading={hideMutation.isPending}
          onPress={() => hideMutation.mutate()}
        />
      </AdaptiveRow>
      <ReportSheet jobId={job.id} visible={isReportOpen} onClose={() => setIsReportOpen(false)} />
    </Card>
  );
}

export function JobContent({ job }: { job: JobDetailDto }): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const { company } = job;
  return (
    <>
      <JobHeaderCard job={job}>
        <CompanySignals {...company} />
      </JobHeaderCard>
      {job.match && <MatchCard {...job.match} />}
      <SectionHeader title="About the role" />
      <Text selectable color="textSecondary" style={{ paddingHorizontal: spacing.xs, paddingBottom: spacing.xs }}>
        {job.description}
      </Text>
      <ListCard>
        <ListRow
          title={company.name}
          subtitle="See the company and its open jobs"
          leading={<CompanyAvatar name={company.name} logoUrl={company.logoUrl} size={40} />}
          onPress={() => navigation.push('CompanyPage', { companyId: company.id })}
        />
      </ListCard>
      <SafetyCard job={job} />
    </>
  );
}
