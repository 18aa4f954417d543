import { type ReactElement, useState } from 'react';
import type { OwnJobSummaryDto } from '@/api/generated/api.schemas';
import { Button } from '@/components/button';
import { Chip, ChipRow } from '@/components/chip';
import { OptionSheet } from '@/components/option-sheet';
import { SearchField } from '@/components/search-field';
import { Sheet } from '@/components/sheet';
import { CitySheet } from '@/features/skills/city-sheet';
import { mergeSkills } from '@/features/skills/merge-skills';
import { useSuggestions } from '@/features/skills/queries';
import { SuggestionRow } from '@/features/skills/suggestion-row';
import { formatNumber } from '@/lib/format-number';
import { OpenJobPicker } from './open-job-picker';

export interface CandidateFilters {
  skills: string[];
  city?: string;
  maxRank?: number;
}

interface SearchControlsProps {
  filters: CandidateFilters;
  onFiltersChange: (filters: CandidateFilters) => void;
  matchedJob: OwnJobSummaryDto | undefined;
  onMatchedJobChange: (jobId: string | undefined) => void;
}

const RANK_OPTIONS = [
  { value: undefined, label: 'Any rank' },
  ...[100, 500, 1000, 10_000].map((value) => ({ value, label: `Top ${formatNumber(value)}` })),
];

export function SearchControls({
  filters,
  onFiltersChange,
  matchedJob,
  onMatchedJobChange,
}: SearchControlsProps): ReactElement {
  const { skills, city, maxRank } = filters;
  const [text, setText] = useState('');
  const [openSheet, setOpenSheet] = useState<'job' | 'city' | 'rank'>();
  const suggestions = useSuggestions('skills', text).filter((name) => !skills.includes(name));
  const closeSheet = (): void => setOpenSheet(undefined);

  function addSkill(name: string): void {
    setText('');
    if (name) onFiltersChange({ ...filters, skills: mergeSkills(skills, [name]) });
  }

  function selectJob(jobId: string | undefined): void {
    closeSheet();
    onMatchedJobChange(jobId);
  }

  return (
    <>
      <SearchField
        placeholder={skills.length > 0 ? 'Add another skill' : 'Search by skill'}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => addSkill(text.trim())}
      />
      {suggestions.length > 0 ? (
        <SuggestionRow names={suggestions} onSelect={addSkill} />
      ) : (
        <ChipRow>
          {skills.map((skill) => (
            <Chip
              key={skill}
              selected
              label={skill}
              accessibilityLabel={`Remove ${skill}`}
              trailingIcon="close"
              onPress={() => onFiltersChange({ ...filters, skills: skills.filter((name) => name !== skill) })}
            />
          ))}
          <Chip
            label={matchedJob?.title ?? 'Match to a job'}
            icon="sparkles"
            trailingIcon="chevron-down"
            selected={matchedJob !== undefined}
            onPress={() => setOpenSheet('job')}
          />
          <Chip
            label={city ?? 'City'}
            trailingIcon="chevron-down"
            selected={city !== undefined}
            onPress={() => setOpenSheet('city')}
          />
          <Chip
            label={maxRank ? `Top ${formatNumber(maxRank)}` : 'Rank'}
            trailingIcon="chevron-down"
            selected={maxRank !== undefined}
            onPress={() => setOpenSheet('rank')}
          />
        </ChipRow>
      )}
      <Sheet
        visible={openSheet === 'job'}
        title="Match to a job"
        subtitle="The best matches for the job come first."
        onClose={closeSheet}
        footer={
          matchedJob && <Button variant="secondary" label="Sort by rank instead" onPress={() => selectJob(undefined)} />
        }
      >
        <OpenJobPicker jobId={matchedJob?.id} onChange={selectJob} onClose={closeSheet} />
      </Sheet>
      {openSheet === 'city' && (
        <CitySheet
          title="Where do they live?"
          submitLabel="Show results"
          city={city}
          onChange={(value) => onFiltersChange({ ...filters, city: value })}
          onClose={closeSheet}
        />
      )}
      <OptionSheet
        visible={openSheet === 'rank'}
        title="Rank"
        subtitle="On the overall leaderboard"
        options={RANK_OPTIONS}
        value={maxRank}
        onChange={(value) => onFiltersChange({ ...filters, maxRank: value })}
        onClose={closeSheet}
      />
    </>
  );
}
