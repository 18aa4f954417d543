import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';
import { PLAN_LIMIT_NAMES, type PlanLimitName } from '../enums.js';
import type { FieldErrors } from './api-error.js';
import { ERROR_STATUSES, type ErrorCode } from './error-codes.js';

export class ErrorDto {
  @ApiProperty()
  statusCode: number;

  @ApiProperty({ enum: Object.keys(ERROR_STATUSES), enumName: 'ErrorCode' })
  code: ErrorCode;

  @ApiProperty()
  message: string;

  @ApiPropertyOptional({ type: 'object', additionalProperties: { type: 'string' } })
  fieldErrors?: FieldErrors;

  @ApiPropertyOptional({ enum: PLAN_LIMIT_NAMES, enumName: 'PlanLimitName' })
  limit?: PlanLimitName;

  @ApiPropertyOptional()
  retryAfterSeconds?: number;
}
