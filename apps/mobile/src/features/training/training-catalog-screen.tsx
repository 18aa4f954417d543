import type { ReactElement } from 'react';
import type { EnrollmentState, TrainingPathDto } from '@/api/generated/api.schemas';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { IconText } from '@/components/icon-text';
import { TrackTile } from '@/components/icon-tile';
import { Column, Row } from '@/components/layout';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { joinDetails } from '@/lib/labels';
import type { ScreenProps } from '@/navigation/route-params';
import { formatProgress, PathProgress } from './path-progress';
import { useTrainingPathsQuery } from './queries';
import { UnavailableState } from './unavailable-state';

const STATE_LABELS: Record<EnrollmentState, string> = {
  active: 'In progress',
  dropped: 'Dropped',
  completed: 'Completed',
};

function formatStatus(path: TrainingPathDto): string {
  if (path.enrollment) return joinDetails(STATE_LABELS[path.enrollment.state], formatProgress(path));
  const totalMinutes = path.modules.reduce((total, module) => total + module.minutes, 0);
  return joinDetails(`${path.modules.length} weekly labs`, `About ${Math.round(totalMinutes / 60)} hours`);
}

function PathCard({ path, onPress }: { path: TrainingPathDto; onPress: () => void }): ReactElement {
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <TrackTile track={path.track} size={44} />
        <Column flex gap="xxs">
          <Text variant="subheading">{path.title}</Text>
          <Text variant="caption" color={path.enrollment?.state === 'active' ? 'primary' : 'textSecondary'}>
            {formatStatus(path)}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Row>
      {path.enrollment ? <PathProgress path={path} /> : <Text color="textSecondary">{path.description}</Text>}
    </Card>
  );
}

export function TrainingCatalogScreen({ navigation }: ScreenProps<'TrainingCatalog'>): ReactElement {
  const query = useTrainingPathsQuery();
  return (
    <Screen title="Training paths" subtitle="Six months, one lab a week" query={query}>
      <QueryView query={query} isEmpty={(paths) => paths.length === 0} empty={<UnavailableState />}>
        {(paths) => (
          <>
            {[...paths.filter((path) => path.enrollment), ...paths.filter((path) => !path.enrollment)].map((path) => (
              <PathCard
                key={path.id}
                path={path}
                onPress={() => navigation.navigate('PathDetail', { track: path.track })}
              />
            ))}
            <IconText icon="star" iconColor="accentText" centered>
              {paths[0].labPoints} points a lab, and {paths[0].completionPoints} more at the finish
            </IconText>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
