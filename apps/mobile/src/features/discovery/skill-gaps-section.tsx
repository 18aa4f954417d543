import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconTile, TrackTile } from '@/components/icon-tile';
import { ListCard, ListRow } from '@/components/list-row';
import { SectionHeader } from '@/components/section-header';
import { Tag } from '@/components/tag';
import { formatCount } from '@/lib/format-number';
import { formatTrainingWeek } from './format-training-week';
import { useSkillGapsQuery } from './queries';

/** The skills that would most raise the candidate's matches. Shows nothing until there is one to suggest. */
export function SkillGapsSection(): ReactElement | null {
  const navigation = useNavigation();
  const skillGaps = useSkillGapsQuery().data?.items ?? [];
  if (skillGaps.length === 0) return null;

  return (
    <>
      <SectionHeader title="Skills to learn next" trailing="Match gain" />
      <ListCard>
        {skillGaps.map(({ name, trainingWeek, jobCount, scoreGain }) => (
          <ListRow
            key={name}
            title={name}
            subtitle={[
              `In ${formatCount(jobCount, 'job')} that fit you`,
              trainingWeek && formatTrainingWeek(trainingWeek),
            ]
              .filter(Boolean)
              .join('\n')}
            leading={trainingWeek ? <TrackTile track={trainingWeek.track} /> : <IconTile icon="bulb-outline" />}
            action={<Tag tone="success" label={`+${scoreGain}%`} />}
            onPress={
              trainingWeek
                ? () => navigation.navigate('PathDetail', { track: trainingWeek.track, week: trainingWeek.week })
                : undefined
            }
          />
        ))}
      </ListCard>
    </>
  );
}
