import type { Security } from '@tidebell/shared';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, View, type LayoutChangeEvent } from 'react-native';
import type { ChartTouch } from '../../../chart/gestures/editing';
import type { Size } from '../../../chart/types';
import type { Chart } from '../../../chart/useChart';
import { ChartCanvas } from '../../../lib/chart-canvas';
import { latestQuote } from '../../../lib/quotes';
import { useChartSettings } from '../../../store/chart-settings';
import { useOnline } from '../../../store/connection';
import { themedStyles, withOpacity } from '../../../theme';
import { ErrorState } from '../../shared';
import { EmptyState, Spinner } from '../../ui';
import { openAlert, openAlertEditor } from '../alerts/editor-link';
import { CrosshairAlertButton } from './CrosshairAlertButton';
import { buildScene } from './data/build-scene';
import type { ChartPlace } from './data/candle-pages';
import { useChartData } from './data/useChartData';
import { useLiveBar } from './data/useLiveBar';
import type { DrawingEditor } from './drawings/useDrawingEditor';
import { LatestButton } from './LatestButton';
import { Legends } from './Legends';
import { findMarked, type Marked } from './markers/marked';
import { MarkerSheet } from './markers/MarkerSheet';
import { SpokenSummary } from './SpokenSummary';
import { useAlertDrop } from './useAlertDrop';

/** While another period loads, the last one stays faintly in view. */
function NoBars({ query }: { query: ReturnType<typeof useChartData>['query'] }) {
  const { t } = useTranslation('chart');
  const styles = useStyles();
  if (query.isLoading) {
    return (
      <View style={[styles.cover, styles.veil]}>
        <Spinner />
      </View>
    );
  }
  return (
    <View style={styles.cover}>
      {query.data ? (
        <EmptyState icon={ChartCandlestick} title={t('empty.title')} hint={t('empty.hint')} />
      ) : (
        <ErrorState error={query.error} onRetry={query.refetch} />
      )}
    </View>
  );
}

interface ChartAreaProps {
  chart: Chart;
  security: Security;
  place: ChartPlace;
  editor: DrawingEditor;
}

/** The canvas with everything that lies over it. It fills its parent. */
export function ChartArea({ chart, security, place, editor }: ChartAreaProps) {
  const styles = useStyles();
  const settings = useChartSettings();
  const online = useOnline();
  const dropAlert = useAlertDrop();
  const [size, setSize] = useState<Size | null>(null);
  const [marked, setMarked] = useState<Marked[]>([]);
  const { query, data } = useChartData(chart, security, place);
  useLiveBar(chart, data);

  const built = useMemo(
    () => size && buildScene(data, { ...settings, online }, editor.drawings, { ...size, pixelRatio: PixelRatio.get() }),
    [data, settings, online, editor.drawings, size],
  );

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another covers can measure nothing.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  function onTouch(touch: ChartTouch): void {
    if (touch.kind === 'drop') {
      const { handle, spot } = touch;
      const alert = data.annotations.alerts.find(({ id }) => id === handle.id);
      return alert ? dropAlert(alert, spot.price) : editor.move(handle.id, handle.anchor, spot);
    }
    const { target, spot } = touch;
    if (editor.step?.is === 'placing') return spot ? editor.place(spot) : undefined;
    editor.setStep(target?.kind === 'drawing' ? { is: 'editing', id: target.id } : null);
    if (target?.kind === 'alert') openAlert(target.id);
    if (target?.kind === 'markers') setMarked(findMarked(data, target.ids));
  }

  function alertAt(threshold: number): void {
    const last = latestQuote(security.symbol)?.last ?? data.newest?.close ?? 0;
    openAlertEditor({ symbol: security.symbol, kind: threshold < last ? 'priceBelow' : 'priceAbove', threshold });
  }

  return (
    <View onLayout={measure} style={styles.area}>
      <SpokenSummary chart={chart} security={security} interval={place.interval} />
      <ChartCanvas chart={chart} scene={built?.scene ?? null} onTouch={onTouch} />
      {built && <Legends chart={chart} data={data} {...built} />}
      {built && <LatestButton chart={chart} scene={built.scene} />}
      {online && <CrosshairAlertButton chart={chart} onPress={alertAt} />}
      {!data.base && <NoBars query={query} />}
      {marked.length > 0 && <MarkerSheet marked={marked} timeZone={security.timeZone} onClose={() => setMarked([])} />}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  area: { flex: 1, overflow: 'hidden' },
  cover: { position: 'absolute', inset: 0, justifyContent: 'center', backgroundColor: colors.page },
  veil: { backgroundColor: withOpacity(colors.page, 0.7) },
}));
