import { timingSafeEqual } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { LIMITS, plusDays, type CodeRequest, type VerifyRequest } from '@saybill/shared';
import { DataSource, LessThan, type EntityManager } from 'typeorm';
import { ApiError, Clock, msUntilNextUtcDay, utcDay } from '../../common/index.ts';
import { Mailer } from '../mail/mailer.ts';
import { CODE_MAIL } from './code-mail.ts';
import { hashOf, newCode } from './secrets.ts';
import { SignInCodeEntity } from './sign-in-code.entity.ts';

const CODE_MINUTES = 10;
const WRONG_TRIES_PER_CODE = 5;
const WRONG_TRIES_PER_DAY = 20;
const CODES_PER_DAY = 20;

function ageMs({ sent_at }: SignInCodeEntity, now: Date): number {
  return sent_at ? Math.max(0, now.getTime() - sent_at.getTime()) : Infinity;
}

function assertTriesLeft(row: SignInCodeEntity, now: Date): void {
  if (row.wrong_tries_today < WRONG_TRIES_PER_DAY) return;
  throw ApiError.tooMany('too_many_tries', 'Too many wrong codes today.', msUntilNextUtcDay(now));
}

/** Each check runs under the address's row lock, so limits hold across servers and parallel calls. */
@Injectable()
export class SignInCodesService {
  constructor(
    private readonly database: DataSource,
    private readonly mailer: Mailer,
    private readonly clock: Clock,
  ) {}

  async send({ email, language = 'en' }: CodeRequest): Promise<void> {
    const code = newCode();
    const code_hash = hashOf(email, code);
    const earlier = await this.database.transaction((manager) =>
      this.replaceCode(manager, email, code_hash),
    );

    const mail = { to: email, ...CODE_MAIL[language](code, CODE_MINUTES) };
    if ((await this.mailer.send(mail)) !== 'refused') return;
    // Nothing was delivered, so the earlier code stands, and there is no wait to ask again.
    await this.database.manager.update(
      SignInCodeEntity,
      { email, code_hash },
      {
        code_hash: earlier.code_hash,
        sent_at: earlier.sent_at,
        wrong_tries: earlier.wrong_tries,
        codes_today: () => 'codes_today - 1',
      },
    );
    throw new ApiError(502, 'mail_refused', 'The code could not be mailed.');
  }

  /** Uses the code up, or refuses. */
  async redeem(request: VerifyRequest): Promise<void> {
    // Throwing inside the transaction would undo the count of a wrong try.
    const isRight = await this.database.transaction((manager) => this.tryCode(manager, request));
    if (!isRight) throw new ApiError(401, 'wrong_code', 'The code is wrong or has expired.');
  }

  @Cron(CronExpression.EVERY_HOUR)
  async forgetOldAddresses(): Promise<void> {
    const yesterday = plusDays(utcDay(this.clock.now()), -1);
    await this.database.manager.delete(SignInCodeEntity, { day: LessThan(yesterday) });
  }

  /** Gives the row as it was. */
  private async replaceCode(
    manager: EntityManager,
    email: string,
    hash: Buffer,
  ): Promise<SignInCodeEntity> {
    const now = this.clock.now();
    await manager.query(
      `INSERT INTO sign_in_codes (email, day) VALUES ($1, $2)
       ON CONFLICT (email) DO UPDATE SET email = $1`,
      [email, utcDay(now)],
    );
    const row = countedToday(await manager.findOneByOrFail(SignInCodeEntity, { email }), now);

    assertTriesLeft(row, now);
    if (row.codes_today >= CODES_PER_DAY) {
      throw ApiError.tooMany('too_many_codes', 'Too many codes today.', msUntilNextUtcDay(now));
    }
    const waitMs = LIMITS.codeResendSeconds * 1000 - ageMs(row, now);
    if (waitMs > 0) throw ApiError.tooMany('code_cooldown', 'A code was just sent.', waitMs);

    await manager.update(
      SignInCodeEntity,
      { email },
      { ...row, code_hash: hash, sent_at: now, wrong_tries: 0, codes_today: row.codes_today + 1 },
    );
    return row;
  }

  private async tryCode(manager: EntityManager, { email, code }: VerifyRequest): Promise<boolean> {
    const stored = await manager.findOne(SignInCodeEntity, {
      where: { email },
      lock: { mode: 'pessimistic_write' },
    });
    if (!stored) return false;
    const now = this.clock.now();
    const row = countedToday(stored, now);
    assertTriesLeft(row, now);
    if (!row.code_hash || ageMs(row, now) > CODE_MINUTES * 60_000) return false;

    const isRight = timingSafeEqual(row.code_hash, hashOf(email, code));
    if (!isRight) {
      row.wrong_tries += 1;
      row.wrong_tries_today += 1;
    }
    if (isRight || row.wrong_tries >= WRONG_TRIES_PER_CODE) row.code_hash = null;
    await manager.update(SignInCodeEntity, { email }, row);
    return isRight;
  }
}

/** The row, with its daily counts back at zero if they are from an earlier day. */
function countedToday(row: SignInCodeEntity, now: Date): SignInCodeEntity {
  const day = utcDay(now);
  return row.day < day ? { ...row, day, codes_today: 0, wrong_tries_today: 0 } : row;
}
