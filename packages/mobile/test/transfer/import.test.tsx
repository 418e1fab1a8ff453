import { importRefusalFields, LIMITS } from '@saybill/shared';
import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { ImportScreen } from '@/components/transfer/ImportScreen';
import { choose } from '../support/fields';
import { MemoryApi } from '../support/memory-api';
import { press, renderSignedIn } from '../support/render';

jest.mock('expo-router', () => ({ useLocalSearchParams: () => ({ kind: 'services' }) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const FILE = { uri: 'file:///cache/prices.csv', name: 'prices.csv' };
const NO_ROWS = { count: 0, rows: [] };

function report({ options: { columns = ['name', null] } }) {
  const isComplete = columns.includes('price');
  const tiling = { row: 2, name: 'Tiling', details: '45.00', problems: [] };
  return {
    columns: ['Name', 'Fee'].map((heading, index) => ({
      heading,
      sample: '',
      field: columns[index],
    })),
    headings: 'known',
    missing: isComplete ? [] : ['price'],
    added: isComplete ? { count: 1, rows: [tiling] } : NO_ROWS,
    duplicates: NO_ROWS,
    bad: NO_ROWS,
  };
}

async function pick(api, size = 100) {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [{ ...FILE, size }] });
  await renderSignedIn(<ImportScreen />, { api });
  await press('Choose a file');
}

it('asks for a column that it could not match, then imports with that choice', async () => {
  const api = new MemoryApi();
  api.answer('transfer.previewImport', report);
  api.answer('transfer.runImport', report);
  await pick(api);
  await screen.findByText('Choose below which column holds: Net price.');
  expect(screen.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();

  choose('Fee', 'price');
  await press('Import 1 service');
  await screen.findByText('1 service imported');
  const options = { columns: ['name', 'price'], skip_bad_rows: false };
  expect(api.calls('transfer.runImport')).toEqual([
    [{ kind: 'services', file: { ...FILE, type: 'text/csv' }, options }],
  ]);
});

it('refuses an oversize file without uploading it', async () => {
  const api = new MemoryApi();
  await pick(api, LIMITS.maxImportBytes + 1);
  await screen.findByText(/larger than 5 MB/);
  expect(api.calls('transfer.previewImport')).toEqual([]);
});

it('names the cause and the row when the file is unreadable', async () => {
  const api = new MemoryApi();
  const fields = importRefusalFields({ cause: 'broken_quotes', row: 7 });
  api.failNext('transfer.previewImport', 400, { code: 'import_unreadable', fields });
  await pick(api);
  expect(
    await screen.findByText(
      'A quotation mark is never closed, or a cell is far too long. See row 7.',
    ),
  ).toBeOnTheScreen();
});
