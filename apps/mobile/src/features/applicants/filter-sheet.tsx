import { useState, type ReactElement } from 'react';
import type { ApplicantSort } from '@/api/generated/api.schemas';
import {
  changeApplicantStatusesBodyFilterCityMax,
  changeApplicantStatusesBodyFilterSkillMax,
} from '@/api/generated/limits/applicants';
import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { Field } from '@/components/field';
import { Column, Row } from '@/components/layout';
import { Sheet } from '@/components/sheet';
import { TextField } from '@/components/text-field';
import { CityField } from '@/features/skills/city-field';
import { SORT_LABELS, type ApplicantListParams } from './applicant-filters';

const SORTS = Object.keys(SORT_LABELS) as ApplicantSort[];
const MIN_TEST_SCORES = [50, 60, 70, 80, 90];
const GRAD_YEAR_OFFSETS = [-3, -2, -1, 0, 1];

interface ChipOptionsProps<Value> {
  values: Value[];
  value: Value | undefined;
  formatLabel?: (value: Value) => string;
  /** Pressing the selected chip passes undefined. */
  onChange: (value: Value | undefined) => void;
}

function ChipOptions<Value>({ values, value, formatLabel = String, onChange }: ChipOptionsProps<Value>): ReactElement {
  return (
    <Row wrap>
      {values.map((option) => (
        <Chip
          key={String(option)}
          label={formatLabel(option)}
          background="background"
          selected={option === value}
          onPress={() => onChange(option === value ? undefined : option)}
        />
      ))}
    </Row>
  );
}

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
      <Field label="Sort by">
        <ChipOptions
          values={SORTS}
          value={draft.sort}
          formatLabel={(sort) => SORT_LABELS[sort]}
          onChange={(sort) => updateDraft({ sort: sort ?? draft.sort })}
        />
      </Field>
      <Column gap="sm">
        <TextField
          label="Skill"
          placeholder="Any skill"
          autoCorrect={false}
          maxLength={changeApplicantStatusesBodyFilterSkillMax}
          value={draft.skill ?? ''}
          onChangeText={(skill) => updateDraft({ skill })}
        />
        <ChipOptions values={jobSkills} value={draft.skill} onChange={(skill) => updateDraft({ skill })} />
      </Column>
      <CityField
        label="City"
        placeholder="Any city"
        maxLength={changeApplicantStatusesBodyFilterCityMax}
        value={draft.city ?? ''}
        onChange={(city) => updateDraft({ city })}
      />
      <Field label="Graduation year">
        <ChipOptions values={gradYears} value={draft.gradYear} onChange={(gradYear) => updateDraft({ gradYear })} />
      </Field>
      <Field label="Best test score">
        <ChipOptions
          values={MIN_TEST_SCORES}
          value={draft.minTestScore}
          formatLabel={(score) => `${score}+`}
          onChange={(minTestScore) => updateDraft({ minTestScore })}
        />
      </Field>
    </Sheet>
  );
}
