import type { BillingDocument, MailRequest } from '@saybill/shared';
import { useRef, useState } from 'react';
import { documentIn } from '@/api/api-error';
import { useApi } from '@/hooks/useApi';
import { useFinishSync, useStoreDocument } from '@/hooks/useDocuments';
import { useOnline } from '@/hooks/useOnline';
import { usePdfs } from '@/hooks/usePdfs';
import { useShareFile } from '@/hooks/useShareFile';
import { pdfFile, withoutUnsentNumber, type Addressed } from '@/pdf/document-pdfs';
import {
  markShared,
  numberForSharing,
  sendByMail,
  type SendStep,
  type SendTools,
} from '@/sending/send-steps';
import { useSendQuestions } from './useSendQuestions';

export type MailAction = 'send' | 'resend' | 'remind';
export type Channel = 'email' | 'share';

interface Outcomes {
  onSent: (document: BillingDocument, mail?: MailRequest) => void;
  onFailure: (error: unknown) => void;
}

interface Sending {
  /** Null while nothing is under way. */
  step: SendStep | null;
  failure: { error: unknown; channel: Channel } | null;
  mail: (action: MailAction, request: MailRequest) => Promise<void>;
  share: () => Promise<void>;
}

/** Runs the send steps for the screen, with the questions that go between them. */
export function useSending(subject: Addressed, { onSent, onFailure }: Outcomes): Sending {
  const { document } = subject;
  const api = useApi();
  const pdfs = usePdfs();
  const store = useStoreDocument();
  const shareFile = useShareFile();
  const isOnline = useOnline();
  const questions = useSendQuestions();
  const [step, setStep] = useState<Sending['step']>(null);
  const [failure, setFailure] = useState<Sending['failure']>(null);
  const isRunning = useRef(false);
  const tools: SendTools = { api, pdfs, store, finishSync: useFinishSync(), onStep: setStep };

  /** `work` gives null when it ends without a delivery to record. */
  async function run(
    work: () => Promise<BillingDocument | null>,
    request?: MailRequest,
  ): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setFailure(null);
    try {
      const sent = await work();
      if (!sent) return;
      store(sent);
      onSent(sent, request);
    } catch (error) {
      const current = documentIn(error);
      if (current) store(current);
      setFailure({ error, channel: request ? 'email' : 'share' });
      onFailure(error);
    } finally {
      isRunning.current = false;
      setStep(null);
    }
  }

  async function mail(action: MailAction, request: MailRequest): Promise<BillingDocument | null> {
    if (action === 'send')
      return (await questions.review(document)) ? sendByMail(tools, subject, request) : null;
    setStep('mailing');
    return api.sending[action](document.id, request);
  }

  async function deliverBySharing(): Promise<BillingDocument | null> {
    if (document.number === null && !(await questions.agreeToLock())) return null;
    if (!(await questions.review(document))) return null;
    const { numbered, pdf } = await numberForSharing(tools, subject);
    await shareFile(pdfFile(numbered, pdf));
    setStep(null);
    const wentOut = await questions.wentOut(numbered.document);
    return wentOut ? markShared(tools, numbered.document, pdf) : null;
  }

  async function shareCopy(): Promise<null> {
    const copy = withoutUnsentNumber(subject);
    setStep('printing');
    if (isOnline || pdfs.printsOffline) await shareFile(pdfFile(copy, await pdfs.get(copy)));
    else await pdfs.openPrintDialog(copy);
    return null;
  }

  return {
    step,
    failure,
    mail: (action, request) => run(() => mail(action, request), request),
    share: () => run(isOnline && document.status === 'draft' ? deliverBySharing : shareCopy),
  };
}
