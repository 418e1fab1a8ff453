import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useLine } from '@/components/editor/useLine';
import { i18n } from '@/i18n';
import { choose } from '../support/fields';
import { MemoryApi } from '../support/memory-api';
import { press } from '../support/render';
import { SAMPLE_LINE } from '../support/samples';
import {
  aiLine,
  button,
  expectTotals,
  field,
  generateDraft,
  line,
  openApp,
  openDraft,
  saveDraft,
  type,
} from './editor-app';

jest.mock('@/components/editor/useLine', () => ({
  ...jest.requireActual('@/components/editor/useLine'),
  useLine: jest.fn(jest.requireActual('@/components/editor/useLine').useLine),
}));

const named = (...descriptions) =>
  descriptions.map((description) => ({ ...SAMPLE_LINE, description }));

function fillLine(number, quantity, price) {
  type('Description', `Work ${number}`, line(number));
  type('Quantity', quantity, line(number));
  type('Unit price', price, line(number));
}

test.each([
  [
    [
      ['3', '250.00'],
      ['1', '85,5'],
    ],
    '20',
    ['835.50', '167.10', '1,002.60'],
    100_260,
  ],
  [[['1', '138.66']], '19', ['138.66', '26.35', '165.01'], 16_501],
  [
    [
      ['1.15', '32.50'],
      ['2.05', '32.50'],
    ],
    '0',
    ['104.01', '0.00', '104.01'],
    10_401,
  ],
  [[['1,25', '40,00']], '5,5', ['50.00', '2.75', '52.75'], 5275],
  [
    [
      ['1', '1 250,50'],
      ['1', '€1,250.50'],
    ],
    '0',
    ['2,501.00', '0.00', '2,501.00'],
    250_100,
  ],
])('%j at %s %% comes to %j, on screen and when saved', async (lines, rate, totals, cents) => {
  const { stored } = await openDraft();
  for (const [index, [quantity, price]] of lines.entries()) {
    if (index > 0) await press('Add line');
    fillLine(index + 1, quantity, price);
  }
  type('VAT rate', rate);

  expectTotals(...totals);
  await saveDraft();
  expect(stored().total_cents).toBe(cents);
});

test('the AI’s 19.99 is 1999 cents', async () => {
  const { api } = await generateDraft({ lines: [aiLine({ unit_price: 19.99 })] });
  await saveDraft();

  expect(api.documents.all()[0].lines[0].unit_price_cents).toBe(1999);
});

describe('on a French phone', () => {
  beforeEach(() => i18n.changeLanguage('fr'));
  afterEach(() => act(() => i18n.changeLanguage('en')));

  test('35,00 stays 35.00 however often it is reopened and saved', async () => {
    const api = new MemoryApi();
    const { id } = api.addDocument({ lines: [{ ...SAMPLE_LINE, unit_price_cents: 3500 }] });
    for (const round of [1, 2, 3]) {
      const { unmount } = await openApp(`/documents/edit?id=${id}`, { api });
      expect(await screen.findByLabelText('Prix unitaire HT')).toHaveDisplayValue('35,00');
      type('Notes', `Version ${round}`);
      await press('Enregistrer');
      expect(api.documents.get(id)).toMatchObject({
        notes: `Version ${round}`,
        lines: [{ unit_price_cents: 3500 }],
      });
      unmount();
    }
  });
});

test('a figure is not called wrong until the user has left its field', async () => {
  await openDraft();
  fireEvent(field('Unit price'), 'focus');
  type('Unit price', '1,250');
  expect(screen.queryByText(/Thousands or decimals/)).toBeNull();
  expect(screen.getByText('Incomplete total')).toBeOnTheScreen();

  fireEvent(field('Unit price'), 'blur');
  expect(screen.getByText(/Thousands or decimals/)).toBeOnTheScreen();
});

test.each([
  ['Description', '', 'Fill in this field.'],
  ['Description', 'x'.repeat(301), 'This is too long.'],
  ['Quantity', '0', 'Enter more than 0.'],
  ['Quantity', '0.125', 'This has too many decimals.'],
  ['Unit price', '', 'Fill in this field.'],
  ['Unit price', '-5', 'Enter 0 or more.'],
  ['Unit price', 'lots', 'Enter a number.'],
  ['Unit price', '999999999', 'The total is more than a document can hold.'],
])('a bad %s stays as typed, with its error, and is not saved (%#)', async (label, text, error) => {
  const { api } = await openDraft();
  type(label, text);
  await press('Save draft');

  expect(screen.getByText(error)).toBeOnTheScreen();
  expect(field(label)).toHaveDisplayValue(text);
  expect(api.calls('documents.update')).toEqual([]);
});

test('a closed line with an error opens when saving is refused', async () => {
  await openDraft();
  type('Quantity', 'three');
  await press('Close line 1');
  await press('Save draft');

  expect(field('Quantity')).toHaveDisplayValue('three');
});

test('lines can be reordered, removed, and put back where they were', async () => {
  const { stored } = await openDraft({ lines: named('Strip', 'Sand', 'Paint') });
  await press(/^Edit line 3/);
  await press('Move line 3 up');
  await press('Remove line 2');
  expectTotals('1,500.00', '300.00', '1,800.00');
  await press('Undo');
  await press('Add line');
  await saveDraft();

  expect(stored().lines.map(({ description }) => description)).toEqual(['Strip', 'Paint', 'Sand']);
});

test('a line can have its own unit and VAT rate', async () => {
  const { stored } = await openDraft({ lines: named('Labour', 'Travel') });
  await press(/^Edit line 2/);
  choose('Unit', 'km');
  await press('Other VAT rate');
  type('VAT on this line', '10');

  expectTotals('1,500.00', '225.00', '1,725.00');
  await saveDraft();
  expect(stored().lines).toMatchObject([{ vat_bp: null }, { vat_bp: 1000, unit: 'km' }]);
});

test('in a draft of 100 lines a keystroke renders only its own line', async () => {
  const { stored } = await openDraft({ lines: Array(100).fill(SAMPLE_LINE) });
  expect(button('Add line')).toBeDisabled();
  await press(/^Edit line 50:/, line(50));

  useLine.mockClear();
  type('Unit price', '260', line(50));

  const rendered = new Set(useLine.mock.calls.map(([id]) => id));
  expect([...rendered]).toEqual([stored().lines[49].id]);
  expect(line(50).getByText('€780.00')).toBeOnTheScreen();
  expectTotals('75,030.00', '15,006.00', '90,036.00');
  await waitFor(() => expect(screen.getByTestId('total-ttc')).toHaveTextContent(/€90,036\.00$/));
});

describe('services', () => {
  test('one fills a line, and changing the line leaves the service alone', async () => {
    const api = new MemoryApi();
    const tiling = api.addService({
      name: 'Tiling',
      unit: 'm²',
      unit_price_cents: 4500,
      vat_bp: 1000,
    });
    await openApp('/documents/edit?type=quote', { api });
    await press('Add service');
    await press('Tiling, €45.00');
    expect(field('Unit price')).toHaveDisplayValue('45.00');

    type('Unit price', '40');
    await saveDraft();
    expect(api.documents.all()[0].lines).toMatchObject([
      {
        description: 'Tiling',
        unit: 'm²',
        unit_price_cents: 4000,
        vat_bp: 1000,
        service_id: tiling.id,
      },
    ]);
    expect(api.services.get(tiling.id).unit_price_cents).toBe(4500);
  });

  test('"Save as service" saves a line once, and asks before changing a saved price', async () => {
    const { api } = await openDraft();
    await press('Save as service');
    expect(button('Saved service')).toBeDisabled();

    type('Unit price', '275');
    await press('Save as service');
    expect(api.services.all()).toMatchObject([
      { name: 'Paint 2 rooms', unit: 'day', unit_price_cents: 25_000 },
    ]);
    await press('Update');
    expect(api.services.all()).toMatchObject([{ unit_price_cents: 27_500 }]);
  });
});
