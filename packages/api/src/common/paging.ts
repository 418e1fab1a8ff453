import type { Page } from '@saybill/shared';
import type { z } from 'zod';
import { ApiError } from './api-error.ts';

export type JsonText = string;

/** The sort key of the last row of the page before, or undefined on the first page. */
export function readCursor<Key>(cursor: string | undefined, key: z.ZodType<Key>): Key | undefined {
  if (!cursor) return undefined;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw ApiError.invalid({ cursor: 'invalid' });
  }
}

/** Fetch `limit + 1` rows: the extra one tells that another page follows. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  keyOf: (row: Row) => unknown,
  present: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map((row) => present(row)),
    next_cursor: last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null,
  };
}

/** The JSON of a page whose items are JSON already. */
export function pageJson({ items, next_cursor }: Page<JsonText>): JsonText {
  return `{"items":[${items.join()}],"next_cursor":${JSON.stringify(next_cursor)}}`;
}

/** A LIKE pattern that finds this text anywhere, with its `%` and `_` taken literally. */
export function containing(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}
