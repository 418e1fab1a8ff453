import { fileURLToPath } from 'node:url';
import {
  button,
  expectPaintingLine,
  generateDraft,
  PAINTING_JOB,
  textbox,
} from './support/editor.ts';
import { expect, test as base } from './support/index.ts';

// Synthesised with espeak-ng. Chromium plays it into the microphone.
const SPEECH = fileURLToPath(new URL('fixtures/paint-two-rooms.wav', import.meta.url));

const test = base.extend({
  launchOptions: ({ launchOptions }, use) =>
    use({
      ...launchOptions,
      args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-audio-capture=${SPEECH}`],
    }),
});

test.beforeEach(({ account }) => account.createClient({ name: 'Mme Dupont' }));

test('a dictated description reaches the speech server and gives the same draft', async ({
  page,
  context,
  models,
}) => {
  models.speech.next.push({ text: PAINTING_JOB });
  await context.grantPermissions(['microphone']);
  await page.goto('/documents/new');

  await button(page, 'Dictate').hover();
  await page.mouse.down();
  await expect(page.getByRole('timer')).toHaveText(/^(?!0:0[0-4])/);
  await page.mouse.up();
  await expect(textbox(page, 'Describe the work')).toHaveValue(PAINTING_JOB);

  // The stand-in doesn't listen, so this checks that it was sent the sound.
  const audio = models.speech.calls[0].body.get('file') as File;
  const sound = await page.evaluate(
    async (bytes) => {
      const decoded = await new AudioContext().decodeAudioData(new Uint8Array(bytes).buffer);
      const peak = decoded.getChannelData(0).reduce((loudest, sample) => Math.max(loudest, sample));
      return { seconds: decoded.duration, peak };
    },
    [...new Uint8Array(await audio.arrayBuffer())],
  );
  expect(sound.seconds).toBeGreaterThan(1);
  expect(sound.peak).toBeGreaterThan(0.05);

  await button(page, 'Generate draft').click();
  await expectPaintingLine(page);
  await expect(page.getByTestId('client')).toContainText('Mme Dupont');
});

test('a tap starts and stops, and a phrase invented from silence is not kept', async ({
  page,
  context,
  models,
}) => {
  models.speech.next.push({ text: 'Thanks for watching!' });
  await context.grantPermissions(['microphone']);
  await page.goto('/documents/new');

  await button(page, 'Dictate').click();
  await expect(page.getByRole('timer')).toHaveText(/^(?!0:0[01])/);
  await button(page, 'Stop recording').click();

  await expect(page.getByText('Nothing heard')).toBeVisible();
  await expect(textbox(page, 'Describe the work')).toHaveValue('');
});

test('a denied microphone explains itself, and typing still works', async ({ page, context }) => {
  await context.grantPermissions([]);
  await page.goto('/documents/new');
  await button(page, 'Dictate').click();

  await expect(page.getByText('Saybill can’t use the microphone')).toBeVisible();
  await button(page, 'Open settings').click();
  await expect(page.getByText(/open the site settings/)).toBeVisible();

  await generateDraft(page);
  await expectPaintingLine(page);
});
