import { useState } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';
import { parseNumber } from '../../lib/parse-number';
import { Input, type InputProps } from './Input';

interface Bound<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Shown in place of the schema's message. */
  invalidText?: string;
}

function useBinding<Values extends FieldValues, Output>({ control, name, invalidText }: Bound<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return { ref, value, onChange, onBlur, error: fieldState.error && (invalidText ?? fieldState.error.message) };
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  invalidText,
  ...props
}: Bound<Values, Output> & InputProps) {
  const { value, onChange, ...binding } = useBinding({ control, name, invalidText });
  return <Input {...binding} value={value ?? ''} onChangeText={onChange} {...props} />;
}

interface NumberProps extends Omit<InputProps, 'value' | 'onChange'> {
  /** Gives a keypad with a minus sign. */
  signed?: boolean;
}

interface NumberValue {
  /** Null or undefined when empty, and NaN when the text is not a number. */
  value: number | null | undefined;
  onChange(value: number | null): void;
}

const SIGNED_KEYPAD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
  default: 'default',
} as const);

export function NumberInput({ value, onChange, signed, ...props }: NumberProps & NumberValue) {
  const [typed, setTyped] = useState('');
  // "1." and "1.50" stay as typed for as long as they mean the value.
  const text = Object.is(parseNumber(typed), value ?? null) ? typed : String(Number.isFinite(value) ? value : '');
  return (
    <Input
      keyboardType={signed ? SIGNED_KEYPAD : 'decimal-pad'}
      maxLength={20}
      {...props}
      value={text}
      onChangeText={(next) => {
        setTyped(next);
        onChange(parseNumber(next));
      }}
    />
  );
}

export function NumberField<Values extends FieldValues, Output>({
  control,
  name,
  invalidText,
  ...props
}: Bound<Values, Output> & NumberProps) {
  return <NumberInput {...useBinding({ control, name, invalidText })} {...props} />;
}
