import { ApiProperty } from '@nestjs/swagger';
import { JOB_STATES, JOB_TYPES, type JobState, type JobType, type Plan, PLANS } from '../../common/enums.js';
import { createPageDto } from '../../common/pagination.js';
import { QuotaDto } from '../../plans/dto/quota.dto.js';

export class SalaryRangeDto {
  @ApiProperty({ type: Number, nullable: true })
  salaryMin: number | null;

  @ApiProperty({ type: Number, nullable: true })
  salaryMax: number | null;
}

export class ApplicantFunnelDto {
  @ApiProperty()
  applied: number;

  @ApiProperty()
  viewed: number;

  @ApiProperty()
  shortlisted: number;

  @ApiProperty()
  interview: number;

  @ApiProperty()
  offered: number;
}

export class OwnJobSummaryDto extends SalaryRangeDto {
  @ApiProperty()
  id: string;

  @ApiProperty()
  title: string;

  @ApiProperty()
  location: string;

  @ApiProperty()
  remote: boolean;

  @ApiProperty({ enum: JOB_TYPES, enumName: 'JobType' })
  type: JobType;

  @ApiProperty({ type: [String] })
  skills: string[];

  @ApiProperty({ enum: JOB_STATES, enumName: 'JobState' })
  state: JobState;

  @ApiProperty({ enum: JOB_STATES, enumName: 'JobState', isArray: true })
  nextStates: JobState[];

  @ApiProperty()
  createdAt: Date;

  @ApiProperty({ type: Date, nullable: true })
  publishedAt: Date | null;

  @ApiProperty({ type: String, nullable: true, description: 'Why an operator took the job down, if one did.' })
  takedownReason: string | null;

  @ApiProperty({ description: 'Applications in every status.' })
  applicantCount: number;

  @ApiProperty({ description: 'Applications from applied through interview.' })
  activeCount: number;

  @ApiProperty({ description: 'Applications that have had no reply for 14 days.' })
  waitingCount: number;

  @ApiProperty()
  funnel: ApplicantFunnelDto;
}

export class OwnJobDto extends OwnJobSummaryDto {
  @ApiProperty()
  description: string;
}

export class JobStateCountsDto {
  @ApiProperty()
  draft: number;

  @ApiProperty()
  open: number;

  @ApiProperty()
  closed: number;
}

export class OwnJobPageDto extends createPageDto(OwnJobSummaryDto) {
  @ApiProperty()
  stateCounts: JobStateCountsDto;

  @ApiProperty({ description: 'Applications that have had no reply for 14 days, by the state of their job.' })
  waitingCounts: JobStateCountsDto;

  @ApiProperty()
  openJobQuota: QuotaDto;

  @ApiProperty({ enum: PLANS, enumName: 'Plan' })
  plan: Plan;
}
