import { useTranslation } from 'react-i18next';
import { TabScreen } from '../../components/layout';

export default function ScreensTab() {
  const { t } = useTranslation();
  return <TabScreen title={t('tabs.screens')} />;
}
