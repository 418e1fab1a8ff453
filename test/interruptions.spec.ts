import type { Page } from '@playwright/test';
import { button, fillLine, textbox } from './support/editor.ts';
import { expect, test } from './support/index.ts';

const SCREENS = '**/deferred-screens-*.js';

const offered = (page: Page) => page.getByTestId('unfinished');
const storedText = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

test('screens and icons that failed to download are fetched again, in time for the cellar', async ({
  page,
  context,
  account,
}) => {
  await account.createDraft();
  for (const file of [SCREENS, '**/Ionicons*'])
    await context.route(file, (route) => route.abort(), { times: 1 });
  const screens = page.waitForResponse(SCREENS);
  await page.goto('/');
  await (await screens).finished();
  await expect
    .poll(() =>
      page.evaluate(() => [...document.fonts].map(({ family, status }) => `${family} ${status}`)),
    )
    .toContain('ionicons loaded');

  await context.setOffline(true);
  await page.getByTestId('document-row').click();
  await expect(button(page, 'Edit')).toBeVisible();
});

test('a fault in the screens’ own code is not blamed on the connection', async ({
  page,
  context,
  account,
}) => {
  const { id } = await account.createDraft();
  await context.route(SCREENS, (route) => route.fulfill({ contentType: 'text/javascript' }));
  await page.goto(`/documents/${id}`);

  await expect(page.getByText('Your saved work is safe')).toBeVisible();
});

test('two tabs each keep their unsaved draft, and offer it only until it is saved', async ({
  page,
  context,
  account,
}) => {
  const otherTab = await context.newPage();
  for (const tab of [page, otherTab]) {
    await tab.goto('/documents/new');
    await button(tab, 'Start blank').click();
  }
  await fillLine(page, 'Boiler', '1', '80');
  await fillLine(otherTab, 'Gutter', '2', '45');

  const thirdTab = await context.newPage();
  await thirdTab.goto('/');
  await expect(offered(thirdTab)).toHaveCount(2);

  await button(page, 'Save draft').click();
  await expect(offered(thirdTab)).toHaveText([/Gutter/]);
  await expect.poll(async () => (await account.get('/documents')).items).toHaveLength(1);
});

test('a description outlasts what another tab does with its own', async ({
  page,
  context,
  account: _signedIn,
}) => {
  const otherTab = await context.newPage();
  for (const tab of [page, otherTab]) {
    await tab.goto('/documents/new');
    await expect(textbox(tab, 'Describe the work')).toBeVisible();
  }
  await textbox(page, 'Describe the work').fill('Service the boiler');
  await textbox(otherTab, 'Describe the work').fill('Clear the gutter');
  await expect.poll(() => storedText(page)).toContain('gutter');
  await textbox(otherTab, 'Describe the work').clear();
  await expect.poll(() => storedText(page)).not.toContain('gutter');
  await page.close();

  await otherTab.goto('/');
  await expect(offered(otherTab)).toHaveText([/Service the boiler/]);
});
