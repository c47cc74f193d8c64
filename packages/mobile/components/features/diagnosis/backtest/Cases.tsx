import { formatPrice, type BacktestCase } from '@tidebell/shared';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import List from 'lucide-react-native/icons/list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../../hooks/useFormat';
import { openStock } from '../../../../lib/navigation';
import { useTheme } from '../../../../theme';
import { ChangePill, SectionHeader } from '../../../shared';
import { Button, ListCard, MenuRow, Row, Text } from '../../../ui';
import { formatCount } from '../figures';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 20;

interface CasesProps {
  cases: BacktestCase[];
  /** Can be more than are listed. */
  total: number;
  pooled: boolean;
  timeZone: string;
}

export function Cases({ cases, total, pooled, timeZone }: CasesProps) {
  const { t } = useTranslation('diagnosis');
  const { colors } = useTheme();
  const format = useFormat();
  const [limit, setLimit] = useState(FIRST_SHOWN);
  const shown = cases.slice(0, limit);

  return (
    <>
      <SectionHeader
        icon={List}
        title={t('cases.title')}
        trailing={
          <Text size={13} tone="secondary">
            {t('cases.count', { shown: shown.length, total: formatCount(total) })}
          </Text>
        }
      />
      <ListCard>
        {shown.map(({ symbol, signalTs, entryPrice, exitPrice, netReturn }) => (
          <MenuRow
            key={symbol + signalTs}
            testID="case"
            title={format.time(signalTs, 'date', timeZone)}
            hint={`${pooled ? `${symbol} · ` : ''}${formatPrice(symbol, entryPrice)} → ${formatPrice(symbol, exitPrice)}`}
            accessibilityHint={t('cases.open')}
            onPress={() => openStock(symbol, { interval: 'day', at: signalTs })}
            trailing={
              <Row gap="xs">
                <ChangePill percent={netReturn * 100} size={13} />
                <ChevronRight size={18} color={colors.secondary} />
              </Row>
            }
          />
        ))}
      </ListCard>
      {limit < cases.length && (
        <Button compact variant="tonal" label={t('cases.more')} onPress={() => setLimit(limit + MORE_SHOWN)} />
      )}
    </>
  );
}
