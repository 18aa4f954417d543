import type { CandidateAttributes } from './candidate-analysis.js';
import type { Features, FeatureTable } from './feature-table.js';
import { computeFit, type FitFunction, getMaxFit, type PairFeatures } from './fit-function.js';
import type { JobAttributes } from './job-analysis.js';

export interface ScorerOptions {
  fitFunction?: FitFunction;
  /** Receives the scorer's first failure of the fit function. */
  onFitError?: (error: unknown) => void;
}

/** What a reason needs to know about a score. */
export interface ScoreDetails {
  score: number;
  sharedSkillCount: number;
  sharesCity: boolean;
  /** False when the fit function failed, and the score is the overlap. */
  hasFit: boolean;
}

const OVERLAP_WEIGHT = 0.6;
const FIT_WEIGHT = 0.4;
export const MAX_SCORE_WITHOUT_SHARED_SKILL = 100 * FIT_WEIGHT;

function computeScore(overlap: number, fitScore: number): number {
  return Math.round(Number.isNaN(fitScore) ? overlap : OVERLAP_WEIGHT * overlap + FIT_WEIGHT * fitScore);
}

/** A list of one item holds the subject, which is the same for every row. */
function getAttributes<Attributes>(list: Attributes[], row: number): Attributes {
  return list[list.length === 1 ? 0 : row];
}

/** Applies the match formula to one candidate or job and the rows of `table`. It is valid until `table` changes. */
export class RowScorer {
  private readonly sharedSkillCounts: Uint8ClampedArray;
  private readonly sharedCityCounts: Uint8ClampedArray;
  private readonly roles: Float32Array;
  private readonly skillFit: Float32Array;
  private readonly skillStrengths: Float32Array;
  private readonly fitFunction: FitFunction;
  /** Reused for every row, which spares the garbage collector. */
  private readonly pair: PairFeatures = { roleStrength: 0, skillFit: 0, sharedSkillStrength: 0, sharesCity: false };
  private hasReportedError = false;

  private constructor(
    private readonly subject: Features<unknown>,
    private readonly table: FeatureTable<unknown>,
    private readonly candidates: CandidateAttributes[],
    private readonly jobs: JobAttributes[],
    private readonly options: ScorerOptions,
  ) {
    this.sharedSkillCounts = table.skills.countKeys(subject.skillKeys);
    this.sharedCityCounts = table.cities.countKeys(subject.cityKeys);
    this.roles = table.roles.toDenseVector(subject.roles);
    this.skillFit = table.skillFit.toDenseVector(subject.skillFit);
    this.skillStrengths = table.skillStrengths.toDenseVector(subject.skillStrengths);
    this.fitFunction = options.fitFunction ?? computeFit;
  }

  static createForJobs(
    candidate: Features<CandidateAttributes>,
    jobs: FeatureTable<JobAttributes>,
    options: ScorerOptions,
  ): RowScorer {
    return new RowScorer(candidate, jobs, [candidate.attributes], jobs.attributes, options);
  }

  static createForCandidates(
    job: Features<JobAttributes>,
    candidates: FeatureTable<CandidateAttributes>,
    options: ScorerOptions,
  ): RowScorer {
    return new RowScorer(job, candidates, candidates.attributes, [job.attributes], options);
  }

  /** Returns an integer from 0 to 100. */
  getScore(row: number): number {
    return computeScore(this.getOverlap(row), this.getFitScore(row));
  }

  getDetails(row: number): ScoreDetails {
    const fitScore = this.getFitScore(row);
    return {
      score: computeScore(this.getOverlap(row), fitScore),
      sharedSkillCount: this.sharedSkillCounts[row],
      sharesCity: this.sharedCityCounts[row] > 0,
      hasFit: !Number.isNaN(fitScore),
    };
  }

  /** Returns a score that the row cannot exceed. It costs a small part of `getScore`. */
  getMaxScore(row: number): number {
    const overlap = this.getOverlap(row);
    // If the fit function fails, the overlap takes the place of the fit.
    return computeScore(overlap, Math.max(overlap, getMaxFit(getAttributes(this.jobs, row))));
  }

  hasSharedSkill(row: number): boolean {
    return this.sharedSkillCounts[row] > 0;
  }

  /** Returns every row of the table for which `hasSharedSkill` holds. */
  findRowsWithSharedSkill(): number[] {
    return this.table.skills.findRows(this.subject.skillKeys);
  }

  /** Returns NaN when the fit function fails; a union with undefined would allocate a number for every row. */
  private getFitScore(row: number): number {
    const { table, pair } = this;
    pair.roleStrength = table.roles.multiplyRow(row, this.roles);
    pair.skillFit = table.skillFit.multiplyRow(row, this.skillFit);
    pair.sharedSkillStrength =
      this.sharedSkillCounts[row] > 0 ? table.skillStrengths.multiplyRow(row, this.skillStrengths) : 0;
    pair.sharesCity = this.sharedCityCounts[row] > 0;
    try {
      return this.fitFunction(pair, getAttributes(this.candidates, row), getAttributes(this.jobs, row));
    } catch (error) {
      if (!this.hasReportedError) this.options.onFitError?.(error);
      this.hasReportedError = true;
      return NaN;
    }
  }

  private getOverlap(row: number): number {
    return (100 * this.sharedSkillCounts[row]) / Math.max(1, getAttributes(this.jobs, row).skillCount);
  }
}
