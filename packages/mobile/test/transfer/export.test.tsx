import { act, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { ExportScreen } from '@/components/transfer/ExportScreen';
import { namedPeriod } from '@/components/transfer/periods';
import { choose, pickDate } from '../support/fields';
import { MemoryApi } from '../support/memory-api';
import { press, renderSignedIn } from '../support/render';

const mockDelete = jest.fn();
jest.mock('expo-router', () => ({}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock('@/lib/account-files', () => ({ accountFolder: () => 'file:///cache' }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((folder, name) => ({
    uri: `${folder}/${name}`,
    name,
    exists: true,
    delete: mockDelete,
  })),
}));

beforeEach(() => jest.clearAllMocks());

const ARCHIVE = { url: 'https://api.example/export', headers: { Authorization: 'Bearer token' } };

async function startArchive() {
  const api = new MemoryApi();
  api.answer('transfer.prepareArchive', () => ({ ...ARCHIVE, estimated_bytes: 4_000_000 }));
  let download;
  File.downloadFileAsync = (url, _file, options) =>
    new Promise((finish, fail) => {
      options.signal.addEventListener('abort', () => fail(new Error('Aborted')));
      download = { url, ...options, finish, fail };
    });
  await renderSignedIn(<ExportScreen />, { api });
  await press('Export everything');
  await screen.findByRole('progressbar');
  return download;
}

it.each([
  ['this_month', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['last_month', '2026-03-31', '2026-02-01', '2026-02-28'],
  ['this_quarter', '2026-06-30', '2026-04-01', '2026-06-30'],
  ['last_quarter', '2026-01-01', '2025-10-01', '2025-12-31'],
  ['last_year', '2026-12-31', '2025-01-01', '2025-12-31'],
])('%s on %s runs from %s to %s', (name, today, from, to) => {
  expect(namedPeriod(name, today)).toEqual({ from, to });
});

it('refuses a period that ends before it begins', async () => {
  await renderSignedIn(<ExportScreen />);
  choose('Period', 'custom');
  pickDate('Last day', '2025-12-31');
  expect(screen.getByText('The last day can’t be before the first.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Payments' })).toBeDisabled();
});

it('streams the ZIP to a file with progress, then shares that file', async () => {
  const download = await startArchive();
  expect(download).toMatchObject(ARCHIVE);
  act(() => download.onProgress({ bytesWritten: 1_000_000, totalBytes: -1 }));
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 25 });

  download.finish();
  await screen.findByRole('button', { name: 'Export everything' });
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/saybill_2026-03-01.zip',
    expect.anything(),
  );
});

it('never shares half a ZIP', async () => {
  (await startArchive()).fail(new Error('unexpected end of stream'));
  await screen.findByText(/stopped before the end/);
  expect(mockDelete).toHaveBeenCalled();
  expect(shareAsync).not.toHaveBeenCalled();
});

it('cancels without an error', async () => {
  await startArchive();
  await press('Cancel');
  await screen.findByRole('button', { name: 'Export everything' });
  expect(screen.queryByText(/stopped before the end/)).toBeNull();
  expect(shareAsync).not.toHaveBeenCalled();
});
