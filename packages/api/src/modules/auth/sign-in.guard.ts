import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiError, NEEDS_NO_SIGN_IN, type SignedInRequest } from '../../common/index.ts';
import { bearerTokenOf } from './secrets.ts';
import { SessionsService } from './sessions.service.ts';

@Injectable()
export class SignInGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const route = [context.getHandler(), context.getClass()];
    if (this.reflector.getAllAndOverride(NEEDS_NO_SIGN_IN, route)) return true;

    const request = context.switchToHttp().getRequest<SignedInRequest>();
    const token = bearerTokenOf(request);
    const owner = token && (await this.sessions.ownerOf(token));
    if (!owner) throw ApiError.unauthorized();
    request.owner = owner;
    return true;
  }
}
