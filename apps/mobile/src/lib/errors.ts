export type PlanLimit = 'applications' | 'testAttempts' | 'trainingWeeks' | 'openJobs' | 'candidateSearch';

export interface ApiErrorBody {
  statusCode: number;
  code: string;
  message: string;
  fieldErrors?: Record<string, string>;
  limit?: PlanLimit;
}

/** The API answered with an error status. */
export class ApiError extends Error {
  readonly name = 'ApiError';
  readonly statusCode: number;
  readonly code: string;
  readonly fieldErrors: Record<string, string>;
  readonly limit?: PlanLimit;

  constructor(body: ApiErrorBody) {
    super(body.message);
    this.statusCode = body.statusCode;
    this.code = body.code;
    this.fieldErrors = body.fieldErrors ?? {};
    this.limit = body.limit;
  }
}

/** The request got no response: no network, an unreachable API or a timeout. */
export class NetworkError extends Error {
  readonly name = 'NetworkError';
}

/** The user denied a system permission, and can grant it only in the system settings. */
export class PermissionDeniedError extends Error {
  readonly name = 'PermissionDeniedError';
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** True for 429 and 5xx, where the same request can succeed later. */
export function isTransientError(error: unknown): boolean {
  return error instanceof ApiError && (error.statusCode === 429 || error.statusCode >= 500);
}

/** True for the other 4xx statuses, where repeating the request gives the same result. */
export function isRejectedRequest(error: unknown): error is ApiError {
  return error instanceof ApiError && !isTransientError(error);
}
