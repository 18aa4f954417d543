import { ApiProperty } from '@nestjs/swagger';
import { SIZE_BANDS, type SizeBand } from '../../common/enums.js';
import { EnumField, TextField, WebUrlField } from '../../common/validation/fields.js';
import { CompanySummaryDto } from './company-summary.dto.js';

export class SaveCompanyDto {
  @TextField({ minLength: 1, maxLength: 100 })
  name: string;

  @WebUrlField({ maxLength: 200, optional: true, nullable: true })
  website?: string | null;

  @EnumField(SIZE_BANDS, 'SizeBand')
  sizeBand: SizeBand;
}

export class ReplyStatisticsDto {
  @ApiProperty({ description: 'How many applications the figures are based on.' })
  applicationCount: number;

  @ApiProperty()
  replyPercent: number;

  @ApiProperty({ type: Number, nullable: true, description: 'Rounded up. Null if the company has never replied.' })
  medianReplyDays: number | null;
}

export class CompanyDto extends CompanySummaryDto {
  @ApiProperty({ type: String, nullable: true })
  website: string | null;

  @ApiProperty({ enum: SIZE_BANDS, enumName: 'SizeBand' })
  sizeBand: SizeBand;

  @ApiProperty({ type: String, nullable: true, description: 'The website’s domain, if the owner’s email is at it.' })
  verifiedDomain: string | null;

  @ApiProperty({ type: ReplyStatisticsDto, nullable: true, description: 'Null until there are enough applications.' })
  replyStatistics: ReplyStatisticsDto | null;
}
