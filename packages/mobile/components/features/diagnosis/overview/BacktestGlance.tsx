import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { themedStyles, useTheme } from '../../../../theme';
import { Column, Pill, Row, Text, Touchable } from '../../../ui';
import { formatCount, formatRate, formatReturn } from '../figures';
import { VERDICT_LOOKS } from '../track-record/verdict-looks';
import type { ScoredDiagnosis } from '../useDiagnosis';

interface FigureProps {
  measure: 'winRate' | 'avgReturn' | 'samples';
  value: string;
  beside: string;
}

function Figure({ measure, value, beside }: FigureProps) {
  const { t } = useTranslation('diagnosis');
  const styles = useStyles();
  return (
    <Column style={styles.figure}>
      <Text size={11} tone="secondary">
        {t(`record.${measure}`)}
      </Text>
      <Text size={20} weight={800} testID={`glance-${measure}`}>
        {value}
      </Text>
      <Text size={11} tone="secondary">
        {beside}
      </Text>
    </Column>
  );
}

export function BacktestGlance({ backtest, onPress }: Pick<ScoredDiagnosis, 'backtest'> & { onPress(): void }) {
  const { t } = useTranslation('diagnosis');
  const { colors } = useTheme();
  const styles = useStyles();
  const { verdict, signal, anyDay, holdBars, stocks, pooled } = backtest;
  const usually = (figure: string) => t('glance.anyDay', { figure });

  return (
    <Touchable accessibilityHint={t('glance.open')} onPress={onPress} style={styles.glance}>
      <Row gap="xs">
        <Column fill>
          <Text size={13} weight={600}>
            {t('glance.title', { days: holdBars })}
          </Text>
        </Column>
        <Pill {...VERDICT_LOOKS[verdict]} label={t(`record.verdict.${verdict}`)} />
        <ChevronRight size={16} color={colors.secondary} />
      </Row>
      {signal && anyDay && (
        <Row wrap align="flex-start">
          <Figure measure="winRate" value={formatRate(signal.winRate)} beside={usually(formatRate(anyDay.winRate))} />
          <Figure
            measure="avgReturn"
            value={formatReturn(signal.avgReturn)}
            beside={usually(formatReturn(anyDay.avgReturn))}
          />
          <Figure
            measure="samples"
            value={formatCount(signal.samples)}
            beside={pooled ? t('glance.pooled', { stocks }) : t('glance.own')}
          />
        </Row>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(({ space }) => ({
  figure: { flexGrow: 1 },
  glance: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
}));
