import { router } from 'expo-router';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Search from 'lucide-react-native/icons/search';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { themedStyles } from '../../theme';
import { IconButton, Row, Text } from '../ui';
import { Screen, type ScreenProps } from './Screen';

interface TabScreenProps extends Omit<ScreenProps, 'header'> {
  title: string;
  /** One icon button of the tab's own, after the three that every tab has. */
  action?: ReactNode;
}

export function TabScreen({ title, action, ...screen }: PropsWithChildren<TabScreenProps>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const header = (
    <Row gap="none" style={styles.header}>
      <Text size={22} weight={800} role="heading" numberOfLines={1} adjustsFontSizeToFit style={styles.title}>
        {title}
      </Text>
      <IconButton icon={Search} label={t('search')} onPress={() => router.push('/search')} />
      <IconButton icon={Newspaper} label={t('research')} onPress={() => router.push('/research')} />
      <IconButton icon={CircleUserRound} label={t('profile')} onPress={() => router.push('/profile')} />
      {action}
    </Row>
  );
  return <Screen aboveTabBar header={header} {...screen} />;
}

const useStyles = themedStyles(({ space }) => ({
  header: { minHeight: 60, paddingLeft: space.gutter, paddingRight: space.gutter - 2 },
  title: { flex: 1 },
}));
