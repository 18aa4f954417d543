import { ApiProperty } from '@nestjs/swagger';
import { JOB_STATES, JOB_TYPES, type JobState, type JobType } from '../../common/enums.js';
import { CompanySummaryDto } from '../../companies/dto/company-summary.dto.js';

const SALARY_DESCRIPTION = 'Whole rupees: per month for an internship, per year otherwise.';

/** What a job's card shows. */
export class JobSummaryDto {
  @ApiProperty()
  id: string;

  @ApiProperty()
  title: string;

  @ApiProperty()
  company: CompanySummaryDto;

  @ApiProperty()
  location: string;

  @ApiProperty()
  remote: boolean;

  @ApiProperty({ enum: JOB_TYPES, enumName: 'JobType' })
  type: JobType;

  @ApiProperty({ type: Number, nullable: true, description: SALARY_DESCRIPTION })
  salaryMin: number | null;

  @ApiProperty({ type: Number, nullable: true, description: SALARY_DESCRIPTION })
  salaryMax: number | null;

  @ApiProperty({ enum: JOB_STATES, enumName: 'JobState' })
  state: JobState;

  @ApiProperty({ type: Date, nullable: true, description: 'Null until the job is first opened.' })
  publishedAt: Date | null;
}

export class JobDto extends JobSummaryDto {
  @ApiProperty()
  description: string;

  @ApiProperty({ type: [String] })
  skills: string[];

  @ApiProperty()
  createdAt: Date;
}
