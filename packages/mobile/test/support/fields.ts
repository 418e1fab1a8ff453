import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { dayToDate } from '@saybill/shared';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

const open = (label) => fireEvent.press(screen.getByRole('button', { name: label }));
const finish = () => fireEvent.press(screen.getAllByRole('button', { name: 'Done' }).at(-1));

/** Picks a value in a `ChoiceField`: a wheel in a sheet on iOS, an inline picker on Android. */
export function choose(label, value) {
  if (Platform.OS === 'ios') {
    open(label);
    fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', value);
    finish();
  } else {
    const picker = screen
      .UNSAFE_getAllByType(Picker)
      .findLast(({ props }) => props.accessibilityLabel === label);
    fireEvent(picker, 'valueChange', value);
  }
}

/** Picks a day in a `DateField`: a calendar in a sheet on iOS, the system's dialog on Android. */
export function pickDate(label, day) {
  if (Platform.OS === 'ios') {
    open(label);
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, dayToDate(day));
    finish();
  } else {
    jest
      .spyOn(DateTimePickerAndroid, 'open')
      .mockImplementationOnce(({ onValueChange }) => onValueChange({}, dayToDate(day)));
    open(label);
  }
}
