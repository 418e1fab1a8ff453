import { coverMail, type BillingDocument, type MailRequest } from '@saybill/shared';
import { ApiError } from '../../common/index.ts';
import type { Books } from '../documents/books.ts';
import { partiesOf } from '../documents/parties.ts';

/** Fills what a request leaves out: the usual wording, to where the document last went. */
export async function withUsualMail(
  books: Books,
  document: BillingDocument,
  request: Partial<MailRequest>,
): Promise<MailRequest> {
  const parties = await partiesOf(books, document);
  const lastMail = document.history.findLast((event) => event.recipient !== null);
  const recipient = request.recipient ?? lastMail?.recipient ?? parties.buyer?.email;
  if (!recipient) throw ApiError.invalid({ recipient: 'required' });
  return { ...coverMail({ document, ...parties }), ...request, recipient };
}
