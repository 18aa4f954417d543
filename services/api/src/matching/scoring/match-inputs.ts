import type { Track } from '../../common/enums.js';

/** Everything that a match may read about a candidate. Name, email, college and plan are absent by design. */
export interface MatchCandidate {
  skills: string[];
  degree: string;
  city: string;
  bio: string;
  /** The best mock-test score (0–100) by track. */
  testScores: Partial<Record<Track, number>>;
  /** The number of completed labs by track. */
  labCounts: Partial<Record<Track, number>>;
}

export interface MatchJob {
  title: string;
  description: string;
  location: string;
  remote: boolean;
  skills: string[];
}
