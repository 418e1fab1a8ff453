import type { DynamicModule } from '@nestjs/common';
import { minutes, ThrottlerModule } from '@nestjs/throttler';
import { NEEDS_NO_SIGN_IN } from '../owner.ts';

/** Anyone can make the sign-in routes send mail, so they get this fraction of the limit. */
const SIGN_IN_SHARE = 1 / 20;

/** Counts each route's requests from each network address, on this server alone. 0 turns it off. */
export function throttling(perMinute: number): DynamicModule {
  return ThrottlerModule.forRoot([
    {
      ttl: minutes(1),
      skipIf: () => perMinute === 0,
      limit: (context) =>
        Reflect.hasMetadata(NEEDS_NO_SIGN_IN, context.getHandler())
          ? Math.ceil(perMinute * SIGN_IN_SHARE)
          : perMinute,
    },
  ]);
}
