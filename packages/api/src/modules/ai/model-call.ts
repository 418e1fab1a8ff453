import { createParamDecorator, Logger, type ExecutionContext } from '@nestjs/common';
import type { Response } from 'express';
import type { ApiError } from '../../common/index.ts';

/** A signal that aborts when the caller hangs up, as the app does on Cancel. */
export const HangUp = createParamDecorator((_: unknown, context: ExecutionContext) => {
  const response = context.switchToHttp().getResponse<Response>();
  if (response.closed) return AbortSignal.abort();
  const controller = new AbortController();
  response.once('close', () => controller.abort());
  return controller.signal;
});

/** Runs work that needs a model until time is up or the caller leaves. Any failure is `refusal`. */
export async function callModel<Result>(
  { hangUp, timeoutMs, refusal }: { hangUp: AbortSignal; timeoutMs: number; refusal: ApiError },
  work: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const timeout = AbortSignal.timeout(timeoutMs);
  try {
    return await work(AbortSignal.any([hangUp, timeout]));
  } catch (error) {
    // An error's message may quote what the user said, so only its kind is logged.
    const { name, statusCode = '' } = error as Error & { statusCode?: number };
    const cause = timeout.aborted ? `no answer in ${timeoutMs} ms` : `${name} ${statusCode}`;
    if (!hangUp.aborted) Logger.warn(`${refusal.code}: ${cause}`, 'AI');
    throw refusal;
  }
}
