import { PDFDocument } from '@cantoo/pdf-lib';
import { Platform } from 'react-native';
import { removeAccountFiles } from '@/lib/account-files';
import { createShareSheet } from '@/lib/share-sheet';
import { createPdfFiles } from '@/pdf/pdf-files';
import { createPrinter } from '@/pdf/printer';
import { BANK, printable } from '../../../shared/test/support/printables';
import { bytesOf, phone, print, textOf } from './native-files';

jest.mock('expo-file-system', () => jest.requireActual('./native-files').fileSystem);
jest.mock('expo-print', () => jest.requireActual('./native-files').print);
jest.mock('expo-sharing', () => jest.requireActual('./native-files').sharing);

beforeEach(phone.reset);

describe('the phone’s printer', () => {
  const printer = createPrinter(undefined);

  it('prints A4 with margins from one place only, and leaves no file behind', async () => {
    const pdf = await printer.toPdf(printable());
    const { html, ...options } = print.printToFileAsync.mock.lastCall[0];

    expect(textOf(pdf)).toContain('F-2026-0007');
    expect(html).toMatch(/^<!doctype html>/);
    expect({ ...options, hasCssMargins: html.includes('@page') }).toEqual({
      width: 595,
      height: 842,
      ...Platform.select({
        ios: { margins: { top: 45, right: 50, bottom: 54, left: 50 }, hasCssMargins: false },
        android: { textZoom: 100, hasCssMargins: true },
      }),
    });
    expect(phone.files.size).toBe(0);
  });

  it('needs nothing from outside the page for the logo, the QR code or the fonts', async () => {
    const logo = 'data:image/png;base64,AAAA';
    const html = textOf(await printer.toPdf(printable({ seller: BANK, logo })));
    expect(html).toContain('<svg');
    expect(html.match(/(src|href)="[^"]*"|url\(|@font-face/g)).toEqual([`src="${logo}"`]);
  });

  function printsTwoPages(bytes: Uint8Array) {
    const uri = 'file:///cache/Print/long.pdf';
    phone.files.set(uri, bytes);
    print.printToFileAsync.mockResolvedValueOnce({ uri, numberOfPages: 2 });
  }

  it('writes on each page of a long document on iOS, which prints no footer', async () => {
    const blank = await PDFDocument.create();
    blank.addPage();
    blank.addPage();
    printsTwoPages(await blank.save());

    const printed = await PDFDocument.load(new Uint8Array(await printer.toPdf(printable())));
    const written = printed.getPages().filter((page) => page.node.Contents());
    expect(written).toHaveLength(Platform.select({ ios: 2, android: 0 }));
  });

  it('keeps a PDF that it cannot write on', async () => {
    printsTwoPages(new Uint8Array(bytesOf('Unreadable')));
    expect(textOf(await printer.toPdf(printable()))).toBe('Unreadable');
  });

  it('names its failure', async () => {
    print.printToFileAsync.mockRejectedValueOnce(new Error('Printing did not complete'));
    await expect(printer.toPdf(printable())).rejects.toMatchObject({ code: 'print_failed' });
  });
});

describe('stored PDFs', () => {
  it('belong to one account, and go when it signs out', async () => {
    await createPdfFiles('ana').write('one', bytesOf('first'));
    await createPdfFiles('ana').write('one', bytesOf('Ana’s'));
    await createPdfFiles('ben').write('two', bytesOf('Ben’s'));
    expect(textOf(await createPdfFiles('ana').read('one'))).toBe('Ana’s');
    expect(await createPdfFiles('ben').read('one')).toBeNull();

    removeAccountFiles('ana');
    expect([...phone.files.values()].map(textOf)).toEqual(['Ben’s']);
  });

  it('are never left half written', async () => {
    phone.isFull = true;
    await expect(createPdfFiles('ana').write('one', bytesOf('%PDF'))).rejects.toThrow();
    expect(await createPdfFiles('ana').read('one')).toBeNull();
  });
});

describe('the share sheet', () => {
  const share = (content: string) =>
    createShareSheet('ana')({
      name: 'F-2026-0007.pdf',
      mimeType: 'application/pdf',
      bytes: bytesOf(content),
    });

  it('gets a local file with the right name, type and latest content, wiped at sign-out', async () => {
    await share('earlier and longer');
    await share('later');
    expect(phone.shared[1]).toMatchObject({
      uri: expect.stringMatching(/^file:.*\/F-2026-0007\.pdf$/),
      content: 'later',
      options: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
    });
    removeAccountFiles('ana');
    expect(phone.files.size).toBe(0);
  });

  it('opens once on a double tap', async () => {
    let close;
    phone.sheetCloses = new Promise((resolve) => (close = resolve));
    const taps = Promise.all([share('%PDF'), share('%PDF')]);
    close();
    await taps;
    expect(phone.shared).toHaveLength(1);
  });

  it('says so when the phone is full, and shares no empty file', async () => {
    phone.isFull = true;
    await expect(share('%PDF')).rejects.toMatchObject({ code: 'storage_full' });
    expect(phone.shared).toEqual([]);
  });
});
