import { Check } from 'typeorm';

/** Restricts a text column to `values`. Unlike PostgreSQL enum types, such columns compare across tables. */
export function EnumCheck(columnName: string, values: readonly string[]): ClassDecorator {
  return Check(`"${columnName}" IN (${values.map((value) => `'${value}'`).join(', ')})`);
}
