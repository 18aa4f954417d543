import { ApiProperty } from '@nestjs/swagger';
import { JOB_TYPES, type JobType } from '../../common/enums.js';
import { createPageDto, PageQueryDto } from '../../common/pagination.js';
import { BooleanField, EnumField, IntegerField, TextField } from '../../common/validation/fields.js';
import { JobSummaryDto } from '../../jobs/dto/job.dto.js';

const MATCH_SORTS = ['match', 'date'] as const;
export type MatchSort = (typeof MATCH_SORTS)[number];

export class MatchQueryDto extends PageQueryDto {
  @TextField({ maxLength: 100, optional: true, description: 'Words of a title, skill or company name.' })
  query?: string;

  @TextField({ maxLength: 100, optional: true })
  city?: string;

  @EnumField(JOB_TYPES, 'JobType', { optional: true })
  type?: JobType;

  @BooleanField({ optional: true, description: 'True keeps only remote jobs, false only the others.' })
  remote?: boolean;

  @IntegerField({
    min: 0,
    max: 1_000_000_000,
    optional: true,
    description: 'Rupees a year; a stipend counts 12 times.',
  })
  minSalary?: number;

  @EnumField(MATCH_SORTS, 'MatchSort', { optional: true })
  sort: MatchSort = 'match';
}

export class MatchDto {
  @ApiProperty({ minimum: 0, maximum: 100 })
  score: number;

  @ApiProperty({ maxLength: 200 })
  reason: string;
}

export class MatchedJobDto extends MatchDto {
  @ApiProperty()
  job: JobSummaryDto;

  @ApiProperty()
  applied: boolean;

  @ApiProperty()
  saved: boolean;
}

export class SavedJobPageDto extends createPageDto(MatchedJobDto) {}

export class MatchPageDto extends createPageDto(MatchedJobDto) {
  @ApiProperty({ description: 'The number of jobs on all pages.' })
  totalCount: number;
}
