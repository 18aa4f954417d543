import { REPORT_REASONS, type ReportReason } from '../../common/enums.js';
import { createPageDto } from '../../common/pagination.js';
import { EnumField, TextField } from '../../common/validation/fields.js';
import { CompanySummaryDto } from '../../companies/dto/company-summary.dto.js';

export class ReportJobDto {
  @EnumField(REPORT_REASONS, 'ReportReason')
  reason: ReportReason;

  @TextField({ maxLength: 500, optional: true, description: 'Required when the reason is "other".' })
  details?: string;
}

export class HiddenCompanyPageDto extends createPageDto(CompanySummaryDto) {}
