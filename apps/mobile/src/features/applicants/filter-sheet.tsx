import { useState, type ReactElement } from 'react';
import type { ApplicantSort } from '@/api/generated/api.schemas';
import {
  changeApplicantStatusesBodyFilterCityMax,
  changeApplicantStatusesBodyFilterSkillMax,
} from '@/api/generated/limits/applicants';
import { Button } from '@/components/button';
import { ChipField } from '@/components/chip-field';
import { Column, Row } from '@/components/layout';
import { Sheet } from '@/components/sheet';
import { TextField } from '@/components/text-field';
import { CityField } from '@/features/skills/city-field';
import { SORT_LABELS, type ApplicantListParams } from './applicant-filters';

const SORT_OPTIONS = Object.entries(SORT_LABELS).map(([value, label]) => ({ value: value as ApplicantSort, label }));
const TEST_SCORE_OPTIONS = [50, 60, 70, 80, 90].map((value) => ({ value, label: `${value}+` }));
const GRAD_YEAR_OFFSETS = [-3, -2, -1, 0, 1];

interface FilterSheetProps {
  params: ApplicantListParams;
  jobSkills: string[];
  onApply: (params: ApplicantListParams) => void;
  onClose: () => void;
}

export function FilterSheet({ params, jobSkills, onApply, onClose }: FilterSheetProps): ReactElement {
  const [draft, setDraft] = useState(params);
  const gradYears = GRAD_YEAR_OFFSETS.map((offset) => new Date().getFullYear() + offset);
  const updateDraft = (changes: Partial<ApplicantListParams>): void => setDraft({ ...draft, ...changes });

  function applyParams({ skill, city, ...otherParams }: ApplicantListParams): void {
    onClose();
    onApply({ ...otherParams, skill: skill?.trim() || undefined, city: city?.trim() || undefined });
  }

  return (
    <Sheet
      visible
      title="Sort and filter"
      onClose={onClose}
      footer={
        <Row>
          <Button
            label="Clear"
            variant="secondary"
            onPress={() => applyParams({ sort: draft.sort, status: draft.status })}
          />
          <Button label="Show applicants" flex onPress={() => applyParams(draft)} />
        </Row>
      }
    >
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
          placeholder="Any skill"
          autoCorrect={false}
          maxLength={changeApplicantStatusesBodyFilterSkillMax}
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
        maxLength={changeApplicantStatusesBodyFilterCityMax}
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
    </Sheet>
  );
}
