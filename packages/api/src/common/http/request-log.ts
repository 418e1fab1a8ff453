import { randomUUID } from 'node:crypto';
import { Logger } from '@nestjs/common';
import type { NextFunction, Request, Response } from 'express';

export const REQUEST_ID_HEADER = 'X-Request-Id';

const logger = new Logger('Request');

/** Gives the request an id, and logs its route's pattern: the URL itself may hold a client's name. */
export function logRequest(request: Request, response: Response, next: NextFunction): void {
  const id = randomUUID();
  const startedAt = performance.now();
  response.setHeader(REQUEST_ID_HEADER, id);
  response.once('finish', () => {
    const route: string | undefined = request.route?.path;
    if (!route || route.includes('/health')) return;
    const ms = Math.round(performance.now() - startedAt);
    logger.log(`${request.method} ${route} ${response.statusCode} ${ms}ms ${id}`);
  });
  next();
}
