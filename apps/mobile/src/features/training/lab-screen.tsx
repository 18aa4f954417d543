import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import type { TrainingModuleDto, TrainingPathDto } from '@/api/generated/api.schemas';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { openPlans } from '@/navigation/navigation-ref';
import type { ScreenProps } from '@/navigation/route-params';
import { createStyles, radii } from '@/theme';
import { LabDoneSheet } from './lab-done-sheet';
import { LabPage, LabSkeleton } from './lab-page';
import { useCompleteLab, useLabSessionQuery, useTrainingPathsQuery } from './queries';
import { UnavailableState } from './unavailable-state';

function getFooterText(isDone: boolean, hasPassed: boolean, checkCount: number | undefined): string {
  if (isDone) return 'This lab earned you';
  if (hasPassed) return 'All checks passed. Collect your';
  return `Pass all ${checkCount ?? 'the'} checks to earn`;
}

function OpenLab({ path, module }: { path: TrainingPathDto; module: TrainingModuleDto }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const [loadCount, setLoadCount] = useState(0);
  const [checkCount, setCheckCount] = useState<number>();
  const [completion, setCompletion] = useState<string>();
  const sessionQuery = useLabSessionQuery(path.id, module.week, loadCount);
  const completeLab = useCompleteLab(path.id, module.week);
  const reloadLab = (): void => setLoadCount(loadCount + 1);

  return (
    <Screen
      title={module.title}
      subtitle={`Week ${module.week} lab`}
      leading="close"
      hidesBell
      headerRight={<IconButton icon="refresh" label="Reload lab" requiresNetwork onPress={reloadLab} />}
      scroll={false}
      footerNote={
        <>
          {getFooterText(module.done, completion !== undefined, checkCount)}{' '}
          <Text variant="caption" color="accentText">
            {path.labPoints} points
          </Text>
        </>
      }
      // While typing, the editor needs the room more than the footer does.
      footer={
        keyboardHeight === 0 &&
        (module.done ? (
          <Button variant="secondary" label="Close lab" onPress={navigation.goBack} />
        ) : (
          <Button
            label="Mark as done"
            requiresNetwork
            disabled={!completion}
            loading={completeLab.isPending}
            onPress={() => completion && completeLab.mutate(completion)}
          />
        ))
      }
    >
      <View style={[styles.page, { marginBottom: keyboardHeight }]}>
        <QueryView compact query={sessionQuery} skeleton={<LabSkeleton />}>
          {(session) => (
            <LabPage
              key={loadCount}
              session={session}
              onReady={setCheckCount}
              onPassed={setCompletion}
              onReload={reloadLab}
            />
          )}
        </QueryView>
      </View>
      {completeLab.data && <LabDoneSheet week={module.week} result={completeLab.data} onClose={completeLab.reset} />}
    </Screen>
  );
}

export function LabScreen({ route }: ScreenProps<'Lab'>): ReactElement {
  const { track, week } = route.params;
  const query = useTrainingPathsQuery();
  const path = query.data?.find((item) => item.track === track);
  const module = path?.modules.find((item) => item.week === week);

  // An open lab stays open if the plan expires meanwhile, so that the candidate can finish it.
  const [hasOpened, setHasOpened] = useState(false);
  if (module && !module.locked && !hasOpened) setHasOpened(true);

  if (path && module && hasOpened) return <OpenLab key={`${track}-${week}`} path={path} module={module} />;
  return (
    <Screen title={module?.title ?? 'Lab'} subtitle={module && `Week ${week} lab`} leading="close" hidesBell>
      <QueryView query={query} isEmpty={() => !module} empty={<UnavailableState />}>
        {() => (
          <EmptyState
            icon="code-slash"
            badgeIcon="lock-closed"
            title="Unlock this lab"
            message="The Free plan includes the first week of each path. Upgrade to open every week."
            action={{ label: 'See plans', onPress: () => openPlans('trainingWeeks') }}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
}));
