export type RowTest = (row: number) => boolean;

/** Several times faster than `rows.filter` on tens of thousands of rows. */
export function filterRows(rows: readonly number[], isIncluded: RowTest): number[] {
  const includedRows = rows.slice();
  let count = 0;
  for (let index = 0; index < rows.length; index++) if (isIncluded(rows[index])) includedRows[count++] = rows[index];
  includedRows.length = count;
  return includedRows;
}

/** Gives each job or candidate of an in-memory index a row number. A removed one's row is reused. */
export class RowSet {
  readonly ids: string[] = [];
  /** Among equal scores, the higher value ranks first. */
  readonly tieBreakers: number[] = [];

  private readonly rowsById = new Map<string, number>();
  private readonly usedFlags: boolean[] = [];
  private readonly freeRows: number[] = [];
  private usedRows: number[] | undefined;

  get size(): number {
    return this.rowsById.size;
  }

  /** Returns the row of `id`, which is a new or reused one if `id` had none. */
  addRow(id: string, tieBreaker: number): number {
    const row = this.rowsById.get(id) ?? this.freeRows.pop() ?? this.ids.length;
    if (!this.usedFlags[row]) this.usedRows = undefined;
    this.rowsById.set(id, row);
    this.ids[row] = id;
    this.tieBreakers[row] = tieBreaker;
    this.usedFlags[row] = true;
    return row;
  }

  /** Other columns keep the row's values until it is reused, so filter their rows with `isUsed`. */
  removeRow(id: string): void {
    const row = this.rowsById.get(id);
    if (row === undefined) return;
    this.rowsById.delete(id);
    this.usedFlags[row] = false;
    this.usedRows = undefined;
    this.freeRows.push(row);
  }

  /** Removes the row of every other id. */
  retainRows(ids: ReadonlySet<string>): void {
    for (const id of this.rowsById.keys()) if (!ids.has(id)) this.removeRow(id);
  }

  readonly isUsed: RowTest = (row) => this.usedFlags[row];

  getAllRows(): readonly number[] {
    return (this.usedRows ??= filterRows([...this.usedFlags.keys()], this.isUsed));
  }

  /** Skips the ids that have no row. */
  findRows(ids: string[]): number[] {
    return ids.map((id) => this.rowsById.get(id)).filter((row) => row !== undefined);
  }
}
