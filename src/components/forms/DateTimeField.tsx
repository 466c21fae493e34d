import { useState } from 'react';
import { Keyboard } from 'react-native';

import { getLocale } from '../../locales';
import { formatDate, formatTimeOfDay } from '../../locales/format';
import { getAdapters, type DateTimePickerProps } from '../../platform/adapters';
import { PickerField } from '../ui';

interface DateTimeFieldProps extends Omit<DateTimePickerProps, 'locale' | 'onClose'> {
  error?: string;
  hint?: string;
}

/** A date (YYYY-MM-DD) or a time of day (HH:mm), chosen with the system's picker. */
export function DateTimeField({ error, hint, ...pickerProps }: DateTimeFieldProps) {
  const { DateTimePicker } = getAdapters();
  const [isOpen, setIsOpen] = useState(false);
  const { mode, label, value } = pickerProps;
  return (
    <PickerField
      label={label}
      error={error}
      hint={hint}
      icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
      valueText={mode === 'date' ? formatDate(value, 'dateWithYear') : formatTimeOfDay(value)}
      onPress={() => {
        Keyboard.dismiss();
        setIsOpen(!isOpen);
      }}>
      {isOpen && (
        <DateTimePicker {...pickerProps} locale={getLocale()} onClose={() => setIsOpen(false)} />
      )}
    </PickerField>
  );
}
