import { Controller, Get, StreamableFile } from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import { CurrentOwner, IdParam, type Owner } from '../../common/index.ts';
import { FacturXService } from './factur-x.service.ts';

@Controller('documents/:id/factur-x')
export class FacturXController {
  constructor(private readonly facturX: FacturXService) {}

  @Get()
  @ApiProduces('application/pdf')
  async download(@CurrentOwner() owner: Owner, @IdParam() id: string): Promise<StreamableFile> {
    const { filename, content } = await this.facturX.make(owner, id);
    return new StreamableFile(content, {
      type: 'application/pdf',
      disposition: `attachment; filename="${filename}"`,
    });
  }
}
