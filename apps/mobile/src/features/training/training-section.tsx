import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TrainingPathDto } from '@/api/generated/api.schemas';
import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { IconTile } from '@/components/icon-tile';
import { ListCard, ListRow } from '@/components/list-row';
import { QueryView } from '@/components/query-view';
import { SectionHeader } from '@/components/section-header';
import { SkeletonRows } from '@/components/skeleton';
import { joinDetails } from '@/lib/labels';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';
import { openLab } from './open-lab';
import { getNextModule, PathProgress } from './path-progress';
import { useTrainingPathsQuery } from './queries';

function EnrolledPathCard({ path }: { path: TrainingPathDto }): ReactElement {
  const navigation = useNavigation();
  const nextModule = getNextModule(path);
  const subtitle = nextModule
    ? joinDetails(`Week ${nextModule.week} of ${path.modules.length}`, nextModule.title)
    : 'Path completed';
  return (
    <View>
      <Card onPress={() => navigation.navigate('PathDetail', { track: path.track })}>
        <ListRow title={path.title} subtitle={subtitle} style={styles.titles} />
        <PathProgress path={path} />
      </Card>
      <View style={styles.corner}>
        {nextModule ? (
          <IconButton
            icon={nextModule.locked ? 'lock-closed' : 'play'}
            label={`${nextModule.locked ? 'Unlock' : 'Open'} week ${nextModule.week} of ${path.title}`}
            color="onPrimary"
            background="primary"
            onPress={() => openLab(path.track, nextModule)}
          />
        ) : (
          <IconTile icon="ribbon-outline" tone="success" size={MIN_TOUCH_SIZE} round />
        )}
      </View>
    </View>
  );
}

/** The Learn tab's summary: the paths in progress, or else the completed ones, or else an invitation. */
export function TrainingSection(): ReactElement {
  const navigation = useNavigation();
  const query = useTrainingPathsQuery();
  const openCatalog = (): void => navigation.navigate('TrainingCatalog');
  const activePaths = query.data?.filter((path) => path.enrollment?.state === 'active') ?? [];
  const completedPaths = query.data?.filter((path) => path.enrollment?.state === 'completed') ?? [];
  const shownPaths = activePaths.length > 0 ? activePaths : completedPaths;

  return (
    <>
      <SectionHeader
        title={shownPaths.length > 1 ? 'Your training paths' : 'Your training path'}
        action={{ label: 'All paths', onPress: openCatalog }}
      />
      <QueryView
        compact
        query={query}
        skeleton={<SkeletonRows count={1} />}
        isEmpty={() => shownPaths.length === 0}
        empty={
          <ListCard>
            <ListRow
              title="Choose a training path"
              subtitle="Six months of weekly labs. Write and run real code on your phone."
              leading={<IconTile icon="code-slash" />}
              onPress={openCatalog}
            />
          </ListCard>
        }
      >
        {() => shownPaths.map((path) => <EnrolledPathCard key={path.id} path={path} />)}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  titles: { minHeight: MIN_TOUCH_SIZE, paddingVertical: 0, paddingRight: MIN_TOUCH_SIZE + spacing.sm },
  // Beside the card, not inside it: a screen reader cannot reach a button within a button.
  corner: { position: 'absolute', top: spacing.lg, right: spacing.lg },
});
