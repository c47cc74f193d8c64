import { useIsFocused, usePathname } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { queryClient } from '../../lib/query-client';
import { useConnection, useOnline } from '../../store/connection';
import { themedStyles } from '../../theme';
import { Pill } from '../ui';

/** For a screen that was never live: nothing on it is older than the oldest answer held. */
function oldestAnswerTime(): number | undefined {
  const times = queryClient
    .getQueryCache()
    .getAll()
    .map(({ state }) => state.dataUpdatedAt)
    .filter(Boolean);
  return times.length > 0 ? Math.min(...times) : undefined;
}

function Strip({ online }: { online: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const path = usePathname();
  const asOf = useConnection(({ liveAt }) => liveAt[path]) ?? oldestAnswerTime();
  const state = t(online ? 'connection.reconnecting' : 'connection.offline');
  return (
    <Pill
      role="status"
      aria-live="polite"
      size={13}
      tone={online ? 'accent' : 'neutral'}
      icon={online ? RefreshCw : WifiOff}
      label={asOf ? t('connection.asOf', { state, time: format.near(asOf) }) : state}
      style={styles.strip}
    />
  );
}

/** Says that what is on screen has stopped moving, and since when. */
export function ConnectionStrip() {
  const online = useOnline();
  const dropped = useConnection(({ socket }) => socket === 'dropped');
  return useIsFocused() && (dropped || !online) ? <Strip online={online} /> : null;
}

const useStyles = themedStyles(({ space }) => ({
  strip: { marginHorizontal: space.gutter, marginBottom: space.sm, paddingVertical: 6 },
}));
