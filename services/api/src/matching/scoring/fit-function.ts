import type { CandidateAttributes } from './candidate-analysis.js';
import type { JobAttributes, Seniority } from './job-analysis.js';

/** Increase this with any change to the code that alters scores or reasons; stored matches are then recomputed. */
export const FIT_FUNCTION_VERSION = 2;

/** What the `Features` of one candidate and one job have in common. */
export interface PairFeatures {
  /** The candidate's strength in the job's roles. */
  roleStrength: number;
  /** The candidate's mean credit over the job's skills, from 0 to 1. */
  skillFit: number;
  /** The most that the job's skills add to the candidate's strength in any role. */
  sharedSkillStrength: number;
  sharesCity: boolean;
}

/** Returns a score from 0 to 100. */
export type FitFunction = (pair: PairFeatures, candidate: CandidateAttributes, job: JobAttributes) => number;

const ROLE_WEIGHT = 0.75;
const SKILL_WEIGHT = 0.25;
// Less evidence than this does not make a role a full fit, even when it is the candidate's strongest.
const MIN_FULL_STRENGTH = 0.9;
const OTHER_CITY_FACTOR = 0.9;

function getSeniorityFactor(seniority: Seniority): number {
  if (seniority === 'entry') return 1;
  return seniority === 'experienced' ? 0.75 : 0.97;
}

/** Compares the job's role with the candidate's strongest role, so that every candidate gets the whole range. */
function getRoleFit(pair: PairFeatures, { topStrength, backgroundStrength }: CandidateAttributes): number {
  // The job's own skills are left out of the comparison; otherwise gaining one of them could strengthen another
  // role and lower this score.
  const fullStrength = Math.max(MIN_FULL_STRENGTH, backgroundStrength, topStrength - pair.sharedSkillStrength);
  const ratio = Math.min(1, pair.roleStrength / fullStrength);
  return ratio * ratio;
}

/** Role fit and skill fit, discounted for seniority and for another city. */
export const computeFit: FitFunction = (pair, candidate, job) => {
  const relevance = ROLE_WEIGHT * getRoleFit(pair, candidate) + SKILL_WEIGHT * Math.min(1, pair.skillFit);
  const isReachable = job.remote || pair.sharesCity || !candidate.hasCity;
  return 100 * relevance * getSeniorityFactor(job.seniority) * (isReachable ? 1 : OTHER_CITY_FACTOR);
};

/** No candidate's fit for the job is higher. */
export function getMaxFit(job: JobAttributes): number {
  return 100 * getSeniorityFactor(job.seniority);
}
