import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal, PixelRatio, Platform, ScrollView, View } from 'react-native';
import { ChoiceField, Screen, Sheet, Text, TextField } from '@/components/ui';

const WINDOW_HEIGHT = 844;
const isIos = Platform.OS === 'ios';

function moveKeyboard(move, screenY) {
  const event = { duration: 0, endCoordinates: { screenY, height: WINDOW_HEIGHT - screenY } };
  for (const tense of isIos ? ['Will', 'Did'] : ['Did'])
    act(() => DeviceEventEmitter.emit(`keyboard${tense}${move}`, event));
}
const openKeyboard = (top) => moveKeyboard('Show', top);
const closeKeyboard = () => moveKeyboard('Hide', WINDOW_HEIGHT);
const layOut = (view, height) => fireEvent(view, 'layout', { nativeEvent: { layout: { height } } });

async function show(content) {
  render(content);
  await act(() => jest.advanceTimersByTimeAsync(0));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  closeKeyboard();
  jest.useRealTimers();
});

test.each([
  ['screen', <Screen key="screen" title="Client" />],
  ['sheet', <Sheet key="sheet" visible title="Client" onClose={jest.fn()} />],
])('a %s makes room for a keyboard that was open before it', async (_name, content) => {
  openKeyboard(500);
  await show(content);
  const frame = screen.getByTestId('above-keyboard');
  layOut(frame, WINDOW_HEIGHT);
  expect(frame).toHaveStyle({ paddingBottom: 344 });

  closeKeyboard();
  expect(frame).toHaveStyle({ paddingBottom: 0 });
});

test('with large text, the banner folds away for the keyboard and keeps what it holds', async () => {
  const fontScale = jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1);
  await show(<Screen title="Quote" banner={<Text>2 to check</Text>} />);
  const banner = screen.getByTestId('banner');
  openKeyboard(500);
  expect(banner).not.toHaveStyle({ height: 0 });
  closeKeyboard();

  fontScale.mockReturnValue(2);
  openKeyboard(500);
  expect(banner).toHaveStyle({ height: 0 });
  expect(banner).toHaveTextContent('2 to check');
  closeKeyboard();
  expect(banner).not.toHaveStyle({ height: 0 });
});

test('an amount is selected on focus, and on Android never again while it is typed', async () => {
  await show(<TextField label="Price" kind="decimal" value="85" />);
  const price = screen.getByLabelText('Price');
  expect(price).toHaveProp('selectTextOnFocus', true);

  fireEvent(price, 'focus');
  expect(price).toHaveProp('selectTextOnFocus', isIos);
  fireEvent(price, 'blur');
  expect(price).toHaveProp('selectTextOnFocus', true);
});

if (isIos) {
  test.each([
    ['under the keyboard comes into sight', { top: 400, height: 120 }, [[{ y: 228 }]]],
    ['taller than the room shows its start', { top: 400, height: 500 }, [[{ y: 400 }]]],
    ['in sight stays where it is', { top: 100, height: 120 }, []],
  ])('a focused field %s', async (_name, { top, height }, scrolls) => {
    await show(
      <Screen title="Send">
        <TextField label="Message" multiline />
      </Screen>,
    );
    // Jest lays nothing out, and its ScrollView has no inner view.
    const scroller = screen.UNSAFE_getByType(ScrollView);
    scroller.props.innerViewRef.current = {};
    scroller.instance.scrollTo.mockClear();
    View.prototype.measureLayout.mockImplementation((_content, done) => done(0, top, 0, height));
    layOut(scroller, 300);

    fireEvent(screen.getByLabelText('Message'), 'focus');
    openKeyboard(500);
    expect(scroller.instance.scrollTo.mock.calls).toEqual(scrolls);
  });

  test('a sheet opens over a sheet without a Modal, of which iOS manages only one', async () => {
    await show(
      <Sheet visible title="Payment" onClose={jest.fn()}>
        <ChoiceField label="Method" options={[{ value: 'cash', label: 'Cash' }]} value="cash" />
      </Sheet>,
    );
    fireEvent.press(screen.getByRole('button', { name: 'Method' }));

    expect(await screen.findByRole('button', { name: 'Done' })).toBeVisible();
    expect(screen.UNSAFE_queryAllByType(Modal)).toEqual([]);
  });
}
