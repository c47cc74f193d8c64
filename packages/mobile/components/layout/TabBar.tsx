import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Bell from 'lucide-react-native/icons/bell';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from 'react-native-paper';
import { COLUMN_WIDTH, fontFamily, LARGEST_TAB_SCALE, themedStyles, useTheme } from '../../theme';
import { useUnreadAlertCount } from '../features/alerts/useUnreadAlertCount';
import { Text, Touchable } from '../ui';

const TABS = [
  { name: 'index', label: 'tabs.markets', Icon: ChartCandlestick },
  { name: 'watchlist', label: 'tabs.watchlist', Icon: Star },
  { name: 'screens', label: 'tabs.screens', Icon: ScanSearch },
  { name: 'alerts', label: 'tabs.alerts', Icon: Bell },
  { name: 'insights', label: 'tabs.insights', Icon: MessagesSquare },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(insets.bottom);
  const unreadAlerts = useUnreadAlertCount();

  return (
    <View style={styles.bar}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, label, Icon }) => {
          const active = state.routes[state.index].name === name;
          const tone = active ? 'accent' : 'neutral';
          const unread = name === 'alerts' ? unreadAlerts : 0;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={active}
              aria-label={unread > 0 ? t('tabs.withUnread', { tab: t(label), unread }) : t(label)}
              feedback="dim"
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon size={22} color={colors[tone].text} />
              <Text size={11} weight={600} tone={tone} numberOfLines={1} maxFontSizeMultiplier={LARGEST_TAB_SCALE}>
                {t(label)}
              </Text>
              <View style={[styles.dot, active && styles.activeDot]} />
              {unread > 0 && (
                <Badge size={18} style={styles.badge}>
                  {unread > 99 ? '99+' : unread}
                </Badge>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, space }, bottom: number) => ({
  bar: { paddingBottom: bottom, borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 9, paddingBottom: 5 },
  dot: { width: 4, height: 4, borderRadius: 2 },
  activeDot: { backgroundColor: colors.accent.mark },
  badge: {
    position: 'absolute',
    top: space.xs,
    left: '54%',
    color: colors.onFilled,
    backgroundColor: colors.danger,
    fontFamily: fontFamily(700),
    fontSize: 11,
  },
}));
