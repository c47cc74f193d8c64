import BellPlus from 'lucide-react-native/icons/bell-plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { crosshairLevel } from '../../../chart/geometry/touch';
import type { Chart } from '../../../chart/useChart';
import { themedStyles, TOUCH_TARGET, useTheme } from '../../../theme';
import { Touchable } from '../../ui';

/** Rides on the crosshair beside the price axis. */
export function CrosshairAlertButton({ chart, onPress }: { chart: Chart; onPress(price: number): void }) {
  const { t } = useTranslation('chart');
  const { colors } = useTheme();
  const styles = useStyles();
  const { frame } = chart;
  const { crosshair } = chart.view;

  const level = useDerivedValue(() => {
    const aim = crosshair.get();
    const shown = aim && frame.get();
    return shown && { ...crosshairLevel(shown, aim), x: shown.layout.plotWidth };
  });
  const position = useAnimatedStyle(() => {
    const { x, y, price } = level.get() ?? { x: 0, y: 0, price: null };
    return {
      display: price ? 'flex' : 'none',
      transform: [{ translateX: x - TOUCH_TARGET + 6 }, { translateY: y - TOUCH_TARGET / 2 }],
    };
  });

  function press(): void {
    const price = level.get()?.price;
    crosshair.set(null);
    if (price) onPress(price);
  }

  return (
    <Animated.View style={[styles.rider, position]}>
      <Touchable aria-label={t('alertHere')} feedback="dim" onPress={press} style={styles.target}>
        <View style={styles.disc}>
          <BellPlus size={15} color={colors.onFilled} />
        </View>
      </Touchable>
    </Animated.View>
  );
}

const useStyles = themedStyles(({ colors, radius }) => ({
  rider: { position: 'absolute', top: 0, left: 0 },
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  disc: { padding: 6, borderRadius: radius.round, backgroundColor: colors.filled },
}));
