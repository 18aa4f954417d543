import type { CandidateFacts } from './candidate-facts.js';
import { findEvidence } from './fit-evidence.js';
import type { JobAttributes } from './job-analysis.js';
import type { ScoreDetails } from './row-scorer.js';

export interface MatchResult {
  /** An integer from 0 to 100. */
  score: number;
  /** Worded for the candidate. */
  reason: string;
  recruiterReason: string;
}

const FALLBACK_REASON = 'Skill overlap';

function describeOverlap(sharedCount: number, skillCount: number): string {
  if (skillCount === 1) return sharedCount === 1 ? 'the required skill' : '0 of 1 skill';
  return sharedCount === skillCount && skillCount > 2
    ? `all ${skillCount} skills`
    : `${sharedCount} of ${skillCount} skills`;
}

export function explainScore(
  { score, sharedSkillCount, sharesCity, hasFit }: ScoreDetails,
  candidate: CandidateFacts,
  { skillKeys, attributes }: { skillKeys: string[]; attributes: JobAttributes },
): MatchResult {
  if (!hasFit) return { score, reason: FALLBACK_REASON, recruiterReason: FALLBACK_REASON };

  const overlap = describeOverlap(sharedSkillCount, attributes.skillCount);
  const evidence = findEvidence(candidate, { skillKeys, mainRole: attributes.mainRole, isInHomeCity: sharesCity });
  const formatEnding = (clause?: string): string =>
    clause ? `, ${sharedSkillCount > 0 ? 'and' : 'but'} ${clause}.` : '.';
  return {
    score,
    reason: `You have ${overlap}${formatEnding(evidence?.candidate)}`,
    recruiterReason: `Has ${overlap}${formatEnding(evidence?.recruiter)}`,
  };
}
