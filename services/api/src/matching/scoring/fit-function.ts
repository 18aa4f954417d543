import type { JobTable } from './job-table.js';
import type { MatchCandidate } from './match-inputs.js';

/** Increase this with any change to the code that alters scores or reasons; stored matches are then recomputed. */
export const FIT_FUNCTION_VERSION = 1;

/** One statement in two wordings: to the candidate, and to a recruiter about the candidate. */
export interface Wording {
  candidate: string;
  recruiter: string;
}

/** One candidate's fit for the jobs of a table. A result depends only on the candidate and the job in `row`. */
export interface CandidateFit {
  /** Returns a score from 0 to 100. */
  getScore(row: number): number;
  /** Returns the strongest fact in the candidate's favour, as a clause that follows "and" or "but". */
  getEvidence(row: number): Wording | undefined;
}

export type FitFunction = (candidate: MatchCandidate, jobs: JobTable) => CandidateFit;
