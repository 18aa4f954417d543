export const JOB_TYPE_LABELS = { 'full-time': 'Full-time', internship: 'Internship', contract: 'Contract' } as const;

export const PLAN_LABELS = { free: 'Free', premium: 'Premium', pro: 'Pro' } as const;

export const STATUS_LABELS = {
  applied: 'Applied',
  viewed: 'Viewed',
  shortlisted: 'Shortlisted',
  interview: 'Interview',
  offered: 'Offered',
  rejected: 'Rejected',
  withdrawn: 'Withdrawn',
} as const;

export const TRACK_LABELS = {
  java: 'Java',
  python: 'Python',
  react: 'React',
  devops: 'DevOps',
  datascience: 'Data Science',
} as const;

export type Track = keyof typeof TRACK_LABELS;

export const TRAIT_LABELS = {
  ownership: 'Ownership',
  teamwork: 'Teamwork',
  problemSolving: 'Problem solving',
  adaptability: 'Adaptability',
  communication: 'Communication',
} as const;

/** Joins the parts that are present: "Paylekha · Bengaluru". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** The short form for cards: a remote job shows "Remote" instead of its office. */
export function formatJobLocation({ location, remote }: { location: string; remote: boolean }): string {
  return remote ? 'Remote' : location;
}

export const MIN_PARTIAL_MATCH_SCORE = 25;

export function getMatchLabel(score: number): string {
  if (score >= 75) return 'Strong match';
  if (score >= 50) return 'Good match';
  return score >= MIN_PARTIAL_MATCH_SCORE ? 'Partial match' : 'Low match';
}

/** "11-50" → "11–50" */
export function formatSizeBand(sizeBand: string): string {
  return sizeBand.replace('-', '–');
}

/** "https://meet.example.com/asha" → "meet.example.com/asha" */
export function formatUrl(url: string): string {
  return url.replace(/^https?:\/\//i, '');
}

export function formatGradYear(gradYear: number | null | undefined): string | undefined {
  return gradYear ? `Class of ${gradYear}` : undefined;
}
