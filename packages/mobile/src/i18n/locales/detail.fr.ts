import type { en } from './detail.en';

export const fr: typeof en = {
  title: 'Document',
  loading: 'Chargement du document…',
  undelivered:
    'Ce document est numéroté et verrouillé, mais votre client ne l’a peut-être pas reçu. Renvoyez-le ou partagez-le.',
  sections: {
    related: 'Documents liés',
    lines: 'Lignes',
    facts: 'Détails',
    history: 'Historique',
    more: 'Autres actions',
  },
  facts: {
    client: 'Client',
    seller: 'Émetteur',
    issue_date: 'Date d’émission',
    valid_until: 'Valable jusqu’au',
    due_date: 'Échéance',
    supply_date: 'Date de la prestation',
    work_site: 'Chantier',
    order_number: 'Numéro de commande',
    vat_reason: 'Motif d’exonération',
    notes: 'Notes',
    openClient: 'Ouvrir la fiche client',
  },
  noLines: 'Aucune ligne pour l’instant. Modifiez le brouillon pour en ajouter.',
  relation: {
    quote: 'Issue du devis',
    deposit: 'Facture d’acompte',
    final_invoice: 'Facture finale',
    credit_note: 'Avoir',
    credited_invoice: 'Avoir sur la facture',
    replaces: 'Remplace la facture',
    replaced_by: 'Remplacée par la facture',
  },
  history: {
    created: 'Brouillon créé',
    emailed: 'Envoi par e-mail',
    shared: 'Envoi par partage',
    resend: 'Nouvel envoi par e-mail',
    reminder: 'Relance envoyée',
    accepted: 'Devis accepté',
    declined: 'Devis refusé',
    paid: 'Facture payée',
    reopened: 'Retour au statut Envoyé',
  },
  actions: {
    pdf: 'Voir le PDF',
    share: 'Partager',
    factur_x: 'Télécharger le Factur-X',
    open_invoice: 'Ouvrir la facture',
    edit: 'Modifier',
    send: 'Envoyer',
    retry: 'Réessayer l’envoi',
    accept: 'Marquer accepté',
    decline: 'Marquer refusé',
    convert: 'Convertir en facture',
    deposit: 'Demander un acompte',
    reopen: 'Rouvrir le devis',
    mark_paid: 'Marquer payée',
    record_payment: 'Saisir un paiement',
    remind: 'Envoyer une relance',
    resend: 'Renvoyer par e-mail',
    credit: 'Émettre un avoir',
    correct: 'Corriger cette facture',
    duplicate: 'Dupliquer',
    delete: 'Supprimer',
  },
  confirm: {
    expired: {
      title: 'Ce devis a expiré',
      message:
        'Il était valable jusqu’au {{day}}. Le marquer accepté quand même, aux mêmes prix\u00a0?',
      action: 'Accepter quand même',
    },
    delete: {
      title: 'Supprimer ce brouillon\u00a0?',
      message:
        'Il n’a pas de numéro\u00a0: votre numérotation reste continue. Cette action est définitive.',
      action: 'Supprimer le brouillon',
    },
    correct: {
      title: 'Corriger {{number}}\u00a0?',
      message:
        'Une facture envoyée ne se modifie pas. Saybill prépare un avoir qui l’annule et un nouveau brouillon à corriger. Vous envoyez ensuite les deux.',
      action: 'Préparer les deux',
    },
  },
  correction: {
    title: 'Correction de {{number}} ({{step}}/2)',
    credit: {
      message: 'Émettez et envoyez d’abord un avoir du montant total.',
      open: 'Ouvrir la facture d’origine',
    },
    cancel: {
      message: 'Envoyez d’abord l’avoir qui l’annule.',
      open: 'Ouvrir l’avoir',
    },
    replace: {
      message: 'Elle est annulée. Modifiez maintenant la nouvelle facture, puis envoyez-la.',
      open: 'Ouvrir la nouvelle facture',
    },
  },
  portion: {
    mode: 'Combien',
    all: 'Tout',
    percent: 'Pourcentage',
    amount: 'Montant',
    amountLabel: 'Montant TTC',
    tooLarge: 'Il reste au plus {{amount}}.',
    madeEarlier:
      'Votre premier essai avait abouti, pour {{amount}}. Supprimez ce brouillon s’il est erroné.',
    deposit: {
      title: 'Facture d’acompte',
      left: 'Reste à facturer',
      percentLabel: 'Pourcentage du devis',
      result: 'Acompte TTC',
      note: 'Une fois envoyé, il sera déduit de la facture finale.',
      submit: 'Créer la facture d’acompte',
      nothingLeft: 'Les acomptes, brouillons compris, couvrent déjà ce devis.',
    },
    credit: {
      title: 'Avoir',
      left: 'Reste à créditer',
      percentLabel: 'Pourcentage de la facture',
      result: 'Avoir TTC',
      note: 'Une fois envoyé, il réduit ce que votre client vous doit.',
      submit: 'Créer l’avoir',
      nothingLeft: 'Un avoir encore en brouillon couvre le reste. Envoyez-le ou supprimez-le.',
    },
  },
  facturX: {
    incomplete: 'Factur-X exige d’autres informations',
    advice:
      'Complétez ce qui manque, puis relancez le téléchargement. Le PDF reçu par votre client ne change pas.',
    needsCorrection:
      'Un document envoyé ne se modifie pas\u00a0: il faut pour cela corriger la facture.',
    forms: {
      business: 'Ouvrir vos coordonnées',
      legal: 'Ouvrir vos mentions légales',
      client: 'Modifier le client',
    },
    details: {
      seller: {
        country: 'Votre pays',
        tax_id: 'Votre numéro de TVA',
        registration_number: 'Votre SIREN ou numéro d’immatriculation',
      },
      buyer: {
        country: 'Le pays du client',
        address: 'L’adresse du client',
      },
      vat_reason: 'Le motif d’exonération de TVA',
      currency: 'Une devise à deux décimales au plus',
    },
  },
  countdown: {
    payment: {
      left_zero: 'À régler aujourd’hui',
      left_one: 'À régler demain',
      left_other: 'À régler dans {{count}} jours',
      past_one: '1 jour de retard',
      past_other: '{{count}} jours de retard',
    },
    answer: {
      left_zero: 'Dernier jour de validité',
      left_one: 'Valable jusqu’à demain',
      left_other: 'Valable encore {{count}} jours',
      past_one: 'Expiré depuis hier',
      past_other: 'Expiré depuis {{count}} jours',
    },
  },
  gone: {
    title: 'Ce document n’existe plus',
    message: 'Le brouillon a été supprimé, ici ou sur un autre appareil.',
  },
  lateDeposit: 'Le devis a déjà sa facture finale\u00a0: cet acompte ne peut plus être envoyé.',
  done: {
    accepted: 'Le devis est accepté',
    declined: 'Le devis est refusé',
    paid: 'La facture est payée',
    reopened: 'Le devis est rouvert',
    converted: 'Brouillon de facture créé',
    duplicated: 'Copie enregistrée en brouillon',
    deleted: 'Brouillon supprimé',
  },
};
