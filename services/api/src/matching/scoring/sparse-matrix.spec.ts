import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { SparseMatrix } from './sparse-matrix.js';

const vectors = fc
  .dictionary(fc.constantFrom(...'abcdefgh'.split('')), fc.nat(9))
  .map((values) => new Map(Object.entries(values)));

describe('SparseMatrix', () => {
  it('multiplies the latest vector of each row, after any sequence of writes', () => {
    const property = fc.property(
      fc.array(fc.tuple(fc.nat(5), vectors), { size: 'medium' }),
      vectors,
      (writes, other) => {
        const matrix = new SparseMatrix();
        const rows = [];
        for (const [requestedRow, vector] of writes) {
          const row = Math.min(requestedRow, rows.length);
          rows[row] = vector;
          matrix.setRow(row, vector);
        }
        const expected = rows.map((vector) =>
          [...vector].reduce((total, [key, value]) => total + value * (other.get(key) ?? 0), 0),
        );

        expect(rows.map((_, row) => matrix.multiplyRow(row, matrix.toDenseVector(other)))).toEqual(expected);
      },
    );

    fc.assert(property, { seed: 20_270_110 });
  });

  it('does not accumulate the keys of replaced rows', () => {
    const matrix = new SparseMatrix();

    for (let index = 0; index < 1000; index++) matrix.setRow(0, new Map([[`key ${index}`, 1]]));

    expect(matrix.toDenseVector(new Map()).length).toBeLessThan(10);
  });
});
