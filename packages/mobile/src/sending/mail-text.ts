import {
  coverMail,
  documentLanguage,
  formatLongDay,
  type MailRequest,
  type Printable,
} from '@saybill/shared';

function suggestedPassages(printable: Printable): string[] {
  const { subject, message } = coverMail(printable);
  const deadline = printable.document.valid_until ?? printable.document.due_date;
  const days = deadline ? [` ${formatLongDay(deadline, documentLanguage(printable))}`] : [];
  return [subject, ...message.split('\n\n'), ...days];
}

/**
 * The mail is written before the document has its number and final dates. Passages that still
 * read as suggested get them, and the user's own words stay as they are.
 */
export function bringUpToDate(mail: MailRequest, before: Printable, after: Printable): MailRequest {
  const fresh = suggestedPassages(after);
  const update = (text: string): string =>
    suggestedPassages(before).reduce(
      (updated, passage, index) => updated.replace(passage, () => fresh[index] ?? passage),
      text,
    );
  return { ...mail, subject: update(mail.subject), message: update(mail.message) };
}
