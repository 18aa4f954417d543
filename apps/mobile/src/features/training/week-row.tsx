import { endOfDay } from 'date-fns/endOfDay';
import { isPast } from 'date-fns/isPast';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { TrainingModuleDto, TrainingPathDto } from '@/api/generated/api.schemas';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { formatDate } from '@/lib/format-date';
import { joinDetails } from '@/lib/labels';
import { createStyles, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';
import { openLab } from './open-lab';

export const WEEK_ICON_SIZE = 36;

interface WeekRowProps {
  path: TrainingPathDto;
  module: TrainingModuleDto;
}

function formatTarget({ done, targetDate }: TrainingModuleDto): string | null {
  if (done || !targetDate) return null;
  const date = parseISO(targetDate);
  return `${isPast(endOfDay(date)) ? 'Target was' : 'Aim for'} ${formatDate(date)}`;
}

export function HighlightedWeekRow({ path, module }: WeekRowProps): ReactElement {
  const styles = useStyles();
  const target = formatTarget(module);
  return (
    <ListRow
      title={module.title}
      style={styles.highlightedRow}
      leading={
        <IconTile icon={module.done ? 'checkmark' : 'code-slash'} tone="solidPrimary" size={WEEK_ICON_SIZE} round />
      }
      subtitle={
        <>
          <Text variant="caption" color="primary">
            {joinDetails(`Week ${module.week}`, module.done ? 'Done' : `${module.minutes} min`)}
          </Text>
          {target && (
            <Text variant="caption" color="textSecondary">
              {target}
            </Text>
          )}
        </>
      }
      action={
        <Button
          label={module.locked ? 'Unlock' : 'Open lab'}
          variant="primary"
          size="medium"
          onPress={() => openLab(path.track, module)}
        />
      }
    />
  );
}

function WeekIcon({ module }: Pick<WeekRowProps, 'module'>): ReactElement {
  if (module.done) return <Icon name="checkmark-circle" size={20} color="success" />;
  return <Icon name={module.locked ? 'lock-closed-outline' : 'ellipse-outline'} size={18} color="textSecondary" />;
}

export function WeekRow({ path, module }: WeekRowProps): ReactElement {
  const styles = useStyles();
  const title = joinDetails(`Week ${module.week}`, module.title);
  return (
    <Touchable
      aria-label={joinDetails(title, module.done && 'Done', module.locked && 'Locked', formatTarget(module))}
      onPress={() => openLab(path.track, module)}
      style={styles.row}
    >
      <View style={styles.icon}>
        <WeekIcon module={module} />
      </View>
      <Text flex color={module.locked && !module.done ? 'textSecondary' : 'text'}>
        {title}
      </Text>
      {module.done && (
        <Text variant="label" color="accentText">
          +{path.labPoints}
        </Text>
      )}
      {!module.done && module.targetDate && (
        <Text variant="caption" color="textSecondary">
          {formatDate(parseISO(module.targetDate))}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.xs,
  },
  icon: { width: WEEK_ICON_SIZE, alignItems: 'center' },
  highlightedRow: {
    marginHorizontal: -spacing.sm,
    marginVertical: spacing.xxs,
    padding: spacing.sm,
    borderRadius: radii.medium,
    backgroundColor: colors.primarySoft,
  },
}));
