import type { ClientInput, ProfileInput, ServiceInput } from '@saybill/shared';

// Everyone here is invented. Phone numbers are from the ranges set aside for fiction.

export const BUSINESS: ProfileInput = {
  business_name: 'Atelier Verdier',
  legal_name: 'Camille Verdier',
  legal_form: 'EI',
  address: '18 rue des Tanneurs\n69004 Lyon',
  country: 'FR',
  email: 'camille@atelier-verdier.example',
  phone: '06 39 98 41 07',
  registration_number: '123 456 782',
  tax_id: 'FR11123456782',
  insurance: 'Mutuelle des Ateliers, policy 48-2210, covering mainland France',
  payment_terms: 'Payment by bank transfer within 30 days.',
  iban: 'FR7630006000011234567890189',
  account_holder: 'Camille Verdier',
  currency: 'EUR',
  default_vat_bp: 2000,
  default_validity_days: 30,
  language: 'en',
};

export const CLIENTS = {
  dupont: {
    name: 'Mme Dupont',
    email: 'claire.dupont@mail.example',
    phone: '06 39 98 12 30',
    address: '7 montée des Carmélites\n69001 Lyon',
  },
  morvan: {
    name: 'Lina Morvan',
    email: 'lina.morvan@mail.example',
    address: '4 rue des Saules\n69100 Villeurbanne',
    language: 'fr',
  },
  whitlock: {
    name: 'Tom and Priya Whitlock',
    email: 'whitlocks@mail.example',
    address: '22 chemin du Plateau\n69130 Écully',
  },
  zak: {
    name: 'Łucja Żak',
    email: 'lucja.zak@mail.example',
    address: '31 quai Saint-Vincent\n69001 Lyon',
  },
  lefevre: {
    name: 'Jérôme Lefèvre',
    phone: '04 65 71 20 44',
    address: '9 impasse des Jardins\n69300 Caluire-et-Cuire',
    language: 'fr',
  },
  martin: {
    name: 'Martin Renovation',
    kind: 'business',
    email: 'accounts@martin-renovation.example',
    address: '140 avenue des Frères\n69008 Lyon',
  },
  oriol: {
    name: 'Garage Oriol',
    kind: 'business',
    email: 'contact@garage-oriol.example',
    address: '56 route de Vienne\n69007 Lyon',
    language: 'fr',
  },
  cafe: {
    name: 'Café des Pentes',
    kind: 'business',
    email: 'hello@cafedespentes.example',
    address: '2 place des Tapis\n69004 Lyon',
  },
  lettings: {
    name: 'Rhône & Saône Lettings',
    kind: 'business',
    email: 'works@rs-lettings.example',
    phone: '04 65 71 88 10',
    address: '11 cours Lafayette\n69006 Lyon',
  },
} satisfies Record<string, Partial<ClientInput>>;

export const SERVICES = {
  hours: { name: 'Hourly rate', unit: 'hour', unit_price_cents: 6000 },
  walls: { name: 'Wall painting, two coats', unit: 'm²', unit_price_cents: 2400 },
  ceilings: { name: 'Ceiling painting', unit: 'm²', unit_price_cents: 2900 },
  plaster: { name: 'Plaster repair and sanding', unit: 'day', unit_price_cents: 38_000 },
  tiling: { name: 'Tiling', unit: 'm²', unit_price_cents: 4500 },
  wallpaper: { name: 'Wallpaper hanging', unit: 'm²', unit_price_cents: 3250 },
  skirting: { name: 'Skirting boards, fitted and painted', unit: 'metre', unit_price_cents: 1450 },
  doors: { name: 'Door or shutter, stripped and painted', unit: 'unit', unit_price_cents: 11_000 },
  protection: { name: 'Site protection and clean-up', unit: 'flat', unit_price_cents: 8550 },
  travel: { name: 'Travel', unit: 'km', unit_price_cents: 65 },
} satisfies Record<string, Omit<ServiceInput, 'vat_bp'>>;
