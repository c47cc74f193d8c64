import { useIsFocused } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useConnection, useOnline } from '../../store/connection';
import { themedStyles } from '../../theme';
import { Pill } from '../ui';

/** Says that what is on screen has stopped moving, and since when. */
export function ConnectionStrip() {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const online = useOnline();
  const interrupted = useConnection(({ socket }) => !online || socket === 'dropped');
  const heardAt = useConnection((connection) => (interrupted ? connection.heardAt : null));
  if (!useIsFocused() || !interrupted) return null;

  const state = t(online ? 'connection.reconnecting' : 'connection.offline');
  const time = heardAt && format.near(heardAt);
  return (
    <Pill
      role="status"
      aria-live="polite"
      size={13}
      tone={online ? 'accent' : 'neutral'}
      icon={online ? RefreshCw : WifiOff}
      label={time ? t('connection.asOf', { state, time }) : state}
      style={styles.strip}
    />
  );
}

const useStyles = themedStyles(({ space }) => ({
  strip: { marginHorizontal: space.gutter, marginBottom: space.sm, paddingVertical: 6 },
}));
