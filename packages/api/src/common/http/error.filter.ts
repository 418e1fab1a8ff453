import {
  Catch,
  HttpException,
  Logger,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import type { ApiErrorBody } from '@saybill/shared';
import type { Response } from 'express';
import { errorCodeOf, isTransient, violatedConstraint } from '../../database/errors.ts';
import { ApiError } from '../api-error.ts';
import { REQUEST_ID_HEADER } from './request-log.ts';

function httpStatusOf(error: unknown): number {
  if (error instanceof HttpException) return error.getStatus();
  // Express's body parsers throw http-errors, which carry both of these.
  return error instanceof Error && 'expose' in error && 'status' in error
    ? Number(error.status)
    : 500;
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const status = httpStatusOf(error);
  if (status === 404) return ApiError.notFound('route');
  if (status === 413) return new ApiError(413, 'too_large', 'The request is too large.');
  if (status === 429) return new ApiError(429, 'rate_limited', 'Too many requests.');
  if (status < 500) return new ApiError(400, 'invalid_input', 'The request could not be read.');
  // The account was deleted while this request was running.
  if (violatedConstraint(error).endsWith('_owner_id_fkey')) return ApiError.unauthorized();
  if (isTransient(error)) return new ApiError(503, 'unavailable', 'Try again in a moment.');
  return new ApiError(500, 'internal', 'Something went wrong on the server.');
}

/** Leaves out the message, which may quote what the user typed. */
function describeForLog(error: unknown): string {
  if (!(error instanceof Error)) return typeof error;
  const frames = error.stack?.replace(error.message, '').match(/^ {4}at .*/gm) ?? [];
  return [`${error.name} ${errorCodeOf(error)}`, ...frames].join('\n');
}

@Catch()
export class ErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger('Error');

  catch(error: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    const request_id = String(response.getHeader(REQUEST_ID_HEADER));
    const { status, code, message, details } = toApiError(error);
    const callerHungUp = errorCodeOf(error) === 'ERR_STREAM_PREMATURE_CLOSE';
    if (status >= 500 && !(error instanceof ApiError) && !callerHungUp) {
      this.logger.error(`${request_id} ${describeForLog(error)}`);
    }
    if (response.headersSent) {
      // Cutting the connection keeps half a download from passing for a whole one.
      response.destroy();
      return;
    }
    const { fields, current, retryAfterSeconds } = details;
    if (retryAfterSeconds) response.setHeader('Retry-After', retryAfterSeconds);
    response.removeHeader('Content-Disposition');
    const body: ApiErrorBody = { code, message, fields, current, request_id };
    response.status(status).type('json').json(body);
  }
}
