import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { themedStyles, TOUCH_TARGET } from '../../theme';
import { MenuRow, type MenuRowProps } from './MenuRow';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 18;

interface SwitchState {
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** Only a picture, so that the whole row or a full-size target around it is the one control. */
function Track({ on }: { on: boolean }) {
  const styles = useStyles();
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(on ? THUMB_TRAVEL : 0, { duration: 140 }) }],
  }));
  return (
    <View style={[styles.track, on && styles.on]}>
      <Animated.View style={[styles.thumb, slide]} />
    </View>
  );
}

export function Switch({ label, value, onChange, disabled }: SwitchState & { label: string }) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      feedback="dim"
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <Track on={value} />
    </Touchable>
  );
}

export function SwitchRow({ value, onChange, ...row }: SwitchState & Omit<MenuRowProps, 'value' | 'trailing'>) {
  return (
    <MenuRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={<Track on={value} />}
    />
  );
}

const useStyles = themedStyles(({ colors, radius }) => ({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  track: { width: 46, padding: 3, borderRadius: radius.round, backgroundColor: colors.neutral.mark },
  on: { backgroundColor: colors.filled },
  thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: colors.onFilled },
}));
