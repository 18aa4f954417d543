import { ApiProperty } from '@nestjs/swagger';
import { APPLICATION_STATUSES, type ApplicationStatus } from '../../common/enums.js';
import { createPageDto, PageQueryDto } from '../../common/pagination.js';
import { EnumField, TextField } from '../../common/validation/fields.js';
import { CompanySummaryDto } from '../../companies/dto/company-summary.dto.js';
import { ApplicationEventDto, ApplicationStatusDto, StatusCountDto } from './status-change.dto.js';

const JOB_AVAILABILITIES = ['open', 'closed', 'deleted'] as const;
export type JobAvailability = (typeof JOB_AVAILABILITIES)[number];

export class ApplyDto {
  @TextField({ maxLength: 1000, optional: true })
  coverNote?: string;
}

export class ApplicationsQueryDto extends PageQueryDto {
  @EnumField(APPLICATION_STATUSES, 'ApplicationStatus', { optional: true })
  status?: ApplicationStatus;
}

export class AppliedJobDto {
  @ApiProperty()
  id: string;

  @ApiProperty()
  title: string;

  @ApiProperty()
  location: string;

  @ApiProperty()
  remote: boolean;

  @ApiProperty({ enum: JOB_AVAILABILITIES, enumName: 'JobAvailability' })
  availability: JobAvailability;

  @ApiProperty()
  company: CompanySummaryDto;
}

export class ApplicationDto extends ApplicationStatusDto {
  @ApiProperty()
  job: AppliedJobDto;

  @ApiProperty({ type: String, nullable: true })
  coverNote: string | null;

  @ApiProperty({ type: [ApplicationEventDto], description: 'Oldest first.' })
  history: ApplicationEventDto[];

  @ApiProperty({ description: '14 days have passed with no reply. Being viewed is not a reply.' })
  replyOverdue: boolean;

  @ApiProperty()
  createdAt: Date;

  @ApiProperty()
  updatedAt: Date;
}

export class ApplicationPageDto extends createPageDto(ApplicationDto) {
  @ApiProperty({
    type: [StatusCountDto],
    description: 'Ignores the status filter. A status with no application is absent.',
  })
  statusCounts: StatusCountDto[];
}
