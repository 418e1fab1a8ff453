const en = {
  tagline: 'Say the job.\nSend the quote or invoice.',
  email: 'E-mail',
  emailExample: 'you@example.com',
  sendCode: 'Send code',
  noPassword: 'No password needed. We e-mail you a code, and create your account if you’re new.',
  expired:
    'Your sign-in has ended. Sign in again, and any changes waiting on this device will sync.',
  offline: 'You’re offline. Signing in needs a connection.',
  checkMail: 'Check your e-mail',
  codeSentTo: 'We sent a code to {{email}}.\nIt works for 10 minutes.',
  code: '6-digit code',
  verify: 'Verify',
  resend: 'Resend code',
  resendIn: 'Resend code in {{seconds}}\u00a0s',
  resent: 'A new code is on its way',
  otherAddress: 'Use another address',
};

const fr: typeof en = {
  tagline: 'Dictez la prestation.\nEnvoyez le devis ou la facture.',
  email: 'E-mail',
  emailExample: 'vous@exemple.fr',
  sendCode: 'Recevoir le code',
  noPassword:
    'Pas de mot de passe\u00a0: nous vous envoyons un code, et créons votre compte si besoin.',
  expired:
    'Votre session a pris fin. Reconnectez-vous\u00a0: les modifications en attente sur cet appareil seront synchronisées.',
  offline: 'Vous êtes hors ligne. Il faut du réseau pour vous connecter.',
  checkMail: 'Consultez votre messagerie',
  codeSentTo: 'Nous avons envoyé un code à {{email}}.\nIl est valable 10 minutes.',
  code: 'Code à 6 chiffres',
  verify: 'Valider',
  resend: 'Renvoyer le code',
  resendIn: 'Renvoyer le code dans {{seconds}}\u00a0s',
  resent: 'Un nouveau code est en route',
  otherAddress: 'Utiliser une autre adresse',
};

export const auth = { en, fr };
