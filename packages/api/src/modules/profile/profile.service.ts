import { Injectable } from '@nestjs/common';
import { yearOf, type DocumentType, type Profile, type ProfileInput } from '@saybill/shared';
import { DataSource, type EntityManager } from 'typeorm';
import { ApiError, Clock, type Owner } from '../../common/index.ts';
import { SeriesEntity } from '../numbering/series.entity.ts';
import { ProfileEntity } from './profile.entity.ts';

type Counts = Pick<Profile, 'quote_seq' | 'invoice_seq' | 'credit_note_seq'>;

@Injectable()
export class ProfileService {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
  ) {}

  /** Gives the id of the account that signs in with this address. */
  async findOrCreate(email: string): Promise<string> {
    const [{ id }]: [{ id: string }] = await this.database.query(
      `INSERT INTO profiles (sign_in_email, email, created_at) VALUES ($1, $1, $2)
       ON CONFLICT (sign_in_email) DO UPDATE SET sign_in_email = $1 RETURNING id`,
      [email, this.clock.now()],
    );
    return id;
  }

  /** The stored row. Inside a transaction, pass its manager. */
  async load(
    ownerId: string,
    manager: EntityManager = this.database.manager,
  ): Promise<ProfileEntity> {
    const profile = await manager.findOneBy(ProfileEntity, { id: ownerId });
    if (!profile) throw ApiError.unauthorized();
    return profile;
  }

  async get(owner: Owner): Promise<Profile> {
    const { sign_in_email, created_at, ...details } = await this.load(owner.id);
    return { ...details, ...(await this.counts(owner)), created_at: created_at.toISOString() };
  }

  async update(owner: Owner, input: ProfileInput): Promise<Profile> {
    await this.database.manager.update(ProfileEntity, { id: owner.id }, input);
    return this.get(owner);
  }

  private async counts({ id, today }: Owner): Promise<Counts> {
    const series = await this.database.manager.findBy(SeriesEntity, {
      owner_id: id,
      year: yearOf(today),
    });
    const lastOf = (type: DocumentType): number =>
      series.find((one) => one.type === type)?.last_number ?? 0;
    return {
      quote_seq: lastOf('quote'),
      invoice_seq: lastOf('invoice'),
      credit_note_seq: lastOf('credit_note'),
    };
  }
}
