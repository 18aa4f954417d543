import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import type { LabCompletionDto, TrainingModuleDto } from '@/api/generated/api.schemas';
import { Button } from '@/components/button';
import { HeroCard } from '@/components/card';
import { IconText } from '@/components/icon-text';
import { Row } from '@/components/layout';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { formatNumber } from '@/lib/format-number';
import { playHaptic } from '@/lib/haptics';
import type { StackNavigation } from '@/navigation/route-params';
import { formatProgress, getNextModule, PathProgress } from './path-progress';

interface LabDoneSheetProps {
  week: number;
  result: LabCompletionDto;
  onClose: () => void;
}

export function LabDoneSheet({
  week,
  result: { path, pointsGained, previousRank, rank },
  onClose,
}: LabDoneSheetProps): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const nextModule = path.modules.find((module) => module.week > week && !module.done) ?? getNextModule(path);
  const hasRankImproved = rank !== null && (previousRank === null || rank < previousRank);

  useEffect(() => playHaptic('success'), []);

  function openNextLab({ week: nextWeek, locked }: TrainingModuleDto): void {
    onClose();
    if (locked) navigation.replace('Plans', { limit: 'trainingWeeks' });
    else navigation.replace('Lab', { track: path.track, week: nextWeek });
  }

  function openPath(): void {
    onClose();
    navigation.popTo('PathDetail', { track: path.track });
  }

  return (
    <Sheet
      visible
      title={nextModule ? `Week ${week} done` : `You finished ${path.title}`}
      subtitle={nextModule && `Next up: ${nextModule.title}`}
      onClose={onClose}
      footer={
        <>
          {nextModule && (
            <Button
              label={`${nextModule.locked ? 'Unlock' : 'Start'} week ${nextModule.week}`}
              onPress={() => openNextLab(nextModule)}
            />
          )}
          <Button label="Back to the path" variant={nextModule ? 'secondary' : 'action'} onPress={openPath} />
        </>
      }
    >
      <HeroCard>
        <Row wrap justify="space-between">
          <Text variant="display" color="accent">
            {pointsGained > 0 ? `+${pointsGained} points` : 'Points earned'}
          </Text>
          {rank !== null && (
            <IconText icon={hasRankImproved ? 'arrow-up' : 'podium-outline'} variant="label" color="accent">
              Rank #{formatNumber(rank)}
            </IconText>
          )}
        </Row>
        <Text color="onHeroSecondary">{formatProgress(path)}</Text>
        <PathProgress path={path} surface="hero" />
      </HeroCard>
    </Sheet>
  );
}
