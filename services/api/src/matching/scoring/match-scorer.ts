import { getSkillKey } from '../../skills/skill-vocabulary.js';
import type { CandidateFit, FitFunction, Wording } from './fit-function.js';
import { Column, JobTable } from './job-table.js';
import type { MatchCandidate, MatchJob } from './match-inputs.js';
import { VocabularyFit } from './vocabulary-fit.js';

export interface MatchResult {
  /** An integer from 0 to 100. */
  score: number;
  /** Worded for the candidate. */
  reason: string;
  recruiterReason: string;
}

export interface MatchScorerOptions {
  fitFunction?: FitFunction;
  /** Receives the scorer's first failure of the fit function. */
  onFitError?: (error: unknown) => void;
}

const OVERLAP_WEIGHT = 0.6;
const FIT_WEIGHT = 0.4;
const MAX_FIT_POINTS = 100 * FIT_WEIGHT;
const FALLBACK_REASON = 'Skill overlap';

const createVocabularyFit: FitFunction = (candidate, jobs) => new VocabularyFit(candidate, jobs);

function describeOverlap(sharedCount: number, skillCount: number): string {
  if (skillCount === 1) return sharedCount === 1 ? 'the required skill' : '0 of 1 skill';
  return sharedCount === skillCount && skillCount > 2
    ? `all ${skillCount} skills`
    : `${sharedCount} of ${skillCount} skills`;
}

function formatReasons(sharedCount: number, skillCount: number, evidence?: Wording): Omit<MatchResult, 'score'> {
  const overlap = describeOverlap(sharedCount, skillCount);
  const formatEnding = (clause?: string): string => (clause ? `, ${sharedCount > 0 ? 'and' : 'but'} ${clause}.` : '.');
  return {
    reason: `You have ${overlap}${formatEnding(evidence?.candidate)}`,
    recruiterReason: `Has ${overlap}${formatEnding(evidence?.recruiter)}`,
  };
}

/** Applies the match formula to one candidate and the rows of `jobs`. It is valid until `jobs` changes. */
export class MatchScorer {
  private readonly sharedSkillCounts: Uint8ClampedArray;
  private readonly fit: CandidateFit | undefined;
  private hasReportedError = false;

  constructor(
    candidate: MatchCandidate,
    private readonly jobs: JobTable,
    private readonly options: MatchScorerOptions = {},
  ) {
    this.sharedSkillCounts = jobs.skills.countKeys(candidate.skills.map(getSkillKey));
    try {
      this.fit = (options.fitFunction ?? createVocabularyFit)(candidate, jobs);
    } catch (error) {
      this.reportError(error);
    }
  }

  getScore(row: number): number {
    const skillCount = this.jobs.getCell(row, Column.skillCount);
    const overlap = (100 * this.sharedSkillCounts[row]) / Math.max(1, skillCount);
    const fitScore = this.getFitScore(row);
    return Math.round(Number.isNaN(fitScore) ? overlap : OVERLAP_WEIGHT * overlap + FIT_WEIGHT * fitScore);
  }

  /** Returns false if the row's score is certainly below `score`. It costs a small part of `getScore`. */
  canReachScore(row: number, score: number): boolean {
    const sharedCount = this.sharedSkillCounts[row];
    // The inequality of `getMaxScore` without its division and rounding, with a margin of one point.
    return (
      100 * OVERLAP_WEIGHT * sharedCount >= (score - 1 - MAX_FIT_POINTS) * this.jobs.getCell(row, Column.skillCount)
    );
  }

  getResult(row: number): MatchResult {
    const score = this.getScore(row);
    if (Number.isNaN(this.getFitScore(row)))
      return { score, reason: FALLBACK_REASON, recruiterReason: FALLBACK_REASON };
    const sharedCount = this.sharedSkillCounts[row];
    return { score, ...formatReasons(sharedCount, this.jobs.getCell(row, Column.skillCount), this.getEvidence(row)) };
  }

  /** Returns NaN when the fit function fails; a union with undefined would allocate a number for every row. */
  private getFitScore(row: number): number {
    try {
      return this.fit ? this.fit.getScore(row) : NaN;
    } catch (error) {
      this.reportError(error);
      return NaN;
    }
  }

  private getEvidence(row: number): Wording | undefined {
    try {
      return this.fit?.getEvidence(row);
    } catch (error) {
      this.reportError(error);
      return undefined;
    }
  }

  private reportError(error: unknown): void {
    if (!this.hasReportedError) this.options.onFitError?.(error);
    this.hasReportedError = true;
  }
}

/** Returns the highest score that a candidate with `sharedCount` of a job's `skillCount` skills can have. */
export function getMaxScore(sharedCount: number, skillCount: number): number {
  return Math.round(OVERLAP_WEIGHT * ((100 * sharedCount) / Math.max(1, skillCount)) + MAX_FIT_POINTS);
}

export function createJobTable(jobs: MatchJob[]): JobTable {
  const table = new JobTable();
  for (const [row, job] of jobs.entries()) table.setRow(row, job);
  return table;
}

export function computeMatch(candidate: MatchCandidate, job: MatchJob, options?: MatchScorerOptions): MatchResult {
  return new MatchScorer(candidate, createJobTable([job]), options).getResult(0);
}
