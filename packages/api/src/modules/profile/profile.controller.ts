import { Body, Controller, Delete, Get, Put } from '@nestjs/common';
import {
  logoSchema,
  profileInputSchema,
  profileSchema,
  type Logo,
  type Profile,
  type ProfileInput,
} from '@saybill/shared';
import { CurrentOwner, IdParam, Returns, type Owner } from '../../common/index.ts';
import { LogosService } from './logos.service.ts';
import { ProfileService } from './profile.service.ts';

@Controller()
export class ProfileController {
  constructor(
    private readonly profiles: ProfileService,
    private readonly logos: LogosService,
  ) {}

  @Get('profile')
  @Returns(profileSchema)
  get(@CurrentOwner() owner: Owner): Promise<Profile> {
    return this.profiles.get(owner);
  }

  @Put('profile')
  @Returns(profileSchema)
  update(
    @CurrentOwner() owner: Owner,
    @Body({ schema: profileInputSchema }) input: ProfileInput,
  ): Promise<Profile> {
    return this.profiles.update(owner, input);
  }

  @Put('profile/logo')
  @Returns(profileSchema)
  async setLogo(
    @CurrentOwner() owner: Owner,
    @Body({ schema: logoSchema }) logo: Logo,
  ): Promise<Profile> {
    await this.logos.set(owner.id, logo.data_uri);
    return this.profiles.get(owner);
  }

  @Delete('profile/logo')
  @Returns(profileSchema)
  async unsetLogo(@CurrentOwner() owner: Owner): Promise<Profile> {
    await this.logos.unset(owner.id);
    return this.profiles.get(owner);
  }

  @Get('logos/:id')
  @Returns(logoSchema)
  async getLogo(@CurrentOwner() owner: Owner, @IdParam() id: string): Promise<Logo> {
    return { data_uri: await this.logos.dataUri(owner.id, id) };
  }
}
