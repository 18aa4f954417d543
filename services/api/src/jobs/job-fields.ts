import { ValidationError } from '../common/errors/api-error.js';
import type { Job } from '../database/entities/index.js';
import { canonicalizeCity } from '../skills/city-vocabulary.js';
import type { CreateJobDto, UpdateJobDto } from './dto/job-input.dto.js';
import { getSalaryPeriod, parseSalaryRange } from './salary.js';

export type JobFields = Pick<Job, keyof CreateJobDto>;

const REMOTE_LOCATION = 'Remote';

function normalizeLocation(location: string, remote: boolean): string {
  if (location !== '') return canonicalizeCity(location);
  if (remote) return REMOTE_LOCATION;
  throw new ValidationError({ location: 'Add a city, or mark the job as remote.' });
}

/** Returns the fields of `input` in their stored form. */
export function normalizeJobFields(input: CreateJobDto): JobFields {
  const { title, description, type, remote = false, salaryMin = null, salaryMax = null } = input;
  return {
    title: title.replace(/\s+/g, ' '),
    description,
    location: normalizeLocation(input.location, remote),
    remote,
    type,
    ...parseSalaryRange(type, salaryMin, salaryMax),
    skills: input.skills,
  };
}

/** Returns the stored form of `job` with `changes` applied. The rules that span fields are checked on the result. */
export function mergeJobFields(job: JobFields, changes: UpdateJobDto): JobFields {
  const {
    title = job.title,
    description = job.description,
    location = job.location,
    remote = job.remote,
    type = job.type,
    salaryMin = job.salaryMin,
    salaryMax = job.salaryMax,
    skills = job.skills,
  } = changes;

  // A stored amount would otherwise change its meaning from monthly to yearly, or the reverse.
  const period = getSalaryPeriod(type);
  for (const field of ['salaryMin', 'salaryMax'] as const) {
    if (period !== getSalaryPeriod(job.type) && job[field] !== null && changes[field] === undefined) {
      throw new ValidationError({ [field]: `Pay for this job type is per ${period}. Enter it again.` });
    }
  }
  const needsCity = job.remote && !remote && location === REMOTE_LOCATION;
  return normalizeJobFields({
    title,
    description,
    location: needsCity ? '' : location,
    remote,
    type,
    salaryMin,
    salaryMax,
    skills,
  });
}
