/** Values by key. A missing key has the value 0. */
export type SparseVector = ReadonlyMap<string, number>;

const GROWTH_FACTOR = 1.5;

/** Rows of sparse vectors in two typed arrays, which take a fraction of the memory of maps and need no garbage collection. */
export class SparseMatrix {
  private keysByColumn: string[] = [];
  private columnsByKey = new Map<string, number>();
  private columns = new Uint32Array(0);
  private values = new Float32Array(0);
  private entryCount = 0;
  private readonly rowStarts: number[] = [];
  private readonly rowLengths: number[] = [];

  /** Replaces an existing row, or appends the row after the last one. */
  setRow(row: number, vector: SparseVector): void {
    if (this.entryCount + vector.size > this.columns.length) this.reallocate(vector.size);
    this.rowStarts[row] = this.entryCount;
    this.rowLengths[row] = vector.size;
    vector.forEach((value, key) => this.appendEntry(key, value));
  }

  /** Returns `vector` as the argument of `multiplyRow`. It is valid until the next `setRow`. */
  toDenseVector(vector: SparseVector): Float32Array {
    const denseVector = new Float32Array(this.keysByColumn.length);
    vector.forEach((value, key) => {
      const column = this.columnsByKey.get(key);
      if (column !== undefined) denseVector[column] = value;
    });
    return denseVector;
  }

  /** Returns the dot product of a row and `denseVector`. */
  multiplyRow(row: number, denseVector: Float32Array): number {
    const { columns, values } = this;
    const start = this.rowStarts[row];
    const end = start + this.rowLengths[row];
    let product = 0;
    for (let index = start; index < end; index++) product += values[index] * denseVector[columns[index]];
    return product;
  }

  private appendEntry(key: string, value: number): void {
    let column = this.columnsByKey.get(key);
    if (column === undefined) {
      column = this.keysByColumn.push(key) - 1;
      this.columnsByKey.set(key, column);
    }
    this.columns[this.entryCount] = column;
    this.values[this.entryCount++] = value;
  }

  /** Copies the current rows to new arrays, which drops the entries and keys of replaced rows. */
  private reallocate(extraEntryCount: number): void {
    const { keysByColumn, columns, values } = this;
    const requiredCount = this.rowLengths.reduce((total, length) => total + length, extraEntryCount);
    this.columns = new Uint32Array(Math.ceil(GROWTH_FACTOR * requiredCount));
    this.values = new Float32Array(this.columns.length);
    this.keysByColumn = [];
    this.columnsByKey = new Map();
    this.entryCount = 0;
    for (const [row, start] of this.rowStarts.entries()) {
      this.rowStarts[row] = this.entryCount;
      for (let index = start; index < start + this.rowLengths[row]; index++)
        this.appendEntry(keysByColumn[columns[index]], values[index]);
    }
  }
}
