import { fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DocumentsScreen } from '@/components/documents/DocumentsScreen';
import { choose } from '../support/fields';
import { MemoryApi } from '../support/memory-api';
import { press, renderSignedIn, settle } from '../support/render';

jest.mock('expo-router', () => ({ router: { push: jest.fn() }, useIsFocused: () => true }));

// The list renders again a frame after its first rows, which on real timers can fall between steps.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function withDocuments() {
  const api = new MemoryApi();
  const client_id = api.addClient({ name: 'Hélène Roux' }).id;
  const late = api.addDocument({
    type: 'invoice',
    client_id,
    status: 'sent',
    number: 'F-2026-0001',
    issue_date: '2026-01-10',
  });
  api.addDocument({ client_id: api.addClient().id, status: 'accepted', number: 'Q-2026-0001' });
  api.addDocument();
  return { api, late };
}

const rows = () => screen.queryAllByTestId('document-row');

it('invites a new user to make a first document', async () => {
  await renderSignedIn(<DocumentsScreen />);
  await screen.findByText('No documents yet');
  await press('New');
  expect(router.push).toHaveBeenCalledWith('/documents/new');
});

it('shows the number, client, type, status, total and date, and opens the document', async () => {
  const { api, late } = withDocuments();
  await renderSignedIn(<DocumentsScreen />, { api });
  const row = await screen.findByRole('button', { name: /F-2026-0001/ });
  for (const text of ['Invoice · F-2026-0001', 'Hélène Roux', 'Overdue', '€900.00', '10 Jan 2026'])
    expect(within(row).getByText(text)).toBeOnTheScreen();

  fireEvent.press(row);
  expect(router.push).toHaveBeenCalledWith({
    pathname: '/documents/[id]',
    params: { id: late.id },
  });
});

it('drops a status that the chosen type cannot have', async () => {
  await renderSignedIn(<DocumentsScreen />, withDocuments());
  await screen.findByText('Hélène Roux');
  choose('Status', 'overdue');
  await settle();
  expect(rows()).toHaveLength(1);

  choose('Type', 'quote');
  await screen.findByText('No client yet');
  expect(rows()).toHaveLength(2);
});

it('offers to clear a search that finds nothing', async () => {
  await renderSignedIn(<DocumentsScreen />, withDocuments());
  await screen.findByText('Hélène Roux');
  fireEvent.changeText(screen.getByLabelText('Search by number or client'), 'nobody');
  await press('Clear filters');
  await screen.findByText('Hélène Roux');
  expect(rows()).toHaveLength(3);
});

it('says when the list cannot be loaded, and tries again', async () => {
  const { api } = withDocuments();
  api.hold('documents.listWhole');
  api.failNext('documents.list', 500, { times: Infinity });
  await renderSignedIn(<DocumentsScreen />, { api });
  await screen.findByText('Something went wrong');

  api.failNext('documents.list', 500, { times: 0 });
  await press('Try again');
  expect(await screen.findByText('Hélène Roux')).toBeOnTheScreen();
});
