import { useTranslation } from 'react-i18next';
import { Circle, Rect, Svg } from 'react-native-svg';
import { themedStyles, useTheme } from '../../../../theme';
import { PremiumBlur } from '../../../shared';

const HEIGHT = 124;
const BAR_HEIGHTS = [14, 28, 52, 80, 92, 66, 38, 18];

/** The outlines of a ring and a histogram, the same for every stock. */
export function LockedScore() {
  const { t } = useTranslation('diagnosis');
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <PremiumBlur compact title={t('locked.title')} hint={t('locked.hint')} style={styles.blur}>
      <Svg width="100%" height="100%" viewBox={`0 0 358 ${HEIGHT}`} opacity={0.7}>
        <Circle cx={58} cy={HEIGHT / 2} r={36} fill="none" stroke={colors.accent.mark} strokeWidth={10} />
        {BAR_HEIGHTS.map((height, bar) => (
          <Rect
            key={bar}
            x={122 + bar * 28}
            y={HEIGHT - 14 - height}
            width={20}
            height={height}
            fill={colors[bar < BAR_HEIGHTS.length / 2 ? 'fall' : 'rise'].mark}
          />
        ))}
      </Svg>
    </PremiumBlur>
  );
}

const useStyles = themedStyles(() => ({ blur: { minHeight: HEIGHT } }));
