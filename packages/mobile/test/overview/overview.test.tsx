import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { OverviewScreen } from '@/components/overview/OverviewScreen';
import { MemoryApi } from '../support/memory-api';
import { press, renderSignedIn, setOnline } from '../support/render';

jest.mock('expo-router', () => ({ router: { push: jest.fn() } }));

function figures(currency, cents) {
  const none = { count: 0, cents: 0 };
  const february = { from: '2026-02-01', to: '2026-02-28', cents: 2 * cents };
  const month = { from: '2026-03-01', to: '2026-03-31', cents: 0 };
  return {
    currency,
    owed: { count: 2, cents },
    ...{ overdue: none, awaiting_answer: none, expiring: none, to_invoice: none },
    received: { month, quarter: month, year: month },
    months: [february, month],
  };
}

async function open(options = {}) {
  const api = new MemoryApi();
  const currencies = [figures('EUR', 90_000), figures('GBP', 5000)];
  api.answer('overview.get', () => ({ today: api.today, currencies }));
  await renderSignedIn(<OverviewScreen />, { api, ...options });
}

const openedList = () => jest.mocked(router.push).mock.lastCall[0].params;

it('shows one currency at a time, and opens that currency’s list', async () => {
  await open();
  await screen.findByText('€900.00');
  fireEvent.press(screen.getByRole('checkbox', { name: 'GBP' }));
  expect(screen.queryByText(/€/)).toBeNull();
  await press('Owed to you, £50.00, 2 invoices');
  expect(openedList()).toEqual({ type: 'invoice', status: 'owed', currency: 'GBP' });
});

it('names each bar for a screen reader, and opens the chosen month', async () => {
  await open();
  await screen.findByRole('listitem', { name: 'February 2026, €1,800.00' });
  await press('Previous month');
  await press('February 2026, €1,800.00');
  expect(openedList()).toMatchObject({ status: 'received', from: '2026-02-01', to: '2026-02-28' });
});

it('warns that its figures may be out of date once offline', async () => {
  await open();
  await screen.findByText('€900.00');
  await setOnline(false);
  expect(screen.getByText(/may be out of date/)).toBeOnTheScreen();
});

it('waits for a connection rather than add up only what the device holds', async () => {
  await open({ online: false });
  await screen.findByText('Overview needs a connection');
  await setOnline(true);
  expect(await screen.findByText('€900.00')).toBeOnTheScreen();
});
