import { Injectable } from '@nestjs/common';
import type { BillingDocument } from '@saybill/shared';
import { DataSource } from 'typeorm';
import { ApiError, Clock, type Owner } from '../../common/index.ts';
import { ProfileEntity } from '../profile/profile.entity.ts';
import { Books } from './books.ts';

@Injectable()
export class BooksService {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
  ) {}

  /**
   * Rules span several documents and a series, so every write first locks its owner's profile row.
   * One person's writes then run one at a time on any number of servers, and cannot deadlock.
   * The work must not wait for anything but the database.
   */
  open<Result>(owner: Owner, work: (books: Books) => Promise<Result>): Promise<Result> {
    return this.database.transaction(async (manager) => {
      const profile = await manager.findOne(ProfileEntity, {
        where: { id: owner.id },
        lock: { mode: 'for_no_key_update' },
      });
      if (!profile) throw ApiError.unauthorized();
      return work(new Books(manager, owner, profile, this.clock.now()));
    });
  }

  /** Works on one document, and gives it back as it then stands. */
  change(
    owner: Owner,
    id: string,
    work: (books: Books, document: BillingDocument) => Promise<unknown>,
  ): Promise<BillingDocument> {
    return this.open(owner, async (books) => {
      await work(books, await books.get(id));
      return books.get(id);
    });
  }
}
