import { useTranslation } from 'react-i18next';
import { TabScreen } from '../../components/layout';

export default function InsightsTab() {
  const { t } = useTranslation();
  return <TabScreen title={t('tabs.insights')} />;
}
