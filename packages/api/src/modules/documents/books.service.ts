import { Injectable } from '@nestjs/common';
import type { BillingDocument } from '@saybill/shared';
import { DataSource } from 'typeorm';
import { ApiError, Clock, type Owner } from '../../common/index.ts';
import { queryPrepared } from '../../database/prepared.ts';
import { ProfileEntity } from '../profile/profile.entity.ts';
import { Books } from './books.ts';

@Injectable()
export class BooksService {
  private readonly lockProfile: string;

  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
  ) {
    const columns = database.getMetadata(ProfileEntity).columns.map((one) => one.databaseName);
    this.lockProfile = `SELECT ${columns.join()} FROM profiles WHERE id = $1 FOR NO KEY UPDATE`;
  }

  /**
   * Rules span several documents and a series, so every write first locks its owner's profile row.
   * One person's writes then run one at a time on any number of servers, and cannot deadlock.
   * The work must not wait for anything but the database.
   */
  open<Result>(owner: Owner, work: (books: Books) => Promise<Result>): Promise<Result> {
    return this.database.transaction(async (manager) => {
      const [profile] = await queryPrepared<ProfileEntity>(manager, this.lockProfile, [owner.id]);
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
