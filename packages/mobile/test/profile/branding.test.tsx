import { screen } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { openApp } from '../support/app';
import { fill, press, toggle } from '../support/render';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

function offerPicture(saveAsync) {
  const resize = jest.fn();
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///logo.heic', width: 3000, height: 4000, mimeType: 'image/heic' }],
  });
  ImageManipulator.manipulate.mockReturnValue({ resize, renderAsync: async () => ({ saveAsync }) });
  return resize;
}

test('a large picture is shrunk until it fits the limit', async () => {
  const resize = offerPicture(
    jest
      .fn()
      .mockResolvedValueOnce({ base64: 'A'.repeat(900_000) })
      .mockResolvedValue({ base64: 'AAAA' }),
  );
  const { api } = await openApp('/account/branding');
  await press('Choose a logo');

  expect(await screen.findByLabelText('Your logo')).toBeVisible();
  expect(resize.mock.calls).toEqual([[{ height: 800 }], [{ height: 480 }]]);
  expect(api.logo).toBe('data:image/png;base64,AAAA');

  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  await press('Replace the logo');
  expect(api.profile.logo_id).not.toBeNull();

  await press('Remove the logo');
  expect(api.profile.logo_id).toBeNull();
});

test('a picture that can’t be read is refused, and changes nothing', async () => {
  offerPicture(() => Promise.reject(new Error('Could not decode')));
  const { api } = await openApp('/account/branding');
  await press('Choose a logo');

  expect(await screen.findByText(/This picture can’t be used/)).toBeVisible();
  expect(api.calls('profile.setLogo')).toEqual([]);
});

test('the accent is a swatch or a typed code', async () => {
  const { api } = await openApp('/account/branding');
  await toggle('radio', 'Teal');
  expect(api.profile.accent_color).toBe('#0F766E');

  await fill('Colour code', '12ab');
  expect(api.profile.accent_color).toBe('#0F766E');
  await fill('Colour code', '12ab9f');
  expect(api.profile.accent_color).toBe('#12AB9F');
});
