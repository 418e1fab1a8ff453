import type { Locator, Page } from '@playwright/test';
import type { Language } from '@saybill/shared';
import { expect, test as base, type TestAccount } from './index.ts';
import { inspect, type Look } from './inspection.ts';

/** Names a folder for screenshots, and asks for every look instead of the tightest few. */
const FOLDER = process.env.SCREENSHOTS;

const EVERY_LOOK: Look[] = [
  ...([320, 1280, 390] as const).flatMap((width): Look[] => [
    { width, theme: 'dark' },
    { width, theme: 'light' },
  ]),
  { width: 390, theme: 'light', textScale: 1.5 },
];

const FEW_LOOKS: Record<Language, Look[]> = {
  en: [{ width: 390, theme: 'light' }],
  fr: [{ width: 320, theme: 'dark' }],
};

/** Finds a message on the page by its longest stretch without a placeholder. */
export function message(page: Page, template: string) {
  const [words] = template.split(/{{\w+}}/).sort((a, b) => b.length - a.length);
  return page.getByText(words).filter({ visible: true }).last();
}

/** Keeps these requests waiting until the function that it returns is called. */
export async function hold(page: Page, url: string) {
  let release: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(url, (route) => released.then(() => route.fallback()));
  return release;
}

/** Waits for a message or an element, then inspects the screen that shows it. */
type Stop = (name: string, sign: string | Locator) => Promise<void>;

export const test = base.extend<{ stop: Stop }>({
  launchOptions: ({ launchOptions }, use) =>
    use({ ...launchOptions, args: ['--use-fake-device-for-media-stream'] }),

  stop: ({ page, locale }, use, testInfo) => {
    if (FOLDER) testInfo.setTimeout(0);
    const language = new Intl.Locale(locale).language;
    return use(async (name, sign) => {
      await expect(typeof sign === 'string' ? message(page, sign) : sign.first()).toBeVisible();
      if (FOLDER) await inspect(page, name, EVERY_LOOK, `${FOLDER}/${language}`);
      else await inspect(page, name, FEW_LOOKS[language]);
    });
  },
});

export const LONG_BUSINESS = {
  business_name: 'Établissements Vandenberghe-Castelnau, couverture et charpente',
  country: 'FR',
  iban: 'FR7630006000011234567890189',
};

export const LONG_CLIENT = {
  name: 'Syndicat des copropriétaires de la résidence Les Hauts de Sainte-Marguerite',
  kind: 'business',
  email: 'comptabilite.fournisseurs@hauts-de-sainte-marguerite.example',
  phone: '04 65 71 88 10',
  address: '1280 boulevard du Maréchal-de-Lattre-de-Tassigny\n69110 Sainte-Foy-lès-Lyon',
} as const;

export const LONG_WORK =
  'Dépose de la couverture, traitement de la charpente et pose d’ardoises naturelles';

/** The fields of a document of over a million, for a new client with a long name. */
export async function largeJob(account: TestAccount) {
  return {
    client_id: (await account.createClient(LONG_CLIENT)).id,
    notes: 'Accès par la cour. Échafaudage et évacuation des gravats compris.',
    lines: [
      { description: LONG_WORK, quantity: 1250.5, unit: 'm²', unit_price_cents: 98_765 },
      { description: 'Grue', quantity: 12, unit: 'day', unit_price_cents: 145_000, vat_bp: 550 },
    ],
  };
}
