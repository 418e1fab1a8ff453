import { Body, Controller, HttpCode, Post, Req } from '@nestjs/common';
import {
  codeRequestSchema,
  signInSchema,
  verifyRequestSchema,
  type CodeRequest,
  type SignIn,
  type VerifyRequest,
} from '@saybill/shared';
import type { Request } from 'express';
import { Costly, Returns, WithoutSignIn } from '../../common/index.ts';
import { bearerTokenOf } from './secrets.ts';
import { SessionsService } from './sessions.service.ts';
import { SignInCodesService } from './sign-in-codes.service.ts';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly codes: SignInCodesService,
    private readonly sessions: SessionsService,
  ) {}

  @Post('code')
  @WithoutSignIn()
  @Costly()
  @HttpCode(204)
  sendCode(@Body({ schema: codeRequestSchema }) request: CodeRequest): Promise<void> {
    return this.codes.send(request);
  }

  @Post('verify')
  @WithoutSignIn()
  @Costly()
  @Returns(signInSchema)
  async verify(@Body({ schema: verifyRequestSchema }) request: VerifyRequest): Promise<SignIn> {
    await this.codes.redeem(request);
    return this.sessions.open(request.email);
  }

  @Post('sign-out')
  @HttpCode(204)
  signOut(@Req() request: Request): Promise<void> {
    return this.sessions.close(bearerTokenOf(request));
  }
}
