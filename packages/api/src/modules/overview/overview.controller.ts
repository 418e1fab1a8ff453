import { Controller, Get } from '@nestjs/common';
import { overviewSchema, type Overview } from '@saybill/shared';
import { CurrentOwner, Returns, type Owner } from '../../common/index.ts';
import { OverviewService } from './overview.service.ts';

@Controller('overview')
export class OverviewController {
  constructor(private readonly overview: OverviewService) {}

  @Get()
  @Returns(overviewSchema)
  get(@CurrentOwner() owner: Owner): Promise<Overview> {
    return this.overview.get(owner);
  }
}
