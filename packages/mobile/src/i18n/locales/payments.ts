const en = {
  title: 'Payments',
  received: 'Received',
  credited: 'Credit notes',
  balance: 'Still due',
  refund: 'To refund',
  progress: 'Share of the invoice that is settled',
  payment: 'Payment',
  reversal: 'Reversal',
  reversed: 'Reversed',
  reverse: 'Reverse the payment of {{amount}}',
  confirm: {
    title: 'Reverse this payment?',
    message:
      '{{amount}} will be due again. The payment stays on record, with an entry that cancels it.',
    action: 'Reverse payment',
    keep: 'Keep it',
  },
  form: {
    title: 'Record a payment',
    amount: 'Amount received',
    amountHint: '{{amount}} is still due.',
    date: 'Payment date',
    method: 'Method',
    submit: 'Save payment',
    overpayment: 'That is more than the {{amount}} still due.',
    future: 'A payment can’t be dated in the future.',
    saved: 'Payment recorded',
  },
  methods: {
    transfer: 'Bank transfer',
    card: 'Card',
    cash: 'Cash',
    cheque: 'Cheque',
    other: 'Other',
  },
  invoiced: 'Invoiced',
};

const fr: typeof en = {
  title: 'Paiements',
  received: 'Encaissé',
  credited: 'Avoirs',
  balance: 'Reste dû',
  refund: 'À rembourser',
  progress: 'Part de la facture déjà réglée',
  payment: 'Paiement',
  reversal: 'Annulation',
  reversed: 'Annulé',
  reverse: 'Annuler le paiement de {{amount}}',
  confirm: {
    title: 'Annuler ce paiement\u00a0?',
    message:
      'La somme de {{amount}} sera de nouveau due. Le paiement reste enregistré, avec une écriture qui l’annule.',
    action: 'Annuler le paiement',
    keep: 'Le garder',
  },
  form: {
    title: 'Saisir un paiement',
    amount: 'Montant reçu',
    amountHint: 'Il reste {{amount}} à régler.',
    date: 'Date du paiement',
    method: 'Moyen de paiement',
    submit: 'Enregistrer le paiement',
    overpayment: 'C’est plus que le reste dû, {{amount}}.',
    future: 'Un paiement ne peut pas être daté dans le futur.',
    saved: 'Paiement enregistré',
  },
  methods: {
    transfer: 'Virement',
    card: 'Carte',
    cash: 'Espèces',
    cheque: 'Chèque',
    other: 'Autre',
  },
  invoiced: 'Facturé',
};

export const payments = { en, fr };
