import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { ProfileModule } from '../profile/profile.module.ts';
import { AuthController } from './auth.controller.ts';
import { SessionEntity } from './session.entity.ts';
import { SessionsService } from './sessions.service.ts';
import { SignInCodeEntity } from './sign-in-code.entity.ts';
import { SignInCodesService } from './sign-in-codes.service.ts';

@Module({
  imports: [TypeOrmModule.forFeature([SessionEntity, SignInCodeEntity]), ProfileModule],
  controllers: [AuthController],
  providers: [SessionsService, SignInCodesService],
  exports: [SessionsService],
})
export class AuthModule {}
