import { coverMail, mailRequestSchema, reminderMail, type MailRequest } from '@saybill/shared';
import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useZodForm } from '@/components/form';
import { useToday } from '@/hooks/useToday';
import type { Addressed } from '@/pdf/document-pdfs';
import type { MailAction } from './useSending';

export type MailForm = UseFormReturn<MailRequest, unknown, MailRequest>;

/** The mail, filled in. A field follows the document and its client until the user types in it. */
export function useMailForm(
  addressed: Addressed,
  action: MailAction,
  clientEmail: string | null | undefined,
): { form: MailForm; hasTyped: boolean } {
  const { document, buyer } = addressed;
  const today = useToday();
  const lastRecipient = document.history.filter((event) => event.recipient).at(-1)?.recipient;
  const recipient = clientEmail ?? lastRecipient ?? buyer?.email ?? '';
  const { subject, message } =
    action === 'remind'
      ? reminderMail(addressed, document.balance_cents, today)
      : coverMail(addressed);

  const form = useZodForm(mailRequestSchema, { recipient, subject, message });
  const { reset, formState } = form;
  useEffect(
    () => reset({ recipient, subject, message }, { keepDirtyValues: true }),
    [reset, recipient, subject, message],
  );
  return { form, hasTyped: Object.values(formState.dirtyFields).some(Boolean) };
}
