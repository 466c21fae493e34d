import { PickerField, showMenu } from '../../components/ui';

interface ChoiceFieldProps<Value> {
  label: string;
  hint?: string;
  choices: Value[];
  value: Value;
  formatChoice: (value: Value) => string;
  onChange: (value: Value) => void;
}

/** A form field whose value is one of `choices`, chosen in a menu. */
export function ChoiceField<Value>(props: ChoiceFieldProps<Value>) {
  const { label, hint, choices, value, formatChoice, onChange } = props;
  const options = choices.map((choice) => ({
    label: formatChoice(choice),
    isSelected: choice === value,
    onSelect: () => onChange(choice),
  }));
  return (
    <PickerField
      label={label}
      hint={hint}
      valueText={formatChoice(value)}
      onPress={() => showMenu(label, options)}
    />
  );
}
