import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { themedStyles, useTheme } from '../../theme';
import { ListCard } from './Card';
import { Field, type FieldProps } from './Field';
import { MenuRow } from './MenuRow';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Choice<Value> {
  options: readonly { value: Value; label: string; hint?: string }[];
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
}

interface SelectButtonProps extends FieldProps {
  text: string | undefined;
  placeholder?: string;
  disabled?: boolean;
  onPress(): void;
}

/** Looks like an input, and opens a picker. */
export function SelectButton({ text, placeholder, disabled, onPress, ...field }: SelectButtonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const shown = text ?? placeholder ?? t('choose');
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${shown}`}
        disabled={disabled}
        onPress={onPress}
        style={[styles.box, Boolean(field.error) && styles.invalid]}
      >
        <Text size={16} tone={text ? 'text' : 'secondary'} numberOfLines={1} style={styles.text}>
          {shown}
        </Text>
        <ChevronDown size={18} color={colors.secondary} />
      </Touchable>
    </Field>
  );
}

export function OptionSheet<Value extends string | number>({
  options,
  value,
  onChange,
  ...sheet
}: Choice<Value> & SheetProps) {
  const { colors } = useTheme();
  return (
    <Sheet {...sheet}>
      <ListCard role="radiogroup">
        {options.map((option) => (
          <MenuRow
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            hint={option.hint}
            trailing={option.value === value && <Check size={20} color={colors.accent.text} />}
            onPress={() => {
              sheet.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}

export function Select<Value extends string | number>({
  options,
  value,
  onChange,
  ...button
}: Choice<Value> & Omit<SelectButtonProps, 'text' | 'onPress'>) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <SelectButton
        {...button}
        text={options.find((option) => option.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      <OptionSheet
        title={button.label}
        visible={open}
        onClose={() => setOpen(false)}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 50,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.red.mark },
  text: { flex: 1 },
}));
