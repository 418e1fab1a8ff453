import { applyDecorators, HttpCode, Param, SetMetadata } from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import { idField, revisionField } from '@saybill/shared';
import { z } from 'zod';

export const API_PREFIX = '/api/v1';

/** A path parameter that must be a UUID. */
export function IdParam(name = 'id'): ParameterDecorator {
  return Param(name, { schema: idField });
}

/** Sets the status of a successful reply, and shows its shape in the OpenAPI document. */
export function Returns(schema: z.ZodType, status = 200): MethodDecorator {
  return applyDecorators(HttpCode(status), ApiResponse({ status, standardSchema: schema }));
}

export const IS_COSTLY = Symbol('is costly');

/** Gives a route a much lower rate limit. */
export function Costly(): MethodDecorator {
  return SetMetadata(IS_COSTLY, true);
}

export const revisionQuerySchema = z.object({
  revision: z.coerce.number().pipe(revisionField).optional(),
});
export type RevisionQuery = z.infer<typeof revisionQuerySchema>;
