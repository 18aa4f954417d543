import { z } from 'zod';
import { MAX_SCORE_WITHOUT_SHARED_SKILL, type RowScorer } from './row-scorer.js';
import type { RowSet, RowTest } from './row-set.js';

/** A higher score ranks first, then a higher tie-breaker. The id makes the order total. */
export interface RankPosition {
  score: number;
  tieBreaker: number;
  id: string;
}

export interface RankedRow extends RankPosition {
  row: number;
}

interface RankingOptions {
  /** Without it every score is 0, so the tie-breaker decides. */
  scorer?: RowScorer;
  count: number;
  /** Only rows that rank below this position are returned. */
  after?: RankPosition;
  /** Runs only for the rows that could reach the top, so it is cheaper than filtering the rows first. */
  isIncluded?: RowTest;
}

const MAX_SCORE = 100;

export const RANK_CURSOR_SCHEMA = z
  .tuple([z.int(), z.int(), z.guid()])
  .transform(([score, tieBreaker, id]): RankPosition => ({ score, tieBreaker, id }));

export function getRankCursorKey({ score, tieBreaker, id }: RankPosition): z.input<typeof RANK_CURSOR_SCHEMA> {
  return [score, tieBreaker, id];
}

function isRankedAbove(position: RankPosition, other: RankPosition): boolean {
  if (position.score !== other.score) return position.score > other.score;
  return position.tieBreaker === other.tieBreaker ? position.id < other.id : position.tieBreaker > other.tieBreaker;
}

/** The best `count` of the rows that were added, in order. */
class TopRows {
  readonly rows: RankedRow[] = [];
  /** The last row, once there are `count`. */
  private lowestRow: RankedRow | undefined;

  constructor(
    private readonly rowSet: RowSet,
    private readonly options: RankingOptions,
  ) {}

  get minScore(): number {
    return this.lowestRow?.score ?? 0;
  }

  /** No row of `rows` may score above `maxScore`. */
  addRows(rows: readonly number[], maxScore: number, isAdded?: RowTest): void {
    const { ids, tieBreakers, isUsed } = this.rowSet;
    const { scorer, after, isIncluded } = this.options;
    // Later rows are mostly newer jobs, so reading backwards fills the list with jobs that are seldom displaced.
    for (let rowIndex = rows.length - 1; rowIndex >= 0; rowIndex--) {
      const row = rows[rowIndex];
      if (!this.canEnter(maxScore, row) || isAdded?.(row) || isIncluded?.(row) === false || !isUsed(row)) continue;
      const score = scorer ? scorer.getScore(row) : 0;
      if (!this.canEnter(score, row)) continue;
      const rankedRow = { score, tieBreaker: tieBreakers[row], id: ids[row], row };
      if (!after || isRankedAbove(after, rankedRow)) this.insertRow(rankedRow);
    }
  }

  private canEnter(score: number, row: number): boolean {
    const { lowestRow } = this;
    if (!lowestRow || score > lowestRow.score) return true;
    return score === lowestRow.score && this.rowSet.tieBreakers[row] >= lowestRow.tieBreaker;
  }

  private insertRow(rankedRow: RankedRow): void {
    const { rows } = this;
    let index = rows.length;
    for (; index > 0 && isRankedAbove(rankedRow, rows[index - 1]); index--) rows[index] = rows[index - 1];
    rows[index] = rankedRow;
    if (rows.length > this.options.count) rows.pop();
    this.lowestRow = rows.at(this.options.count - 1);
  }
}

/** Returns those of `rows` that share a skill with the scorer's subject, by their highest possible score. */
function groupByMaxScore(rows: readonly number[], scorer: RowScorer): (number[] | undefined)[] {
  const groups = Array<number[] | undefined>(MAX_SCORE + 1);
  for (let rowIndex = 0; rowIndex < rows.length; rowIndex++) {
    const row = rows[rowIndex];
    if (scorer.hasSharedSkill(row)) (groups[scorer.getMaxScore(row)] ??= []).push(row);
  }
  return groups;
}

/**
 * Returns the top `count` of `rows` in order, skipping removed rows. It neither sorts the rest nor scores a row that
 * cannot reach the top.
 */
export function rankRows(rowSet: RowSet, rows: readonly number[], options: RankingOptions): RankedRow[] {
  const { scorer } = options;
  const topRows = new TopRows(rowSet, options);
  if (!scorer) {
    topRows.addRows(rows, 0);
    return topRows.rows;
  }

  // The inverted index is faster than a pass over all rows.
  const groups = groupByMaxScore(rows === rowSet.getAllRows() ? scorer.findRowsWithSharedSkill() : rows, scorer);
  for (let maxScore = MAX_SCORE; maxScore >= topRows.minScore; maxScore--)
    topRows.addRows(groups[maxScore] ?? [], maxScore);
  if (MAX_SCORE_WITHOUT_SHARED_SKILL >= topRows.minScore)
    topRows.addRows(rows, MAX_SCORE_WITHOUT_SHARED_SKILL, (row) => scorer.hasSharedSkill(row));
  return topRows.rows;
}
