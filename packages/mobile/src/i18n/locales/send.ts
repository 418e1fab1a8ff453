const en = {
  titles: {
    quote: 'Send quote',
    invoice: 'Send invoice',
    credit_note: 'Send credit note',
    resend: 'Send a copy',
    remind: 'Payment reminder',
  },
  actions: {
    send: 'Send',
    resend: 'Send again',
    remind: 'Send reminder',
    share: 'Share',
    sharePdf: 'Share PDF',
    shareInstead: 'Share instead',
    print: 'Print',
  },
  preview: {
    title: 'PDF preview',
    pages: 'Pages of the document',
    loading: 'Preparing the PDF…',
    failed: 'No preview',
    unreadable: 'The PDF couldn’t be shown. Try again.',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
  },
  channels: { label: 'How to send it', email: 'E-mail', share: 'Share' },
  mail: {
    recipient: 'To',
    subject: 'Subject',
    message: 'Message',
    noAddress: 'This client has no e-mail address yet. Enter one, or share the PDF instead.',
    keepAddress: 'Save this address for next time',
    needsConnection: 'E-mail needs a connection.',
    numberToCome: 'The document’s number is added when you send.',
  },
  sharing: {
    deliver: {
      title: 'Send it your own way',
      message: 'Hand the numbered PDF to a messaging app or your own mail, or save it as a file.',
    },
    copy: { title: 'Share a copy', message: 'It is the same PDF, with the same number.' },
    draftCopy: {
      title: 'Share a draft',
      message:
        'While you are offline, the PDF is marked “Draft” and has no number. Its status doesn’t change.',
    },
    print: {
      title: 'Print a copy',
      message:
        'While you are offline, your browser can print it or save it as a PDF. A draft is marked “Draft” and has no number.',
    },
  },
  steps: {
    syncing: 'Saving your changes',
    numbering: 'Giving it a number',
    printing: 'Making the PDF',
    mailing: 'Sending the e-mail',
  },
  doubts: {
    title: 'Send without checking?',
    flagged_one: '{{count}} item is still marked “check”.',
    flagged_other: '{{count}} items are still marked “check”.',
    free_one: '{{count}} line has a price of zero.',
    free_other: '{{count}} lines have a price of zero.',
    review: 'Review the draft',
    goOn: 'Send anyway',
  },
  date: {
    title: 'Date it today?',
    quote: 'This quote is dated {{day}}. With today’s date, its validity starts today.',
    invoice: 'This invoice is dated {{day}}. With today’s date, the due date moves with it.',
    credit_note: 'This credit note is dated {{day}}.',
    today: 'Use today’s date',
    keep: 'Keep {{day}}',
  },
  lock: {
    title: 'Number and lock it?',
    message:
      'Sharing gives this document its final number. After that it can’t be edited or deleted.',
    goOn: 'Number and share',
  },
  wentOut: {
    title: 'Did it go out?',
    message:
      'Saybill can’t see what happens in other apps. Did you send {{number}} to your client?',
    yes: 'Yes, mark as sent',
    no: 'Not yet',
  },
  undelivered: {
    title: 'Not delivered yet',
    message: '{{number}} keeps its number and is locked. Send it by e-mail or share it.',
  },
  done: {
    send: '{{number}} sent to {{recipient}}',
    resend: '{{number}} sent again to {{recipient}}',
    remind: 'Reminder sent to {{recipient}}',
    share: '{{number}} marked as sent',
  },
  blocked: {
    title: 'Not ready to send',
    incomplete: 'A document needs a client and at least one line.',
    edit: 'Edit the draft',
    reverseCharge: 'Reverse charge needs both VAT numbers.',
    addOwnNumber: 'Add your VAT number',
    addClientNumber: 'Add the client’s VAT number',
  },
  missing: {
    title_one: '{{count}} legal detail is missing',
    title_other: '{{count}} legal details are missing',
    summary: 'You can still send it.',
    places: {
      seller: 'Add it to your account',
      buyer: 'Add it to the client',
      document: 'Add it to the draft',
    },
    details: {
      seller: {
        tax_id: 'Your VAT number',
        registration_number: 'Your SIREN or SIRET',
        legal_form: 'Your legal form, such as “EI”',
        legal_name: 'Your legal name',
        insurance: 'Your insurance, for building work',
      },
      buyer: {
        tax_id: 'The client’s VAT number',
        address: 'The client’s address',
        registration_number: 'The client’s SIREN',
      },
      document: {
        vat_reason: 'Why there is no VAT',
        supply_date: 'The date of supply',
        supply_kind: 'Goods, services or both',
      },
    },
  },
};

const fr: typeof en = {
  titles: {
    quote: 'Envoyer le devis',
    invoice: 'Envoyer la facture',
    credit_note: 'Envoyer l’avoir',
    resend: 'Envoyer une copie',
    remind: 'Relance',
  },
  actions: {
    send: 'Envoyer',
    resend: 'Renvoyer',
    remind: 'Envoyer la relance',
    share: 'Partager',
    sharePdf: 'Partager le PDF',
    shareInstead: 'Partager à la place',
    print: 'Imprimer',
  },
  preview: {
    title: 'Aperçu du PDF',
    pages: 'Pages du document',
    loading: 'Préparation du PDF…',
    failed: 'Aperçu indisponible',
    unreadable: 'Le PDF n’a pas pu être affiché. Réessayez.',
    zoomIn: 'Agrandir',
    zoomOut: 'Réduire',
  },
  channels: { label: 'Mode d’envoi', email: 'E-mail', share: 'Partage' },
  mail: {
    recipient: 'Destinataire',
    subject: 'Objet',
    message: 'Message',
    noAddress: 'Ce client n’a pas encore d’adresse e-mail. Saisissez-en une, ou partagez le PDF.',
    keepAddress: 'Garder cette adresse pour ce client',
    needsConnection: 'L’envoi par e-mail nécessite une connexion.',
    numberToCome: 'Le numéro du document est ajouté à l’envoi.',
  },
  sharing: {
    deliver: {
      title: 'Envoyez-le à votre façon',
      message: 'Transmettez le PDF numéroté par la messagerie de votre choix, ou enregistrez-le.',
    },
    copy: { title: 'Partager une copie', message: 'C’est le même PDF, avec le même numéro.' },
    draftCopy: {
      title: 'Partager un brouillon',
      message:
        'Hors ligne, le PDF porte la mention «\u00a0Brouillon\u00a0» et n’a pas de numéro. Son statut ne change pas.',
    },
    print: {
      title: 'Imprimer une copie',
      message:
        'Hors ligne, votre navigateur peut l’imprimer ou l’enregistrer en PDF. Un brouillon porte la mention «\u00a0Brouillon\u00a0» et n’a pas de numéro.',
    },
  },
  steps: {
    syncing: 'Enregistrement des modifications',
    numbering: 'Attribution du numéro',
    printing: 'Création du PDF',
    mailing: 'Envoi de l’e-mail',
  },
  doubts: {
    title: 'Envoyer sans vérifier\u00a0?',
    flagged_one: '{{count}} élément reste «\u00a0à vérifier\u00a0».',
    flagged_other: '{{count}} éléments restent «\u00a0à vérifier\u00a0».',
    free_one: '{{count}} ligne a un prix nul.',
    free_other: '{{count}} lignes ont un prix nul.',
    review: 'Revoir le brouillon',
    goOn: 'Envoyer quand même',
  },
  date: {
    title: 'Dater d’aujourd’hui\u00a0?',
    quote: 'Ce devis est daté du {{day}}. À la date du jour, sa validité part d’aujourd’hui.',
    invoice:
      'Cette facture est datée du {{day}}. À la date du jour, l’échéance se décale d’autant.',
    credit_note: 'Cet avoir est daté du {{day}}.',
    today: 'Mettre la date du jour',
    keep: 'Garder le {{day}}',
  },
  lock: {
    title: 'Numéroter et verrouiller\u00a0?',
    message:
      'Le partage donne à ce document son numéro définitif. Il ne pourra plus être modifié ni supprimé.',
    goOn: 'Numéroter et partager',
  },
  wentOut: {
    title: 'Est-il bien parti\u00a0?',
    message:
      'Saybill ne voit pas ce qui se passe dans les autres applis. Avez-vous envoyé {{number}} à votre client\u00a0?',
    yes: 'Oui, il est envoyé',
    no: 'Pas encore',
  },
  undelivered: {
    title: 'Envoi non confirmé',
    message:
      'Le document {{number}} garde son numéro et reste verrouillé. Envoyez-le par e-mail ou partagez-le.',
  },
  done: {
    send: 'Document {{number}} envoyé à {{recipient}}',
    resend: 'Document {{number}} renvoyé à {{recipient}}',
    remind: 'Relance envoyée à {{recipient}}',
    share: 'Document {{number}} marqué comme envoyé',
  },
  blocked: {
    title: 'Document incomplet',
    incomplete: 'Il faut un client et au moins une ligne.',
    edit: 'Modifier le brouillon',
    reverseCharge: 'L’autoliquidation exige les deux numéros de TVA.',
    addOwnNumber: 'Ajouter votre n° de TVA',
    addClientNumber: 'Ajouter le n° de TVA du client',
  },
  missing: {
    title_one: 'Il manque {{count}} mention légale',
    title_other: 'Il manque {{count}} mentions légales',
    summary: 'L’envoi reste possible.',
    places: {
      seller: 'À ajouter dans votre compte',
      buyer: 'À ajouter sur la fiche du client',
      document: 'À ajouter au brouillon',
    },
    details: {
      seller: {
        tax_id: 'Votre n° de TVA',
        registration_number: 'Votre SIREN ou SIRET',
        legal_form: 'Votre forme juridique, par exemple «\u00a0EI\u00a0»',
        legal_name: 'Votre nom ou raison sociale',
        insurance: 'Votre assurance, pour des travaux',
      },
      buyer: {
        tax_id: 'Le n° de TVA du client',
        address: 'L’adresse du client',
        registration_number: 'Le SIREN du client',
      },
      document: {
        vat_reason: 'Le motif d’exonération de TVA',
        supply_date: 'La date de la prestation',
        supply_kind: 'Biens, services ou les deux',
      },
    },
  },
};

export const send = { en, fr };
