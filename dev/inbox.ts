import type { Mailer } from '@saybill/api';
import { MailDev } from 'maildev';

export interface Inbox {
  smtpUrl: string;
  stop(): Promise<void>;
}

/** A real SMTP server that keeps each mail for reading in a browser, on this machine only. */
export async function startInbox(webPort: number): Promise<Inbox> {
  const ip = '127.0.0.1';
  const maildev = new MailDev({
    ip,
    smtp: 0,
    webIp: ip,
    web: webPort,
    silent: true,
    hideExtensions: ['STARTTLS'],
  });
  const { smtp } = await maildev.start();
  return { smtpUrl: `smtp://${ip}:${smtp.getAddress().port}`, stop: () => maildev.stop() };
}

/** Mails as usual, and saves the trip to the inbox for a sign-in code. */
export function printingCodes(mailer: Mailer): Mailer {
  return {
    send(mail) {
      const code = !mail.attachment && /\b\d{6}\b/.exec(mail.subject)?.[0];
      if (code) console.log(`Sign-in code for ${mail.to}: ${code}`);
      return mailer.send(mail);
    },
  };
}
