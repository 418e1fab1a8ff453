import { createRequire } from 'node:module';
import { shown, tap } from './support/documents.ts';
import { button, textbox } from './support/editor.ts';
import { expect } from './support/index.ts';
import {
  hold,
  largeJob,
  LONG_BUSINESS,
  LONG_CLIENT,
  LONG_WORK,
  message,
  test,
} from './support/tour.ts';

// To Node, the app is CommonJS.
const locales = createRequire(import.meta.url)('../packages/mobile/src/i18n/locales/index.ts');

for (const [language, locale] of Object.entries({ en: 'en-GB', fr: 'fr-FR' })) {
  const t = Object.fromEntries(Object.entries(locales).map(([name, all]) => [name, all[language]]));
  const { actions, tabs } = t.common;

  test.describe(`every screen is accessible and fits, in ${locale}`, () => {
    test.use({ locale, business: { ...LONG_BUSINESS, language } });

    test('signing in', async ({ page, server, stop }) => {
      const email = `${language}.${LONG_CLIENT.email}`;
      await page.goto('/');
      await stop('sign-in', t.auth.tagline);
      await textbox(page, t.auth.email).fill(email);
      await tap(page, t.auth.sendCode);
      await stop('sign-in-code', t.auth.checkMail);
      await page.getByLabel(t.auth.code).fill(server.smtp.codeFor(email));
      await tap(page, t.profile.setup.finish);
      await stop('sign-in-setup', page.getByRole('alert'));
    });

    test('a new account', async ({ page, account, stop }) => {
      const openTab = (name: string) => page.getByRole('tab', { name }).click();
      await page.goto('/nowhere');
      await stop('empty-link', t.common.notFound.message);
      await tap(page, t.common.notFound.action);
      await stop('empty-documents', t.documents.empty.title);
      for (const tab of ['overview', 'clients', 'services']) {
        await openTab(tabs[tab]);
        await stop(`empty-${tab}`, t[tab].empty?.title ?? t.overview.nothingOverdue);
      }
      await openTab(tabs.account);
      await stop('account', account.email);
      for (const form of ['business', 'defaults', 'legal', 'bank', 'branding', 'numbering']) {
        await page.getByRole('button', { name: `${t.profile[form].title},` }).click();
        await stop(`account-${form}`, t.profile[form].intro);
        await tap(page, actions.back);
      }
      await tap(page, t.account.signOut.action);
      await stop('account-sign-out', t.account.signOut.message);
      await page.goto('/account/numbering');
      await page.getByRole('button', { name: t.profile.numbering.next.invoice }).click();
      await stop('account-series', t.profile.numbering.willBe);
      await page.goto('/account/delete');
      await stop('account-delete', t.account.deletion.heading);
    });

    test('clients, services and their files', async ({ page, account, stop }) => {
      await account.createSent(await largeJob(account));
      await account.createService({ name: LONG_WORK, unit_price_cents: 12_345_678, vat_bp: 550 });
      await page.goto('/clients');
      await stop('clients', LONG_CLIENT.name);
      await tap(page, new RegExp(LONG_CLIENT.name));
      await stop('client', shown(page, 'document-row'));
      await tap(page, t.clients.edit);
      await tap(page, t.clients.legal.title);
      await stop('client-form', t.clients.fields.emailHint);
      await page.goto('/services');
      await stop('services', LONG_WORK);
      await expect(page.getByText(/123[,\u00a0]456/)).toBeVisible();
      await tap(page, new RegExp(LONG_WORK));
      await textbox(page, t.services.fields.price).fill('12x');
      await tap(page, actions.save);
      await stop('service-form', page.getByRole('alert'));
      await tap(page, actions.back);
      await stop('service-unsaved', t.common.unsaved.message);

      await page.goto('/account/export');
      await page.getByLabel(t.transfer.export.period).selectOption('custom');
      await stop('transfer-export', t.transfer.export.from);
      await page.goto('/account/import?kind=clients');
      await stop('transfer-import', t.transfer.import.intro);
      const chooser = page.waitForEvent('filechooser');
      await tap(page, t.transfer.import.choose);
      const buffer = Buffer.from(`Nom;Courriel\nOriol;\n${LONG_CLIENT.name};pas une adresse`);
      await (await chooser).setFiles({ name: 'clients.csv', mimeType: 'text/csv', buffer });
      await stop('transfer-preview', shown(page, 'import-row'));
      await tap(page, t.transfer.import.clients.submit_one);
      await tap(page, t.transfer.import.skip.action);
      await stop('transfer-done', t.transfer.import.clients.done_one);
    });

    test('drafting', async ({ page, context, account, models, stop }) => {
      const { compose, editor } = t;
      await largeJob(account);
      await account.createService({ name: LONG_WORK, unit_price_cents: 12_345_678 });
      await context.grantPermissions([]);
      await page.goto('/documents/new');
      await stop('describe', compose.tips.title);
      await textbox(page, compose.describe).fill(
        'Paint the hall, 30 days at 42500 a day, and replace the tap, client Vandenberghe',
      );
      await tap(page, compose.dictation.start);
      await stop('describe-denied', compose.notices.denied.title);
      await context.grantPermissions(['microphone']);
      await tap(page, compose.dictation.start);
      await stop('describe-recording', page.getByRole('timer').filter({ hasNotText: /^0:0[01]/ }));
      models.speech.next.push({ text: '' });
      await tap(page, compose.dictation.stop);
      await stop('describe-unheard', compose.notices.silence.title);
      models.chat.next.push('fail', 'fail', 'stall');
      await tap(page, compose.generate);
      await stop('describe-failed', compose.editManually);
      await tap(page, compose.generate);
      await expect.poll(() => models.chat.next).toEqual([]);
      await stop('describe-working', compose.working);
      await tap(page, actions.cancel);
      await tap(page, compose.generate);
      await stop('editor-flagged', shown(page, 'totals-bar'));

      for (const [name, opener] of Object.entries({
        'new-client': editor.client.fromDraft,
        clients: editor.client.choose,
        services: editor.services.add,
      })) {
        await tap(page, opener);
        await stop(`editor-${name}`, page.getByRole('dialog'));
        await tap(page, actions.close);
      }
      await tap(page, editor.change.open);
      await stop('editor-change', editor.change.title);
      await textbox(page, editor.change.label).fill('make it four days and add 40 for travel');
      await tap(page, editor.change.apply);
      await tap(page, editor.options.title);
      await stop('editor-changed', shown(page, 'revision'));
      await expect
        .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
        .toContain('Paint the hall');
      await page.goto('/');
      await stop('editor-unfinished', editor.unfinished.quote);
      await page.goto('/documents/edit?type=invoice');
      await tap(page, editor.actions.send);
      await stop('editor-incomplete', editor.client.needed);
    });

    test('from a draft to an accepted quote', async ({ page, account, server, stop }) => {
      const { detail, send } = t;
      const quote = await account.createDraft(await largeJob(account));
      await page.goto(`/documents/${quote.id}`);
      await stop('quote-draft', shown(page, 'summary'));
      await tap(page, detail.actions.pdf);
      await stop('send-preview', shown(page, 'pdf-page').getByText('Grue'));
      await tap(page, send.actions.share);
      await stop('send-share', send.sharing.deliver.title);
      await tap(page, send.actions.sharePdf);
      await stop('send-lock', send.lock.message);
      await tap(page, actions.cancel);
      await page.getByRole('radio', { name: send.channels.email }).click();
      await message(page, send.missing.summary).click();
      await stop('send-mail', send.mail.numberToCome);
      server.smtp.behaviour = 'refuse';
      await tap(page, send.actions.send);
      await stop('send-refused', t.errors.mail_refused);
      server.smtp.behaviour = 'hang-up';
      await tap(page, actions.retry);
      await stop('send-undelivered', send.undelivered.message);
      server.smtp.behaviour = 'accept';
      const release = await hold(page, '**/api/**/send');
      await tap(page, send.actions.send);
      await stop('send-progress', send.steps.mailing);
      release();
      await tap(page, detail.actions.accept);
      await stop('quote-accepted', button(page, detail.actions.convert));
      await tap(page, detail.actions.deposit);
      await stop('quote-deposit', detail.portion.deposit.note);
    });

    test('getting paid', async ({ page, account, travelTo, stop }) => {
      const job = await largeJob(account);
      await account.createSent(job);
      await account.createDraft({ client_id: null });
      const { id } = await account.createSent({ ...job, type: 'invoice' });
      const payment = { paid_on: '2026-03-01', amount_cents: 123_456_789 };
      await account.post(`/documents/${id}/payments`, payment);
      await travelTo('2026-04-20');
      await page.goto('/');
      await stop('documents', shown(page, 'document-row'));
      await page.getByRole('searchbox').fill('zzz');
      await stop('documents-no-match', t.documents.noMatch.title);
      await page.getByRole('tab', { name: tabs.overview }).click();
      await stop('overview', t.overview.year);
      await page.getByRole('button', { name: `${t.overview.overdue},` }).click();
      await stop('overview-list', button(page, /F-2026-0001/));
      await tap(page, /F-2026-0001/);
      await stop('invoice', shown(page, 'summary'));
      for (const action of ['record_payment', 'credit', 'factur_x', 'correct']) {
        await tap(page, t.detail.actions[action]);
        await stop(`invoice-${action}`, page.getByRole('dialog'));
        await page.keyboard.press('Escape');
      }
      await tap(page, t.detail.actions.remind);
      await stop('invoice-reminder', textbox(page, t.send.mail.subject));
      await tap(page, actions.back);
      await tap(page, t.detail.actions.correct);
      await tap(page, t.detail.confirm.correct.action);
      await stop('invoice-correction', t.detail.correction.title);
    });

    test('a slow, failing or absent server', async ({ page, context, account, stop }) => {
      const draft = await account.createDraft(await largeJob(account));
      const json = { code: 'internal', message: '', request_id: '' };
      await page.route('**/api/v1/overview*', (route) => route.fulfill({ status: 500, json }));
      const release = await hold(page, '**/api/v1/overview*');
      await page.goto('/overview');
      await stop('trouble-loading', t.overview.loading);
      release();
      await stop('trouble-error', t.errors.internal);
      await page.goto(`/documents/${draft.client_id}`);
      await stop('trouble-gone', t.detail.gone.title);

      await page.goto(`/documents/${draft.id}`);
      await tap(page, t.detail.actions.edit);
      await textbox(page, t.editor.fields.notes).fill(LONG_WORK);
      await context.setOffline(true);
      await stop('trouble-offline', t.sync.banner.keepWorking);
      await tap(page, t.editor.actions.save);
      await stop('trouble-waiting', t.sync.waiting);
      await account.put(`/documents/${draft.id}`, { ...draft, lines: draft.lines.slice(1) });
      await context.setOffline(false);
      await stop('trouble-refused', t.sync.banner.refused_one);
      await message(page, t.sync.banner.refused_one).click();
      await stop('trouble-conflict', t.sync.remedies.keep_as_new);
    });
  });
}
