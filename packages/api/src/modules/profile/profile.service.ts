import { Injectable } from '@nestjs/common';
import {
  LIMITS,
  minorDigits,
  yearOf,
  type DocumentType,
  type Profile,
  type ProfileInput,
} from '@saybill/shared';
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

  /** The stored row. */
  async load(ownerId: string): Promise<ProfileEntity> {
    const profile = await this.database.manager.findOneBy(ProfileEntity, { id: ownerId });
    if (!profile) throw ApiError.unauthorized();
    return profile;
  }

  async get(owner: Owner): Promise<Profile> {
    const { sign_in_email, created_at, ...details } = await this.load(owner.id);
    return { ...details, ...(await this.counts(owner)), created_at: created_at.toISOString() };
  }

  async update(owner: Owner, input: ProfileInput): Promise<Profile> {
    await this.database.transaction(async (manager) => {
      const where = { id: owner.id };
      const stored = await manager.findOne(ProfileEntity, {
        where,
        lock: { mode: 'for_no_key_update' },
      });
      if (!stored) throw ApiError.unauthorized();
      await manager.update(ProfileEntity, where, input);
      const addedDigits = minorDigits(input.currency) - minorDigits(stored.currency);
      if (addedDigits !== 0) await this.rescaleServices(manager, owner.id, addedDigits);
    });
    return this.get(owner);
  }

  /** Services are priced in the profile's minor unit, so 60.00 euros would turn into 6,000 yen. */
  private async rescaleServices(
    manager: EntityManager,
    ownerId: string,
    addedDigits: number,
  ): Promise<void> {
    await manager.query(
      `UPDATE services SET revision = revision + 1, updated_at = $2,
         unit_price_cents = least(round(unit_price_cents * 10::numeric ^ $3::integer), $4)
       WHERE owner_id = $1`,
      [ownerId, this.clock.now(), addedDigits, LIMITS.maxCents],
    );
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
