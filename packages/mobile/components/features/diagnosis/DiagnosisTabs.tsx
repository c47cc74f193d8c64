import { useTranslation } from 'react-i18next';
import { Segmented } from '../../ui';

const TABS = ['overview', 'factors', 'backtest', 'reportCard'] as const;
export type DiagnosisTab = (typeof TABS)[number];

export function DiagnosisTabs(props: { value: DiagnosisTab; onChange(tab: DiagnosisTab): void }) {
  const { t } = useTranslation('diagnosis');
  const options = TABS.map((value) => ({ value, label: t(`tabs.${value}`) }));
  return <Segmented {...props} label={t('title')} options={options} />;
}
