import type { CandidateAttributes } from './candidate-analysis.js';
import type { Features, FeatureTable } from './feature-table.js';
import { computeFit, type FitFunction, type PairFeatures } from './fit-function.js';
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

export interface RowGroup {
  /** No row of the group has a higher score. */
  maxScore: number;
  rows: readonly number[];
}

/** One of the two is the same for every row. */
interface AttributeSource {
  getCandidate(row: number): CandidateAttributes;
  getJob(row: number): JobAttributes;
}

const OVERLAP_WEIGHT = 0.6;
const FIT_WEIGHT = 0.4;
const MAX_FIT_SCORE = 100;
// A job has at most 15 skills, so one shared skill adds at least 4 to this.
const MAX_SCORE_WITHOUT_OVERLAP = FIT_WEIGHT * MAX_FIT_SCORE;

function computeScore(overlap: number, fitScore: number): number {
  return Math.round(Number.isNaN(fitScore) ? overlap : OVERLAP_WEIGHT * overlap + FIT_WEIGHT * fitScore);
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
    subject: Features<unknown>,
    private readonly table: FeatureTable<unknown>,
    private readonly attributes: AttributeSource,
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
    const attributes: AttributeSource = {
      getCandidate: () => candidate.attributes,
      getJob: (row) => jobs.attributes[row],
    };
    return new RowScorer(candidate, jobs, attributes, options);
  }

  static createForCandidates(
    job: Features<JobAttributes>,
    candidates: FeatureTable<CandidateAttributes>,
    options: ScorerOptions,
  ): RowScorer {
    const attributes: AttributeSource = {
      getCandidate: (row) => candidates.attributes[row],
      getJob: () => job.attributes,
    };
    return new RowScorer(job, candidates, attributes, options);
  }

  /** Returns an integer from 0 to 100. */
  getScore(row: number): number {
    return computeScore(this.getOverlap(row), this.getFitScore(row));
  }

  getDetails(row: number): ScoreDetails {
    return {
      score: this.getScore(row),
      sharedSkillCount: this.sharedSkillCounts[row],
      sharesCity: this.sharedCityCounts[row] > 0,
      hasFit: !Number.isNaN(this.getFitScore(row)),
    };
  }

  /**
   * Groups `rows` by the score that a full fit would give, which costs a small part of scoring them. Yields the highest
   * group first, and stops at a group below `getMinScore()`.
   */
  *groupRows(rows: readonly number[], getMinScore: () => number): Generator<RowGroup> {
    const rowsByMaxScore = this.groupOverlappingRows(rows);
    for (let maxScore = 100; maxScore > MAX_SCORE_WITHOUT_OVERLAP && maxScore >= getMinScore(); maxScore--) {
      const groupRows = rowsByMaxScore[maxScore];
      if (groupRows) yield { maxScore, rows: groupRows };
    }
    if (MAX_SCORE_WITHOUT_OVERLAP >= getMinScore())
      yield { maxScore: MAX_SCORE_WITHOUT_OVERLAP, rows: rows.filter((row) => this.sharedSkillCounts[row] === 0) };
  }

  private groupOverlappingRows(rows: readonly number[]): (number[] | undefined)[] {
    const { sharedSkillCounts } = this;
    const rowsByMaxScore = Array<number[] | undefined>(101);
    for (let rowIndex = 0; rowIndex < rows.length; rowIndex++) {
      const row = rows[rowIndex];
      if (sharedSkillCounts[row] === 0) continue;
      (rowsByMaxScore[computeScore(this.getOverlap(row), MAX_FIT_SCORE)] ??= []).push(row);
    }
    return rowsByMaxScore;
  }

  /** Returns NaN when the fit function fails; a union with undefined would allocate a number for every row. */
  private getFitScore(row: number): number {
    const { table, attributes, pair } = this;
    pair.roleStrength = table.roles.multiplyRow(row, this.roles);
    pair.skillFit = table.skillFit.multiplyRow(row, this.skillFit);
    pair.sharedSkillStrength =
      this.sharedSkillCounts[row] > 0 ? table.skillStrengths.multiplyRow(row, this.skillStrengths) : 0;
    pair.sharesCity = this.sharedCityCounts[row] > 0;
    try {
      return this.fitFunction(pair, attributes.getCandidate(row), attributes.getJob(row));
    } catch (error) {
      if (!this.hasReportedError) this.options.onFitError?.(error);
      this.hasReportedError = true;
      return NaN;
    }
  }

  private getOverlap(row: number): number {
    const sharedCount = this.sharedSkillCounts[row];
    return sharedCount === 0 ? 0 : (100 * sharedCount) / this.attributes.getJob(row).skillCount;
  }
}
