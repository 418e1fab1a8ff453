import type { DynamicModule } from '@nestjs/common';
import { seconds, ThrottlerModule, type ThrottlerStorage } from '@nestjs/throttler';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { IS_COSTLY } from '../route.ts';

const COSTLY_SHARE = 1 / 20;
const WINDOW_SECONDS = 60;

/** One counter for each key. The throttler's own storage walks a minute's requests on each new one. */
function counters(perMinute: number): ThrottlerStorage {
  const counts = new RateLimiterMemory({ points: perMinute, duration: WINDOW_SECONDS });
  return {
    async increment(key, _ttl, limit) {
      const { consumedPoints: totalHits, msBeforeNext } = await counts.penalty(key);
      const timeToExpire = Math.ceil(msBeforeNext / 1000);
      return {
        totalHits,
        timeToExpire,
        isBlocked: totalHits > limit,
        timeToBlockExpire: timeToExpire,
      };
    },
  };
}

/** Counts each route's requests from each network address, on this server alone. 0 turns it off. */
export function throttling(perMinute: number): DynamicModule {
  return ThrottlerModule.forRoot({
    storage: counters(perMinute),
    throttlers: [
      {
        ttl: seconds(WINDOW_SECONDS),
        skipIf: () => perMinute === 0,
        limit: (context) =>
          Reflect.hasMetadata(IS_COSTLY, context.getHandler())
            ? Math.ceil(perMinute * COSTLY_SHARE)
            : perMinute,
      },
    ],
  });
}
