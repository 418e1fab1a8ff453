import { StandardSchemaValidationPipe, type ArgumentMetadata } from '@nestjs/common';
import { fieldErrors } from '@saybill/shared';
import type { NextFunction, Request, Response } from 'express';
import { ApiError } from '../api-error.ts';

// A document at its limits holds a few thousand values. A megabyte of `{},` holds 350,000, and
// listing what is wrong with each would hold up every other request for seconds.
const MAX_VALUES = 20_000;
const MAX_REPORTED_ISSUES = 500;

function holdsTooManyValues(body: unknown): boolean {
  const values = [body];
  for (const value of values) {
    if (typeof value !== 'object' || value === null || Buffer.isBuffer(value)) continue;
    const children = Object.values(value);
    if (values.length + children.length > MAX_VALUES) return true;
    values.push(...children);
  }
  return false;
}

const UNREAD_BODY = Symbol('unread body');

/**
 * Runs after the parsers. Express leaves a body of another type undefined, and where a body is
 * optional that changes the meaning: a partial credit note would become a full one.
 */
export function markUnreadBody(request: Request, _response: Response, next: NextFunction): void {
  const { 'content-length': length, 'transfer-encoding': isChunked } = request.headers;
  if (Number(length) > 0 || isChunked) request.body ??= UNREAD_BODY;
  next();
}

function refusalFor(issues: Parameters<typeof fieldErrors>[0]): ApiError {
  const { '': body, ...fields } = fieldErrors(issues.slice(0, MAX_REPORTED_ISSUES));
  if (!body) return ApiError.invalid(fields);
  return new ApiError(400, 'invalid_input', 'The body is missing or has the wrong shape.', {
    fields: { body, ...fields },
  });
}

/** Checks each parameter that declares a `schema`, and hands the handler the parsed value. */
export class InputPipe extends StandardSchemaValidationPipe {
  constructor() {
    super({ exceptionFactory: refusalFor });
  }

  override async transform<T>(value: T, metadata: ArgumentMetadata): Promise<T> {
    if (value === UNREAD_BODY && metadata.schema) {
      const message = 'Send Content-Type: application/json, or multipart/form-data with a file.';
      throw new ApiError(400, 'invalid_input', message);
    }
    if (metadata.type === 'body' && holdsTooManyValues(value)) {
      throw new ApiError(400, 'too_large', `The request holds more than ${MAX_VALUES} values.`);
    }
    return super.transform(value, metadata);
  }
}
