import { formatPercent, formatPrice, type SecurityDetail } from '@tidebell/shared';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { useQuote } from '../../../../hooks/useQuote';
import { themedStyles } from '../../../../theme';
import { Column, IconTile, Text, Touchable } from '../../../ui';
import { openAlert, openAlertEditor } from '../../alerts/editor-link';
import { distanceToLevel } from '../../alerts/rules';
import { useSymbolAlerts } from '../../alerts/useAlerts';
import type { PlanLevel } from './plan-levels';

/** Opens a new alert at the level, or the one that already watches it. */
export function LevelRow({ security: { symbol, quote }, level }: { security: SecurityDetail; level: PlanLevel }) {
  const { t } = useTranslation('diagnosis');
  const styles = useStyles();
  const last = useQuote(symbol, quote)?.last;
  const rule = { kind: level.alertKind, threshold: level.price };
  const watching = useSymbolAlerts(symbol).find(
    ({ state, kind, threshold }) => state === 'active' && kind === rule.kind && threshold === rule.threshold,
  );
  const name = t(`level.${level.name}`);

  function standing(): string | undefined {
    if (!last) return undefined;
    const distance = distanceToLevel(rule, last);
    const price = formatPrice(symbol, last);
    return distance ? t('level.away', { move: formatPercent(distance, 1), price }) : t('level.reached', { price });
  }

  function open(): void {
    if (watching) openAlert(watching.id);
    else openAlertEditor({ symbol, ...rule, note: t('level.note', { name }) });
  }

  return (
    <Touchable accessibilityHint={t(watching ? 'level.editAlert' : 'level.setAlert')} onPress={open} style={styles.row}>
      <Column fill>
        <Text size={13} weight={600}>
          {name}
        </Text>
        <Text size={11} tone="secondary">
          {standing()}
        </Text>
      </Column>
      <Column align="flex-end" style={styles.prices}>
        <Text weight={700} align="right">
          {level.prices.map((price) => formatPrice(symbol, price)).join('–')}
        </Text>
        {watching && (
          <Text size={11} weight={600} tone="amber">
            {t('level.watching')}
          </Text>
        )}
      </Column>
      <IconTile icon={watching ? BellRing : BellPlus} tone={watching ? 'amber' : 'accent'} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingLeft: space.md, padding: space.sm },
  prices: { maxWidth: '45%' },
}));
