import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { KeyboardController } from 'react-native-keyboard-controller';

import { countCharacters } from '../../rules/text';
import { LabeledInput, type LabeledInputProps } from '../ui';
import type { TextLimits } from './schemas';

interface FormTextFieldProps<Values extends FieldValues> extends LabeledInputProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string | undefined>;
  /** Shows a character counter. Longer text is kept and refused by the schema, never cut. */
  limits?: TextLimits;
}

const NEXT_KEY_PROPS = {
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
} as const;

/** With `returnKeyType="next"`, the return key moves to the next input on the screen. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  limits,
  ...props
}: FormTextFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, onChange, onBlur } = field;
  const text: string = field.value ?? '';
  return (
    <LabeledInput
      ref={ref}
      value={text}
      onChangeText={onChange}
      onBlur={onBlur}
      counter={limits && `${countCharacters(text)} / ${limits.maxLength}`}
      {...(props.returnKeyType === 'next' && NEXT_KEY_PROPS)}
      {...props}
      error={fieldState.error?.message ?? props.error}
    />
  );
}
