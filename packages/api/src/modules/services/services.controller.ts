import { Body, Controller, Delete, Get, HttpCode, Post, Put, Query } from '@nestjs/common';
import {
  serviceInputSchema,
  pageQuerySchema,
  serviceSchema,
  pageSchema,
  type Service,
  type ServiceInput,
  type PageQuery,
  type Page,
} from '@saybill/shared';
import {
  CurrentOwner,
  IdParam,
  Returns,
  revisionQuerySchema,
  type Owner,
  type RevisionQuery,
} from '../../common/index.ts';
import { ServicesService } from './services.service.ts';

@Controller('services')
export class ServicesController {
  constructor(private readonly services: ServicesService) {}

  @Get()
  @Returns(pageSchema(serviceSchema))
  list(
    @CurrentOwner() owner: Owner,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Service>> {
    return this.services.list(owner.id, query);
  }

  @Post()
  @Returns(serviceSchema, 201)
  create(
    @CurrentOwner() owner: Owner,
    @Body({ schema: serviceInputSchema }) input: ServiceInput,
  ): Promise<Service> {
    return this.services.create(owner.id, input);
  }

  @Get(':id')
  @Returns(serviceSchema)
  get(@CurrentOwner() owner: Owner, @IdParam() id: string): Promise<Service> {
    return this.services.get(owner.id, id);
  }

  @Put(':id')
  @Returns(serviceSchema)
  update(
    @CurrentOwner() owner: Owner,
    @IdParam() id: string,
    @Body({ schema: serviceInputSchema }) input: ServiceInput,
  ): Promise<Service> {
    return this.services.update(owner.id, id, input);
  }

  @Delete(':id')
  @HttpCode(204)
  remove(
    @CurrentOwner() owner: Owner,
    @IdParam() id: string,
    @Query({ schema: revisionQuerySchema }) { revision }: RevisionQuery,
  ): Promise<void> {
    return this.services.remove(owner.id, id, revision);
  }
}
