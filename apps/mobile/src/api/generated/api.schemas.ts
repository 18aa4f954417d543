export interface HealthDto {
  status: string;
}

export interface RequestLoginLinkDto {
  /** @maxLength 254 */
  email: string;
}

export interface VerifyLoginDto {
  /**
   * @minLength 0
   * @maxLength 200
   */
  token?: string;
  /** @maxLength 254 */
  email?: string;
  /**
   * @minLength 0
   * @maxLength 20
   */
  code?: string;
}

export type Role = (typeof Role)[keyof typeof Role];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const Role = {
  candidate: 'candidate',
  recruiter: 'recruiter',
} as const;

export type Plan = (typeof Plan)[keyof typeof Plan];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const Plan = {
  free: 'free',
  premium: 'premium',
  pro: 'pro',
} as const;

/**
 * @nullable
 */
export type UserDtoRole = Role | null;

export interface UserDto {
  id: string;
  email: string;
  /** @nullable */
  role: UserDtoRole;
  plan: Plan;
  referralCode: string;
  /** Referral points. They do not affect rank. */
  points: number;
  /**
   * The candidate's name, or the recruiter's company name.
   * @nullable
   */
  displayName: string | null;
  /** True once a candidate has saved a profile with a name, or a recruiter a company. */
  onboarded: boolean;
  createdAt: string;
}

export interface SessionDto {
  sessionToken: string;
  user: UserDto;
}

export interface ChooseRoleDto {
  role: Role;
  /**
   * @minLength 0
   * @maxLength 20
   */
  referralCode?: string;
}

export type ErrorCode = (typeof ErrorCode)[keyof typeof ErrorCode];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ErrorCode = {
  invalid_request: 'invalid_request',
  validation_failed: 'validation_failed',
  link_expired: 'link_expired',
  invalid_login_code: 'invalid_login_code',
  unauthenticated: 'unauthenticated',
  account_suspended: 'account_suspended',
  plan_limit_reached: 'plan_limit_reached',
  role_required: 'role_required',
  not_found: 'not_found',
  role_already_chosen: 'role_already_chosen',
  payload_too_large: 'payload_too_large',
  rate_limited: 'rate_limited',
  internal_error: 'internal_error',
  service_unavailable: 'service_unavailable',
} as const;

export type PlanLimitName = (typeof PlanLimitName)[keyof typeof PlanLimitName];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PlanLimitName = {
  applications: 'applications',
  testAttempts: 'testAttempts',
  trainingWeeks: 'trainingWeeks',
  openJobs: 'openJobs',
  candidateSearch: 'candidateSearch',
} as const;

export type ErrorDtoFieldErrors = { [key: string]: string };

export interface ErrorDto {
  statusCode: number;
  code: ErrorCode;
  message: string;
  fieldErrors?: ErrorDtoFieldErrors;
  limit?: PlanLimitName;
  retryAfterSeconds?: number;
}
