import { isEditable, type BillingDocument } from '@saybill/shared';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { returnToEditor } from '@/components/documents/links';
import { ask, confirm } from '@/components/ui';
import { useSaveDocument } from '@/hooks/useDocuments';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';

/** Each resolves to whether to go on. */
interface SendQuestions {
  /** Asks about flags, zero prices and the date, and saves a new date if one is chosen. */
  review: (document: BillingDocument) => Promise<boolean>;
  agreeToLock: () => Promise<boolean>;
  wentOut: (document: BillingDocument) => Promise<boolean>;
}

export function useSendQuestions(): SendQuestions {
  const { t } = useTranslation('send');
  const format = useFormat();
  const today = useToday();
  const save = useSaveDocument();
  // What the user has let pass, so that a retry doesn't ask it again.
  const accepted = useRef(new Set<string>());

  async function acceptsDoubts({ id, lines, flags }: BillingDocument): Promise<boolean> {
    const flagged =
      flags.length + lines.filter((line) => line.ai_flagged || line.flags.length > 0).length;
    const free = lines.filter((line) => line.unit_price_cents === 0).length;
    const message = [
      flagged > 0 && t('doubts.flagged', { count: flagged }),
      free > 0 && t('doubts.free', { count: free }),
    ]
      .filter(Boolean)
      .join(' ');
    if (message === '' || accepted.current.has(message)) return true;

    const answer = await ask({
      title: t('doubts.title'),
      message,
      answers: [
        { value: 'review', label: t('doubts.review') },
        { value: 'send', label: t('doubts.goOn'), variant: 'secondary' },
      ],
    });
    if (answer === 'review') returnToEditor({ id });
    if (answer === 'send') accepted.current.add(message);
    return answer === 'send';
  }

  async function settlesDate(document: BillingDocument): Promise<boolean> {
    const { type, issue_date } = document;
    if (issue_date === today) return true;
    const day = format.day(issue_date);
    const mayKeep = type === 'quote' || issue_date < today;
    const answer = await ask({
      title: t('date.title'),
      message: t(`date.${type}`, { day }),
      answers: [
        { value: 'today', label: t('date.today') },
        ...(mayKeep
          ? [{ value: 'keep', label: t('date.keep', { day }), variant: 'secondary' } as const]
          : []),
      ],
    });
    // Left out, the due date keeps its distance from the issue date.
    if (answer === 'today')
      await save.mutateAsync({ ...document, issue_date: today, due_date: undefined });
    return answer !== null;
  }

  return {
    review: async (document) =>
      !isEditable(document) || ((await acceptsDoubts(document)) && settlesDate(document)),
    agreeToLock: () =>
      confirm({ title: t('lock.title'), message: t('lock.message'), confirmLabel: t('lock.goOn') }),
    wentOut: ({ number }) =>
      confirm({
        title: t('wentOut.title'),
        message: t('wentOut.message', { number }),
        confirmLabel: t('wentOut.yes'),
        cancelLabel: t('wentOut.no'),
      }),
  };
}
