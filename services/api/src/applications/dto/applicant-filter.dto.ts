import { ApiProperty, IntersectionType } from '@nestjs/swagger';
import { ArrayMaxSize, IsArray, IsIn, IsUUID } from 'class-validator';
import { APPLICATION_STATUSES, type ApplicationStatus } from '../../common/enums.js';
import { PageQueryDto } from '../../common/pagination.js';
import {
  DateTimeField,
  EnumField,
  Field,
  IntegerField,
  ObjectField,
  TextField,
} from '../../common/validation/fields.js';
import { ChangeStatusDto } from './status-change.dto.js';

const APPLICANT_SORTS = ['match', 'rank', 'testScore', 'date'] as const;
export type ApplicantSort = (typeof APPLICANT_SORTS)[number];

const MAX_LISTED_IDS = 1000;

function ApplicationIdsField(description: string): PropertyDecorator {
  return Field(
    { optional: true, description },
    { type: 'array', items: { type: 'string', format: 'uuid' }, maxItems: MAX_LISTED_IDS },
    IsArray({ message: 'Send a list.' }),
    ArrayMaxSize(MAX_LISTED_IDS, { message: `Pick at most ${MAX_LISTED_IDS} applicants, or select everyone.` }),
    IsUUID(undefined, { each: true, message: 'This id is not valid.' }),
  );
}

export class ApplicantFilterDto {
  @EnumField(APPLICATION_STATUSES, 'ApplicationStatus', { optional: true })
  status?: ApplicationStatus;

  @TextField({ maxLength: 100, optional: true })
  skill?: string;

  @TextField({ maxLength: 100, optional: true })
  city?: string;

  @IntegerField({ min: 1950, max: 2100, optional: true })
  gradYear?: number;

  @IntegerField({ min: 0, max: 100, optional: true, description: 'Compared with the best score on any track.' })
  minTestScore?: number;
}

export class SortedApplicantFilterDto extends ApplicantFilterDto {
  @EnumField(APPLICANT_SORTS, 'ApplicantSort', { optional: true })
  sort: ApplicantSort = 'match';
}

export class ApplicantsQueryDto extends IntersectionType(SortedApplicantFilterDto, PageQueryDto) {}

export class BulkFilterDto extends ApplicantFilterDto {
  @Field(
    { optional: true, description: 'Leaves out applicants in these statuses.' },
    { enum: [...APPLICATION_STATUSES], enumName: 'ApplicationStatus', isArray: true },
    IsArray({ message: 'Send a list.' }),
    IsIn(APPLICATION_STATUSES, { each: true, message: `Choose from: ${APPLICATION_STATUSES.join(', ')}.` }),
  )
  excludedStatuses?: ApplicationStatus[];

  @ApplicationIdsField('Leaves out these applications.')
  excludedIds?: string[];

  @DateTimeField({
    optional: true,
    description: 'The listedAt of the list on screen, so that later arrivals are left out.',
  })
  appliedUntil?: string;
}

export class BulkStatusChangeDto extends ChangeStatusDto {
  @ApplicationIdsField('Send either this or filter.')
  applicationIds?: string[];

  @ObjectField(BulkFilterDto, { optional: true, description: 'An empty object selects every applicant.' })
  filter?: BulkFilterDto;
}

export class BulkStatusResultDto {
  @ApiProperty()
  changedCount: number;

  @ApiProperty({ description: 'Selected applicants whose current status does not allow the change.' })
  skippedCount: number;
}
