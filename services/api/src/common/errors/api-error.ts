import type { PlanLimitName } from '../enums.js';
import { ERROR_STATUSES, type ErrorCode } from './error-codes.js';

/** Field name to a sentence that the app shows beside that field. */
export type FieldErrors = Record<string, string>;

export interface ErrorDetails {
  fieldErrors?: FieldErrors;
  limit?: PlanLimitName;
  retryAfterSeconds?: number;
}

export class ApiError extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
    this.statusCode = ERROR_STATUSES[code];
  }
}

export class ValidationError extends ApiError {
  constructor(fieldErrors: FieldErrors) {
    const fieldNames = Object.keys(fieldErrors).map((name) => `"${name}"`);
    super('validation_failed', `Invalid value for ${fieldNames.join(', ')}`, { fieldErrors });
  }
}

/** Also thrown for another user's resource, so that a response never confirms that an id exists. */
export class NotFoundError extends ApiError {
  constructor(resourceName: string, id: string) {
    super('not_found', `${resourceName} "${id}" was not found`);
  }
}
