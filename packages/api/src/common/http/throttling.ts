import type { DynamicModule } from '@nestjs/common';
import { minutes, ThrottlerModule } from '@nestjs/throttler';
import { IS_COSTLY } from '../route.ts';

const COSTLY_SHARE = 1 / 20;

/** Counts each route's requests from each network address, on this server alone. 0 turns it off. */
export function throttling(perMinute: number): DynamicModule {
  return ThrottlerModule.forRoot([
    {
      ttl: minutes(1),
      skipIf: () => perMinute === 0,
      limit: (context) =>
        Reflect.hasMetadata(IS_COSTLY, context.getHandler())
          ? Math.ceil(perMinute * COSTLY_SHARE)
          : perMinute,
    },
  ]);
}
