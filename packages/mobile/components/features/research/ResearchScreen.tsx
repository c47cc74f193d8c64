import { router, useLocalSearchParams } from 'expo-router';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../store/session';
import { Header, Screen } from '../../layout';
import { GuestPrompt } from '../../shared';
import { Segmented } from '../../ui';
import { Briefing } from './Briefing';
import { Reports } from './Reports';
import { Topics } from './Topics';

const TABS = [
  { value: 'briefing', Content: Briefing },
  { value: 'topics', Content: Topics },
  { value: 'reports', Content: Reports },
] as const;

export function ResearchScreen() {
  const { t } = useTranslation(['research', 'common']);
  const user = useUser();
  const params = useLocalSearchParams();
  const { value: tab, Content } = TABS.find(({ value }) => value === params.tab) ?? TABS[0];

  const tabs = (
    <Segmented
      value={tab}
      onChange={(next) => router.setParams({ tab: next })}
      options={TABS.map(({ value }) => ({ value, label: t(`tabs.${value}`) }))}
    />
  );
  return (
    <Screen scroll={false} header={<Header title={t('common:research')} />} toolbar={tabs}>
      {user || tab === 'briefing' ? (
        <Content />
      ) : (
        <GuestPrompt icon={Newspaper} title={t('guest.title')} hint={t('guest.hint')} />
      )}
    </Screen>
  );
}
