import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import {
  confirm,
  DateField,
  DialogHost,
  ListRow,
  Sheet,
  TextField,
  toast,
  ToastHost,
} from '@/components/ui';
import { Overlay } from '@/components/ui/Overlay';
import { TapShield } from '@/components/ui/TapShield';
import { pickDate } from '../support/fields';
import { press } from '../support/render';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function dragSheet(translationY) {
  act(() =>
    fireGestureHandler(getByGestureTestId('sheet-drag'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.END, translationY },
    ]),
  );
}

test('a date field gives the picked day, and can be cleared', async () => {
  const [onChange, onClear] = [jest.fn(), jest.fn()];
  render(<DateField label="Due date" value="2026-03-01" onChange={onChange} onClear={onClear} />);
  expect(screen.getByText('1 Mar 2026')).toBeVisible();

  pickDate('Due date', '2026-03-29');
  expect(onChange.mock.calls).toEqual([['2026-03-29']]);
  await press('Clear Due date');
  expect(onClear).toHaveBeenCalled();
});

test('a sheet closes when dragged far enough', async () => {
  const onClose = jest.fn();
  render(<Sheet visible title="Payment" onClose={onClose} />);
  await screen.findByText('Payment');

  dragSheet(30);
  expect(onClose).not.toHaveBeenCalled();
  dragSheet(150);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a sheet with unsaved work asks before closing', async () => {
  const onClose = jest.fn();
  render(
    <>
      <Sheet visible hasUnsavedWork title="Payment" onClose={onClose} />
      <DialogHost />
    </>,
  );

  await press('Close');
  await press('Keep editing');
  expect(onClose).not.toHaveBeenCalled();

  await press('Close');
  await press('Discard');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a dialog covers the spot of the tap that opened it, for a moment', () => {
  render(
    <>
      <ListRow title="Delete" onPress={() => confirm({ title: 'Sure?', confirmLabel: 'Yes' })} />
      <TapShield />
      <DialogHost />
    </>,
  );
  fireEvent.press(screen.getByLabelText('Delete'), { nativeEvent: { pageX: 200, pageY: 430 } });

  const overlay = within(screen.UNSAFE_getByType(Overlay));
  const shield = () => overlay.queryByTestId('tap-shield', { includeHiddenElements: true });
  expect(shield()).toHaveStyle({ left: 200, top: 430 });
  act(() => jest.advanceTimersByTime(500));
  expect(shield()).toBeNull();
});

test('a row covers the tapped spot only until a swipe could follow', () => {
  render(
    <>
      <ListRow title="Open" onPress={jest.fn()} />
      <TapShield />
    </>,
  );
  fireEvent.press(screen.getByLabelText('Open'), { nativeEvent: { pageX: 200, pageY: 430 } });

  const shield = () => screen.queryByTestId('tap-shield', { includeHiddenElements: true });
  expect(shield()).not.toBeNull();
  act(() => jest.advanceTimersByTime(250));
  expect(shield()).toBeNull();
});

test.each([
  ['a tap on it', () => fireEvent.press(screen.getByText('No price'))],
  ['typing', () => fireEvent.changeText(screen.getByLabelText('Price'), '8')],
])('%s puts a toast away', (_, respond) => {
  render(
    <>
      <TextField label="Price" />
      <ToastHost />
    </>,
  );
  act(() => toast.error('No price'));
  expect(screen.getByText('No price')).toBeOnTheScreen();
  respond();
  expect(screen.queryByText('No price')).toBeNull();
});
