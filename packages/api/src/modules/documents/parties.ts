import {
  buyerSchema,
  sellerSchema,
  type BillingDocument,
  type Buyer,
  type Seller,
} from '@saybill/shared';
import { ClientEntity } from '../clients/client.entity.ts';
import type { Books } from './books.ts';

function printedFields<Party>(record: Party, shape: Record<keyof Party, unknown>): Party {
  const names = Object.keys(shape) as (keyof Party)[];
  return Object.fromEntries(names.map((name) => [name, record[name]])) as Party;
}

/** The business and the client as they would print today. */
export async function partiesOf(
  books: Books,
  { client_id }: BillingDocument,
): Promise<{ seller: Seller; buyer: Buyer | null }> {
  const client = client_id
    ? await books.manager.findOneBy(ClientEntity, { owner_id: books.ownerId, id: client_id })
    : null;
  return {
    seller: printedFields<Seller>(books.profile, sellerSchema.shape),
    buyer: client && printedFields<Buyer>(client, buyerSchema.shape),
  };
}
