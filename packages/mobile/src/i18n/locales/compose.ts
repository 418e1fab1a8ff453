const en = {
  title: 'New document',
  forClient: 'For {{name}}',
  describe: 'Describe the work',
  example:
    'What you do, the price, and for whom.\n\n“Paint 2 rooms, 3 days at 250 a day, client Dupont”',
  tooShort: 'Describe the work in at least {{min}} characters.',
  tooLong_one:
    'This is {{count}} character over the limit of {{max}}. Nothing was cut: shorten it to go on.',
  tooLong_other:
    'This is {{count}} characters over the limit of {{max}}. Nothing was cut: shorten it to go on.',
  generate: 'Generate draft',
  startBlank: 'Start blank',
  working: 'Building your draft',
  failed: "Couldn't build a draft, edit manually",
  editManually: 'Open the editor',
  restored: 'Here is the description that you hadn’t finished.',
  startOver: 'Start over',
  tips: {
    title: 'You can also say',
    vat: '“VAT at 10\u00a0%”, or “120 including VAT”',
    quote: '“Valid for two weeks”',
    invoice: '“Due in 7 days”',
    service: 'A saved service’s name, to get its price',
  },
  progress: {
    asking: 'Reading your words and checking each figure',
    retrying: 'The first try failed. Trying once more',
    matching: 'Looking for the client',
  },
  dictation: {
    start: 'Dictate',
    stop: 'Stop recording',
    prompt: 'Hold to speak',
    hint: 'Or tap to start, and again to stop',
    recordingHint: 'Let go or tap when you have finished',
    offline: 'Dictation and AI drafts need a connection',
    transcribing: 'Writing down your words…',
  },
  notices: {
    silence: {
      title: 'Nothing heard',
      message: 'Speak closer to the microphone, or type instead.',
    },
    just_allowed: { title: 'The microphone is ready', message: 'Hold the button and speak.' },
    failed: {
      title: 'Couldn’t record',
      message: 'A call or another app may be using the microphone. Try again, or type instead.',
    },
    denied: {
      title: 'Saybill can’t use the microphone',
      message: 'To dictate, allow the microphone in your settings. You can still type.',
      settings: 'Open settings',
      inBrowser:
        'In this browser, open the site settings to the left of the address, and allow the microphone.',
    },
    not_transcribed: {
      title: 'Couldn’t transcribe your recording',
      retry: 'Retry with the same recording',
    },
  },
};

const fr: typeof en = {
  title: 'Nouveau document',
  forClient: 'Pour {{name}}',
  describe: 'Décrivez la prestation',
  example:
    'Ce que vous faites, à quel prix et pour qui.\n\n«\u00a0Peinture de 2 pièces, 3 jours à 250 par jour, client Dupont\u00a0»',
  tooShort: 'Décrivez la prestation en {{min}} caractères au moins.',
  tooLong_one:
    'Ce texte dépasse de {{count}} caractère la limite de {{max}}. Rien n’a été coupé\u00a0: raccourcissez-le.',
  tooLong_other:
    'Ce texte dépasse de {{count}} caractères la limite de {{max}}. Rien n’a été coupé\u00a0: raccourcissez-le.',
  generate: 'Générer',
  startBlank: 'Partir de zéro',
  working: 'Préparation du brouillon',
  failed: 'Impossible de créer un brouillon, saisissez-le à la main',
  editManually: 'Ouvrir l’éditeur',
  restored: 'Voici la description que vous n’aviez pas terminée.',
  startOver: 'Recommencer',
  tips: {
    title: 'Vous pouvez aussi dire',
    vat: '«\u00a0TVA à 10\u00a0%\u00a0», ou «\u00a0120 TTC\u00a0»',
    quote: '«\u00a0Valable deux semaines\u00a0»',
    invoice: '«\u00a0Payable sous 7 jours\u00a0»',
    service: 'Le nom d’une prestation, pour reprendre son prix',
  },
  progress: {
    asking: 'Lecture du texte et contrôle des chiffres',
    retrying: 'Le premier essai a échoué. Nouvel essai',
    matching: 'Recherche du client',
  },
  dictation: {
    start: 'Dicter',
    stop: 'Arrêter l’enregistrement',
    prompt: 'Maintenez pour parler',
    hint: 'Ou touchez pour lancer, puis pour arrêter',
    recordingHint: 'Relâchez ou touchez pour terminer',
    offline: 'La dictée et l’IA nécessitent une connexion',
    transcribing: 'Transcription en cours…',
  },
  notices: {
    silence: { title: 'Aucune voix détectée', message: 'Parlez plus près du micro, ou écrivez.' },
    just_allowed: { title: 'Le micro est prêt', message: 'Maintenez le bouton et parlez.' },
    failed: {
      title: 'Enregistrement impossible',
      message:
        'Un appel ou une autre application utilise peut-être le micro. Réessayez, ou écrivez.',
    },
    denied: {
      title: 'Saybill n’a pas accès au micro',
      message: 'Pour dicter, autorisez le micro dans vos réglages. Vous pouvez toujours écrire.',
      settings: 'Ouvrir les réglages',
      inBrowser:
        'Dans ce navigateur, ouvrez les paramètres du site, à gauche de l’adresse, et autorisez le micro.',
    },
    not_transcribed: {
      title: 'La transcription a échoué',
      retry: 'Réessayer avec le même enregistrement',
    },
  },
};

export const compose = { en, fr };
