import { Controller, Get, Head, HttpCode } from '@nestjs/common';
import { SkipThrottle } from '@nestjs/throttler';
import { WithoutSignIn } from '../../common/index.ts';
import { HealthService } from './health.service.ts';

const OK = { status: 'ok' } as const;

@Controller('health')
@WithoutSignIn()
@SkipThrottle()
export class HealthController {
  constructor(private readonly health: HealthService) {}

  /** The app's connectivity probe. It comes first, or Express would answer HEAD with the GET route. */
  @Head()
  @HttpCode(204)
  reachable(): void {}

  @Get()
  alive(): typeof OK {
    return OK;
  }

  @Get('ready')
  async ready(): Promise<typeof OK> {
    await this.health.assertReady();
    return OK;
  }
}
