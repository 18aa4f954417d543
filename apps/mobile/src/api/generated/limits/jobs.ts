import zod from 'zod';

export const updateJobBodyTitleMin = 2;
export const updateJobBodyTitleMax = 120;
export const updateJobBodyDescriptionMin = 50;
export const updateJobBodyDescriptionMax = 5000;
export const updateJobBodyLocationMin = 0;
export const updateJobBodyLocationMax = 200;
export const updateJobBodySalaryMinMaxTwo = 40;
export const updateJobBodySalaryMaxMaxTwo = 40;
export const updateJobBodySkillsItemMax = 60;
export const updateJobBodySkillsMax = 15;

export const updateJobBody = zod.object({
  title: zod.string().min(updateJobBodyTitleMin).max(updateJobBodyTitleMax).optional(),
  description: zod.string().min(updateJobBodyDescriptionMin).max(updateJobBodyDescriptionMax).optional(),
  location: zod
    .string()
    .min(updateJobBodyLocationMin)
    .max(updateJobBodyLocationMax)
    .optional()
    .describe('One or more cities. May be empty for a remote job.'),
  remote: zod.boolean().optional(),
  type: zod.enum(['full-time', 'internship', 'contract']).optional(),
  salaryMin: zod
    .union([zod.number(), zod.string().max(updateJobBodySalaryMinMaxTwo)])
    .nullish()
    .describe('Whole rupees (per month for an internship, per year otherwise), or text such as \"3.5 LPA\".'),
  salaryMax: zod
    .union([zod.number(), zod.string().max(updateJobBodySalaryMaxMaxTwo)])
    .nullish()
    .describe('Whole rupees (per month for an internship, per year otherwise), or text such as \"3.5 LPA\".'),
  skills: zod.array(zod.string().max(updateJobBodySkillsItemMax)).min(1).max(updateJobBodySkillsMax).optional(),
});

export const closeJobAndRejectApplicantsBodyMessageMin = 0;
export const closeJobAndRejectApplicantsBodyMessageMax = 1000;

export const closeJobAndRejectApplicantsBody = zod.object({
  message: zod
    .string()
    .min(closeJobAndRejectApplicantsBodyMessageMin)
    .max(closeJobAndRejectApplicantsBodyMessageMax)
    .optional()
    .describe('Shown to the candidate.'),
});

export const createJobBodyTitleMin = 2;
export const createJobBodyTitleMax = 120;
export const createJobBodyDescriptionMin = 50;
export const createJobBodyDescriptionMax = 5000;
export const createJobBodyLocationMin = 0;
export const createJobBodyLocationMax = 200;
export const createJobBodySalaryMinMaxTwo = 40;
export const createJobBodySalaryMaxMaxTwo = 40;
export const createJobBodySkillsItemMax = 60;
export const createJobBodySkillsMax = 15;

export const createJobBody = zod.object({
  title: zod.string().min(createJobBodyTitleMin).max(createJobBodyTitleMax),
  description: zod.string().min(createJobBodyDescriptionMin).max(createJobBodyDescriptionMax),
  location: zod
    .string()
    .min(createJobBodyLocationMin)
    .max(createJobBodyLocationMax)
    .describe('One or more cities. May be empty for a remote job.'),
  remote: zod.boolean().optional(),
  type: zod.enum(['full-time', 'internship', 'contract']),
  salaryMin: zod
    .union([zod.number(), zod.string().max(createJobBodySalaryMinMaxTwo)])
    .nullish()
    .describe('Whole rupees (per month for an internship, per year otherwise), or text such as \"3.5 LPA\".'),
  salaryMax: zod
    .union([zod.number(), zod.string().max(createJobBodySalaryMaxMaxTwo)])
    .nullish()
    .describe('Whole rupees (per month for an internship, per year otherwise), or text such as \"3.5 LPA\".'),
  skills: zod.array(zod.string().max(createJobBodySkillsItemMax)).min(1).max(createJobBodySkillsMax),
});

export const changeJobStateBody = zod.object({
  state: zod.enum(['draft', 'open', 'closed']),
});
