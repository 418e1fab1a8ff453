import { setTimeout as sleep } from 'node:timers/promises';
import { Inject, Injectable } from '@nestjs/common';
import type { BillingDocument, MailRequest } from '@saybill/shared';
import { ApiError, SETTINGS, type Owner } from '../../common/index.ts';
import type { Settings } from '../../config/settings.ts';
import { isTransient } from '../../database/errors.ts';
import { BooksService } from '../documents/books.service.ts';
import type { Books } from '../documents/books.ts';
import { conflict, requireAllowed, requireRevision } from '../documents/refusals.ts';
import { Mailer, type MailOutcome, type OutgoingMail } from '../mail/mailer.ts';
import {
  claim,
  endClaim,
  forgetAttempt,
  recordShare,
  requireUnclaimed,
} from '../numbering/attempts.ts';
import { giveNumberBack, takeNumber } from '../numbering/numbers.ts';
import { QuotasService } from '../quotas/quotas.service.ts';
import { markSent } from './mark-sent.ts';
import { StoredPdfsService } from './stored-pdfs.service.ts';
import { withUsualMail } from './usual-mail.ts';

/** The pauses between tries at recording what the mail server answered. */
const RECORDING_PAUSES_MS = [50, 250, 1000, 2000];
/** How long a claim outlasts the mailer's own deadline, which leaves time for those tries. */
const CLAIM_MARGIN_MS = 15_000;

const FAILURES = {
  refused: ['mail_refused', 'The mail server did not take the message.'],
  uncertain: ['mail_uncertain', 'The mail server gave no answer, so the message may have left.'],
} as const;

function requireAccepted(outcome: MailOutcome, current: BillingDocument): void {
  if (outcome === 'accepted') return;
  const [code, message] = FAILURES[outcome];
  throw new ApiError(502, code, message, { current });
}

/** A draft that was not numbered beforehand goes out with its upload as it is. */
async function prepare(books: Books, draft: BillingDocument, revision?: number): Promise<void> {
  requireRevision(draft, revision);
  if (draft.number === null) await takeNumber(books, draft, { keepPdf: true });
  if (draft.pdf_path === null) throw conflict('pdf_missing', draft);
}

@Injectable()
export class SendingService {
  private readonly claimMs: number;

  constructor(
    private readonly books: BooksService,
    private readonly pdfs: StoredPdfsService,
    private readonly mailer: Mailer,
    private readonly quotas: QuotasService,
    @Inject(SETTINGS) settings: Settings,
  ) {
    this.claimMs = settings.SMTP_TIMEOUT_MS + CLAIM_MARGIN_MS;
  }

  /** Commits the attempt, talks SMTP while holding no connection, then records the outcome. */
  async mail(
    owner: Owner,
    id: string,
    request: MailRequest & { revision?: number },
  ): Promise<BillingDocument> {
    const attempt = await this.books.open(owner, async (books) => {
      const document = await books.get(id);
      if (document.status !== 'draft') return { alreadySent: document };
      await requireUnclaimed(books, document);
      await prepare(books, document, request.revision);
      const mail = await this.compose(books, document, request);
      return { mail, id: await claim(books, document, this.claimMs) };
    });
    if (attempt.alreadySent) return attempt.alreadySent;

    const outcome = await this.mailer.send(attempt.mail);

    const { recipient } = request;
    const document = await this.record(owner, id, async (books, current) => {
      // An earlier try may have committed just before its connection was lost.
      if (!(await endClaim(books, attempt.id))) return;
      if (outcome === 'refused') {
        await forgetAttempt(books, attempt.id);
        await giveNumberBack(books, current);
      } else if (outcome === 'accepted') {
        // It may have been shared while the mail was on its way.
        if (current.status !== 'draft') await books.noteMail('resend', current, recipient);
        else await markSent(books, current, { channel: 'email', recipient });
      }
    });
    requireAccepted(outcome, document);
    return document;
  }

  /** The user says that the share sheet delivered the document. */
  confirmShared(owner: Owner, id: string, revision?: number): Promise<BillingDocument> {
    return this.books.change(owner, id, async (books, document) => {
      if (document.status !== 'draft') return;
      await prepare(books, document, revision);
      await recordShare(books, document);
      await markSent(books, document, { channel: 'share' });
    });
  }

  async mailAgain(
    owner: Owner,
    id: string,
    action: 'resend' | 'remind',
    request: Partial<MailRequest>,
  ): Promise<BillingDocument> {
    const { before, mail } = await this.books.open(owner, async (books) => {
      const document = await books.get(id);
      requireAllowed(action, document, books.today);
      const wholeRequest = await withUsualMail(books, document, request);
      return { before: document, mail: await this.compose(books, document, wholeRequest) };
    });
    requireAccepted(await this.mailer.send(mail), before);
    return this.record(owner, id, (books, document) =>
      books.noteMail(action === 'remind' ? 'reminder' : 'resend', document, mail.to),
    );
  }

  private async compose(
    { ownerId, manager, profile }: Books,
    document: BillingDocument,
    { recipient, subject, message }: MailRequest,
  ): Promise<OutgoingMail> {
    const attachment = await this.pdfs.find(ownerId, document.id, manager);
    if (!attachment) throw conflict('pdf_missing', document);
    await this.quotas.spend(ownerId, 'mail', manager);
    const sender = { senderName: profile.business_name, replyTo: profile.email };
    return { ...sender, to: recipient, subject, text: message, attachment };
  }

  /** Outlasts a lost connection, since an outcome that is not recorded invites a second mail. */
  private async record(...change: Parameters<BooksService['change']>): Promise<BillingDocument> {
    for (const pauseMs of RECORDING_PAUSES_MS) {
      try {
        return await this.books.change(...change);
      } catch (error) {
        if (!isTransient(error)) throw error;
        await sleep(pauseMs);
      }
    }
    return this.books.change(...change);
  }
}
