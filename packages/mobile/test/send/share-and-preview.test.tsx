import { act, screen, waitFor } from '@testing-library/react-native';
import { answer, press, setOnline } from '../support/render';
import { phone, textOf } from './native-files';
import { open, SENT_INVOICE } from './send-app';

async function shareCopy() {
  phone.shared = [];
  await press('Share PDF');
  await waitFor(() => expect(phone.shared).toHaveLength(1));
  return phone.shared[0];
}

describe('sharing a draft', () => {
  it('says first that it numbers and locks it', async () => {
    const { stored } = await open('send', { mode: 'share' });
    await press('Share PDF');
    expect(screen.getByText(/can’t be edited or deleted/)).toBeOnTheScreen();
    await answer('Cancel');
    expect([stored().number, phone.shared]).toEqual([null, []]);
  });

  it('marks it sent only once the user says that it went out', async () => {
    const { api, id, path, stored } = await open('send', {
      mode: 'share',
      client: { email: null },
    });
    await press('Share PDF');
    await answer('Number and share');
    await answer('Not yet');
    expect(api.calls('sending.takeNumber')[0][1].channel).toBe('share');
    expect(phone.shared[0].uri).toMatch(/\/Q-2026-0001\.pdf$/);
    expect(phone.shared[0].content).toBe(textOf(api.calls('pdfs.upload')[0][1]));
    expect(await screen.findByText('Not delivered yet')).toBeOnTheScreen();
    expect(stored()).toMatchObject({ status: 'draft', number: 'Q-2026-0001' });

    await press('Share PDF');
    await answer('Yes, mark as sent');
    await screen.findByText('Q-2026-0001 marked as sent');
    expect(stored().history).toMatchObject([{ to_status: 'sent', channel: 'share' }]);
    expect(path()).toBe(`/documents/${id}`);
  });

  it.each([null, 'Q-2026-0001'])(
    'offline gives a PDF marked Draft and changes nothing (number: %s)',
    async (number) => {
      const { stored } = await open('send', { mode: 'share', document: { number } });
      await setOnline(false);
      const { uri, content } = await shareCopy();
      expect(uri).toMatch(/\/Quote\.pdf$/);
      expect(content).toContain('>Draft<');
      expect(content).not.toContain('Q-2026');
      expect(stored()).toMatchObject({ status: 'draft', number });
    },
  );
});

it('shares a sent document’s own PDF, or offline without one, a reprint of its frozen data', async () => {
  const buyer = { name: 'Lina Morvan', address: '4 rue des Saules' };
  await open('send', { mode: 'share', document: { ...SENT_INVOICE, buyer } });
  await setOnline(false);
  expect((await shareCopy()).content).toMatch(/F-2026-0001[^]*Lina Morvan/);
  await setOnline(true);
  expect((await shareCopy()).content).toBe('%PDF-stored');
  await setOnline(false);
  expect((await shareCopy()).content).toBe('%PDF-stored');
});

it('reprints a sent document as soon as the connection dies during its download', async () => {
  const { api } = await open('send', { mode: 'share', document: SENT_INVOICE });
  api.hold('pdfs.download');
  await press('Share PDF');
  expect(api.calls('pdfs.download')).toHaveLength(1);
  await setOnline(false);

  await waitFor(() => expect(phone.shared[0]?.content).toContain('F-2026-0001'));
});

describe('the preview', () => {
  const viewer = async () => (await screen.findByTestId('pdf-pages')).props;
  const shownPdf = async () => textOf(new Uint8Array(await (await viewer()).readPdf()));

  it('shows what the phone printed, and leads to sharing also offline', async () => {
    const { api, id, path } = await open('preview');
    expect(await shownPdf()).toMatch(/>Draft<[^]*Mme Dupont[^]*900\.00/);
    expect(api.calls('pdfs.print')).toEqual([]);
    await press('Zoom in');
    expect((await viewer()).isZoomed).toBe(true);

    await setOnline(false);
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    await press('Share');
    expect(path()).toBe(`/documents/send?id=${id}&mode=share`);
  });

  it('shows a sent document as the client got it, and can try again if drawing fails', async () => {
    await open('preview', { document: SENT_INVOICE });
    await act((await viewer()).onError);
    expect(screen.getByText(/couldn’t be shown/)).toBeOnTheScreen();
    await press('Try again');
    expect(await shownPdf()).toBe('%PDF-stored');
  });
});
