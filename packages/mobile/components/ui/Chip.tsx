import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { themedStyles, TOUCH_TARGET, useTheme, type Tone } from '../../theme';
import { Row } from './Flex';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** Makes the chip a checkbox. Without it, it is a button. */
  selected?: boolean;
  icon?: LucideIcon;
  tone?: Tone;
}

export function Chip({ label, selected, icon: Icon, tone = 'accent', style, ...props }: ChipProps) {
  const { colors } = useTheme();
  const styles = useStyles(tone);
  const shown = selected ? tone : 'neutral';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      feedback="dim"
      {...props}
      style={[styles.target, style]}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {Icon && <Icon size={14} color={colors[shown].text} />}
        <Text size={13} weight={600} tone={shown} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways, out to the screen's edges. */
export function ChipRow({ ref, children }: PropsWithChildren<{ ref?: Ref<ScrollView> }>) {
  const styles = useStyles('accent');
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <Row style={styles.row}>{children}</Row>
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors, radius, space }, tone: Tone) => ({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 34,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors[tone].mark, backgroundColor: colors[tone].tint },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
  row: { paddingHorizontal: space.gutter },
}));
