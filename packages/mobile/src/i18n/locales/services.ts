const en = {
  search: 'Search services',
  loading: 'Loading your services…',
  add: 'Add service',
  import: 'Import from CSV',
  empty: {
    title: 'No services yet',
    message:
      'Save what you sell once, then add it to any draft. Saybill also uses its price when you don’t say one.',
  },
  per: 'Per {{unit}}',
  vat: 'VAT {{rate}}',
  newService: 'New service',
  edit: 'Edit service',
  saved: 'Service saved',
  keepsDocuments: 'Documents that already use this service keep their own price.',
  fields: {
    name: 'Name',
    nameExample: 'For example: hourly rate, call-out fee',
    unit: 'Unit',
    price: 'Unit price',
    priceHint: 'Excluding VAT.',
    vat: 'VAT rate',
    vatHint: 'Leave it empty to follow each document’s rate.',
  },
  removal: {
    action: 'Delete service',
    title: 'Delete {{name}}?',
    message: 'Documents that use it keep their lines.',
    done: 'Service deleted',
  },
};

const fr: typeof en = {
  search: 'Rechercher une prestation',
  loading: 'Chargement de vos prestations…',
  add: 'Ajouter une prestation',
  import: 'Importer un fichier CSV',
  empty: {
    title: 'Aucune prestation',
    message:
      'Enregistrez une fois ce que vous vendez, puis ajoutez-le à vos brouillons. Si vous ne dictez pas de prix, Saybill reprend celui-ci.',
  },
  per: 'Par {{unit}}',
  vat: 'TVA {{rate}}',
  newService: 'Nouvelle prestation',
  edit: 'Modifier la prestation',
  saved: 'Prestation enregistrée',
  keepsDocuments: 'Les documents qui utilisent déjà cette prestation gardent leur prix.',
  fields: {
    name: 'Nom',
    nameExample: 'Par exemple\u00a0: déplacement',
    unit: 'Unité',
    price: 'Prix unitaire',
    priceHint: 'Hors taxes.',
    vat: 'Taux de TVA',
    vatHint: 'Laissez vide pour suivre le taux de chaque document.',
  },
  removal: {
    action: 'Supprimer la prestation',
    title: 'Supprimer {{name}}\u00a0?',
    message: 'Les documents qui l’utilisent gardent leurs lignes.',
    done: 'Prestation supprimée',
  },
};

export const services = { en, fr };
