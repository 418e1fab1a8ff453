export interface OutgoingMail {
  /** One address, already validated. */
  to: string;
  subject: string;
  text: string;
  /** The name shown beside the service's own address. */
  senderName?: string;
  replyTo?: string;
  attachment?: { filename: string; content: Buffer };
}

/**
 * `refused` is definite: the recipient cannot have the mail. `uncertain` means that the whole
 * message left and no answer came back, so it may have been delivered.
 */
export type MailOutcome = 'accepted' | 'refused' | 'uncertain';

export abstract class Mailer {
  /** Never rejects, and settles within `SMTP_TIMEOUT_MS`. */
  abstract send(mail: OutgoingMail): Promise<MailOutcome>;
}
