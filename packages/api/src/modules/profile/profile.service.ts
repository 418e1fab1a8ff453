import { Injectable } from '@nestjs/common';
import type { Profile, ProfileInput } from '@saybill/shared';
import { DataSource, type EntityManager } from 'typeorm';
import { ApiError, Clock, type Owner } from '../../common/index.ts';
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

  private async counts(_owner: Owner): Promise<Counts> {
    return { quote_seq: 0, invoice_seq: 0, credit_note_seq: 0 };
  }
}
