import type { AlertDraft, Security } from '@tidebell/shared';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Crown from 'lucide-react-native/icons/crown';
import Rewind from 'lucide-react-native/icons/rewind';
import { useTranslation } from 'react-i18next';
import { failedWith } from '../../../../lib/failures';
import { useOnline } from '../../../../store/connection';
import { SectionHeader } from '../../../shared';
import { Banner, Skeleton, Text } from '../../../ui';
import { describeRefusal, refusesRule } from '../../conditions/refusal';
import { RehearsalResult } from './RehearsalResult';
import type { Rehearsal } from './useRehearsal';

interface RehearsalSectionProps {
  draft: AlertDraft | undefined;
  security: Security | undefined;
  rehearsal: Rehearsal;
}

function Outcome({ draft, security, rehearsal: { data, error, stale, retry } }: RehearsalSectionProps) {
  const { t } = useTranslation(['alerts', 'common']);
  const online = useOnline();

  if (failedWith(error, 'PREMIUM_REQUIRED')) {
    const subscribe = { label: t('common:subscribe'), onPress: () => router.push('/plan') };
    return <Banner tone="accent" icon={Crown} message={t('rehearsal.premium')} action={subscribe} />;
  }
  if (error) {
    const action = refusesRule(error) ? undefined : { label: t('common:retry'), onPress: retry };
    return <Banner tone="red" icon={CircleAlert} message={describeRefusal(error)} action={action} />;
  }
  if (draft && security && data)
    return <RehearsalResult draft={draft} security={security} rehearsal={data} stale={stale} />;
  if (draft && online) return <Skeleton height={300} />;
  return (
    <Text size={13} tone="secondary">
      {t('rehearsal.waiting')}
    </Text>
  );
}

export function RehearsalSection(props: RehearsalSectionProps) {
  const { t } = useTranslation('alerts');
  return (
    <>
      <SectionHeader title={t('rehearsal.title')} icon={Rewind} />
      <Outcome {...props} />
    </>
  );
}
