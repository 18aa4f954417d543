export interface HealthDto {
  status: string;
}

export type ApplicationStatus = (typeof ApplicationStatus)[keyof typeof ApplicationStatus];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ApplicationStatus = {
  applied: 'applied',
  viewed: 'viewed',
  shortlisted: 'shortlisted',
  interview: 'interview',
  offered: 'offered',
  rejected: 'rejected',
  withdrawn: 'withdrawn',
} as const;

export type ApplicantSort = (typeof ApplicantSort)[keyof typeof ApplicantSort];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ApplicantSort = {
  match: 'match',
  rank: 'rank',
  testScore: 'testScore',
  date: 'date',
} as const;

export type Track = (typeof Track)[keyof typeof Track];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const Track = {
  java: 'java',
  react: 'react',
  devops: 'devops',
  python: 'python',
  datascience: 'datascience',
} as const;

export interface BestTestDto {
  track: Track;
  bestScore: number;
}

/**
 * @nullable
 */
export type ApplicantCandidateDtoBestTest = BestTestDto | null;

export interface ApplicantCandidateDto {
  name: string;
  degree: string;
  /** @nullable */
  gradYear: number | null;
  city: string;
  /**
   * The overall rank; null when unranked.
   * @nullable
   */
  rank: number | null;
  /** @nullable */
  bestTest: ApplicantCandidateDtoBestTest;
  /** The candidate has the Pro plan. */
  highlighted: boolean;
}

/**
 * Null once the account is deleted.
 * @nullable
 */
export type ApplicantDtoCandidate = ApplicantCandidateDto | null;

export interface ApplicantDto {
  /** The id of the application. */
  id: string;
  status: ApplicationStatus;
  /** @nullable */
  matchScore: number | null;
  /**
   * Null once the account is deleted.
   * @nullable
   */
  candidate: ApplicantDtoCandidate;
  createdAt: string;
}

export interface ApplicantStatusCountDto {
  status: ApplicationStatus;
  count: number;
  /** The statuses to which a bulk change can move these applicants. */
  nextStatuses: ApplicationStatus[];
}

export interface ApplicantPageDto {
  items: ApplicantDto[];
  /** @nullable */
  nextCursor: string | null;
  jobTitle: string;
  jobSkills: string[];
  /** Follows every filter except status. A status with no applicant is absent. */
  statusCounts: ApplicantStatusCountDto[];
  listedAt: string;
}

export interface InterviewDto {
  startsAt: string;
  /**
   * @minLength 0
   * @maxLength 300
   */
  location?: string;
  /** @maxLength 1000 */
  meetingUrl?: string;
}

export interface BulkFilterDto {
  status?: ApplicationStatus;
  /**
   * @minLength 0
   * @maxLength 100
   */
  skill?: string;
  /**
   * @minLength 0
   * @maxLength 100
   */
  city?: string;
  /**
   * @minimum 1950
   * @maximum 2100
   */
  gradYear?: number;
  /**
   * Compared with the best score on any track.
   * @minimum 0
   * @maximum 100
   */
  minTestScore?: number;
  /** Leaves out applicants in these statuses. */
  excludedStatuses?: ApplicationStatus[];
  /**
   * Leaves out these applications.
   * @maxItems 1000
   */
  excludedIds?: string[];
  /** The listedAt of the list on screen, so that later arrivals are left out. */
  appliedUntil?: string;
}

export interface BulkStatusChangeDto {
  status: ApplicationStatus;
  /**
   * Shown to the candidate.
   * @minLength 0
   * @maxLength 1000
   */
  message?: string;
  /** Needs a location or a meetingUrl. Required to reschedule. */
  interview?: InterviewDto;
  /**
   * Send either this or filter.
   * @maxItems 1000
   */
  applicationIds?: string[];
  /** An empty object selects every applicant. */
  filter?: BulkFilterDto;
}

export interface BulkStatusResultDto {
  changedCount: number;
  /** Selected applicants whose current status does not allow the change. */
  skippedCount: number;
}

export interface ApplicantTestDto {
  track: Track;
  bestScore: number;
  firstScore: number;
  attemptCount: number;
}

export interface ApplicantTraitsDto {
  teamwork: number;
  communication: number;
  adaptability: number;
  ownership: number;
  problemSolving: number;
}

export interface ResumeDto {
  fileName: string;
  sizeBytes: number;
}

/**
 * @nullable
 */
export type ApplicantProfileDtoBestTest = BestTestDto | null;

/**
 * From the latest finished assessment.
 * @nullable
 */
export type ApplicantProfileDtoTraits = ApplicantTraitsDto | null;

/**
 * Null after a withdrawal or a takedown.
 * @nullable
 */
export type ApplicantProfileDtoResume = ResumeDto | null;

export interface ApplicantProfileDto {
  name: string;
  degree: string;
  /** @nullable */
  gradYear: number | null;
  city: string;
  /**
   * The overall rank; null when unranked.
   * @nullable
   */
  rank: number | null;
  /** @nullable */
  bestTest: ApplicantProfileDtoBestTest;
  /** The candidate has the Pro plan. */
  highlighted: boolean;
  college: string;
  bio: string;
  skills: string[];
  /** Best score first. */
  tests: ApplicantTestDto[];
  /**
   * From the latest finished assessment.
   * @nullable
   */
  traits: ApplicantProfileDtoTraits;
  /**
   * Null after a withdrawal or a takedown.
   * @nullable
   */
  email: string | null;
  /**
   * Null after a withdrawal or a takedown.
   * @nullable
   */
  resume: ApplicantProfileDtoResume;
}

export interface ApplicantMatchDto {
  score: number;
  reason: string;
  sharedSkills: string[];
  missingSkills: string[];
}

export interface ApplicationEventDto {
  status: ApplicationStatus;
  at: string;
  message?: string;
  interview?: InterviewDto;
}

/**
 * Null once the account is deleted.
 * @nullable
 */
export type ApplicantDetailDtoCandidate = ApplicantProfileDto | null;

/**
 * @nullable
 */
export type ApplicantDetailDtoMatch = ApplicantMatchDto | null;

export interface ApplicantDetailDto {
  id: string;
  status: ApplicationStatus;
  /** The statuses that the caller can set. */
  nextStatuses: ApplicationStatus[];
  jobId: string;
  jobTitle: string;
  /**
   * Null once the account is deleted.
   * @nullable
   */
  candidate: ApplicantDetailDtoCandidate;
  /** @nullable */
  match: ApplicantDetailDtoMatch;
  /** @nullable */
  coverNote: string | null;
  /** Private to the recruiter. */
  note: string;
  /** Oldest first. */
  history: ApplicationEventDto[];
}

export interface ApplicantNoteDto {
  /**
   * Empty text removes the note.
   * @minLength 0
   * @maxLength 2000
   */
  note: string;
}

export interface ApplyDto {
  /**
   * @minLength 0
   * @maxLength 1000
   */
  coverNote?: string;
}

export type JobAvailability = (typeof JobAvailability)[keyof typeof JobAvailability];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const JobAvailability = {
  open: 'open',
  closed: 'closed',
  deleted: 'deleted',
} as const;

export interface CompanySummaryDto {
  id: string;
  name: string;
  /**
   * Relative to the API's origin.
   * @nullable
   */
  logoUrl: string | null;
}

export interface AppliedJobDto {
  id: string;
  title: string;
  location: string;
  remote: boolean;
  availability: JobAvailability;
  company: CompanySummaryDto;
}

export interface ApplicationDto {
  id: string;
  status: ApplicationStatus;
  /** The statuses that the caller can set. */
  nextStatuses: ApplicationStatus[];
  job: AppliedJobDto;
  /** @nullable */
  coverNote: string | null;
  /** Oldest first. */
  history: ApplicationEventDto[];
  /** 14 days have passed with no reply. Being viewed is not a reply. */
  replyOverdue: boolean;
  createdAt: string;
  updatedAt: string;
}

export interface StatusCountDto {
  status: ApplicationStatus;
  count: number;
}

export interface ApplicationPageDto {
  items: ApplicationDto[];
  /** @nullable */
  nextCursor: string | null;
  /** Ignores the status filter. A status with no application is absent. */
  statusCounts: StatusCountDto[];
}

export interface ChangeStatusDto {
  status: ApplicationStatus;
  /**
   * Shown to the candidate.
   * @minLength 0
   * @maxLength 1000
   */
  message?: string;
  /** Needs a location or a meetingUrl. Required to reschedule. */
  interview?: InterviewDto;
}

export interface ApplicationStatusDto {
  id: string;
  status: ApplicationStatus;
  /** The statuses that the caller can set. */
  nextStatuses: ApplicationStatus[];
}

export type JobType = (typeof JobType)[keyof typeof JobType];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const JobType = {
  'full-time': 'full-time',
  internship: 'internship',
  contract: 'contract',
} as const;

export type MatchSort = (typeof MatchSort)[keyof typeof MatchSort];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const MatchSort = {
  match: 'match',
  date: 'date',
} as const;

export type JobState = (typeof JobState)[keyof typeof JobState];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const JobState = {
  draft: 'draft',
  open: 'open',
  closed: 'closed',
} as const;

export interface JobSummaryDto {
  id: string;
  title: string;
  company: CompanySummaryDto;
  location: string;
  remote: boolean;
  type: JobType;
  /**
   * Whole rupees: per month for an internship, per year otherwise.
   * @nullable
   */
  salaryMin: number | null;
  /**
   * Whole rupees: per month for an internship, per year otherwise.
   * @nullable
   */
  salaryMax: number | null;
  state: JobState;
  /**
   * Null until the job is first opened.
   * @nullable
   */
  publishedAt: string | null;
}

export interface MatchedJobDto {
  /**
   * @minimum 0
   * @maximum 100
   */
  score: number;
  /** @maxLength 200 */
  reason: string;
  job: JobSummaryDto;
  applied: boolean;
  saved: boolean;
}

export interface MatchPageDto {
  items: MatchedJobDto[];
  /** @nullable */
  nextCursor: string | null;
  /** The number of jobs on all pages. */
  totalCount: number;
}

export type SizeBand = (typeof SizeBand)[keyof typeof SizeBand];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const SizeBand = {
  '1-10': '1-10',
  '11-50': '11-50',
  '51-200': '51-200',
  '200+': '200+',
} as const;

export interface ReplyStatisticsDto {
  /** How many applications the figures are based on. */
  applicationCount: number;
  replyPercent: number;
  /**
   * Rounded up. Null if the company has never replied.
   * @nullable
   */
  medianReplyDays: number | null;
}

/**
 * Null until there are enough applications.
 * @nullable
 */
export type CompanyDtoReplyStatistics = ReplyStatisticsDto | null;

export interface CompanyDto {
  id: string;
  name: string;
  /**
   * Relative to the API's origin.
   * @nullable
   */
  logoUrl: string | null;
  /** @nullable */
  website: string | null;
  sizeBand: SizeBand;
  /**
   * The website’s domain, if the owner’s email is at it.
   * @nullable
   */
  verifiedDomain: string | null;
  /**
   * Null until there are enough applications.
   * @nullable
   */
  replyStatistics: CompanyDtoReplyStatistics;
}

export interface SkillTrainingWeekDto {
  pathId: string;
  track: Track;
  pathTitle: string;
  week: number;
  title: string;
}

/**
 * Null when no path teaches the skill.
 * @nullable
 */
export type MissingSkillDtoTrainingWeek = SkillTrainingWeekDto | null;

export interface MissingSkillDto {
  name: string;
  /**
   * Null when no path teaches the skill.
   * @nullable
   */
  trainingWeek: MissingSkillDtoTrainingWeek;
}

export interface JobMatchDto {
  /**
   * @minimum 0
   * @maximum 100
   */
  score: number;
  /** @maxLength 200 */
  reason: string;
  sharedSkills: string[];
  missingSkills: MissingSkillDto[];
}

export interface OwnApplicationDto {
  id: string;
  status: ApplicationStatus;
}

export interface QuotaDto {
  used: number;
  /**
   * Null when unlimited.
   * @nullable
   */
  limit: number | null;
  /**
   * Null when unlimited.
   * @nullable
   */
  remaining: number | null;
  /**
   * Null when the limit is not per period.
   * @nullable
   */
  resetsAt: string | null;
}

/**
 * Null for the recruiter.
 * @nullable
 */
export type JobDetailDtoMatch = JobMatchDto | null;

/**
 * @nullable
 */
export type JobDetailDtoApplication = OwnApplicationDto | null;

/**
 * Null for the recruiter.
 * @nullable
 */
export type JobDetailDtoApplicationQuota = QuotaDto | null;

export interface JobDetailDto {
  id: string;
  title: string;
  location: string;
  remote: boolean;
  type: JobType;
  /**
   * Whole rupees: per month for an internship, per year otherwise.
   * @nullable
   */
  salaryMin: number | null;
  /**
   * Whole rupees: per month for an internship, per year otherwise.
   * @nullable
   */
  salaryMax: number | null;
  state: JobState;
  /**
   * Null until the job is first opened.
   * @nullable
   */
  publishedAt: string | null;
  description: string;
  skills: string[];
  createdAt: string;
  company: CompanyDto;
  /**
   * Null for the recruiter.
   * @nullable
   */
  match: JobDetailDtoMatch;
  saved: boolean;
  /** @nullable */
  application: JobDetailDtoApplication;
  /**
   * Null for the recruiter.
   * @nullable
   */
  applicationQuota: JobDetailDtoApplicationQuota;
}

/**
 * Null when no path teaches the skill.
 * @nullable
 */
export type SkillGapDtoTrainingWeek = SkillTrainingWeekDto | null;

export interface SkillGapDto {
  name: string;
  /**
   * Null when no path teaches the skill.
   * @nullable
   */
  trainingWeek: SkillGapDtoTrainingWeek;
  /** How many of the candidate's best matches ask for the skill. */
  jobCount: number;
  /** The average rise in the score of those matches. */
  scoreGain: number;
}

export interface SkillGapListDto {
  items: SkillGapDto[];
}

export interface SavedJobPageDto {
  items: MatchedJobDto[];
  /** @nullable */
  nextCursor: string | null;
}

export type Plan = (typeof Plan)[keyof typeof Plan];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const Plan = {
  free: 'free',
  premium: 'premium',
  pro: 'pro',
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

export interface PlanLimitDto {
  name: PlanLimitName;
  /**
   * Null when unlimited.
   * @nullable
   */
  value: number | null;
}

export interface PlanOfferDto {
  plan: Plan;
  /** Whole rupees a month. */
  monthlyPrice: number;
  /** The limits of the user's role, in the same order for every plan. */
  limits: PlanLimitDto[];
  /** Whether the plan highlights a candidate's profile. */
  highlighted: boolean;
}

export interface PlanUsageDto {
  used: number;
  /**
   * Null when unlimited.
   * @nullable
   */
  limit: number | null;
  /**
   * Null when unlimited.
   * @nullable
   */
  remaining: number | null;
  /**
   * Null when the limit is not per period.
   * @nullable
   */
  resetsAt: string | null;
  name: PlanLimitName;
}

export interface PlanCatalogDto {
  /** From the lowest plan to the highest. */
  offers: PlanOfferDto[];
  /** For test attempts, the usage of the track with the most attempts today. */
  usage: PlanUsageDto[];
}

export interface EntitlementDto {
  plan: Plan;
  /**
   * Null when the plan does not expire.
   * @nullable
   */
  expiresAt: string | null;
  /** Where the receipt came from, or "none" for the Free plan. */
  source: string;
}

export interface VerifyReceiptDto {
  /**
   * @minLength 1
   * @maxLength 50
   */
  source: string;
  /**
   * @minLength 1
   * @maxLength 20000
   */
  receipt: string;
}

export interface NameListDto {
  items: string[];
}

export interface SkillListDto {
  /**
   * An entry may be a pasted list.
   * @minItems 0
   * @maxItems 50
   */
  skills: string[];
}

export interface SkillTextDto {
  /**
   * Free text, such as a job's title and description.
   * @minLength 0
   * @maxLength 6000
   */
  text: string;
}

export type NotificationType = (typeof NotificationType)[keyof typeof NotificationType];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const NotificationType = {
  application_status: 'application_status',
  interview_rescheduled: 'interview_rescheduled',
  job_deleted: 'job_deleted',
  job_taken_down: 'job_taken_down',
  invitation: 'invitation',
  new_applicants: 'new_applicants',
  referral_qualified: 'referral_qualified',
} as const;

/**
 * @nullable
 */
export type NotificationDtoStatus = ApplicationStatus | null;

export interface NotificationDto {
  id: string;
  type: NotificationType;
  title: string;
  body: string;
  /** @nullable */
  applicationId: string | null;
  /** @nullable */
  jobId: string | null;
  /** @nullable */
  status: NotificationDtoStatus;
  read: boolean;
  createdAt: string;
}

export interface NotificationPageDto {
  items: NotificationDto[];
  /** @nullable */
  nextCursor: string | null;
}

export interface UnreadCountDto {
  unreadCount: number;
}

export type DevicePlatform = (typeof DevicePlatform)[keyof typeof DevicePlatform];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const DevicePlatform = {
  ios: 'ios',
  android: 'android',
} as const;

export interface RegisterDeviceDto {
  /**
   * @minLength 1
   * @maxLength 512
   */
  token: string;
  platform: DevicePlatform;
}

export type PushCategory = (typeof PushCategory)[keyof typeof PushCategory];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PushCategory = {
  applicationUpdates: 'applicationUpdates',
  invitations: 'invitations',
  referrals: 'referrals',
  newApplicants: 'newApplicants',
} as const;

export interface PushSettingDto {
  category: PushCategory;
  enabled: boolean;
}

export interface PushSettingsDto {
  /** The categories of the user's role. */
  items: PushSettingDto[];
}

export type RequiredProfileField = (typeof RequiredProfileField)[keyof typeof RequiredProfileField];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const RequiredProfileField = {
  name: 'name',
  gradYear: 'gradYear',
  degree: 'degree',
  college: 'college',
  city: 'city',
  skills: 'skills',
  resume: 'resume',
} as const;

/**
 * @nullable
 */
export type ProfileDtoResume = ResumeDto | null;

export interface ProfileDto {
  name: string;
  /** @nullable */
  gradYear: number | null;
  gradYearOptions: number[];
  degree: string;
  college: string;
  city: string;
  skills: string[];
  bio: string;
  searchable: boolean;
  /** @nullable */
  resume: ProfileDtoResume;
  complete: boolean;
  completionPercent: number;
  missingFields: RequiredProfileField[];
}

export interface SaveProfileDto {
  /**
   * @minLength 1
   * @maxLength 100
   */
  name?: string;
  /**
   * One of gradYearOptions.
   * @minimum 1900
   * @maximum 2200
   * @nullable
   */
  gradYear?: number | null;
  /**
   * @minLength 0
   * @maxLength 120
   */
  degree?: string;
  /**
   * @minLength 0
   * @maxLength 150
   */
  college?: string;
  /**
   * @minLength 0
   * @maxLength 80
   */
  city?: string;
  /**
   * @minItems 0
   * @maxItems 20
   */
  skills?: string[];
  /**
   * @minLength 0
   * @maxLength 500
   */
  bio?: string;
  /** Whether the candidate appears in Candidate Search. */
  searchable?: boolean;
}

export interface ResumeSuggestionsDto {
  name?: string;
  degree?: string;
  college?: string;
  /** As the résumé states it; it may be outside gradYearOptions. */
  gradYear?: number;
  skills: string[];
}

export interface UploadedResumeDto {
  fileName: string;
  sizeBytes: number;
  suggestions: ResumeSuggestionsDto;
}

export type ReferralState = (typeof ReferralState)[keyof typeof ReferralState];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ReferralState = {
  pending: 'pending',
  qualified: 'qualified',
} as const;

export type ReferralStep = (typeof ReferralStep)[keyof typeof ReferralStep];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ReferralStep = {
  profile: 'profile',
  test: 'test',
} as const;

/**
 * Why a pending referral can never qualify.
 */
export type IneligibilityReason = (typeof IneligibilityReason)[keyof typeof IneligibilityReason];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const IneligibilityReason = {
  recruiter: 'recruiter',
  alreadyRewarded: 'alreadyRewarded',
} as const;

/**
 * Why a pending referral can never qualify.
 * @nullable
 */
export type ReferralDtoIneligibilityReason = IneligibilityReason | null;

export interface ReferralDto {
  id: string;
  /**
   * First name and last initial. Null until the referee saves a name.
   * @nullable
   */
  name: string | null;
  state: ReferralState;
  remainingSteps: ReferralStep[];
  /**
   * Why a pending referral can never qualify.
   * @nullable
   */
  ineligibilityReason: ReferralDtoIneligibilityReason;
  rewardPoints: number;
  createdAt: string;
  /** @nullable */
  qualifiedAt: string | null;
}

export interface ReferralPageDto {
  items: ReferralDto[];
  /** @nullable */
  nextCursor: string | null;
}

export interface ReferralSummaryDto {
  code: string;
  inviteUrl: string;
  /** What the next qualified referral earns. */
  rewardPoints: number;
  earnedPoints: number;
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

export interface SaveCompanyDto {
  /**
   * @minLength 1
   * @maxLength 100
   */
  name: string;
  /**
   * @maxLength 200
   * @nullable
   */
  website?: string | null;
  sizeBand: SizeBand;
}

export interface CloseAndRejectDto {
  /**
   * Shown to the candidate.
   * @minLength 0
   * @maxLength 1000
   */
  message?: string;
}

export interface JobClosureDto {
  rejectedCount: number;
}

/**
 * Whole rupees (per month for an internship, per year otherwise), or text such as "3.5 LPA".
 * @nullable
 */
export type CreateJobDtoSalaryMin = number | string | null;

/**
 * Whole rupees (per month for an internship, per year otherwise), or text such as "3.5 LPA".
 * @nullable
 */
export type CreateJobDtoSalaryMax = number | string | null;

export interface CreateJobDto {
  /**
   * @minLength 2
   * @maxLength 120
   */
  title: string;
  /**
   * @minLength 50
   * @maxLength 5000
   */
  description: string;
  /**
   * One or more cities. May be empty for a remote job.
   * @minLength 0
   * @maxLength 200
   */
  location: string;
  remote?: boolean;
  type: JobType;
  /**
   * Whole rupees (per month for an internship, per year otherwise), or text such as "3.5 LPA".
   * @nullable
   */
  salaryMin?: CreateJobDtoSalaryMin;
  /**
   * Whole rupees (per month for an internship, per year otherwise), or text such as "3.5 LPA".
   * @nullable
   */
  salaryMax?: CreateJobDtoSalaryMax;
  /**
   * @minItems 1
   * @maxItems 15
   */
  skills: string[];
}

export interface ApplicantFunnelDto {
  applied: number;
  viewed: number;
  shortlisted: number;
  interview: number;
  offered: number;
}

export interface OwnJobDto {
  /** @nullable */
  salaryMin: number | null;
  /** @nullable */
  salaryMax: number | null;
  id: string;
  title: string;
  location: string;
  remote: boolean;
  type: JobType;
  skills: string[];
  state: JobState;
  nextStates: JobState[];
  createdAt: string;
  /** @nullable */
  publishedAt: string | null;
  /**
   * Why an operator took the job down, if one did.
   * @nullable
   */
  takedownReason: string | null;
  /** Applications in every status. */
  applicantCount: number;
  /** Applications from applied through interview. */
  activeCount: number;
  /** Applications that have had no reply for 14 days. */
  waitingCount: number;
  funnel: ApplicantFunnelDto;
  description: string;
}

/**
 * Whole rupees (per month for an internship, per year otherwise), or text such as "3.5 LPA".
 * @nullable
 */
export type UpdateJobDtoSalaryMin = number | string | null;

/**
 * Whole rupees (per month for an internship, per year otherwise), or text such as "3.5 LPA".
 * @nullable
 */
export type UpdateJobDtoSalaryMax = number | string | null;

export interface UpdateJobDto {
  /**
   * @minLength 2
   * @maxLength 120
   */
  title?: string;
  /**
   * @minLength 50
   * @maxLength 5000
   */
  description?: string;
  /**
   * One or more cities. May be empty for a remote job.
   * @minLength 0
   * @maxLength 200
   */
  location?: string;
  remote?: boolean;
  type?: JobType;
  /**
   * Whole rupees (per month for an internship, per year otherwise), or text such as "3.5 LPA".
   * @nullable
   */
  salaryMin?: UpdateJobDtoSalaryMin;
  /**
   * Whole rupees (per month for an internship, per year otherwise), or text such as "3.5 LPA".
   * @nullable
   */
  salaryMax?: UpdateJobDtoSalaryMax;
  /**
   * @minItems 1
   * @maxItems 15
   */
  skills?: string[];
}

export interface ChangeJobStateDto {
  state: JobState;
}

export interface OwnJobSummaryDto {
  /** @nullable */
  salaryMin: number | null;
  /** @nullable */
  salaryMax: number | null;
  id: string;
  title: string;
  location: string;
  remote: boolean;
  type: JobType;
  skills: string[];
  state: JobState;
  nextStates: JobState[];
  createdAt: string;
  /** @nullable */
  publishedAt: string | null;
  /**
   * Why an operator took the job down, if one did.
   * @nullable
   */
  takedownReason: string | null;
  /** Applications in every status. */
  applicantCount: number;
  /** Applications from applied through interview. */
  activeCount: number;
  /** Applications that have had no reply for 14 days. */
  waitingCount: number;
  funnel: ApplicantFunnelDto;
}

export interface JobStateCountsDto {
  draft: number;
  open: number;
  closed: number;
}

export interface OwnJobPageDto {
  items: OwnJobSummaryDto[];
  /** @nullable */
  nextCursor: string | null;
  stateCounts: JobStateCountsDto;
  /** Applications that have had no reply for 14 days, by the state of their job. */
  waitingCounts: JobStateCountsDto;
  openJobQuota: QuotaDto;
  plan: Plan;
}

export interface SalaryRangeDto {
  /** @nullable */
  salaryMin: number | null;
  /** @nullable */
  salaryMax: number | null;
}

export type RankTrack = (typeof RankTrack)[keyof typeof RankTrack];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const RankTrack = {
  overall: 'overall',
  java: 'java',
  react: 'react',
  devops: 'devops',
  python: 'python',
  datascience: 'datascience',
} as const;

export interface LeaderboardEntryDto {
  rank: number;
  points: number;
  /** First name and last initial. */
  name: string;
  highlighted: boolean;
  isOwn: boolean;
}

export interface StandingDto {
  rank: number;
  points: number;
}

/**
 * @nullable
 */
export type LeaderboardDtoOwnEntry = StandingDto | null;

export interface LeaderboardDto {
  /** The top 100. */
  items: LeaderboardEntryDto[];
  /** @nullable */
  ownEntry: LeaderboardDtoOwnEntry;
}

export interface RankHistoryEntryDto {
  rank: number;
  points: number;
  date: string;
}

export type PointSource = (typeof PointSource)[keyof typeof PointSource];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PointSource = {
  tests: 'tests',
  assessment: 'assessment',
  labs: 'labs',
  paths: 'paths',
} as const;

export interface PointSourceTotalDto {
  source: PointSource;
  points: number;
}

export type NextStepDtoSource = (typeof NextStepDtoSource)[keyof typeof NextStepDtoSource];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const NextStepDtoSource = {
  tests: 'tests',
  assessment: 'assessment',
  labs: 'labs',
} as const;

/**
 * @nullable
 */
export type NextStepDtoTrack = Track | null;

export interface NextStepDto {
  source: NextStepDtoSource;
  /** @nullable */
  track: NextStepDtoTrack;
  /** The most that the step can add. */
  points: number;
}

/**
 * Null while the candidate has no points.
 * @nullable
 */
export type RankSummaryDtoStanding = StandingDto | null;

/**
 * @nullable
 */
export type RankSummaryDtoNextStep = NextStepDto | null;

export interface RankSummaryDto {
  /**
   * Null while the candidate has no points.
   * @nullable
   */
  standing: RankSummaryDtoStanding;
  /** Up to 30 days, oldest first, ending with today's live rank. */
  history: RankHistoryEntryDto[];
  breakdown: PointSourceTotalDto[];
  /** @nullable */
  nextStep: RankSummaryDtoNextStep;
}

export interface AssessmentItemDto {
  id: string;
  situation: string;
  response: string;
  /**
   * The saved answer in the unfinished attempt.
   * @nullable
   */
  answer: number | null;
}

export type Trait = (typeof Trait)[keyof typeof Trait];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const Trait = {
  teamwork: 'teamwork',
  communication: 'communication',
  adaptability: 'adaptability',
  ownership: 'ownership',
  problemSolving: 'problemSolving',
} as const;

export interface TraitResultDto {
  trait: Trait;
  score: number;
  advice: string;
}

export interface AssessmentResultDto {
  headline: string;
  summary: string;
  /** Highest score first. */
  traits: TraitResultDto[];
  finishedAt: string;
}

/**
 * The latest finished attempt.
 * @nullable
 */
export type AssessmentDtoResult = AssessmentResultDto | null;

export interface AssessmentDto {
  items: AssessmentItemDto[];
  /**
   * The latest finished attempt.
   * @nullable
   */
  result: AssessmentDtoResult;
  /**
   * When answers are accepted again. Null if they are now.
   * @nullable
   */
  retakeAt: string | null;
  /** The rank points that finishing would add. */
  availablePoints: number;
}

export interface AssessmentAnswerDto {
  itemId: string;
  /**
   * @minimum 1
   * @maximum 5
   */
  value: number;
}

export interface SaveAssessmentAnswersDto {
  /** @maxItems 30 */
  answers: AssessmentAnswerDto[];
}

/**
 * The latest finished attempt.
 * @nullable
 */
export type AssessmentSubmissionDtoResult = AssessmentResultDto | null;

export interface AssessmentSubmissionDto {
  items: AssessmentItemDto[];
  /**
   * The latest finished attempt.
   * @nullable
   */
  result: AssessmentSubmissionDtoResult;
  /**
   * When answers are accepted again. Null if they are now.
   * @nullable
   */
  retakeAt: string | null;
  /** The rank points that finishing would add. */
  availablePoints: number;
  pointsGained: number;
}

export interface CandidateTestScoreDto {
  track: Track;
  bestScore: number;
}

export interface CandidateMatchDto {
  score: number;
  reason: string;
}

/**
 * Null without `jobId`.
 * @nullable
 */
export type CandidateResultDtoMatch = CandidateMatchDto | null;

export interface CandidateResultDto {
  id: string;
  name: string;
  degree: string;
  college: string;
  /** @nullable */
  gradYear: number | null;
  city: string;
  skills: string[];
  /** @nullable */
  rank: number | null;
  highlighted: boolean;
  /** Highest score first. */
  testScores: CandidateTestScoreDto[];
  /**
   * Null without `jobId`.
   * @nullable
   */
  match: CandidateResultDtoMatch;
  /** The recruiter's jobs to which the candidate was invited. */
  invitedJobIds: string[];
  /** The recruiter's jobs to which the candidate has applied. */
  appliedJobIds: string[];
}

export interface CandidateResultPageDto {
  items: CandidateResultDto[];
  /** @nullable */
  nextCursor: string | null;
}

export interface InviteCandidateDto {
  candidateId: string;
}

export interface SupportContactDto {
  email: string;
}

export interface TrackTestDto {
  track: Track;
  /** @nullable */
  bestScore: number | null;
  /** Submitted attempts. */
  attemptCount: number;
  /** Today's attempts on the track. */
  quota: QuotaDto;
  /** @nullable */
  openAttemptId: string | null;
}

export interface TestOverviewDto {
  items: TrackTestDto[];
  questionCount: number;
  pointsPerQuestion: number;
  durationMinutes: number;
  /**
   * Premium's daily attempts, if that is more than now.
   * @nullable
   */
  upgradeLimit: number | null;
}

export interface TestResultDto {
  /** The id of the attempt. */
  id: string;
  score: number;
  pointsGained: number;
  submittedAt: string;
}

export interface TestResultPageDto {
  items: TestResultDto[];
  /** @nullable */
  nextCursor: string | null;
}

export interface StartTestDto {
  track: Track;
}

export interface TestQuestionDto {
  topic: string;
  /** Backticks mark inline code, here and in options and explanations. */
  text: string;
  /** @nullable */
  code: string | null;
  options: string[];
}

export interface TestAttemptDto {
  /** The timer counts from this, never from the phone's clock. */
  serverTime: string;
  id: string;
  track: Track;
  questions: TestQuestionDto[];
  /**
   * @minItems 20
   * @maxItems 20
   */
  answers: (number | null)[];
  startedAt: string;
  deadline: string;
  /** The deadline plus the grace period. Answers that arrive later do not score. */
  answersDueAt: string;
  submitted: boolean;
}

export interface SaveTestAnswersDto {
  /**
   * For each question, the index of the chosen option. Null keeps the saved answer.
   * @minItems 20
   * @maxItems 20
   */
  answers: (number | null)[];
}

export interface ServerTimeDto {
  /** The timer counts from this, never from the phone's clock. */
  serverTime: string;
}

export interface SubmitTestDto {
  /**
   * For each question, the index of the chosen option. Null keeps the saved answer.
   * @minItems 20
   * @maxItems 20
   */
  answers?: (number | null)[];
}

export interface TopicResultDto {
  topic: string;
  correctCount: number;
  questionCount: number;
}

export interface ReviewedQuestionDto {
  topic: string;
  /** Backticks mark inline code, here and in options and explanations. */
  text: string;
  /** @nullable */
  code: string | null;
  options: string[];
  /** The index of the correct option. */
  correct: number;
  explanation: string;
  /**
   * The answer that was scored.
   * @nullable
   */
  answer: number | null;
  /**
   * An answer that arrived too late to be scored.
   * @nullable
   */
  lateAnswer: number | null;
}

export interface TestReviewDto {
  /** The id of the attempt. */
  id: string;
  score: number;
  pointsGained: number;
  submittedAt: string;
  track: Track;
  correctCount: number;
  /**
   * Null for the first attempt on the track.
   * @nullable
   */
  previousBestScore: number | null;
  /**
   * The overall rank just after a submission that set a best score.
   * @nullable
   */
  rank: number | null;
  rankGain: number;
  durationSeconds: number;
  timedOut: boolean;
  /** Strongest first. */
  topics: TopicResultDto[];
  questions: ReviewedQuestionDto[];
}

export type ReportReason = (typeof ReportReason)[keyof typeof ReportReason];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ReportReason = {
  asks_for_money: 'asks_for_money',
  fake_company: 'fake_company',
  misleading: 'misleading',
  offensive: 'offensive',
  other: 'other',
} as const;

export interface ReportJobDto {
  reason: ReportReason;
  /**
   * Required when the reason is "other".
   * @minLength 0
   * @maxLength 500
   */
  details?: string;
}

export interface HiddenCompanyPageDto {
  items: CompanySummaryDto[];
  /** @nullable */
  nextCursor: string | null;
}

export interface TrainingModuleDto {
  week: number;
  title: string;
  minutes: number;
  skills: string[];
  done: boolean;
  /** The candidate's plan does not include this week. */
  locked: boolean;
  /**
   * Null unless the enrollment is active.
   * @nullable
   */
  targetDate: string | null;
}

export type EnrollmentState = (typeof EnrollmentState)[keyof typeof EnrollmentState];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const EnrollmentState = {
  active: 'active',
  completed: 'completed',
  dropped: 'dropped',
} as const;

export interface EnrollmentDto {
  state: EnrollmentState;
  startedAt: string;
  /** Week numbers, ascending. */
  labsDone: number[];
}

/**
 * @nullable
 */
export type TrainingPathDtoEnrollment = EnrollmentDto | null;

export interface TrainingPathDto {
  id: string;
  track: Track;
  title: string;
  description: string;
  monthTitles: string[];
  modules: TrainingModuleDto[];
  /** @nullable */
  enrollment: TrainingPathDtoEnrollment;
  /**
   * The first week that is not done.
   * @nullable
   */
  nextWeek: number | null;
  /** Rank points for each lab. */
  labPoints: number;
  /** Rank points for completing the path. */
  completionPoints: number;
}

export interface TrainingPathPageDto {
  items: TrainingPathDto[];
  /** @nullable */
  nextCursor: string | null;
}

export interface LabSessionDto {
  /** The absolute address of the lab page. */
  url: string;
  /** Opens this lab for this candidate, and nothing else. */
  token: string;
}

export interface CompleteLabDto {
  /**
   * Signed by the lab server when every check passes.
   * @minLength 1
   * @maxLength 2000
   */
  completion: string;
}

export interface LabCompletionDto {
  path: TrainingPathDto;
  /** Zero when the lab was already done. */
  pointsGained: number;
  /** @nullable */
  previousRank: number | null;
  /** @nullable */
  rank: number | null;
}

export type ErrorCode = (typeof ErrorCode)[keyof typeof ErrorCode];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ErrorCode = {
  invalid_request: 'invalid_request',
  validation_failed: 'validation_failed',
  link_expired: 'link_expired',
  invalid_login_code: 'invalid_login_code',
  invalid_receipt: 'invalid_receipt',
  receipt_for_other_role: 'receipt_for_other_role',
  invalid_lab_completion: 'invalid_lab_completion',
  unauthenticated: 'unauthenticated',
  account_suspended: 'account_suspended',
  plan_limit_reached: 'plan_limit_reached',
  role_required: 'role_required',
  not_found: 'not_found',
  assessment_already_finished: 'assessment_already_finished',
  assessment_incomplete: 'assessment_incomplete',
  already_applied: 'already_applied',
  invalid_status_transition: 'invalid_status_transition',
  job_not_open: 'job_not_open',
  job_taken_down: 'job_taken_down',
  invalid_job_state: 'invalid_job_state',
  invitation_limit_reached: 'invitation_limit_reached',
  invitee_already_applied: 'invitee_already_applied',
  company_required: 'company_required',
  profile_incomplete: 'profile_incomplete',
  receipt_already_used: 'receipt_already_used',
  role_already_chosen: 'role_already_chosen',
  test_closed: 'test_closed',
  test_not_submitted: 'test_not_submitted',
  test_unavailable: 'test_unavailable',
  payload_too_large: 'payload_too_large',
  rate_limited: 'rate_limited',
  lab_queue_full: 'lab_queue_full',
  internal_error: 'internal_error',
  service_unavailable: 'service_unavailable',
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

export type ListApplicantsParams = {
  status?: ApplicationStatus;
  /**
   * @minLength 0
   * @maxLength 100
   */
  skill?: string;
  /**
   * @minLength 0
   * @maxLength 100
   */
  city?: string;
  /**
   * @minimum 1950
   * @maximum 2100
   */
  gradYear?: number;
  /**
   * Compared with the best score on any track.
   * @minimum 0
   * @maximum 100
   */
  minTestScore?: number;
  sort?: ApplicantSort;
  /**
   * @minLength 0
   * @maxLength 500
   */
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 100
   */
  limit?: number;
};

export type ExportApplicantsParams = {
  status?: ApplicationStatus;
  /**
   * @minLength 0
   * @maxLength 100
   */
  skill?: string;
  /**
   * @minLength 0
   * @maxLength 100
   */
  city?: string;
  /**
   * @minimum 1950
   * @maximum 2100
   */
  gradYear?: number;
  /**
   * Compared with the best score on any track.
   * @minimum 0
   * @maximum 100
   */
  minTestScore?: number;
  sort?: ApplicantSort;
};

export type ListApplicationsParams = {
  /**
   * @minLength 0
   * @maxLength 500
   */
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 100
   */
  limit?: number;
  status?: ApplicationStatus;
};

export type ListMatchesParams = {
  /**
   * @minLength 0
   * @maxLength 500
   */
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 100
   */
  limit?: number;
  /**
   * Words of a title, skill or company name.
   * @minLength 0
   * @maxLength 100
   */
  query?: string;
  /**
   * @minLength 0
   * @maxLength 100
   */
  city?: string;
  type?: JobType;
  /**
   * True keeps only remote jobs, false only the others.
   */
  remote?: boolean;
  /**
   * Rupees a year; a stipend counts 12 times.
   * @minimum 0
   * @maximum 1000000000
   */
  minSalary?: number;
  sort?: MatchSort;
};

export type ListCompanyJobsParams = {
  /**
   * @minLength 0
   * @maxLength 500
   */
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 100
   */
  limit?: number;
};

export type ListSavedJobsParams = {
  /**
   * @minLength 0
   * @maxLength 500
   */
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 100
   */
  limit?: number;
};

export type SuggestSkillsParams = {
  /**
   * @minLength 0
   * @maxLength 100
   */
  prefix: string;
};

export type SuggestCitiesParams = {
  /**
   * @minLength 0
   * @maxLength 100
   */
  prefix: string;
};

export type ListNotificationsParams = {
  /**
   * @minLength 0
   * @maxLength 500
   */
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 100
   */
  limit?: number;
};

export type MarkAllNotificationsReadParams = {
  /**
   * Marks only the new applicants, invitation or takedown of this job.
   */
  jobId?: string;
};

export type UploadResumeBody = {
  file: Blob;
};

export type ListReferralsParams = {
  /**
   * @minLength 0
   * @maxLength 500
   */
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 100
   */
  limit?: number;
};

export type UploadLogoBody = {
  file: Blob;
};

export type ListOwnJobsParams = {
  /**
   * @minLength 0
   * @maxLength 500
   */
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 100
   */
  limit?: number;
  state?: JobState;
};

export type PreviewSalaryParams = {
  type: JobType;
  /**
   * Whole rupees (per month for an internship, per year otherwise), or text such as "3.5 LPA".
   * @nullable
   */
  salaryMin?: number | string | null;
  /**
   * Whole rupees (per month for an internship, per year otherwise), or text such as "3.5 LPA".
   * @nullable
   */
  salaryMax?: number | string | null;
};

export type GetLeaderboardParams = {
  track?: RankTrack;
};

export type GetRankSummaryParams = {
  track?: RankTrack;
};

export type SearchCandidatesParams = {
  /**
   * @minLength 0
   * @maxLength 500
   */
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 100
   */
  limit?: number;
  /**
   * One skill, or a comma-separated list of which a candidate must have all.
   * @minLength 0
   * @maxLength 300
   */
  skill?: string;
  /**
   * @minLength 0
   * @maxLength 100
   */
  city?: string;
  /**
   * Keeps the candidates with this overall rank or a better one.
   * @minimum 1
   * @maximum 10000
   */
  maxRank?: number;
  /**
   * Sorts by match to this job of the recruiter's, instead of by rank.
   */
  jobId?: string;
};

export type ListTestResultsParams = {
  /**
   * @minLength 0
   * @maxLength 500
   */
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 100
   */
  limit?: number;
  track: Track;
};

export type ListHiddenCompaniesParams = {
  /**
   * @minLength 0
   * @maxLength 500
   */
  cursor?: string;
  /**
   * @minimum 1
   * @maximum 100
   */
  limit?: number;
};
