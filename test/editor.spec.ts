import {
  button,
  expectPaintingLine,
  fillLine,
  generateDraft,
  PAINTING_JOB,
  textbox,
} from './support/editor.ts';
import { expect, test } from './support/index.ts';

test('a typed description gives a draft that stays unsaved until it is saved', async ({
  page,
  account,
}) => {
  await page.goto('/documents/new');
  await expect(textbox(page, 'Describe the work')).toBeFocused();
  await generateDraft(page);

  await expectPaintingLine(page);
  await expect(page.getByTestId('client')).toContainText('Dupont');
  expect((await account.get('/documents')).items).toEqual([]);
  expect((await account.get('/clients')).items).toEqual([]);

  await button(page, 'Create from draft').click();
  await button(page, 'Save client').click();
  await button(page, 'Save draft').click();
  await expect
    .poll(() => account.get('/documents'))
    .toMatchObject({ items: [{ client_name: 'Dupont', total_cents: 90_000 }] });
});

test('3 × 250.00 and 1 × 85.50 at 20 % come to 1,002.60', async ({ page, account }) => {
  const { id } = await account.createDraft();
  await page.goto(`/documents/edit?id=${id}`);
  await button(page, 'Add line').click();
  await fillLine(page, 'Replace kitchen tap', '1', '85,5');
  await page.getByTestId('totals-bar').click();

  await expect(page.getByTestId('total-ttc')).toBeInViewport();
  await expect(page.getByTestId('total-ht')).toContainText('835.50');
  await expect(page.getByTestId('total-vat')).toContainText('167.10');
  await expect(page.getByTestId('total-ttc')).toContainText('1,002.60');
});

test('a figure typed straight after Tab replaces the old one, and loses no digit', async ({
  page,
  account,
}) => {
  await page.goto(`/documents/edit?id=${(await account.createDraft()).id}`);
  await textbox(page, 'Description').focus();
  // A busy page takes keys before it runs its timers.
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 20_000));
  await page.keyboard.press('Tab');
  await page.keyboard.press('1');
  await page.clock.runFor(16);
  await page.keyboard.press('2');
  await expect(textbox(page, 'Quantity')).toHaveValue('12');
});

test('a line that is opened at the foot of the screen shows its fields', async ({
  page,
  account,
}) => {
  const { id } = await account.createDraft({ lines: Array(8).fill({}) });
  await page.goto(`/documents/edit?id=${id}`);
  await button(page, /^Edit line 4:/).click();
  await expect(textbox(page, 'Unit price')).toBeInViewport({ ratio: 1 });
});

test('a draft is saved without what browsers withhold over plain HTTP', async ({
  page,
  account,
}) => {
  await page.addInitScript(() => {
    Reflect.deleteProperty(Crypto.prototype, 'randomUUID');
    Reflect.deleteProperty(Navigator.prototype, 'locks');
  });
  await page.goto('/documents/new');
  await button(page, 'Start blank').click();
  await fillLine(page, 'Replace kitchen tap', '1', '85,5');
  await button(page, 'Save draft').click();
  await expect
    .poll(() => account.get('/documents'))
    .toMatchObject({ items: [{ total_cents: 10_260 }] });
});

for (const timezoneId of ['America/Los_Angeles', 'Europe/Paris', 'Pacific/Auckland']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('a quote of 1 March that is valid 30 days is valid until 31 March', async ({
      page,
      account,
    }) => {
      await page.goto('/documents/new');
      await button(page, 'Start blank').click();
      await fillLine(page, 'Paint 2 rooms', '3', '250');
      await page.getByLabel('Issue date').fill('2026-03-01');
      await textbox(page, 'Valid for').fill('30');
      await expect(page.getByText('Valid until 31 Mar 2026')).toBeVisible();
      await button(page, 'Save draft').click();

      await expect
        .poll(() => account.get('/documents'))
        .toMatchObject({ items: [{ issue_date: '2026-03-01', valid_until: '2026-03-31' }] });
    });
  });
}

test('a saved service fills a line with its price', async ({ page, account }) => {
  await account.createService({ name: 'Hourly rate', unit_price_cents: 6000 });
  await page.goto('/documents/new');
  await button(page, 'Start blank').click();
  await button(page, 'Add service').click();
  await button(page, /^Hourly rate/).click();

  await expect(textbox(page, 'Description')).toHaveValue('Hourly rate');
  await expect(textbox(page, 'Unit price')).toHaveValue('60.00');
});

test.describe('from New Document', () => {
  test.beforeEach(async ({ page, account }) => {
    await account.createClient({ name: 'Mme Dupont' });
    await page.goto('/documents/new');
  });

  test('a model that fails twice gives the error and keeps the text', async ({ page, models }) => {
    models.chat.next.push('fail', 'nonsense');
    await textbox(page, 'Describe the work').fill(PAINTING_JOB);
    await button(page, 'Generate draft').click();

    await expect(page.getByText("Couldn't build a draft, edit manually")).toBeVisible();
    await expect(textbox(page, 'Describe the work')).toHaveValue(PAINTING_JOB);
    expect(models.chat.calls).toHaveLength(2);
  });

  test('Cancel hangs up on the model', async ({ page, models }) => {
    models.chat.next.push('stall');
    await textbox(page, 'Describe the work').fill(PAINTING_JOB);
    await button(page, 'Generate draft').click();
    await expect.poll(() => models.chat.calls).toHaveLength(1);
    let hasHungUp = false;
    void models.chat.calls[0].closed.then(() => (hasHungUp = true));
    await button(page, 'Cancel').click();

    await expect.poll(() => hasHungUp).toBe(true);
    await expect(button(page, 'Generate draft')).toBeEnabled();
  });

  test('a draft can be changed in words, and changed back', async ({ page }) => {
    await generateDraft(page, PAINTING_JOB.replace('Dupont', 'dupond'));
    await expect(page.getByTestId('client')).toContainText('Mme Dupont');
    await button(page, /^Say a change/).click();
    await textbox(page, 'What should change?').fill('make it four days and add 40 for travel');
    await button(page, 'Apply change').click();

    await expect(page.getByTestId('revision')).toContainText('2 changes made');
    await expect(page.getByTestId('totals-bar')).toContainText('1,248.00');
    await button(page, 'Undo').click();
    await expectPaintingLine(page);
  });

  test('an unsaved draft is offered back after the tab is closed', async ({ page, context }) => {
    await generateDraft(page);
    await textbox(page, 'Unit price').fill('1 25');
    await page.close();

    const reopened = await context.newPage();
    await reopened.goto('/');
    await button(reopened, /^Continue your unsaved quote/).click();
    await expect(textbox(reopened, 'Unit price')).toHaveValue('1 25');
  });
});
