import zod from 'zod';

export const saveProfileBodyNameMax = 100;
export const saveProfileBodyGradYearMin = 1900;
export const saveProfileBodyGradYearMax = 2200;
export const saveProfileBodyDegreeMin = 0;
export const saveProfileBodyDegreeMax = 120;
export const saveProfileBodyCollegeMin = 0;
export const saveProfileBodyCollegeMax = 150;
export const saveProfileBodyCityMin = 0;
export const saveProfileBodyCityMax = 80;
export const saveProfileBodySkillsItemMax = 60;
export const saveProfileBodySkillsMin = 0;
export const saveProfileBodySkillsMax = 20;
export const saveProfileBodyBioMin = 0;
export const saveProfileBodyBioMax = 500;

export const saveProfileBody = zod.object({
  name: zod.string().min(1).max(saveProfileBodyNameMax).optional(),
  gradYear: zod
    .number()
    .min(saveProfileBodyGradYearMin)
    .max(saveProfileBodyGradYearMax)
    .nullish()
    .describe('One of gradYearOptions.'),
  degree: zod.string().min(saveProfileBodyDegreeMin).max(saveProfileBodyDegreeMax).optional(),
  college: zod.string().min(saveProfileBodyCollegeMin).max(saveProfileBodyCollegeMax).optional(),
  city: zod.string().min(saveProfileBodyCityMin).max(saveProfileBodyCityMax).optional(),
  skills: zod
    .array(zod.string().max(saveProfileBodySkillsItemMax))
    .min(saveProfileBodySkillsMin)
    .max(saveProfileBodySkillsMax)
    .optional(),
  bio: zod.string().min(saveProfileBodyBioMin).max(saveProfileBodyBioMax).optional(),
  searchable: zod.boolean().optional().describe('Whether the candidate appears in Candidate Search.'),
});

export const uploadResumeBody = zod.object({
  file: zod.instanceof(File),
});
