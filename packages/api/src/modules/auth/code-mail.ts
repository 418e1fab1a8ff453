import type { Language } from '@saybill/shared';
import type { OutgoingMail } from '../mail/mailer.ts';

type Wording = (code: string, minutes: number) => Pick<OutgoingMail, 'subject' | 'text'>;

export const CODE_MAIL: Record<Language, Wording> = {
  en: (code, minutes) => ({
    subject: `${code} is your Saybill code`,
    text: [
      `Your Saybill sign-in code is ${code}.`,
      `It works once, for ${minutes} minutes. Don't give it to anyone.`,
      `If you didn't ask for it, you can ignore this e-mail.`,
    ].join('\n\n'),
  }),
  fr: (code, minutes) => ({
    subject: `${code} est votre code Saybill`,
    text: [
      `Votre code de connexion Saybill est ${code}.`,
      `Il est valable une seule fois, pendant ${minutes} minutes. Ne le communiquez à personne.`,
      `Si vous ne l’avez pas demandé, vous pouvez ignorer cet e-mail.`,
    ].join('\n\n'),
  }),
};
