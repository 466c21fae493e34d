import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format, parse } from 'date-fns';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { palette } from '../../theme/tokens';
import type { DateTimePickerProps } from '../adapters';

const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

function buildPickerOptions({ mode, value, minimum, maximum, onChange }: DateTimePickerProps) {
  const parseValue = (text: string) => parse(text, VALUE_FORMATS[mode], new Date());
  return {
    mode,
    value: parseValue(value),
    minimumDate: minimum ? parseValue(minimum) : undefined,
    maximumDate: maximum ? parseValue(maximum) : undefined,
    onValueChange: (_event: unknown, selected: Date) =>
      onChange(format(selected, VALUE_FORMATS[mode])),
  };
}

/** Opens once. The library's component would reset the dialog each time that its parent renders. */
function AndroidDialog(props: DateTimePickerProps) {
  const openDialog = useEffectEvent(() => {
    const { onChange, onClose } = props;
    function closeWithValue(value: string) {
      onClose();
      onChange(value);
    }
    DateTimePickerAndroid.open({
      ...buildPickerOptions({ ...props, onChange: closeWithValue }),
      onDismiss: onClose,
    });
  });
  useEffect(() => openDialog(), []);
  return null;
}

function IosInlinePicker(props: DateTimePickerProps) {
  return (
    <DateTimePicker
      {...buildPickerOptions(props)}
      accessibilityLabel={props.label}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      locale={props.locale}
      themeVariant="light"
      accentColor={palette.brandFill}
    />
  );
}

export const NativeDateTimePicker = Platform.OS === 'android' ? AndroidDialog : IosInlinePicker;
