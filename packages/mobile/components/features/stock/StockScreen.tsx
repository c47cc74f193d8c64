import { marketEndpoints, securitySchema, type SecurityDetail } from '@tidebell/shared';
import { router, Stack } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useApiQuery } from '../../../hooks/useApi';
import { useFormat } from '../../../hooks/useFormat';
import { useChartSettings } from '../../../store/chart-settings';
import { themedStyles } from '../../../theme';
import { Header, Screen } from '../../layout';
import { DelayBanner, Disclaimer, SourceLabel, StarButton } from '../../shared';
import { Column, IconButton } from '../../ui';
import { StockChart } from '../chart/StockChart';
import { AlertStrip } from './AlertStrip';
import { QuoteHeader } from './QuoteHeader';
import { SecurityView } from './SecurityView';
import { StockActions } from './StockActions';
import { useRouteSecurity } from './useRouteSecurity';

/** The header, the buttons and the gaps. */
const FIXED_HEIGHT = 145;
const QUOTE_HEIGHT = 100;
const LEAST_CHART_HEIGHT = 460;
const SECOND_PANEL_HEIGHT = 96;

/** A drag across the chart must not be taken for iOS's swipe back, which stays at the screen's edge. */
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

/** The chart and its controls fill the rest of the first screen. Where that is too little, the page scrolls. */
function useChartHeight(heightAbove: number): number {
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const panels = useChartSettings((settings) => settings.panels.length);
  const least = LEAST_CHART_HEIGHT + (panels > 1 ? SECOND_PANEL_HEIGHT : 0);
  return Math.max(least, height - top - bottom - FIXED_HEIGHT - heightAbove);
}

/** Takes the security without its quote and market status, so that polling for those does not render the chart. */
const SteadyChart = memo(function SteadyChart({ symbol }: { symbol: string }) {
  const options = { offline: true, select: securitySchema.parse, refetchOnMount: false };
  const { data } = useApiQuery(marketEndpoints.security, { params: { symbol } }, options);
  return data && <StockChart key={symbol} security={data} />;
});

function Details({ symbol, security }: { symbol: string; security: SecurityDetail }) {
  const styles = useStyles();
  const [heightAbove, setHeightAbove] = useState(QUOTE_HEIGHT);
  const height = useChartHeight(heightAbove);

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height > 0) setHeightAbove(layout.height);
  }

  return (
    <>
      <Column gap="md" onLayout={measure}>
        <QuoteHeader security={security} />
        <DelayBanner status={security.marketStatus} />
        <AlertStrip symbol={security.symbol} />
      </Column>
      <View style={[styles.fullWidth, { height }]}>
        <SteadyChart symbol={symbol} />
      </View>
      <Column gap="xs">
        <SourceLabel source={security.marketStatus.source} />
        <Disclaimer />
      </Column>
    </>
  );
}

export function StockScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { symbol, query } = useRouteSecurity();
  const security = query.data;

  const header = (
    <Header
      title={security ? format.name(security) : symbol}
      subtitle={security && [security.symbol, security.currency, security.marketStatus.source].join(' · ')}
      actions={
        <>
          <IconButton icon={Search} label={t('search')} onPress={() => router.push('/search')} />
          {security && <StarButton symbol={security.symbol} />}
        </>
      }
    />
  );

  return (
    <Screen header={header} footer={security && <StockActions security={security} />}>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <SecurityView symbol={symbol} query={query}>
        {(loaded) => <Details symbol={symbol} security={loaded} />}
      </SecurityView>
    </Screen>
  );
}

const useStyles = themedStyles(({ space }) => ({ fullWidth: { marginHorizontal: -space.gutter } }));
