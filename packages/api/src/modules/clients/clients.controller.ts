import { Body, Controller, Delete, Get, HttpCode, Post, Put, Query } from '@nestjs/common';
import {
  clientInputSchema,
  clientQuerySchema,
  clientSchema,
  pageSchema,
  type Client,
  type ClientInput,
  type ClientQuery,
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
import { ClientsService } from './clients.service.ts';

@Controller('clients')
export class ClientsController {
  constructor(private readonly clients: ClientsService) {}

  @Get()
  @Returns(pageSchema(clientSchema))
  list(
    @CurrentOwner() owner: Owner,
    @Query({ schema: clientQuerySchema }) query: ClientQuery,
  ): Promise<Page<Client>> {
    return this.clients.list(owner.id, query, { archived: query.archived ?? false });
  }

  @Post()
  @Returns(clientSchema, 201)
  create(
    @CurrentOwner() owner: Owner,
    @Body({ schema: clientInputSchema }) input: ClientInput,
  ): Promise<Client> {
    return this.clients.create(owner.id, input);
  }

  @Get(':id')
  @Returns(clientSchema)
  get(@CurrentOwner() owner: Owner, @IdParam() id: string): Promise<Client> {
    return this.clients.get(owner.id, id);
  }

  @Put(':id')
  @Returns(clientSchema)
  update(
    @CurrentOwner() owner: Owner,
    @IdParam() id: string,
    @Body({ schema: clientInputSchema }) input: ClientInput,
  ): Promise<Client> {
    return this.clients.update(owner.id, id, input);
  }

  @Delete(':id')
  @HttpCode(204)
  remove(
    @CurrentOwner() owner: Owner,
    @IdParam() id: string,
    @Query({ schema: revisionQuerySchema }) { revision }: RevisionQuery,
  ): Promise<void> {
    return this.clients.remove(owner.id, id, revision);
  }
}
