import { useTranslation } from 'react-i18next';
import { TabScreen } from '../../components/layout';

export default function WatchlistTab() {
  const { t } = useTranslation();
  return <TabScreen title={t('tabs.watchlist')} />;
}
