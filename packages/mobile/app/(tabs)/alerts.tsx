import { useTranslation } from 'react-i18next';
import { TabScreen } from '../../components/layout';

export default function AlertsTab() {
  const { t } = useTranslation();
  return <TabScreen title={t('tabs.alerts')} />;
}
