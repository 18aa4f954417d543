import type { ReactElement } from 'react';
import { refetchActiveQueries } from '@/api/query-client';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { AssessmentCard } from '@/features/assessment/assessment-card';
import { useTestOverviewQuery } from '@/features/mock-tests/queries';
import { TestsSection } from '@/features/mock-tests/tests-section';
import { SkillGapsSection } from '@/features/discovery/skill-gaps-section';
import { TrainingSection } from '@/features/training/training-section';
import { LearnSkeleton } from './learn-skeleton';

export function LearnScreen(): ReactElement {
  const overviewQuery = useTestOverviewQuery();
  return (
    <Screen title="Learn" leading="none" query={overviewQuery} onRefresh={refetchActiveQueries}>
      <QueryView query={overviewQuery} skeleton={<LearnSkeleton />}>
        {(overview) => (
          <>
            <AssessmentCard />
            <TestsSection overview={overview} />
            <TrainingSection />
            <SkillGapsSection />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
