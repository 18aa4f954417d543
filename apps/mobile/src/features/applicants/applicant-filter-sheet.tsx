import type { ReactElement } from 'react';
import { ApplicantSort } from '@/api/generated/api.schemas';
import {
  changeApplicantStatusesBodyFilterCityMax as MAX_CITY_LENGTH,
  changeApplicantStatusesBodyFilterSkillMax as MAX_SKILL_LENGTH,
} from '@/api/generated/limits/applicants';
import { ChipField } from '@/components/chip-field';
import { FilterSheet } from '@/components/filter-sheet';
import { Column } from '@/components/layout';
import { TextField } from '@/components/text-field';
import { CityField } from '@/features/skills/city-field';
import { DEFAULT_SORT, type ApplicantListParams } from './applicant-filters';
import { SORT_LABELS } from './applicant-labels';

const SORT_OPTIONS = Object.values(ApplicantSort).map((value) => ({ value, label: SORT_LABELS[value] }));
const TEST_SCORE_OPTIONS = [50, 60, 70, 80, 90].map((value) => ({ value, label: `${value}+` }));
const GRAD_YEAR_OFFSETS = [-3, -2, -1, 0, 1];

interface ApplicantFilterSheetProps {
  params: ApplicantListParams;
  jobSkills: string[];
  onApply: (params: ApplicantListParams) => void;
  onClose: () => void;
}

export function ApplicantFilterSheet({ params, jobSkills, onApply, onClose }: ApplicantFilterSheetProps): ReactElement {
  const gradYears = GRAD_YEAR_OFFSETS.map((offset) => new Date().getFullYear() + offset);
  return (
    <FilterSheet<ApplicantListParams>
      filters={params}
      clearedFilters={{ sort: DEFAULT_SORT, status: params.status }}
      submitLabel="Show results"
      onApply={onApply}
      onClose={onClose}
    >
      {(draft, updateDraft) => (
        <>
          <ChipField
            background="background"
            label="Sort by"
            options={SORT_OPTIONS}
            value={draft.sort}
            onChange={(sort) => updateDraft({ sort })}
          />
          <Column gap="sm">
            <TextField
              label="Skill"
              icon="search-outline"
              placeholder="Any skill"
              autoCorrect={false}
              returnKeyType="done"
              maxLength={MAX_SKILL_LENGTH}
              value={draft.skill ?? ''}
              onChangeText={(skill) => updateDraft({ skill })}
            />
            <ChipField
              background="background"
              label="Required for this job"
              hidesLabel
              options={jobSkills.map((value) => ({ value, label: value }))}
              value={draft.skill}
              onChange={(skill) => updateDraft({ skill })}
              onClear={() => updateDraft({ skill: undefined })}
            />
          </Column>
          <CityField
            label="City"
            placeholder="Any city"
            maxLength={MAX_CITY_LENGTH}
            value={draft.city ?? ''}
            onChange={(city) => updateDraft({ city })}
          />
          <ChipField
            background="background"
            label="Graduation year"
            options={gradYears.map((value) => ({ value, label: String(value) }))}
            value={draft.gradYear}
            onChange={(gradYear) => updateDraft({ gradYear })}
            onClear={() => updateDraft({ gradYear: undefined })}
          />
          <ChipField
            background="background"
            label="Best test score"
            options={TEST_SCORE_OPTIONS}
            value={draft.minTestScore}
            onChange={(minTestScore) => updateDraft({ minTestScore })}
            onClear={() => updateDraft({ minTestScore: undefined })}
          />
        </>
      )}
    </FilterSheet>
  );
}
