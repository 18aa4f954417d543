import { z } from 'zod';
import type { RowGroup, RowScorer } from './row-scorer.js';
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

/** Keeps `topRows` sorted and at most `count` long. */
function insertRow(topRows: RankedRow[], rankedRow: RankedRow, count: number): void {
  let index = topRows.length;
  for (; index > 0 && isRankedAbove(rankedRow, topRows[index - 1]); index--) topRows[index] = topRows[index - 1];
  topRows[index] = rankedRow;
  if (topRows.length > count) topRows.pop();
}

function addGroup(
  topRows: RankedRow[],
  { ids, tieBreakers }: RowSet,
  { maxScore, rows }: RowGroup,
  { scorer, count, after, isIncluded }: RankingOptions,
): void {
  let lowestRow = topRows.at(count - 1);
  const canReachTop = (score: number, row: number): boolean =>
    !lowestRow || score > lowestRow.score || (score === lowestRow.score && tieBreakers[row] >= lowestRow.tieBreaker);

  // Later rows are mostly newer jobs, so reading backwards fills the list with jobs that are seldom displaced.
  for (let rowIndex = rows.length - 1; rowIndex >= 0; rowIndex--) {
    const row = rows[rowIndex];
    if (!canReachTop(maxScore, row) || (isIncluded && !isIncluded(row))) continue;
    const score = scorer ? scorer.getScore(row) : 0;
    if (!canReachTop(score, row)) continue;
    const rankedRow = { score, tieBreaker: tieBreakers[row], id: ids[row], row };
    if (after && !isRankedAbove(after, rankedRow)) continue;
    insertRow(topRows, rankedRow, count);
    lowestRow = topRows.at(count - 1);
  }
}

/** Returns the top `count` of `rows` in order. It neither sorts the rest nor scores a row that cannot reach the top. */
export function rankRows(rowSet: RowSet, rows: readonly number[], options: RankingOptions): RankedRow[] {
  const topRows: RankedRow[] = [];
  const { scorer, count, isIncluded = () => true } = options;
  const getMinScore = (): number => topRows.at(count - 1)?.score ?? 0;
  const groups = scorer?.groupRows(rows, isIncluded, getMinScore) ?? [{ maxScore: 0, rows }];
  for (const group of groups) addGroup(topRows, rowSet, group, options);
  return topRows;
}
