import type { CandidateProfile } from '../database/entities/index.js';

export const MAX_NAME_LENGTH = 100;
export const MAX_DEGREE_LENGTH = 120;
export const MAX_COLLEGE_LENGTH = 150;
export const MAX_SKILL_COUNT = 20;

/** A profile is complete, and can apply, with all of these. */
export const REQUIRED_PROFILE_FIELDS = ['name', 'gradYear', 'degree', 'college', 'city', 'skills', 'resume'] as const;
export type RequiredProfileField = (typeof REQUIRED_PROFILE_FIELDS)[number];

export function getMissingFields(profile: CandidateProfile): RequiredProfileField[] {
  const values = { ...profile, skills: profile.skills.length, resume: profile.resumeKey };
  return REQUIRED_PROFILE_FIELDS.filter((field) => !values[field]);
}

export function getCompletionPercent(missingFields: RequiredProfileField[]): number {
  return Math.round(100 * (1 - missingFields.length / REQUIRED_PROFILE_FIELDS.length));
}

const GRAD_YEAR_OFFSETS = [-2, -1, 0, 1];

/** Returns the years that can be saved, in ascending order. `savedYear` stays valid, so that nobody ages out. */
export function getGradYearOptions(currentYear: number, savedYear: number | null): number[] {
  const years = GRAD_YEAR_OFFSETS.map((offset) => currentYear + offset);
  return savedYear === null || years.includes(savedYear) ? years : [savedYear, ...years];
}
