import { Injectable } from '@nestjs/common';
import {
  DOCUMENT_TYPES,
  yearOf,
  type BillingDocument,
  type DocumentType,
  type NumberRequest,
  type Series,
  type SeriesInput,
} from '@saybill/shared';
import type { Owner } from '../../common/index.ts';
import { BooksService } from '../documents/books.service.ts';
import { conflict, requireRevision } from '../documents/refusals.ts';
import { recordShare } from './attempts.ts';
import { giveNumberBack, takeNumber } from './numbers.ts';
import { readSeries, setLastNumber, type SeriesState } from './series.ts';

function show({ type, year, last_number, latest }: SeriesState): Series {
  return { type, year, next_number: last_number + 1, in_use: latest !== undefined };
}

@Injectable()
export class NumberingService {
  constructor(private readonly books: BooksService) {}

  take(owner: Owner, id: string, { revision, channel }: NumberRequest): Promise<BillingDocument> {
    return this.books.change(owner, id, async (books, document) => {
      if (document.number === null) {
        requireRevision(document, revision);
        await takeNumber(books, document);
      }
      if (channel === 'share') await recordShare(books, document);
    });
  }

  giveBack(owner: Owner, id: string, revision?: number): Promise<BillingDocument> {
    return this.books.change(owner, id, async (books, document) => {
      if (document.number === null) return;
      requireRevision(document, revision);
      if (!(await giveNumberBack(books, document))) throw conflict('number_kept', document);
    });
  }

  listSeries(owner: Owner): Promise<Series[]> {
    return this.books.open(owner, async (books) => {
      const all: Series[] = [];
      for (const type of DOCUMENT_TYPES) {
        all.push(show(await readSeries(books, type, yearOf(books.today))));
      }
      return all;
    });
  }

  startSeries(owner: Owner, type: DocumentType, { next_number }: SeriesInput): Promise<Series> {
    return this.books.open(owner, async (books) => {
      const series = await readSeries(books, type, yearOf(books.today));
      if (series.latest) throw conflict('series_in_use', show(series));
      await setLastNumber(books, series, next_number - 1);
      return { ...show(series), next_number };
    });
  }
}
