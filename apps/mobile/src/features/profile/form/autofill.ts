import type { ResumeSuggestionsDto } from '@/api/generated/api.schemas';
import { saveProfileBodySkillsMax } from '@/api/generated/limits/profiles';
import { isBlank, type ProfileValues } from './profile-values';

export const AUTOFILL_FIELDS = ['name', 'degree', 'college', 'gradYear', 'skills'] as const;
export type AutofillField = (typeof AUTOFILL_FIELDS)[number];

/** What the last uploaded résumé gave the form. */
export interface Autofill {
  filledValues: Partial<Pick<ProfileValues, AutofillField>>;
  /** Every skill in the résumé, filled in or not. */
  resumeSkills: string[];
}

/** True while `field` holds what `autofill` put there. */
export function isAutofilled(field: AutofillField, values: ProfileValues, autofill: Autofill | null): boolean {
  return !isBlank(values[field]) && String(values[field]) === String(autofill?.filledValues[field]);
}

interface AutofillContext {
  values: ProfileValues;
  previousAutofill: Autofill | null;
  gradYearOptions: number[];
}

/** Chooses the suggestions for fields that are blank or still hold a previous résumé's value. Typed values stay. */
export function createAutofill(
  suggestions: ResumeSuggestionsDto,
  { values, previousAutofill, gradYearOptions }: AutofillContext,
): Autofill {
  const validSuggestions = {
    ...suggestions,
    gradYear: gradYearOptions.find((year) => year === suggestions.gradYear),
    skills: suggestions.skills.slice(0, saveProfileBodySkillsMax),
  };
  const fields = AUTOFILL_FIELDS.filter(
    (field) =>
      !isBlank(validSuggestions[field]) && (isBlank(values[field]) || isAutofilled(field, values, previousAutofill)),
  );
  return {
    filledValues: Object.fromEntries(fields.map((field) => [field, validSuggestions[field]])),
    resumeSkills: suggestions.skills,
  };
}
