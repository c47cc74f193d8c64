import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { themedStyles } from '../../../theme';
import { Segmented } from '../../ui';

const TABS = ['overview', 'factors', 'backtest', 'reportCard'] as const;
export type DiagnosisTab = (typeof TABS)[number];

/** Scrolls sideways on a narrow phone or with large text, where four labels would otherwise break in mid-word. */
export function DiagnosisTabs(props: { value: DiagnosisTab; onChange(tab: DiagnosisTab): void }) {
  const { t } = useTranslation('diagnosis');
  const styles = useStyles();
  const options = TABS.map((value) => ({ value, label: t(`tabs.${value}`) }));
  return (
    <ScrollView horizontal bounces={false} showsHorizontalScrollIndicator={false} contentContainerStyle={styles.grow}>
      <Segmented {...props} label={t('title')} options={options} style={styles.grow} />
    </ScrollView>
  );
}

const useStyles = themedStyles(() => ({ grow: { flexGrow: 1 } }));
