import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '../../store/connection';
import { COLUMN_WIDTH, themedStyles, useTheme } from '../../theme';
import { ConnectionStrip } from './ConnectionStrip';

export interface ScreenProps {
  header?: ReactNode;
  /** Stays in view between the header and the content: sub-tabs, filters. */
  toolbar?: ReactNode;
  /** Stays in view below the content and above the keyboard: the main button. */
  footer?: ReactNode;
  /** Switch off when the content is a list that scrolls by itself, and give that list `useScrollProps()`. */
  scroll?: boolean;
  onRefresh?(): Promise<unknown>;
  /** Uses a wide window's whole width. */
  wide?: boolean;
  aboveTabBar?: boolean;
}

/** Gutters, keyboard handling and pull to refresh, for a screen's ScrollView or FlatList. */
export function useScrollProps(onRefresh?: () => Promise<unknown>) {
  const { colors } = useTheme();
  const styles = useStyles();
  const online = useOnline();
  const [refreshing, setRefreshing] = useState(false);

  function refresh(): void {
    setRefreshing(true);
    void onRefresh?.().finally(() => setRefreshing(false));
  }

  return {
    contentContainerStyle: styles.content,
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={refreshing && online}
        onRefresh={refresh}
        tintColor={colors.accent.mark}
        colors={[colors.accent.mark]}
        progressBackgroundColor={colors.card}
      />
    ),
  } as const;
}

export function Screen({
  header,
  toolbar,
  footer,
  scroll = true,
  onRefresh,
  wide,
  aboveTabBar,
  children,
}: PropsWithChildren<ScreenProps>) {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { safeArea } = useSafeAreaStyles(top, right, aboveTabBar ? 0 : bottom, left);
  const scrollProps = useScrollProps(onRefresh);

  return (
    <View style={safeArea}>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, !wide && styles.column]}>
        {header}
        <ConnectionStrip />
        {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
        {scroll ? <ScrollView {...scrollProps}>{children}</ScrollView> : <View style={styles.fill}>{children}</View>}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const useSafeAreaStyles = themedStyles(
  ({ colors }, paddingTop: number, paddingRight: number, paddingBottom: number, paddingLeft: number) => ({
    safeArea: { flex: 1, paddingTop, paddingRight, paddingBottom, paddingLeft, backgroundColor: colors.page },
  }),
);

const useStyles = themedStyles(({ colors, space }) => ({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  toolbar: { gap: space.sm, paddingHorizontal: space.gutter, paddingBottom: space.sm },
  content: {
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingTop: space.xs,
    paddingBottom: space.xxl,
  },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
