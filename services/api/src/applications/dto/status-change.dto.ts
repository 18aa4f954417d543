import { ApiProperty } from '@nestjs/swagger';
import { APPLICATION_STATUSES, type ApplicationStatus } from '../../common/enums.js';
import { DateTimeField, EnumField, ObjectField, TextField, WebUrlField } from '../../common/validation/fields.js';

export function StatusProperty(options: { isArray?: boolean; description?: string } = {}): PropertyDecorator {
  return ApiProperty({ enum: APPLICATION_STATUSES, enumName: 'ApplicationStatus', ...options });
}

export class InterviewDto {
  @DateTimeField()
  startsAt: string;

  @TextField({ maxLength: 300, optional: true })
  location?: string;

  @WebUrlField({ maxLength: 1000, optional: true })
  meetingUrl?: string;
}

export class ChangeStatusDto {
  @EnumField(APPLICATION_STATUSES, 'ApplicationStatus')
  status: ApplicationStatus;

  @TextField({ maxLength: 1000, optional: true, description: 'Shown to the candidate.' })
  message?: string;

  @ObjectField(InterviewDto, {
    optional: true,
    description: 'Needs a location or a meetingUrl. Required to reschedule.',
  })
  interview?: InterviewDto;
}

export class ApplicationStatusDto {
  @ApiProperty()
  id: string;

  @StatusProperty()
  status: ApplicationStatus;

  @StatusProperty({ isArray: true, description: 'The statuses that the caller can set.' })
  nextStatuses: ApplicationStatus[];
}

export class ApplicationEventDto {
  @StatusProperty()
  status: ApplicationStatus;

  @ApiProperty({ format: 'date-time' })
  at: string;

  @ApiProperty({ required: false })
  message?: string;

  @ApiProperty({ type: InterviewDto, required: false })
  interview?: InterviewDto;
}

export class StatusCountDto {
  @StatusProperty()
  status: ApplicationStatus;

  @ApiProperty()
  count: number;
}
