import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Track } from '@/api/generated/api.schemas';
import { ListCard, ListRow } from '@/components/list-row';
import { QueryView } from '@/components/query-view';
import { ScoreRing } from '@/components/score-ring';
import { SectionHeader } from '@/components/section-header';
import { ShowMoreButton } from '@/components/show-more-button';
import { SkeletonRows } from '@/components/skeleton';
import { formatDateTime } from '@/lib/format-date';
import { formatCount } from '@/lib/format-number';
import { getPageItems } from '@/lib/page';
import { useTestResultsQuery } from './queries';

export function PastAttempts({ track, attemptCount }: { track: Track; attemptCount: number }): ReactElement {
  const navigation = useNavigation();
  const query = useTestResultsQuery(track);
  return (
    <>
      <SectionHeader title="Past attempts" trailing={formatCount(attemptCount, 'attempt')} />
      <QueryView query={query} compact skeleton={<SkeletonRows count={Math.min(attemptCount, 3)} />}>
        {(data) => (
          <ListCard>
            {getPageItems(data).map(({ id, score, pointsGained, submittedAt }) => (
              <ListRow
                key={id}
                leading={<ScoreRing size={40} value={score} color="primary" label={`Score ${score}`} />}
                title={formatDateTime(submittedAt)}
                subtitle={pointsGained > 0 ? `Earned ${pointsGained} points` : 'No new points'}
                onPress={() => navigation.navigate('TestReview', { attemptId: id })}
              />
            ))}
          </ListCard>
        )}
      </QueryView>
      <ShowMoreButton query={query} />
    </>
  );
}
