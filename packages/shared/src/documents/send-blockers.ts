import { missingDetails } from '../legal/missing-details.ts';
import type { FieldErrors } from '../schemas/errors.ts';
import type { Printable } from '../schemas/printing.ts';
import { isSetUp } from '../schemas/profile.ts';

/** Why a draft cannot be numbered yet: the `fields` of a `not_sendable` refusal. */
export function sendBlockers(printable: Printable): FieldErrors {
  const blockers: FieldErrors = {};
  if (!isSetUp(printable.seller)) blockers['seller.business_name'] = 'required';
  if (printable.buyer === null) blockers.client_id = 'required';
  if (printable.document.lines.length === 0) blockers.lines = 'required';
  for (const { detail, blocks } of missingDetails(printable)) {
    if (blocks) blockers[detail] = 'required';
  }
  return blockers;
}
