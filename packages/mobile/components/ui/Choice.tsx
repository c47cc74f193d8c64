import { Field, type FieldProps } from './Field';
import { Segmented } from './Segmented';

interface ChoiceProps<Value> extends FieldProps {
  values: readonly Value[];
  nameOf(value: Value): string;
  value: Value;
  onChange(value: Value): void;
}

/** A form's labelled choice of one among a few. */
export function Choice<Value extends string>({ values, nameOf, value, onChange, ...field }: ChoiceProps<Value>) {
  const options = values.map((option) => ({ value: option, label: nameOf(option) }));
  return (
    <Field {...field}>
      <Segmented role="radio" label={field.label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
