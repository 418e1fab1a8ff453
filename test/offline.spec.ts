import type { Page } from '@playwright/test';
import { button } from './support/editor.ts';
import { aLine, expect, test, type TestAccount } from './support/index.ts';

const shown = (page: Page, text: string) =>
  page.getByText(text, { exact: true }).filter({ visible: true });
const rows = (page: Page) => page.getByTestId('document-row').filter({ visible: true });
const storedText = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

async function quantitiesOnServer(account: TestAccount) {
  const { items } = await account.get('/documents?full=true');
  return items.map((document) => document.lines[0].quantity).sort();
}

/** Opens the app, and waits until it has every screen and its offline copy of a new draft. */
async function openWithDraft(page: Page, account: TestAccount) {
  const draft = await account.createDraft({ lines: [aLine({ quantity: 3 })] });
  const screens = page.waitForResponse('**/deferred-screens-*.js');
  await page.goto('/');
  await (await screens).finished();
  await expect.poll(() => storedText(page)).toContain(draft.id);
  return draft;
}

async function goOffline(page: Page) {
  await page.context().setOffline(true);
  await expect(shown(page, 'Offline')).toBeVisible();
}

async function typeQuantity(page: Page, quantity: string) {
  await rows(page).first().click();
  await button(page, 'Edit').click();
  await page.getByRole('textbox', { name: 'Quantity' }).fill(quantity);
}

async function saveQuantityOffline(page: Page, quantity: string) {
  await typeQuantity(page, quantity);
  await button(page, 'Save draft').click();
  await expect(shown(page, 'Waiting to sync')).toBeVisible();
}

test('a toast leaves the offline strip, the status and the main button in sight', async ({
  page,
  account,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openWithDraft(page, account);
  await goOffline(page);
  await typeQuantity(page, '4');
  // The toast would leave by itself, so the page's clock only moves a frame at a time.
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 20_000));
  await button(page, 'Save draft').click();

  await expect(async () => {
    await page.clock.runFor(16);
    const fromTheTop = [
      shown(page, 'Offline'),
      page.getByTestId('summary').getByText('Draft'),
      page.getByTestId('toast'),
      button(page, 'Send'),
    ];
    const boxes = await Promise.all(fromTheTop.map((part) => part.boundingBox({ timeout: 200 })));
    const edges = boxes.flatMap(({ y, height }) => [y, y + height]);
    expect(edges).toEqual(edges.toSorted((a, b) => a - b));
  }).toPass();
});

test('offline, the list shows, an edit saves, and it syncs on reconnecting', async ({
  page,
  context,
  account,
}) => {
  await openWithDraft(page, account);
  await goOffline(page);
  await expect(rows(page)).toHaveCount(1);

  await typeQuantity(page, '4.5');
  await expect(button(page, 'Send')).toBeDisabled();
  await button(page, 'Save draft').click();
  await expect(shown(page, 'Waiting to sync')).toBeVisible();
  await button(page, 'Back').click();
  await expect(rows(page)).toContainText('€1,350.00');
  await expect(rows(page)).toContainText('Waiting to sync');

  await page.getByRole('button', { name: /^New/ }).click();
  await page.getByRole('textbox', { name: 'Describe the work' }).fill('Paint 2 rooms for 750');
  await expect(button(page, 'Generate draft')).toBeDisabled();
  expect(await quantitiesOnServer(account)).toEqual([3]);

  await context.setOffline(false);
  await expect(button(page, 'Generate draft')).toBeEnabled();
  await expect.poll(() => quantitiesOnServer(account)).toEqual([4.5]);
});

test('with a network but no server, the app restarts signed in and keeps its edit', async ({
  page,
  context,
  account,
}) => {
  const origins = new Set<string>();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  await openWithDraft(page, account);
  await context.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(shown(page, 'Offline')).toBeVisible();
  await saveQuantityOffline(page, '4.5');

  await page.goto('/');
  await expect(rows(page)).toContainText('Waiting to sync');
  await context.unrouteAll();
  await expect(rows(page)).not.toContainText('Waiting to sync');
  await expect.poll(() => quantitiesOnServer(account)).toEqual([4.5]);
  expect([...origins]).toEqual([new URL(page.url()).origin]);
});

const ELSEWHERE = {
  changed: (account, draft) =>
    account.put(`/documents/${draft.id}`, { ...draft, notes: 'Ring first' }),
  sent: (account, draft) => account.send(draft),
  deleted: (account, draft) => account.delete(`/documents/${draft.id}`),
};

for (const [deed, evidence, quantities] of [
  ['changed', 'Ring first', [3, 4.5]],
  ['sent', 'Q-2026-0001', [3, 4.5]],
  ['deleted', 'This was deleted on another device.', [4.5]],
] as const) {
  test(`an edit to a draft that was ${deed} elsewhere is kept as a new draft`, async ({
    page,
    context,
    account,
  }) => {
    const draft = await openWithDraft(page, account);
    await goOffline(page);
    await saveQuantityOffline(page, '4.5');
    await ELSEWHERE[deed](account, draft);
    await context.setOffline(false);

    await button(page, '1 change needs your attention').click();
    await expect(page.getByTestId('change')).toContainText(evidence);
    await button(page, 'Keep mine as a new draft').click();
    await expect(page.getByTestId('total-ttc').filter({ visible: true })).toContainText('1,350.00');
    await expect.poll(() => quantitiesOnServer(account)).toEqual(quantities);
  });
}

test('a rejected edit shows its reason on its row, and can be fixed', async ({
  page,
  context,
  account,
}) => {
  const doomed = await account.createClient({ name: 'Garage Oriol' });
  await openWithDraft(page, account);
  await expect.poll(() => storedText(page)).toContain(doomed.id);
  const chooseClient = async (name: RegExp) => {
    await button(page, /change client$/).click();
    await page.getByRole('dialog').getByRole('button', { name }).click();
    await button(page, 'Save draft').click();
  };

  await goOffline(page);
  await typeQuantity(page, '4.5');
  await chooseClient(/Garage Oriol/);
  await expect(shown(page, 'Waiting to sync')).toBeVisible();
  await button(page, 'Back').click();
  await account.delete(`/clients/${doomed.id}`);
  await context.setOffline(false);
  await expect(rows(page)).toContainText('This client no longer exists');

  await button(page, '1 change needs your attention').click();
  await button(page, 'Fix').click();
  await chooseClient(/Dupont/);
  await expect.poll(() => quantitiesOnServer(account)).toEqual([4.5]);
});

test('signing out with an unsynced edit warns first, and wipes the offline copy', async ({
  page,
  account,
}) => {
  await openWithDraft(page, account);
  await goOffline(page);
  await saveQuantityOffline(page, '4.5');
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Account' }).click();
  await button(page, 'Sign out').click();

  const warning = page.getByTestId('dialog');
  await expect(warning).toContainText(/sync/);
  await warning.getByRole('button', { name: /^Sign out/ }).click();
  await expect(button(page, 'Send code')).toBeVisible();
  await expect.poll(() => storedText(page)).not.toContain('/cache/');
  expect(await storedText(page)).toContain('/outbox/');
});

test('two tabs share one outbox, and send a change once', async ({ page, context, account }) => {
  const writes: string[] = [];
  context.on('request', (request) => request.method() === 'PUT' && writes.push(request.url()));
  await openWithDraft(page, account);
  const otherTab = await context.newPage();
  await otherTab.goto('/');
  await expect(rows(otherTab)).toContainText('€900.00');

  await goOffline(page);
  await saveQuantityOffline(page, '4.5');
  await button(page, 'Back').click();
  await expect(rows(otherTab)).toContainText('Waiting to sync');

  await context.setOffline(false);
  await expect.poll(() => storedText(page)).toContain('settled');
  for (const tab of [page, otherTab]) {
    await expect(rows(tab)).not.toContainText('Waiting to sync');
    await expect(rows(tab)).toContainText('€1,350.00');
  }
  expect(writes).toHaveLength(1);
});

test('Save says so when storage is full, and works once there is room', async ({
  page,
  account,
}) => {
  await openWithDraft(page, account);
  await typeQuantity(page, '4.5');
  await page.evaluate(() => {
    for (const key of Object.keys(localStorage))
      if (key !== 'saybill/session') localStorage.removeItem(key);
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem('filler', (localStorage.getItem('filler') ?? '') + 'x'.repeat(size));
      } catch {
        // Too large for what is left; half of it may fit.
      }
    }
  });

  await button(page, 'Save draft').click();
  await expect(page.getByText('storage is full')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Quantity' })).toHaveValue('4.5');
  expect(await quantitiesOnServer(account)).toEqual([3]);

  await page.evaluate(() => localStorage.removeItem('filler'));
  await button(page, 'Save draft').click();
  await expect.poll(() => quantitiesOnServer(account)).toEqual([4.5]);
});

test('after a 401, the edit waits for the same account to sign in again', async ({
  page,
  context,
  account,
  server,
}) => {
  await openWithDraft(page, account);
  await goOffline(page);
  await saveQuantityOffline(page, '4.5');
  await account.post('/auth/sign-out');
  await context.setOffline(false);

  await expect(page.getByRole('textbox', { name: 'E-mail' })).toHaveValue(account.email);
  await button(page, 'Send code').click();
  const codeField = page.getByLabel('6-digit code');
  await expect(codeField).toBeVisible();
  await codeField.fill(await server.smtp.codeFor(account.email));

  const again = await server.signIn(account.email);
  await expect.poll(() => quantitiesOnServer(again)).toEqual([4.5]);
});
