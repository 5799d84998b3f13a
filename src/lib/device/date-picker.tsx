import type { ReactNode } from 'react';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, Pressable, View } from 'react-native';
import { dayOf, localDate, timeOf, toDay, toMoment } from '../dates';

export type DatePickerProps = {
  label: string;
  /** `YYYY-MM-DD` for a date and `HH:MM` for a time. */
  value: string;
  mode: 'date' | 'time';
  onChange: (value: string) => void;
  className: string;
  /** The value as text, where the system draws no control of its own. */
  children: ReactNode;
};

/** The system's picker: a compact control on iOS, a dialog on Android. */
export function DatePicker({ label, value, mode, onChange, className, children }: DatePickerProps): ReactNode {
  const { i18n } = useTranslation();
  const [today] = useState(() => toDay(new Date()));
  const picker = {
    mode,
    value: mode === 'date' ? localDate(value, '12:00') : localDate(today, value),
    onValueChange: (_event: unknown, date: Date) => onChange((mode === 'date' ? dayOf : timeOf)(toMoment(date))),
  };

  if (Platform.OS === 'ios') {
    return (
      <View className="min-h-12 items-start justify-center">
        <DateTimePicker {...picker} display="compact" locale={i18n.language === 'zh' ? 'zh-Hans' : undefined} accessibilityLabel={label} />
      </View>
    );
  }

  function open(): void {
    Keyboard.dismiss();
    DateTimePickerAndroid.open(picker);
  }

  return <Pressable role="button" aria-label={label} aria-valuetext={value} className={`${className} active:opacity-60`} onPress={open}>{children}</Pressable>;
}
