import type { RowTest } from './row-set.js';

interface Posting {
  key: string;
  rows: number[];
}

/** Maps keys to the rows that have them, so that a lookup touches only those rows. */
export class InvertedIndex {
  private readonly postingsByKey = new Map<string, Posting>();
  private readonly postingsByRow: Posting[][] = [];

  setKeys(row: number, keys: string[]): void {
    for (const posting of this.postingsByRow.at(row) ?? []) this.removeRow(posting, row);
    this.postingsByRow[row] = [...new Set(keys)].map((key) => {
      const posting = this.postingsByKey.get(key) ?? { key, rows: [] };
      this.postingsByKey.set(key, posting);
      posting.rows.push(row);
      return posting;
    });
  }

  getKeys(row: number): string[] {
    return this.postingsByRow[row].map((posting) => posting.key);
  }

  /** Returns the rows that have `key`, each once. */
  getRows(key: string): readonly number[] {
    return this.postingsByKey.get(key)?.rows ?? [];
  }

  /** Returns the rows that have any of `keys`, each once. */
  findRows(keys: string[]): number[] {
    const foundFlags = new Uint8Array(this.postingsByRow.length);
    const foundRows: number[] = [];
    for (const key of keys) {
      const rows = this.getRows(key);
      for (let index = 0; index < rows.length; index++) {
        if (foundFlags[rows[index]] === 0) foundRows.push(rows[index]);
        foundFlags[rows[index]] = 1;
      }
    }
    return foundRows;
  }

  /** Returns a test for the rows that have any of `keys`. */
  createAnyKeyTest(keys: string[]): RowTest {
    const counts = this.countKeys(keys);
    return (row) => counts[row] > 0;
  }

  /** Returns, for each row, how many of `keys` it has. */
  countKeys(keys: string[]): Uint8ClampedArray {
    const counts = new Uint8ClampedArray(this.postingsByRow.length);
    for (const key of new Set(keys)) {
      const rows = this.getRows(key);
      for (let index = 0; index < rows.length; index++) counts[rows[index]]++;
    }
    return counts;
  }

  private removeRow(posting: Posting, row: number): void {
    posting.rows.splice(posting.rows.indexOf(row), 1);
    if (posting.rows.length === 0) this.postingsByKey.delete(posting.key);
  }
}
