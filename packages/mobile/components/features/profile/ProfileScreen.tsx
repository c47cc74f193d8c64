import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../store/session';
import { Header, Screen } from '../../layout';
import { Disclaimer } from '../../shared';
import { Text } from '../../ui';
import { AccountCard, GuestCard } from './AccountCard';
import { AccountMenu } from './AccountMenu';
import { DisplayMenu } from './DisplayMenu';
import { LeaveMenu } from './LeaveMenu';

export function ProfileScreen() {
  const { t } = useTranslation(['profile', 'common']);
  const user = useUser();

  return (
    <Screen header={<Header title={t('common:profile')} />}>
      {user ? <AccountCard user={user} /> : <GuestCard />}
      <AccountMenu />
      <DisplayMenu />
      {user && <LeaveMenu />}
      <Disclaimer />
      <Text size={11} tone="secondary" align="center">
        {t('version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
