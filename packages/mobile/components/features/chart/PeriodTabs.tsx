import { INTERVALS, type Interval } from '@tidebell/shared';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LARGEST_TAB_SCALE, themedStyles, TOUCH_TARGET } from '../../../theme';
import { Row, Text, Touchable } from '../../ui';
import { chooseInterval } from './useChartPlace';

export function PeriodTabs({ value }: { value: Interval }) {
  const { t } = useTranslation(['chart', 'common']);
  const styles = useStyles();
  return (
    <Row gap="none" role="tablist" aria-label={t('period')} style={styles.tabs}>
      {INTERVALS.map((interval) => {
        const chosen = interval === value;
        return (
          <Touchable
            key={interval}
            role="tab"
            aria-selected={chosen}
            feedback="dim"
            onPress={() => chooseInterval(interval)}
            style={styles.target}
          >
            <View style={[styles.pill, chosen && styles.chosen]}>
              <Text
                size={13}
                weight={600}
                tone={chosen ? 'accent' : 'secondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={LARGEST_TAB_SCALE}
              >
                {t(`common:interval.${interval}`)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles(({ colors, radius }) => ({
  tabs: { flex: 1, minWidth: INTERVALS.length * TOUCH_TARGET, maxWidth: 320 },
  target: { flexGrow: 1, minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  pill: { alignItems: 'center', paddingVertical: 5, borderRadius: radius.pill },
  chosen: { backgroundColor: colors.accent.tint },
}));
