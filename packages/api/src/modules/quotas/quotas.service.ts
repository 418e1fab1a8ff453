import { Inject, Injectable } from '@nestjs/common';
import type { ErrorCode } from '@saybill/shared';
import { DataSource, type EntityManager } from 'typeorm';
import { ApiError, Clock, msUntilNextUtcDay, SETTINGS, utcDay } from '../../common/index.ts';
import type { Settings } from '../../config/settings.ts';

type QuotaKind = 'mail' | 'ai' | 'logo';

/** Logos are kept for good, because sent documents refer to them. */
const LOGOS_PER_DAY = 30;

@Injectable()
export class QuotasService {
  private readonly quotas: Record<QuotaKind, { limit: number; code: ErrorCode; of: string }>;

  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    @Inject(SETTINGS) settings: Settings,
  ) {
    this.quotas = {
      mail: { limit: settings.MAILS_PER_DAY, code: 'mail_quota', of: 'mails' },
      ai: { limit: settings.AI_CALLS_PER_DAY, code: 'ai_quota', of: 'AI calls' },
      logo: { limit: LOGOS_PER_DAY, code: 'rate_limited', of: 'new logos' },
    };
  }

  /** Counts one use, or refuses with 429. Inside a transaction, pass its manager. */
  async spend(
    ownerId: string,
    kind: QuotaKind,
    manager: EntityManager = this.database.manager,
  ): Promise<void> {
    const { limit, code, of } = this.quotas[kind];
    const now = this.clock.now();
    const counted: unknown[] = await manager.query(
      `INSERT INTO quota_usage AS usage (owner_id, kind, day, used)
       SELECT $1, $2, $3, 1 WHERE $4 > 0
       ON CONFLICT (owner_id, kind) DO UPDATE
         SET day = greatest(usage.day, $3),
             used = CASE WHEN usage.day < $3 THEN 1 ELSE usage.used + 1 END
         WHERE usage.day < $3 OR usage.used < $4
       RETURNING used`,
      [ownerId, kind, utcDay(now), limit],
    );
    if (counted.length === 0) {
      throw ApiError.tooMany(code, `The limit is ${limit} ${of} a day.`, msUntilNextUtcDay(now));
    }
  }
}
