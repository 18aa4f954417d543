import zod from 'zod';

export const suggestRelatedSkillsBodySkillsItemMax = 1000;
export const suggestRelatedSkillsBodySkillsMin = 0;
export const suggestRelatedSkillsBodySkillsMax = 50;

export const suggestRelatedSkillsBody = zod.object({
  skills: zod
    .array(zod.string().max(suggestRelatedSkillsBodySkillsItemMax))
    .min(suggestRelatedSkillsBodySkillsMin)
    .max(suggestRelatedSkillsBodySkillsMax)
    .describe('An entry may be a pasted list.'),
});

export const extractSkillsBodyTextMin = 0;
export const extractSkillsBodyTextMax = 6000;

export const extractSkillsBody = zod.object({
  text: zod
    .string()
    .min(extractSkillsBodyTextMin)
    .max(extractSkillsBodyTextMax)
    .describe("Free text, such as a job's title and description."),
});

export const canonicalizeSkillsBodySkillsItemMax = 1000;
export const canonicalizeSkillsBodySkillsMin = 0;
export const canonicalizeSkillsBodySkillsMax = 50;

export const canonicalizeSkillsBody = zod.object({
  skills: zod
    .array(zod.string().max(canonicalizeSkillsBodySkillsItemMax))
    .min(canonicalizeSkillsBodySkillsMin)
    .max(canonicalizeSkillsBodySkillsMax)
    .describe('An entry may be a pasted list.'),
});
