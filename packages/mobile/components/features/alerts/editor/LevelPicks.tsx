import { formatPercent, formatPrice, indicatorEndpoints, type SecurityDetail } from '@tidebell/shared';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../../hooks/useApi';
import { LARGEST_TAB_SCALE, themedStyles, toneOfChange, TOUCH_TARGET, type Tone } from '../../../../theme';
import { Chip, ChipRow, Column, Row, Text, Touchable } from '../../../ui';
import { roundLevel } from '../rules';

const STEPS = [-10, -5, -2, 2, 5, 10];

function Step({ percent, onPress }: { percent: number; onPress(): void }) {
  const tone = toneOfChange(percent);
  const styles = useStyles(tone);
  return (
    <Touchable feedback="dim" onPress={onPress} style={styles.target}>
      <Column style={styles.step}>
        <Text
          size={13}
          weight={600}
          tone={tone}
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={LARGEST_TAB_SCALE}
        >
          {formatPercent(percent, 0)}
        </Text>
      </Column>
    </Touchable>
  );
}

interface LevelPicksProps {
  security: SecurityDetail;
  last: number;
  onPick(level: number): void;
}

/** One-tap levels: steps from the price, the nearest support and resistance, and the year's range. */
export function LevelPicks({ security: { symbol, yearHigh, yearLow }, last, onPick }: LevelPicksProps) {
  const { t } = useTranslation('alerts');
  const levels = useApiQuery(indicatorEndpoints.levels, { query: { symbol, interval: 'day' } }).data ?? [];
  const prices = levels.map(({ price }) => price);
  const landmarks = [
    ['resistance', prices.filter((price) => price > last).at(-1)],
    ['support', prices.find((price) => price < last)],
    ['yearHigh', yearHigh],
    ['yearLow', yearLow],
  ] as const;
  const pick = (level: number) => onPick(roundLevel(symbol, level));

  return (
    <Column>
      <Row gap="xs">
        {STEPS.map((percent) => (
          <Step key={percent} percent={percent} onPress={() => pick(last * (1 + percent / 100))} />
        ))}
      </Row>
      <ChipRow>
        {landmarks.map(([name, level]) =>
          level ? (
            <Chip
              key={name}
              label={`${t(`landmark.${name}`)} ${formatPrice(symbol, level)}`}
              onPress={() => pick(level)}
            />
          ) : null,
        )}
      </ChipRow>
    </Column>
  );
}

const useStyles = themedStyles(({ colors, radius, space }, tone: Tone) => ({
  target: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  step: { paddingVertical: space.sm, borderRadius: radius.pill, backgroundColor: colors[tone].tint },
}));
