import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { dateToDay, dayToDate, formatDay } from '@saybill/shared';
import { clamp } from 'date-fns/clamp';
import { maxTime } from 'date-fns/constants';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useLanguage } from '@/i18n';
import { useTheme } from '@/theme';
import { Button } from './Button';
import { FieldFrame } from './FieldFrame';
import { FieldOpener } from './FieldOpener';
import { IconButton } from './IconButton';
import type { DateFieldProps } from './picker-props';
import { Sheet } from './Sheet';

export function DateField({
  value,
  onChange,
  onClear,
  min,
  max,
  ...field
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { colors, scheme } = useTheme();
  // The day marked in the iOS calendar, while that is open.
  const [marked, setMarked] = useState<Date | null>(null);
  const range = {
    minimumDate: min ? dayToDate(min) : undefined,
    maximumDate: max ? dayToDate(max) : undefined,
  };

  function choose(date: Date): void {
    setMarked(null);
    onChange(dateToDay(date));
  }

  function open(): void {
    const wanted = value ? dayToDate(value) : new Date();
    const start = clamp(wanted, {
      start: range.minimumDate ?? 0,
      end: range.maximumDate ?? maxTime,
    });
    if (Platform.OS === 'ios') setMarked(start);
    else
      DateTimePickerAndroid.open({
        ...range,
        mode: 'date',
        value: start,
        onValueChange: (_, date) => choose(date),
      });
  }

  return (
    <FieldFrame {...field} focused={marked !== null}>
      <FieldOpener
        label={field.label}
        shown={value ? formatDay(value, language) : undefined}
        placeholder={t('chooseDate')}
        icon="calendar-outline"
        disabled={field.disabled}
        onOpen={open}
      />
      {value && onClear ? (
        <IconButton
          icon="close-circle"
          label={t('clearField', { label: field.label })}
          disabled={field.disabled}
          onPress={onClear}
        />
      ) : null}
      {marked && (
        <Sheet
          visible
          title={field.label}
          onClose={() => setMarked(null)}
          footer={<Button label={t('actions.done')} onPress={() => choose(marked)} />}
        >
          <DateTimePicker
            {...range}
            mode="date"
            display="inline"
            value={marked}
            onValueChange={(_, date) => setMarked(date)}
            locale={language}
            themeVariant={scheme}
            accentColor={colors.accent}
            style={styles.calendar}
          />
        </Sheet>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
