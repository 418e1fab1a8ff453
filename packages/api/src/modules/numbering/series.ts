import { formatNumber, type DocumentType } from '@saybill/shared';
import type { Books } from '../documents/books.ts';
import type { DocumentEntity } from '../documents/document.entity.ts';
import { SeriesEntity } from './series.entity.ts';

export interface SeriesState extends SeriesEntity {
  /** The document that holds the last number. There is none until the series is used. */
  latest: DocumentEntity | undefined;
}

export async function readSeries(
  books: Books,
  type: DocumentType,
  year: number,
): Promise<SeriesState> {
  const key = { owner_id: books.ownerId, type, year };
  const last_number = (await books.manager.findOneBy(SeriesEntity, key))?.last_number ?? 0;
  const [latest] = await books.rows({ number: formatNumber(type, year, last_number) });
  return { ...key, last_number, latest };
}

export async function setLastNumber(
  books: Books,
  { owner_id, type, year }: SeriesEntity,
  last_number: number,
): Promise<void> {
  const key = { owner_id, type, year };
  await books.manager.upsert(SeriesEntity, { ...key, last_number }, Object.keys(key));
}
