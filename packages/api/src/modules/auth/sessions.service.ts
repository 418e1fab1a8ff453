import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { InjectRepository } from '@nestjs/typeorm';
import { dayIn, type SignIn } from '@saybill/shared';
import { LessThan, Repository } from 'typeorm';
import { Clock, DAY_MS, type Owner } from '../../common/index.ts';
import { queryPrepared } from '../../database/prepared.ts';
import { ProfileService } from '../profile/profile.service.ts';
import { hashOf, newToken } from './secrets.ts';
import { SessionEntity } from './session.entity.ts';

const MAX_IDLE_MS = 90 * DAY_MS;
/** Use is recorded this seldom, so that a read stays a read. */
const RECORD_USE_EVERY_MS = 60 * 60 * 1000;

type SessionRow = Omit<Owner, 'today'> & Pick<SessionEntity, 'last_used_at'>;

@Injectable()
export class SessionsService {
  constructor(
    @InjectRepository(SessionEntity) private readonly sessions: Repository<SessionEntity>,
    private readonly profiles: ProfileService,
    private readonly clock: Clock,
  ) {}

  /** For an address that has been proved. Its first sign-in creates the account. */
  async open(email: string): Promise<SignIn> {
    const owner_id = await this.profiles.findOrCreate(email);
    const token = newToken();
    await this.sessions.insert({
      token_hash: hashOf(token),
      owner_id,
      last_used_at: this.clock.now(),
    });
    return { token, profile_id: owner_id };
  }

  async ownerOf(token: string): Promise<Owner | null> {
    const token_hash = hashOf(token);
    const [row] = await queryPrepared<SessionRow>(
      this.sessions.manager,
      `SELECT id, language, currency, time_zone AS "timeZone", last_used_at
       FROM sessions JOIN profiles ON id = owner_id WHERE token_hash = $1`,
      [token_hash],
    );
    if (!row) return null;

    const { last_used_at, ...owner } = row;
    const now = this.clock.now();
    const idleMs = now.getTime() - last_used_at.getTime();
    if (idleMs > MAX_IDLE_MS) return null;
    if (idleMs > RECORD_USE_EVERY_MS) {
      await this.sessions.update({ token_hash }, { last_used_at: now });
    }
    return { ...owner, today: dayIn(owner.timeZone, now) };
  }

  async close(token: string): Promise<void> {
    await this.sessions.delete({ token_hash: hashOf(token) });
  }

  @Cron(CronExpression.EVERY_DAY_AT_3AM)
  async forgetExpired(): Promise<void> {
    const oldest = new Date(this.clock.now().getTime() - MAX_IDLE_MS);
    await this.sessions.delete({ last_used_at: LessThan(oldest) });
  }
}
