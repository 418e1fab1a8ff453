import { StandardSchemaValidationPipe, type ArgumentMetadata } from '@nestjs/common';
import { fieldErrors } from '@saybill/shared';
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

/** Checks each parameter that declares a `schema`, and hands the handler the parsed value. */
export class InputPipe extends StandardSchemaValidationPipe {
  constructor() {
    super({
      exceptionFactory: (issues) =>
        ApiError.invalid(fieldErrors(issues.slice(0, MAX_REPORTED_ISSUES))),
    });
  }

  override async transform<T>(value: T, metadata: ArgumentMetadata): Promise<T> {
    if (metadata.type === 'body' && holdsTooManyValues(value)) {
      throw new ApiError(400, 'too_large', `The request holds more than ${MAX_VALUES} values.`);
    }
    return super.transform(value, metadata);
  }
}
