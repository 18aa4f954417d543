import { z } from 'zod';
import { JobType, type OwnJobDto } from '@/api/generated/api.schemas';
import {
  createJobBodyDescriptionMax,
  createJobBodyDescriptionMin,
  createJobBodyLocationMax,
  createJobBodySkillsMax,
  createJobBodyTitleMax,
  createJobBodyTitleMin,
} from '@/api/generated/limits/jobs';
import { formatNumber } from '@/lib/format-number';
import { RUPEES_PER_LAKH } from '@/lib/format-salary';
import { createTextSchema } from '@/lib/text-schema';

/** Salaries stay text: the server reads them. */
export const JOB_FORM_SCHEMA = z
  .object({
    title: z
      .string()
      .trim()
      .min(createJobBodyTitleMin, 'Add a job title.')
      .max(createJobBodyTitleMax, `Use at most ${createJobBodyTitleMax} characters.`),
    type: z.nativeEnum(JobType),
    location: createTextSchema(createJobBodyLocationMax),
    remote: z.boolean(),
    description: z
      .string()
      .trim()
      .min(createJobBodyDescriptionMin, `Write at least ${createJobBodyDescriptionMin} characters.`)
      .max(createJobBodyDescriptionMax, 'Shorten the description.'),
    skills: z.array(z.string()).min(1, 'Add at least one skill.').max(createJobBodySkillsMax),
    salaryMin: z.string(),
    salaryMax: z.string(),
  })
  .refine(({ location, remote }) => remote || location !== '', {
    path: ['location'],
    message: 'Add a city, or mark the job as remote.',
  });

export type JobFormValues = z.infer<typeof JOB_FORM_SCHEMA>;

const NEW_JOB_VALUES: JobFormValues = {
  title: '',
  type: 'full-time',
  location: '',
  remote: false,
  description: '',
  skills: [],
  salaryMin: '',
  salaryMax: '',
};

/** The text names its period, so the amount keeps its meaning when the job's type changes. */
function formatSalaryInput(rupees: number | null, type: JobType): string {
  if (rupees === null) return '';
  return type === 'internship' ? `${formatNumber(rupees)}/month` : `${rupees / RUPEES_PER_LAKH} LPA`;
}

export function getFormValues(job: OwnJobDto | undefined): JobFormValues {
  if (!job) return NEW_JOB_VALUES;
  const { title, type, location, remote, description, skills } = job;
  return {
    title,
    type,
    location,
    remote,
    description,
    skills,
    salaryMin: formatSalaryInput(job.salaryMin, type),
    salaryMax: formatSalaryInput(job.salaryMax, type),
  };
}
