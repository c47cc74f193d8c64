import { router } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { useWatchlist, useWatchlistEdits } from '../../hooks/useWatchlist';
import { useOnline } from '../../store/connection';
import { useUser } from '../../store/session';
import { IconButton } from '../ui';

/** Adds a symbol to the watchlist, or takes it off. A guest is asked to sign in. */
export function StarButton({ symbol, variant }: { symbol: string; variant?: 'bordered' | 'plain' }) {
  const { t } = useTranslation('watchlist');
  const user = useUser();
  const online = useOnline();
  const edits = useWatchlistEdits();
  const listed = useWatchlist().data?.some((item) => item.symbol === symbol);
  const watched = listed || edits.adding === symbol;

  function toggle(): void {
    if (!user) router.push('/sign-in');
    else if (watched) edits.remove(symbol);
    else edits.add(symbol);
  }

  return (
    <IconButton
      icon={Star}
      label={t(watched ? 'removeSymbol' : 'addSymbol', { symbol })}
      variant={variant}
      tone={watched ? 'amber' : undefined}
      solid={watched}
      disabled={!online}
      onPress={toggle}
    />
  );
}
