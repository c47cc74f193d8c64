import { hasBrokerQueue, type Security } from '@tidebell/shared';
import { router } from 'expo-router';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../../store/connection';
import { themedStyles } from '../../../theme';
import { Button, Row } from '../../ui';
import { openAlertEditor } from '../alerts/editor-link';

export function StockActions({ security }: { security: Security }) {
  const { symbol, type, status } = security;
  const { t } = useTranslation('stock');
  const styles = useStyles();
  const online = useOnline();
  const open = (page: 'brokers' | 'diagnosis') =>
    router.push({ pathname: `/stock/[symbol]/${page}`, params: { symbol } });

  return (
    <Row wrap>
      {hasBrokerQueue(security) && (
        <Button
          compact
          variant="outline"
          label={t('brokerQueue')}
          onPress={() => open('brokers')}
          style={styles.button}
        />
      )}
      {type === 'stock' && (
        <Button
          compact
          variant="tonal"

          label={t('diagnose')}
          onPress={() => open('diagnosis')}
          style={styles.button}
        />
      )}
      <Button
        compact
        icon={BellPlus}
        label={t('setAlert')}
        disabled={!online || status === 'delisted'}
        onPress={() => openAlertEditor({ symbol })}
        style={styles.button}
      />
    </Row>
  );
}

const useStyles = themedStyles(() => ({ button: { flexGrow: 1 } }));
