import { PartialType, PickType } from '@nestjs/swagger';
import { ValidateBy } from 'class-validator';
import { JOB_STATES, JOB_TYPES, type JobState, type JobType } from '../../common/enums.js';
import { PageQueryDto } from '../../common/pagination.js';
import { BooleanField, EnumField, Field, TextField, TransformText } from '../../common/validation/fields.js';
import { SkillsField } from '../../skills/skills-field.js';
import type { SalaryInput } from '../salary.js';

const MAX_SALARY_TEXT_LENGTH = 40;

function SalaryField(): PropertyDecorator {
  const isSalaryInput = (value: unknown): boolean =>
    typeof value === 'number' || (typeof value === 'string' && value.length <= MAX_SALARY_TEXT_LENGTH);
  return Field(
    {
      optional: true,
      nullable: true,
      description: 'Whole rupees (per month for an internship, per year otherwise), or text such as "3.5 LPA".',
    },
    { oneOf: [{ type: 'integer' }, { type: 'string', maxLength: MAX_SALARY_TEXT_LENGTH }] },
    TransformText((text) => text.trim()),
    ValidateBy({ name: 'isSalaryInput', validator: { validate: isSalaryInput } }, { message: 'Enter an amount.' }),
  );
}

export class CreateJobDto {
  @TextField({ minLength: 2, maxLength: 120 })
  title: string;

  @TextField({ minLength: 50, maxLength: 5000 })
  description: string;

  @TextField({ maxLength: 200, description: 'One or more cities. May be empty for a remote job.' })
  location: string;

  @BooleanField({ optional: true })
  remote?: boolean;

  @EnumField(JOB_TYPES, 'JobType')
  type: JobType;

  @SalaryField()
  salaryMin?: SalaryInput;

  @SalaryField()
  salaryMax?: SalaryInput;

  @SkillsField({ minItems: 1, maxItems: 15 })
  skills: string[];
}

export class UpdateJobDto extends PartialType(CreateJobDto, { skipNullProperties: false }) {}

export class SalaryPreviewQueryDto extends PickType(CreateJobDto, ['type', 'salaryMin', 'salaryMax']) {}

export class ChangeJobStateDto {
  @EnumField(JOB_STATES, 'JobState')
  state: JobState;
}

export class OwnJobsQueryDto extends PageQueryDto {
  @EnumField(JOB_STATES, 'JobState', { optional: true })
  state?: JobState;
}
