import { Controller, Delete, HttpCode } from '@nestjs/common';
import { CurrentOwner, type Owner } from '../../common/index.ts';
import { AccountService } from './account.service.ts';

@Controller('account')
export class AccountController {
  constructor(private readonly account: AccountService) {}

  @Delete()
  @HttpCode(204)
  erase(@CurrentOwner() owner: Owner): Promise<void> {
    return this.account.erase(owner.id);
  }
}
