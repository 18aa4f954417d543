import { ApiProperty } from '@nestjs/swagger';
import {
  APPLICATION_STATUSES,
  type ApplicationStatus,
  NOTIFICATION_TYPES,
  type NotificationType,
} from '../../common/enums.js';
import { createPageDto } from '../../common/pagination.js';
import { UuidField } from '../../common/validation/fields.js';

export class NotificationDto {
  @ApiProperty()
  id: string;

  @ApiProperty({ enum: NOTIFICATION_TYPES, enumName: 'NotificationType' })
  type: NotificationType;

  @ApiProperty()
  title: string;

  @ApiProperty()
  body: string;

  @ApiProperty({ type: String, nullable: true })
  applicationId: string | null;

  @ApiProperty({ type: String, nullable: true })
  jobId: string | null;

  @ApiProperty({ enum: APPLICATION_STATUSES, enumName: 'ApplicationStatus', nullable: true })
  status: ApplicationStatus | null;

  @ApiProperty()
  read: boolean;

  @ApiProperty()
  createdAt: Date;
}

export class NotificationPageDto extends createPageDto(NotificationDto) {}

export class MarkReadQueryDto {
  @UuidField({ optional: true, description: 'Marks only the new applicants, invitation or takedown of this job.' })
  jobId?: string;
}

export class UnreadCountDto {
  @ApiProperty()
  unreadCount: number;
}
