import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { ChromiumPrinter } from '../src/modules/printing/chromium-printer.ts';
import { findChromium } from '../src/modules/printing/chromium.ts';
import { PrinterBusyError } from '../src/modules/printing/pdf-printer.ts';
import { pdfText } from './support/pdf.ts';

function startPrinter(path = process.env.CHROMIUM_PATH) {
  const printer = new ChromiumPrinter(path);
  onTestFinished(() => printer.close());
  return printer;
}

it('says what to do when there is no Chromium', () => {
  expect(() => new ChromiumPrinter('/no/such/chromium')).toThrow('set CHROMIUM_PATH');
});

it('runs no script and reaches no network', async () => {
  let connections = 0;
  const site = createServer((_, reply) => reply.end()).on('connection', () => connections++);
  await once(site.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void site.close());

  const pdf = await startPrinter().print(
    `<p>Untouched</p><img src="http://127.0.0.1:${site.address().port}/logo.png">
     <script>document.body.textContent = 'Changed'</script>`,
  );
  expect((await pdfText(pdf)).trim()).toBe('Untouched');
  expect(connections).toBe(0);
});

it('keeps one Chromium between jobs, and starts another after a crash', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'saybill-chromium-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const [launcher, log] = [join(folder, 'launch'), join(folder, 'started')];
  const script = `#!/bin/sh\necho $$ >> "${log}"\nexec "${findChromium(process.env.CHROMIUM_PATH)}" "$@"\n`;
  await writeFile(launcher, script, { mode: 0o755 });
  const processIds = async () => (await readFile(log, 'utf8')).trim().split('\n').map(Number);
  const printer = startPrinter(launcher);

  await printer.warmUp();
  await printer.print('<p>Before</p>');
  expect(await processIds()).toHaveLength(1);

  process.kill((await processIds())[0], 'SIGKILL');
  const pdfs = await Promise.all(['One', 'Two', 'Three'].map((word) => printer.print(word)));
  expect(await Promise.all(pdfs.map(pdfText))).toEqual(['One', 'Two', 'Three']);
  expect(await processIds()).toHaveLength(2);
});

it('refuses a job at once when too many are waiting', async () => {
  const printer = startPrinter();
  const queue = Promise.allSettled(Array.from({ length: 100 }, () => printer.print('Queued')));
  await expect(printer.print('One more')).rejects.toThrow(PrinterBusyError);
  await printer.close();
  await queue;
});
