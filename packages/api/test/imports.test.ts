import { importReportSchema, LIMITS, readImportRefusal } from '@saybill/shared';
import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { aPdf, useServer } from './support/index.ts';
import { csvUpload } from './support/upload.ts';

const server = useServer();

async function preview(kind: string, content: string | Buffer, options?: object) {
  const ana = await server.newAccount();
  return importReportSchema.parse(
    await ana.post(`/imports/${kind}/preview`, csvUpload(content, options)),
  );
}

async function imported(kind: string, content: string | Buffer, options?: object) {
  const ana = await server.newAccount();
  await ana.post(`/imports/${kind}`, csvUpload(content, options));
  return (await ana.get(`/${kind}`)).items;
}

describe('services', () => {
  const FRENCH =
    'Désignation;Unité;Prix HT (€);TVA\r\nPose de faïence;m²;45,50 €;5,5 %\r\nRègle, pièce;Forfait;1\u00a0250,00 €;20 %\r\n';

  test.each([
    [
      'a clean file',
      'name,unit,price,vat\nPose de faïence,m²,45.50,5.5\n"Règle, pièce",flat,1250,20',
    ],
    ['a French sheet', FRENCH],
    ["Excel's UTF-8", `\ufeff${FRENCH}`],
    ["Excel's Windows-1252", iconv.encode(FRENCH, 'win1252')],
    ["Excel's Unicode text", iconv.encode(FRENCH.replaceAll(';', '\t'), 'utf16')],
    ['old Mac line ends', FRENCH.replaceAll('\r\n', '\r')],
    ['decomposed accents', FRENCH.normalize('NFD')],
    ['a separator hint', `sep=;\r\n${FRENCH}`],
    [
      'a title, empty rows and a total',
      `Tarifs, 2026;;;\n;;;\n${FRENCH.replaceAll('\r\n', '\n\n')}-----\nTotal;;1295,50;\n;;;`,
    ],
    [
      'other case, order and columns',
      'ID,TAX RATE,Description,UNIT_PRICE,Item Name,UOM\n1,5.5%,Walls,EUR 45.5,Pose de faïence,SQM\n2,20%,,"1,250","Règle, pièce",Fixed',
    ],
    [
      'rates as fractions',
      'name;unit;price;vat\nPose de faïence;m2;45.5;0.055\nRègle, pièce;flat;1,250.00;0.2',
    ],
  ])('%s gives the same services', async (_, file) => {
    expect(await imported('services', file)).toMatchObject([
      { name: 'Pose de faïence', unit: 'm²', unit_price_cents: 4550, vat_bp: 550 },
      { name: 'Règle, pièce', unit: 'flat', unit_price_cents: 125_000, vat_bp: 2000 },
    ]);
  });

  test('each bad row is named with its cell and cause', async () => {
    const file =
      'Prices\n\nname;unit;price;vat\nA;day;1,250;20\nB;litre;5;20\nC;day;;20\nD;day;5;0,2\nE;F;day;5;20\nG;day;-5;120\nH;;5;';
    const { bad, added } = await preview('services', file);

    expect(
      bad.rows.flatMap(({ row, problems }) =>
        problems.map(({ field, value, error }) => [row, field, value, error]),
      ),
    ).toEqual([
      [4, 'price', '1,250', 'ambiguous_number'],
      [5, 'unit', 'litre', 'invalid'],
      [6, 'price', '', 'required'],
      [7, 'vat', '0,2', 'ambiguous_number'],
      [8, null, '20', 'invalid'],
      [9, 'price', '-5', 'must_not_be_negative'],
      [9, 'vat', '120', 'percent_range'],
    ]);
    expect(added.rows).toEqual([{ row: 10, name: 'H', details: '€5.00 · unit', problems: [] }]);
  });

  test.each(['Prix TTC', 'Price (incl. VAT)', 'Price (USD)'])(
    '%s is not taken for the price',
    async (heading) => {
      expect((await preview('services', `Name;${heading}\nTiling;54`)).missing).toEqual(['price']);
    },
  );
});

describe('clients', () => {
  const LIST = 'Name,Email\nLina Morvan,lina@client.example\nGarage Oriol,\n';

  test('names and addresses are put together from their columns', async () => {
    const file = [
      'Prénom;Nom;Société;Courriel;Portable;Adresse;Code postal;Ville;Pays;SIRET;Langue',
      "Hélène;Lefèvre;;Helene@Client.example;'+33639981230;4 rue des Saules;69003;Lyon;France;;Français",
      'Tom;Reed;Reed & Sons;;;"Unit 2\nMill Lane";LS1 4AP;Leeds;UK;01234567;',
    ].join('\n');
    expect(await imported('clients', iconv.encode(file, 'win1252'))).toMatchObject([
      {
        name: 'Hélène Lefèvre',
        email: 'helene@client.example',
        phone: '+33639981230',
        address: '4 rue des Saules\n69003 Lyon',
        country: 'FR',
        kind: 'private',
        language: 'fr',
      },
      {
        name: 'Reed & Sons',
        address: 'Unit 2\nMill Lane\nLeeds LS1 4AP',
        country: 'GB',
        kind: 'business',
        registration_number: '01234567',
        language: null,
      },
    ]);
  });

  test('an address is found under headings with a postal prefix', async () => {
    const file =
      '*ContactName,POAddressLine1,POCity,POPostalCode,POCountry\nOak Ltd,1 High St,Bath,BA1 1AA,UK';
    expect(await imported('clients', file)).toMatchObject([
      { address: '1 High St\nBath BA1 1AA', country: 'GB' },
    ]);
  });

  test('a single column keeps its commas', async () => {
    expect(await imported('clients', 'Nom\nDupont, Jean\nRoux')).toMatchObject([
      { name: 'Dupont, Jean' },
      { name: 'Roux' },
    ]);
  });

  test('the user can match unknown headings, or a file that has none', async () => {
    const rows = 'lina@client.example;Lina\noriol@client.example;Oriol';
    const both = [{ name: 'Lina', email: 'lina@client.example' }, { name: 'Oriol' }];
    const columns = ['email', 'name'];

    expect(await preview('clients', `Post;Kunde\n${rows}`)).toMatchObject({
      headings: 'first_row',
      missing: ['name'],
      columns: [{ heading: 'Post' }, { heading: 'Kunde', sample: 'Lina', field: null }],
    });
    expect(await imported('clients', `Post;Kunde\n${rows}`, { columns })).toMatchObject(both);
    expect(await imported('clients', rows, { columns, has_headings: false })).toMatchObject(both);
  });

  test('a preview saves nothing, and importing twice at once adds each client once', async () => {
    const ana = await server.newAccount();
    await ana.post('/imports/clients/preview', csvUpload(LIST));
    expect((await ana.get('/clients')).items).toEqual([]);

    const reports = await Promise.all(
      [1, 2].map(() => ana.post('/imports/clients', csvUpload(LIST))),
    );
    expect(reports.map(({ added, duplicates }) => [added.count, duplicates.count]).sort()).toEqual([
      [0, 2],
      [2, 0],
    ]);
    expect((await ana.get('/clients')).items).toHaveLength(2);
  });

  test('a namesake with another e-mail is new; a repeat or an archived client is not', async () => {
    const ana = await server.newAccount();
    await ana.createClient({ name: 'GARAGE ORIOL', archived: true });
    const file = `${LIST}lina  morvan,LINA@client.example\nLina Morvan,other@client.example`;
    const { added, duplicates } = await ana.post('/imports/clients', csvUpload(file));

    expect(added.rows.map(({ row }) => row)).toEqual([2, 5]);
    expect(duplicates.rows.map(({ row }) => row)).toEqual([3, 4]);
  });

  test('a bad row stops the whole import, unless the user leaves it out', async () => {
    const ana = await server.newAccount();
    const file = `${LIST}Roux,not an address`;
    const { body } = await ana.request('POST', '/imports/clients', csvUpload(file));

    expect(body.message).toContain('Row 4 (email "not an address": invalid_email)');
    expect((await ana.get('/clients')).items).toEqual([]);
    expect(await imported('clients', file, { skip_bad_rows: true })).toHaveLength(2);
  });

  test('a SIRET that a spreadsheet rounded is a bad row', async () => {
    const { bad } = await preview('clients', 'Nom;SIRET\nRoux;7,32829E+13');
    expect(bad.rows[0].problems).toMatchObject([{ field: 'registration_number' }]);
  });

  const numbered = (rows: number) =>
    `name\n${Array.from({ length: rows }, (_, n) => `Client ${n}\n`).join('')}`;

  test('20,000 rows are imported', async () => {
    const ana = await server.newAccount();
    await ana.post('/imports/clients', csvUpload(numbered(20_000)));
    expect(
      await server.sql('SELECT count(*)::int FROM clients WHERE owner_id = $1', [ana.id]),
    ).toEqual([{ count: 20_000 }]);
  });

  test('a long file keeps every cell whole, and finds repeats far apart', async () => {
    const ana = await server.newAccount();
    await ana.createClient({ name: 'CLIENT "2998"', address: '2998 Mill Lane; Unit 🏠\nLeeds' });
    const rows = Array.from(
      { length: 3000 },
      (_, n) => `"Client ""${n}""";"${n} Mill Lane; Unit 🏠\r\nLeeds"\r\n`,
    );
    const file = csvUpload(`name;address\r\n${rows.join('')}${rows[0]}`);

    for (const path of ['/imports/clients/preview', '/imports/clients']) {
      const { duplicates } = await ana.post(path, file);
      expect(duplicates.rows.map(({ row }) => row)).toEqual([3000, 3002]);
    }
    const whole = await server.sql(
      `SELECT count(*)::int FROM clients, generate_series(0, 2999) n WHERE owner_id = $1
       AND name = 'Client "' || n || '"' AND address = n || E' Mill Lane; Unit 🏠\\nLeeds'`,
      [ana.id],
    );
    expect(whole).toEqual([{ count: 2999 }]);
  });

  test('a bad last row undoes the thousands before it', async () => {
    const ana = await server.newAccount();
    const file = csvUpload(numbered(2000) + 'x'.repeat(LIMITS.maxNameChars + 1));
    const { body } = await ana.request('POST', '/imports/clients', file);

    expect(readImportRefusal(body.fields)).toEqual({ cause: 'bad_row', row: 2002 });
    expect((await ana.get('/clients')).items).toEqual([]);
  });

  test.each([
    ['an empty file', '', { cause: 'empty' }],
    ['headings alone', 'name,email\n\n', { cause: 'empty' }],
    [
      'a workbook',
      Buffer.from(zipSync({ 'xl/workbook.xml': Buffer.from('<workbook/>') })),
      { cause: 'not_csv' },
    ],
    ['a PDF', aPdf(), { cause: 'not_csv' }],
    ['a DOS code page', iconv.encode('Nom\nHélène', 'cp850'), { cause: 'not_csv' }],
    ['an old Mac code page', iconv.encode('Nom\nJérôme', 'macintosh'), { cause: 'not_csv' }],
    ['an unclosed quote', `${LIST}"Roux,\nFabre,`, { cause: 'broken_quotes', row: 4 }],
    [
      'an unclosed quote in a long file',
      `${LIST}"${numbered(100_000)}`,
      { cause: 'broken_quotes', row: 4 },
    ],
    ['a row without end', LIST + ','.repeat(1_000_000), { cause: 'not_csv', row: 4 }],
    ['20,001 rows', numbered(20_001), { cause: 'too_many_rows' }],
    ['201 columns', `name${',x'.repeat(200)}\nRoux`, { cause: 'too_many_columns', row: 1 }],
  ])('%s is refused with its cause', async (_, file, refusal) => {
    const { body } = await (
      await server.newAccount()
    ).request('POST', '/imports/clients', csvUpload(file));
    expect(body.code).toBe('import_unreadable');
    expect(readImportRefusal(body.fields)).toEqual(refusal);
  });

  test('a file past 5 MB is refused', async () => {
    const file = csvUpload(Buffer.alloc(LIMITS.maxImportBytes + 1, 'a'));
    expect(
      await (await server.newAccount()).request('POST', '/imports/clients', file),
    ).toMatchObject({ status: 413, body: { code: 'too_large' } });
  });
});

test('the letters that Windows-1252 adds to Latin-1 are kept', async () => {
  const file = iconv.encode('Nom\nL’Œuvre à 1 €', 'win1252');
  expect(await imported('clients', file)).toMatchObject([{ name: 'L’Œuvre à 1 €' }]);
});
