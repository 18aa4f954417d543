import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TrainingModuleDto, TrainingPathDto } from '@/api/generated/api.schemas';
import { Icon } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { ScoreRing } from '@/components/score-ring';
import { Text } from '@/components/text';
import { joinDetails } from '@/lib/labels';
import { spacing, useIsTextLarge } from '@/theme';
import { countDoneModules, WEEKS_PER_MONTH } from './path-progress';
import { HighlightedWeekRow, WEEK_ICON_SIZE, WeekRow } from './week-row';

function MonthBadge({ month, modules }: { month: number; modules: TrainingModuleDto[] }): ReactElement {
  const doneCount = countDoneModules(modules);
  if (doneCount === modules.length)
    return <IconTile icon="checkmark" tone="solidSuccess" size={WEEK_ICON_SIZE} round />;
  if (doneCount === 0 && modules.every((module) => module.locked)) {
    return <IconTile icon="lock-closed-outline" tone="neutral" size={WEEK_ICON_SIZE} round />;
  }
  return (
    <ScoreRing
      size={WEEK_ICON_SIZE}
      color="primary"
      value={(doneCount / modules.length) * 100}
      label={`${doneCount} of ${modules.length} done`}
    >
      <Text variant="label" allowFontScaling={false}>
        {month}
      </Text>
    </ScoreRing>
  );
}

interface MonthSectionProps {
  path: TrainingPathDto;
  /** From 1. */
  month: number;
  highlightedWeek: number | null;
}

export function MonthSection({ path, month, highlightedWeek }: MonthSectionProps): ReactElement {
  const lastWeek = month * WEEKS_PER_MONTH;
  const modules = path.modules.slice(lastWeek - WEEKS_PER_MONTH, lastWeek);
  const isTextLarge = useIsTextLarge();
  const [chosenIsOpen, setChosenIsOpen] = useState<boolean>();
  const isOpen = chosenIsOpen ?? modules.some((module) => module.week === highlightedWeek);

  return (
    <View style={isOpen && styles.open}>
      <ListRow
        title={path.monthTitles[month - 1]}
        subtitle={joinDetails(!isTextLarge && `Month ${month}`, `Weeks ${modules[0].week}–${lastWeek}`)}
        leading={<MonthBadge month={month} modules={modules} />}
        trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color="textSecondary" />}
        aria-expanded={isOpen}
        onPress={() => setChosenIsOpen(!isOpen)}
      />
      {isOpen &&
        modules.map((module) => {
          const ModuleRow = module.week === highlightedWeek ? HighlightedWeekRow : WeekRow;
          return <ModuleRow key={module.week} path={path} module={module} />;
        })}
    </View>
  );
}

const styles = StyleSheet.create({ open: { paddingBottom: spacing.xs } });
