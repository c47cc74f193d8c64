import { View, type StyleProp, type ViewStyle } from 'react-native';
import { LARGEST_TAB_SCALE, themedStyles, TOUCH_TARGET } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** With more than this, each segment is as wide as its label needs, and those that don't fit take a second row. */
const MOST_EQUAL_SEGMENTS = 2;

interface SegmentedProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  /** Read out by screen readers. */
  label?: string;
  /** `tab` switches what is shown; `radio` sets a value in a form. */
  role?: 'tab' | 'radio';
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Segmented<Value extends string | number>({
  options,
  value,
  onChange,
  label,
  role = 'tab',
  disabled,
  style,
}: SegmentedProps<Value>) {
  const styles = useStyles();
  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const chosen = option.value === value;
        const state = role === 'tab' ? { 'aria-selected': chosen } : { 'aria-checked': chosen };
        return (
          <Touchable
            key={option.value}
            role={role}
            {...state}
            feedback="dim"
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.target, options.length <= MOST_EQUAL_SEGMENTS && styles.equal]}
          >
            <View style={[styles.segment, chosen && styles.chosen]}>
              <Text
                size={13}
                weight={600}
                tone={chosen ? 'accent' : 'secondary'}
                align="center"
                maxFontSizeMultiplier={LARGEST_TAB_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  target: { flexGrow: 1, flexShrink: 1, minHeight: TOUCH_TARGET, padding: 3 },
  equal: { flexBasis: 0 },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 2, borderRadius: 11 },
  chosen: { backgroundColor: colors.accent.tint },
}));
