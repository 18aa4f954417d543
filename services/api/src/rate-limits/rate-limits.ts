const MINUTE_SECONDS = 60;

export const RATE_LIMITS = {
  loginLinksPerEmail: { maxCount: 5, windowSeconds: 15 * MINUTE_SECONDS },
  // A campus of 500 students shares one address, and each may need several tries.
  loginLinksPerAddress: { maxCount: 2500, windowSeconds: 15 * MINUTE_SECONDS },
  loginAttemptsPerAddress: { maxCount: 5000, windowSeconds: 15 * MINUTE_SECONDS },
  jobsPerRecruiter: { maxCount: 2000, windowSeconds: 24 * 60 * MINUTE_SECONDS },
  reportsPerCandidate: { maxCount: 20, windowSeconds: 60 * MINUTE_SECONDS },
  receiptsPerUser: { maxCount: 10, windowSeconds: 15 * MINUTE_SECONDS },
  deletionRequestsPerEmail: { maxCount: 3, windowSeconds: 60 * MINUTE_SECONDS },
  deletionRequestsPerAddress: { maxCount: 100, windowSeconds: 60 * MINUTE_SECONDS },
  uploadsPerUser: { maxCount: 20, windowSeconds: 60 * MINUTE_SECONDS },
} as const;

export type RateLimitName = keyof typeof RATE_LIMITS;
