import { act, fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Linking, Platform } from 'react-native';
import { press, setOnline, settle } from '../support/render';
import { SAMPLE_TRANSCRIPT } from '../support/samples';
import { button, field, openApp, type } from './editor-app';
import { phone } from './native-audio';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

const BOX = 'Describe the work';
const microphone = () => button(/^(Dictate|Stop recording)$/);
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

async function touch(...events) {
  for (const event of events) fireEvent(microphone(), event);
  await settle();
}
const tap = () => touch('pressIn', 'pressOut', 'press');

async function hold(ms) {
  await touch('pressIn', 'longPress');
  await wait(ms);
  await touch('pressOut');
}

function expectMicrophoneClosed() {
  expect(['idle', 'released']).toContain(phone.recorder.state);
  expect(phone.allowsRecording).toBe(false);
}

let api;
let unmount;
beforeEach(async () => {
  ({ api, unmount } = await openApp('/documents/new'));
});

test('holding records, and letting go adds the transcript to what was typed', async () => {
  type(BOX, 'For next week.');
  await touch('pressIn', 'longPress');
  await wait(3050);
  expect(screen.getByText('0:03 / 2:00')).toBeOnTheScreen();
  await touch('pressOut');

  expect(field(BOX)).toHaveDisplayValue(`For next week. ${SAMPLE_TRANSCRIPT}`);
  expect(api.calls('ai.transcribe')).toMatchObject([
    [{ uri: expect.stringMatching(/\.m4a$/), type: 'audio/mp4' }, { language: 'en' }, {}],
  ]);
  expect(phone.recorder.options).toMatchObject({
    extension: '.m4a',
    android: { audioEncoder: 'aac' },
  });
  expect(phone.files.size).toBe(0);
  expectMicrophoneClosed();
});

test.each([
  ['a tap', tap],
  ['a screen reader’s press', () => touch('press')],
])('%s starts, and another stops, take after take', async (_name, toggle) => {
  for (let take = 0; take < 2; take++) {
    await toggle();
    await wait(1000);
    expect(phone.recorder.state).toBe('recording');
    await toggle();
  }

  expect(field(BOX)).toHaveDisplayValue(`${SAMPLE_TRANSCRIPT} ${SAMPLE_TRANSCRIPT}`);
  expect(new Set(api.calls('ai.transcribe').map(([audio]) => audio.uri)).size).toBe(2);
});

test('the screen stays awake for just as long as the recording lasts', async () => {
  jest.mocked(activateKeepAwakeAsync).mockClear();
  jest.mocked(deactivateKeepAwake).mockClear();
  await tap();
  await wait(1000);
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  await tap();
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test('the start is felt, on iOS before the microphone silences haptics', async () => {
  const feltWhile = [];
  jest.mocked(impactAsync).mockImplementationOnce(async (style) => {
    feltWhile.push([style, phone.recorder.state]);
  });
  await hold(1000);

  expect(feltWhile).toEqual([['heavy', Platform.OS === 'ios' ? 'idle' : 'recording']]);
});

test('it stops by itself at two minutes, and transcribes once', async () => {
  await hold(121_000);

  expect(api.calls('ai.transcribe')).toHaveLength(1);
  expectMicrophoneClosed();
});

test('letting go while the microphone opens leaves it closed, and ready for the next take', async () => {
  let finishPreparing;
  phone.preparing = new Promise((resolve) => (finishPreparing = resolve));
  await hold(500);
  await act(async () => finishPreparing());

  expectMicrophoneClosed();
  expect(api.calls('ai.transcribe')).toEqual([]);

  await hold(1000);
  expect(field(BOX)).toHaveDisplayValue(SAMPLE_TRANSCRIPT);
});

test('leaving the app stops the recording and keeps what was said', async () => {
  const listen = jest.spyOn(AppState, 'addEventListener');
  await tap();
  await wait(1000);
  await act(async () => listen.mock.calls.at(-1)[1]('background'));

  expect(field(BOX)).toHaveDisplayValue(SAMPLE_TRANSCRIPT);
  expectMicrophoneClosed();
});

test('closing the screen closes the microphone, and neither uploads nor keeps the audio', async () => {
  await tap();
  await wait(1000);
  unmount();
  await settle();

  expectMicrophoneClosed();
  expect(api.calls('ai.transcribe')).toEqual([]);
  expect(phone.files.size).toBe(0);
});

test('the press that asks for permission doesn’t record', async () => {
  phone.permission = { granted: false, canAskAgain: true };
  await touch('pressIn');

  expect(screen.getByText('The microphone is ready')).toBeOnTheScreen();
  expectMicrophoneClosed();
});

test.each([
  ['just denied', true, 1],
  ['denied for good', false, 0],
])('permission %s explains, and links to the settings', async (_name, canAskAgain, prompts) => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  openSettings.mockClear();
  Object.assign(phone, { permission: { granted: false, canAskAgain }, allows: false });
  await tap();

  expect(screen.getByText('Saybill can’t use the microphone')).toBeOnTheScreen();
  expect(phone.prompts).toBe(prompts);
  await press('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test.each([
  ['silence', -70, 2000],
  ['a slip of the thumb', -20, 100],
])('%s gives "Nothing heard" without an upload', async (_name, levelDb, ms) => {
  phone.levelDb = levelDb;
  await hold(ms);

  expect(screen.getByText('Nothing heard')).toBeOnTheScreen();
  expect(api.calls('ai.transcribe')).toEqual([]);
  expect(phone.files.size).toBe(0);
});

test('an empty transcript gives "Nothing heard"', async () => {
  api.transcript = ' ';
  await hold(2000);

  expect(screen.getByText('Nothing heard')).toBeOnTheScreen();
  expect(field(BOX)).toHaveDisplayValue('');
});

test('a microphone that is busy, or fails midway, says so', async () => {
  phone.isBusy = true;
  await tap();
  expect(screen.getByText('Couldn’t record')).toBeOnTheScreen();
  expectMicrophoneClosed();

  phone.isBusy = false;
  await tap();
  await wait(1000);
  await act(async () => phone.recorder.finish({ hasError: true, url: null }));
  expect(screen.getByText('Couldn’t record')).toBeOnTheScreen();
  expectMicrophoneClosed();
});

test('a recording that the connection cut off is sent again without speaking again', async () => {
  await tap();
  await wait(2000);
  await setOnline(false);
  await tap();
  expect(screen.getByText('Couldn’t transcribe your recording')).toBeOnTheScreen();
  expect(phone.files.size).toBe(1);

  await setOnline(true);
  await press('Retry with the same recording');
  expect(field(BOX)).toHaveDisplayValue(SAMPLE_TRANSCRIPT);
  expect(phone.files.size).toBe(0);
});

test('a transcript that passes the limit is kept whole, with a word about it', async () => {
  const typed = 'x'.repeat(1990);
  type(BOX, typed);
  await hold(2000);

  expect(field(BOX)).toHaveDisplayValue(`${typed} ${SAMPLE_TRANSCRIPT}`);
  expect(
    screen.getByText(/40 characters over the limit of 2,000. Nothing was cut/),
  ).toBeOnTheScreen();
});
