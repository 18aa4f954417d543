import type { Type } from '@nestjs/common';
import { ApiProperty } from '@nestjs/swagger';
import { z, type ZodType } from 'zod';
import { ValidationError } from './errors/api-error.js';
import { IntegerField, TextField } from './validation/fields.js';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export class PageQueryDto {
  @TextField({ maxLength: 500, optional: true })
  cursor?: string;

  @IntegerField({ min: 1, max: 100, optional: true })
  limit: number = 20;
}

/** Returns a base class for the response DTO of a list of `itemClass`. */
export function createPageDto<Item>(itemClass: Type<Item>): Type<Page<Item>> {
  class PageDto implements Page<Item> {
    @ApiProperty({ type: [itemClass] })
    items: Item[];

    @ApiProperty({ type: String, nullable: true })
    nextCursor: string | null;
  }
  return PageDto;
}

/** The sort key of a list ordered by time, then id. ISO 8601 allows year 0 and any precision; PostgreSQL does not. */
export const timeAndIdCursorSchema = z.tuple([
  z.iso
    .datetime()
    .max(40)
    .refine((time) => !time.startsWith('0000')),
  z.guid(),
]);

export function encodeCursor(sortKey: unknown): string {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

/** Returns the sort key that `cursor` holds, or `undefined` for the first page. */
export function decodeCursor<SortKey>(cursor: string | undefined, schema: ZodType<SortKey>): SortKey | undefined {
  if (!cursor) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ValidationError({ cursor: 'This page is not valid. Reload the list.' });
  }
}

/** Builds a page from `rows`, which were read with `LIMIT limit + 1`; the extra row shows that a next page exists. */
export function createPage<Row>(rows: Row[], limit: number, getSortKey: (row: Row) => unknown): Page<Row> {
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? encodeCursor(getSortKey(items[limit - 1])) : null };
}
