import type { Backtest } from '@tidebell/shared';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../../hooks/useFormat';
import { LineChart } from '../charts/LineChart';
import { formatReturn } from '../figures';
import { TitledCard } from '../TitledCard';
import { returnTicks } from './return-ticks';

export function EquityCurve({ backtest: { equity, stocks }, timeZone }: { backtest: Backtest; timeZone: string }) {
  const { t } = useTranslation('diagnosis');
  const format = useFormat();
  const held = equity.map(({ buyAndHold }) => buyAndHold - 1);
  const traded = equity.map(({ strategy }) => strategy - 1);
  const caption = stocks > 1 ? t('equity.captionOfMany', { stocks }) : t('equity.caption');

  return (
    <TitledCard title={t('equity.title')} icon={ChartLine} caption={caption} testID="equity">
      <LineChart
        label={t('equity.spoken')}
        lines={[
          { name: t('equity.buyAndHold'), tone: 'neutral', values: held },
          { name: t('equity.strategy'), tone: 'accent', values: traded },
        ]}
        ticks={returnTicks([...held, ...traded])}
        formatValue={(value) => formatReturn(value, 0)}
        dateAt={(point) => format.time(equity[point].ts, 'month', timeZone)}
      />
    </TitledCard>
  );
}
