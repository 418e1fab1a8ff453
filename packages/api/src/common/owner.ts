import {
  createParamDecorator,
  SetMetadata,
  type CustomDecorator,
  type ExecutionContext,
} from '@nestjs/common';
import type { Day, Language } from '@saybill/shared';
import type { Request } from 'express';

/** The signed-in account. Every query is scoped to its `id`. */
export interface Owner {
  id: string;
  language: Language;
  currency: string;
  timeZone: string;
  /** The day in the profile's time zone when the request arrived. */
  today: Day;
}

export interface SignedInRequest extends Request {
  owner: Owner;
}

export const CurrentOwner = createParamDecorator(
  (_: unknown, context: ExecutionContext): Owner =>
    context.switchToHttp().getRequest<SignedInRequest>().owner,
);

export const NEEDS_NO_SIGN_IN = Symbol('needs no sign-in');

/** Routes require a sign-in unless they carry this. */
export function WithoutSignIn(): CustomDecorator<symbol> {
  return SetMetadata(NEEDS_NO_SIGN_IN, true);
}
