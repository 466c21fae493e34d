import DateTimePicker from '@react-native-community/datetimepicker';
import { format, parse } from 'date-fns';
import { Platform } from 'react-native';

import { palette } from '../../theme/tokens';
import type { DateTimePickerProps } from '../adapters';

const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const IOS_DISPLAYS = { date: 'inline', time: 'spinner' } as const;

/** Android shows a dialog, which closes with the choice. iOS shows the picker in place. */
export function NativeDateTimePicker(props: DateTimePickerProps) {
  const { mode, label, locale, value, minimum, maximum, onChange, onClose } = props;
  const parseValue = (text: string) => parse(text, VALUE_FORMATS[mode], new Date());
  const isDialog = Platform.OS === 'android';

  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display={isDialog ? 'default' : IOS_DISPLAYS[mode]}
      locale={locale}
      themeVariant="light"
      accentColor={palette.brandFill}
      value={parseValue(value)}
      minimumDate={minimum ? parseValue(minimum) : undefined}
      maximumDate={maximum ? parseValue(maximum) : undefined}
      onDismiss={onClose}
      onValueChange={(_event, selected) => {
        if (isDialog) onClose();
        onChange(format(selected, VALUE_FORMATS[mode]));
      }}
    />
  );
}
