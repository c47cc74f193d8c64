import type { User } from '@tidebell/shared';
import { router } from 'expo-router';
import Crown from 'lucide-react-native/icons/crown';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { themedStyles } from '../../../theme';
import { Button, Card, Column, IconButton, IconTile, Pill, Row, Text } from '../../ui';
import { RenameSheet } from './RenameSheet';

export function AccountCard({ user }: { user: User }) {
  const { t } = useTranslation('profile');
  const format = useFormat();
  const styles = useStyles();
  const [renaming, setRenaming] = useState(false);
  const [initial] = user.displayName.toUpperCase();

  return (
    <Card style={styles.card}>
      <Row gap="md">
        <View aria-hidden style={styles.avatar}>
          <Text size={24} weight={700} tone="onFilled">
            {initial}
          </Text>
        </View>
        <Column fill gap="xs">
          <Text size={18} weight={700} numberOfLines={2}>
            {user.displayName}
          </Text>
          <Text size={13} tone="secondary" numberOfLines={1} selectable>
            {user.email ?? user.id}
          </Text>
          <Row wrap>
            <Pill
              label={t(`plan.names.${user.plan}`)}
              {...(user.plan === 'premium' && { tone: 'amber', icon: Crown })}
            />
            <Text size={11} tone="secondary">
              {t('account.since', { date: format.time(user.createdAt, 'date') })}
            </Text>
          </Row>
        </Column>
        <IconButton icon={Pencil} label={t('account.rename')} onPress={() => setRenaming(true)} />
      </Row>
      {renaming && <RenameSheet displayName={user.displayName} onClose={() => setRenaming(false)} />}
    </Card>
  );
}

export function GuestCard() {
  const { t } = useTranslation(['profile', 'common']);
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <IconTile icon={UserRound} tone="neutral" size={56} />
        <Column fill gap="xs">
          <Text size={16} weight={700}>
            {t('account.guest')}
          </Text>
          <Text size={13} tone="secondary">
            {t('common:guest.hint')}
          </Text>
        </Column>
      </Row>
      <Button label={t('common:signIn')} onPress={() => router.push('/sign-in')} />
    </Card>
  );
}

const useStyles = themedStyles(({ colors, radius }) => ({
  card: { borderRadius: radius.sheet },
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.filled,
  },
}));
