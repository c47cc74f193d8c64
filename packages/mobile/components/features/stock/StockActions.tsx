import { hasBrokerQueue, type Security } from '@tidebell/shared';
import { router } from 'expo-router';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../../store/connection';
import { LARGEST_THREE_ABREAST_SCALE, themedStyles } from '../../../theme';
import { Button, Row } from '../../ui';
import { openAlertEditor } from '../alerts/editor-link';

export function StockActions({ security }: { security: Security }) {
  const { symbol, type, status } = security;
  const { t } = useTranslation('stock');
  const styles = useStyles();
  const online = useOnline();
  const open = (page: 'brokers' | 'diagnosis') =>
    router.push({ pathname: `/stock/[symbol]/${page}`, params: { symbol } });
  const abreast = { compact: true, maxFontSizeMultiplier: LARGEST_THREE_ABREAST_SCALE, style: styles.button };

  return (
    <Row wrap style={styles.row}>
      {hasBrokerQueue(security) && (
        <Button {...abreast} variant="outline" label={t('brokerQueue')} onPress={() => open('brokers')} />
      )}
      {type === 'stock' && (
        <Button {...abreast} variant="tonal" label={t('diagnose')} onPress={() => open('diagnosis')} />
      )}
      <Button
        {...abreast}
        icon={BellPlus}
        label={t('setAlert')}
        disabled={!online || status === 'delisted'}
        onPress={() => openAlertEditor({ symbol })}
      />
    </Row>
  );
}

const useStyles = themedStyles(() => ({ row: { columnGap: 6 }, button: { flexGrow: 1 } }));
