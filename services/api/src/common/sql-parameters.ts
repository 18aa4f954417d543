/** Collects the values of a statement whose clauses depend on the request. */
export class SqlParameters {
  readonly values: unknown[] = [];

  /** Returns the placeholder of `value`. */
  add(value: unknown): string {
    return `$${this.values.push(value)}`;
  }
}
