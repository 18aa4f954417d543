import type { RequiredProfileField } from '@/api/generated/api.schemas';

const FIELD_NAMES: Record<RequiredProfileField, string> = {
  name: 'name',
  gradYear: 'graduation year',
  degree: 'degree',
  college: 'college',
  city: 'city',
  skills: 'skills',
  resume: 'résumé',
};

/** "city, skills and résumé" */
export function describeMissingFields(fields: RequiredProfileField[]): string {
  return fields
    .map((field) => FIELD_NAMES[field])
    .join(', ')
    .replace(/, ([^,]+)$/, ' and $1');
}
