import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { fontFamily, LARGEST_TEXT_SCALE, LINE_HEIGHTS, themedStyles, useTheme, type Tone } from '../../theme';
import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface InputProps extends FieldProps, TextInputProps {
  icon?: LucideIcon;
  /** A unit after the text, such as % or HKD. */
  suffix?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Input({ label, hideLabel, hint, error, icon: Icon, suffix, trailing, style, ...props }: InputProps) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const styles = useStyles(error ? 'red' : 'accent');
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);

  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error}>
      <View style={[styles.box, focused && styles.focused, Boolean(error) && styles.invalid]}>
        {Icon && <Icon size={18} color={focused ? colors.accent.text : colors.secondary} />}
        <TextInput
          aria-label={label}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.secondary}
          selectionColor={colors.accent.mark}
          maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
          {...props}
          secureTextEntry={props.secureTextEntry && !revealed}
          onFocus={(event) => {
            setFocused(true);
            props.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            props.onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multiline, style]}
        />
        {suffix ? (
          <Text size={13} weight={600} tone="secondary" style={styles.suffix}>
            {suffix}
          </Text>
        ) : null}
        {props.secureTextEntry && (
          <IconButton
            variant="plain"
            icon={revealed ? EyeOff : Eye}
            label={t(revealed ? 'hideTyped' : 'showTyped')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {trailing}
      </View>
    </Field>
  );
}

export function SearchInput(props: InputProps & { value: string; onChangeText(text: string): void }) {
  const { t } = useTranslation();
  const clear = <IconButton variant="plain" icon={X} label={t('clear')} onPress={() => props.onChangeText('')} />;
  return (
    <Input
      hideLabel
      icon={Search}
      role="searchbox"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      maxLength={60}
      trailing={props.value ? clear : null}
      {...props}
    />
  );
}

const useStyles = themedStyles(({ colors, radius, space }, halo: Tone) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingRight: space.xs,
    gap: 10,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent.mark, boxShadow: `0 0 0 3px ${colors[halo].tint}` },
  invalid: { borderColor: colors.red.mark },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingVertical: space.md,
    paddingLeft: 0,
    paddingRight: space.sm,
    color: colors.text,
    fontFamily: fontFamily(400),
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 120, lineHeight: LINE_HEIGHTS[16], textAlignVertical: 'top' },
  suffix: { paddingRight: 10 },
}));
