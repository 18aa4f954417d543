import { analyzeCandidate, type CandidateTable } from '../matching/scoring/candidate-analysis.js';
import { CandidateFacts } from '../matching/scoring/candidate-facts.js';
import { FeatureTable } from '../matching/scoring/feature-table.js';
import type { MatchCandidate } from '../matching/scoring/match-inputs.js';
import { RowSet, type RowTest } from '../matching/scoring/row-set.js';
import { getCityKeys } from '../skills/city-vocabulary.js';
import { canonicalizeSkills, getSkillKey } from '../skills/skill-vocabulary.js';

export interface IndexedCandidate {
  id: string;
  candidate: MatchCandidate;
  /** The overall standing; both are null for an unranked candidate. */
  points: number | null;
  reachedAtMs: number | null;
}

export interface ProfileFilter {
  /** One skill, or a list of which a candidate must have all. */
  skill?: string;
  city?: string;
}

export interface IdFilter {
  /** Null for all candidates. */
  includedIds: string[] | null;
  excludedIds: string[];
}

// About 70 years of milliseconds, so one point outweighs any difference of time. 4,000 points stay a safe integer.
const TIE_BREAKER_UNITS_PER_POINT = 2 ** 41;

/** Returns a number that sorts, highest first, like the leaderboard, with the unranked candidates last. */
function getTieBreaker({ points, reachedAtMs }: IndexedCandidate): number {
  if (points === null || reachedAtMs === null) return Number.MIN_SAFE_INTEGER;
  return points * TIE_BREAKER_UNITS_PER_POINT - reachedAtMs;
}

/** The candidates whom recruiters may find, in memory, as columns by row. It holds no text for display. */
export class CandidateIndex {
  readonly rows = new RowSet();
  readonly table: CandidateTable = new FeatureTable();

  constructor(private readonly onFitError: (error: unknown) => void) {}

  setCandidate(entry: IndexedCandidate): void {
    const features = analyzeCandidate(new CandidateFacts(entry.candidate), this.onFitError);
    this.table.setRow(this.rows.addRow(entry.id, getTieBreaker(entry)), features);
  }

  /** Returns the arguments with which `rankRows` ranks the candidates who pass both filters. */
  selectRows(
    { skill, city }: ProfileFilter,
    { includedIds, excludedIds }: IdFilter,
  ): {
    rows: readonly number[];
    isIncluded: RowTest;
  } {
    const skillKeys = canonicalizeSkills([skill ?? '']).map(getSkillKey);
    const excludedRows = new Set(this.rows.findRows(excludedIds));
    const skillCounts = skillKeys.length > 0 ? this.table.skills.countKeys(skillKeys) : undefined;
    const cityCounts = city ? this.table.cities.countKeys(getCityKeys(city)) : undefined;
    return {
      rows: this.narrowRows(includedIds, skillKeys),
      isIncluded: (row) =>
        (!skillCounts || skillCounts[row] === skillKeys.length) &&
        (!cityCounts || cityCounts[row] > 0) &&
        !excludedRows.has(row),
    };
  }

  private narrowRows(includedIds: string[] | null, skillKeys: string[]): readonly number[] {
    if (includedIds) return this.rows.findRows(includedIds);
    return skillKeys.length > 0 ? this.table.skills.getRows(skillKeys[0]) : this.rows.getAllRows();
  }
}
