import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { TrainingPathDto } from '@/api/generated/api.schemas';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { HeroCard } from '@/components/card';
import { IconText } from '@/components/icon-text';
import { Row } from '@/components/layout';
import { ListCard } from '@/components/list-row';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { SkeletonPage } from '@/components/skeleton';
import { Text } from '@/components/text';
import { openPlans } from '@/navigation/navigation-ref';
import type { ScreenProps } from '@/navigation/route-params';
import { DropButton, EnrollButton } from './enrollment-buttons';
import { MonthSection } from './month-section';
import { formatProgress, PathProgress, WEEKS_PER_MONTH } from './path-progress';
import { useTrainingPathsQuery } from './queries';
import { UnavailableState } from './unavailable-state';

function PathHero({ path }: { path: TrainingPathDto }): ReactElement {
  const isCompleted = path.enrollment?.state === 'completed';
  return (
    <HeroCard>
      <Row wrap justify="space-between">
        <Text variant="heading" color="onHero">
          {path.enrollment ? formatProgress(path) : `${path.modules.length} weekly labs`}
        </Text>
        <IconText icon="star" variant="label" color="accent">
          +{path.completionPoints} {isCompleted ? 'earned' : 'at the finish'}
        </IconText>
      </Row>
      {path.enrollment ? (
        <PathProgress path={path} surface="hero" />
      ) : (
        <Text color="onHeroSecondary">{path.description}</Text>
      )}
    </HeroCard>
  );
}

interface MonthListProps {
  path: TrainingPathDto;
  highlightedWeek: number | null;
  onHighlightLayout: (y: number) => void;
}

/** The months up to the highlighted week have a card each; the later ones share one. */
function MonthList({ path, highlightedWeek, onHighlightLayout }: MonthListProps): ReactElement {
  const highlightedMonth = Math.ceil((highlightedWeek ?? 0) / WEEKS_PER_MONTH);
  const sections = path.monthTitles.map((_title, index) => (
    <MonthSection key={index} path={path} month={index + 1} highlightedWeek={highlightedWeek} />
  ));
  return (
    <>
      {sections.slice(0, highlightedMonth).map((section, index) => (
        <View
          key={index}
          onLayout={({ nativeEvent }) => index + 1 === highlightedMonth && onHighlightLayout(nativeEvent.layout.y)}
        >
          <ListCard>{section}</ListCard>
        </View>
      ))}
      {highlightedMonth < sections.length && <ListCard>{sections.slice(highlightedMonth)}</ListCard>}
    </>
  );
}

export function PathDetailScreen({ route, navigation }: ScreenProps<'PathDetail'>): ReactElement {
  const { track, week: linkedWeek } = route.params;
  const query = useTrainingPathsQuery();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const hasScrolled = useRef(false);
  const path = query.data?.find((item) => item.track === track);
  const canEnroll = path && (!path.enrollment || path.enrollment.state === 'dropped');

  function scrollToLinkedWeek(y: number): void {
    if (linkedWeek && linkedWeek > WEEKS_PER_MONTH && !hasScrolled.current)
      scrollRef.current?.scrollTo({ y, animated: false });
    hasScrolled.current = true;
  }

  return (
    <Screen
      title={path?.title ?? 'Training path'}
      subtitle="6-month training path"
      query={query}
      scrollRef={scrollRef}
      footer={canEnroll && <EnrollButton path={path} />}
      footerNote={
        path?.enrollment
          ? 'Your progress is saved. You’ll get fresh target dates.'
          : 'One lab a week is a guide. Go at your own pace.'
      }
    >
      <QueryView
        query={query}
        skeleton={<SkeletonPage cardHeight={74} rowCount={6} />}
        isEmpty={() => !path}
        empty={<UnavailableState />}
      >
        {() =>
          path && (
            <>
              <PathHero path={path} />
              {path.modules.some((module) => module.locked && !module.done) && (
                <Callout
                  icon="lock-open-outline"
                  title="Week 1 is free. Upgrade for every week."
                  onPress={() => openPlans('trainingWeeks')}
                />
              )}
              <MonthList
                path={path}
                highlightedWeek={
                  path.modules.find(({ week, done }) => week === linkedWeek && !done)?.week ?? path.nextWeek
                }
                onHighlightLayout={scrollToLinkedWeek}
              />
              {path.enrollment?.state === 'active' && <DropButton path={path} />}
              {path.enrollment?.state === 'completed' && (
                <Button label="Choose another path" onPress={() => navigation.popTo('TrainingCatalog')} />
              )}
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
