import { z } from 'zod';
import type { ProfileDto } from '@/api/generated/api.schemas';
import {
  saveProfileBodyBioMax,
  saveProfileBodyCityMax,
  saveProfileBodyCollegeMax,
  saveProfileBodyDegreeMax,
  saveProfileBodyNameMax,
  saveProfileBodySkillsItemMax,
  saveProfileBodySkillsMax,
} from '@/api/generated/limits/profiles';
import { createTextSchema } from '@/lib/text-schema';

/** Only the name is required: a profile can be saved incomplete. */
export const PROFILE_SCHEMA = z.object({
  name: createTextSchema(saveProfileBodyNameMax).min(1, 'Enter your name.'),
  gradYear: z.number().nullable(),
  degree: createTextSchema(saveProfileBodyDegreeMax),
  college: createTextSchema(saveProfileBodyCollegeMax),
  city: createTextSchema(saveProfileBodyCityMax),
  skills: z
    .array(z.string())
    .max(saveProfileBodySkillsMax)
    .refine(
      (skills) => skills.every((skill) => skill.length <= saveProfileBodySkillsItemMax),
      `Keep each skill within ${saveProfileBodySkillsItemMax} characters.`,
    ),
  bio: createTextSchema(saveProfileBodyBioMax),
  searchable: z.boolean(),
});

export type ProfileValues = z.infer<typeof PROFILE_SCHEMA>;

export function getProfileValues({
  name,
  gradYear,
  degree,
  college,
  city,
  skills,
  bio,
  searchable,
}: ProfileDto): ProfileValues {
  return { name, gradYear, degree, college, city, skills, bio, searchable };
}

export function isBlank(value: ProfileValues[keyof ProfileValues] | undefined): boolean {
  return String(value ?? '').trim() === '';
}
