import { Socket } from 'node:net';
import { Logger } from '@nestjs/common';
import { createTransport, type NodemailerError, type SendMailOptions } from 'nodemailer';
import type { Settings } from '../../config/settings.ts';
import type { Mailer, MailOutcome, OutgoingMail } from './mailer.ts';

type MailSettings = Pick<Settings, 'SMTP_URL' | 'SMTP_TIMEOUT_MS' | 'MAIL_FROM'>;

/** One connection a mail: nodemailer's pool sends again after a dropped one, which can mail twice. */
export class SmtpMailer implements Mailer {
  private readonly logger = new Logger('Mail');

  constructor(private readonly settings: MailSettings) {}

  async send(mail: OutgoingMail): Promise<MailOutcome> {
    const { SMTP_URL: url, SMTP_TIMEOUT_MS: timeout } = this.settings;
    // nodemailer times each step alone. Owning the socket gives one deadline for them all.
    const socket = new Socket().setNoDelay().on('error', () => undefined);
    const deadline = setTimeout(() => socket.destroy(new Error('Timed out')), timeout);
    const transport = createTransport({
      url,
      socket,
      dnsTimeout: Math.ceil(timeout / 5),
      connectionTimeout: timeout,
      greetingTimeout: timeout,
      socketTimeout: timeout,
      disableFileAccess: true,
      disableUrlAccess: true,
    });

    let messageLeft = false;
    transport.use('stream', ({ message }, done) => {
      message.processFunc((stream) => stream.once('end', () => (messageLeft = true)));
      done();
    });

    try {
      const { accepted } = await transport.sendMail(this.compose(mail));
      return accepted.length > 0 ? 'accepted' : 'refused';
    } catch (error) {
      const { code, command, responseCode = 0 } = error as NodemailerError;
      // The server's own words often quote the recipient.
      this.logger.warn(`Not accepted: ${code} at ${command}, reply ${responseCode || 'none'}`);
      return messageLeft && responseCode < 400 ? 'uncertain' : 'refused';
    } finally {
      clearTimeout(deadline);
      transport.close();
    }
  }

  private compose({ senderName, attachment, ...mail }: OutgoingMail): SendMailOptions {
    const { name, address } = this.settings.MAIL_FROM;
    return {
      from: { name: senderName || name || 'Saybill', address },
      to: { name: '', address: mail.to },
      replyTo: mail.replyTo,
      subject: mail.subject,
      text: mail.text,
      attachments: attachment ? [attachment] : [],
    };
  }
}
