const en = {
  business: 'Your business',
  app: 'This device',
  data: 'Your data',
  signedInAs: 'Signed in as {{email}}',
  theme: 'Theme',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  language: 'Language',
  deviceLanguage: 'Automatic',
  importClients: 'Import clients',
  importServices: 'Import services',
  fromSpreadsheet: 'From a CSV file',
  export: 'Export',
  exportSummary: 'For your accountant, or everything',
  version: 'Saybill {{version}}',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'You’ll need a new code by e-mail to come back.',
    unsynced_one: '1 change hasn’t synced',
    unsynced_other: '{{count}} changes haven’t synced',
    unsyncedMessage:
      'Unsynced work is only on this device. It will sync only if you sign in here again with the same address.',
    anyway: 'Sign out anyway',
    stay: 'Stay signed in',
  },
  deletion: {
    title: 'Delete account',
    heading: 'This can’t be undone',
    consequence:
      'Your business details, clients, services, documents and PDFs are erased, and you are signed out on every device.',
    keepTitle: 'Keep your invoices first',
    keepMessage:
      'The law requires you to keep your invoices, for 10 years in France. Saybill can’t give them back afterwards.',
    export: 'Export my data',
    word: 'DELETE',
    prompt: 'Type {{word}} to confirm',
    action: 'Delete my account',
    done: 'Your account was deleted',
  },
};

const fr: typeof en = {
  business: 'Votre entreprise',
  app: 'Cet appareil',
  data: 'Vos données',
  signedInAs: 'Identifiant\u00a0: {{email}}',
  theme: 'Thème',
  themes: { system: 'Système', light: 'Clair', dark: 'Sombre' },
  language: 'Langue',
  deviceLanguage: 'Auto',
  importClients: 'Importer des clients',
  importServices: 'Importer des prestations',
  fromSpreadsheet: 'Depuis un fichier CSV',
  export: 'Exporter',
  exportSummary: 'Pour votre comptable, ou en totalité',
  version: 'Saybill {{version}}',
  signOut: {
    action: 'Se déconnecter',
    title: 'Se déconnecter\u00a0?',
    message: 'Il vous faudra un nouveau code par e-mail pour revenir.',
    unsynced_one: '1 modification n’est pas synchronisée',
    unsynced_other: '{{count}} modifications ne sont pas synchronisées',
    unsyncedMessage:
      'Ce travail n’existe que sur cet appareil. Il ne sera synchronisé que si vous vous reconnectez ici avec la même adresse.',
    anyway: 'Se déconnecter quand même',
    stay: 'Annuler',
  },
  deletion: {
    title: 'Supprimer le compte',
    heading: 'Cette action est définitive',
    consequence:
      'Vos informations, clients, prestations, documents et PDF sont effacés, et votre session est fermée sur tous vos appareils.',
    keepTitle: 'Conservez d’abord vos factures',
    keepMessage:
      'La loi vous impose de conserver vos factures, pendant 10 ans en France. Saybill ne pourra pas vous les rendre ensuite.',
    export: 'Exporter mes données',
    word: 'SUPPRIMER',
    prompt: 'Saisissez {{word}} pour confirmer',
    action: 'Supprimer mon compte',
    done: 'Votre compte a été supprimé',
  },
};

export const account = { en, fr };
