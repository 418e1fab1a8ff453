import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Raw, Repository } from 'typeorm';
import { ClientEntity } from '../clients/client.entity.ts';
import { ProfileService } from '../profile/profile.service.ts';
import { ServiceEntity } from '../services/service.entity.ts';
import { toVocabulary } from './dictation/vocabulary.ts';
import type { Account } from './drafting/account.ts';
import { keysOf } from './reading/words.ts';

const NAMES_OF_EACH_KIND = 40;

/** What an owner has saved that helps to understand them. */
@Injectable()
export class SavedRecordsService {
  constructor(
    private readonly profiles: ProfileService,
    @InjectRepository(ClientEntity) private readonly clients: Repository<ClientEntity>,
    @InjectRepository(ServiceEntity) private readonly services: Repository<ServiceEntity>,
  ) {}

  async accountFor(owner_id: string, text: string): Promise<Account> {
    const sharesAWord = Raw((column) => `string_to_array(${column}, ' ') && :words`, {
      words: [...new Set(keysOf(text))],
    });
    return {
      profile: await this.profiles.load(owner_id),
      services: await this.services.find({
        select: { id: true, name: true, unit: true, unit_price_cents: true, vat_bp: true },
        where: { owner_id },
        order: { name: 'ASC' },
      }),
      clients: await this.clients.find({
        select: { name: true },
        where: { owner_id, archived: false, search_key: sharesAWord },
      }),
    };
  }

  /** The clients billed or edited last, and the services edited last. */
  async vocabularyFor(owner_id: string): Promise<string> {
    const clients: { name: string }[] = await this.clients.query(
      `SELECT name FROM clients
       LEFT JOIN (
         SELECT client_id, max(created_at) AS billed_at
         FROM (SELECT client_id, created_at FROM documents
               WHERE owner_id = $1 ORDER BY created_at DESC LIMIT 200) AS latest
         GROUP BY client_id
       ) AS billed ON client_id = id
       WHERE owner_id = $1 AND NOT archived
       ORDER BY greatest(billed_at, updated_at) DESC, name LIMIT $2`,
      [owner_id, NAMES_OF_EACH_KIND],
    );
    const services = await this.services.find({
      select: { name: true },
      where: { owner_id },
      order: { updated_at: 'DESC', name: 'ASC' },
      take: NAMES_OF_EACH_KIND,
    });
    return toVocabulary(
      clients.map(({ name }) => name),
      services.map(({ name }) => name),
    );
  }
}
