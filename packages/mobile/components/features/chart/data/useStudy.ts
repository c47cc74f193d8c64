import { indicatorEndpoints, type IndicatorDef, type IndicatorParams, type Signal } from '@tidebell/shared';
import { useMemo } from 'react';
import { signalId } from '../../../../chart/model/markers';
import { indicatorPane, type LabelledPane, type PaneContext } from '../../../../chart/model/panes';
import { useChartSettings, withDefaults } from '../../../../store/chart-settings';
import { pageQuery, type ChartPlace } from './candle-pages';
import { usePaged } from './usePaged';

/** An indicator as it stands on the chart. */
export interface Study extends LabelledPane {
  def: IndicatorDef;
  params: IndicatorParams;
  signals: Signal[];
  failed: boolean;
}

export const paramsText = (params: IndicatorParams): string | undefined => Object.values(params).join() || undefined;

/** Pages can overlap. */
export const distinctSignals = <Found extends Signal>(signals: Found[]): Found[] => [
  ...new Map(signals.map((signal) => [signalId(signal), signal])).values(),
];

export function useStudy(
  def: IndicatorDef | undefined,
  place: ChartPlace,
  cursors: (string | undefined)[],
  context: PaneContext | null,
): Study | null {
  const chosen = useChartSettings((settings) => def && settings.params[def.id]);
  const params = useMemo(() => (def ? withDefaults(def, chosen) : {}), [def, chosen]);
  const request = (id: string, before?: string) => ({
    params: { id },
    query: { ...pageQuery(place, before), params: paramsText(params) },
  });
  const { pages, failed } = usePaged(
    indicatorEndpoints.series,
    def ? cursors.map((before) => request(def.id, before)) : [],
  );

  return useMemo(() => {
    if (!def || !context) return null;
    const signals = distinctSignals(pages.flatMap((page) => page.signals));
    return { def, params, signals, failed, ...indicatorPane(def, params, pages, context) };
  }, [def, params, pages, failed, context]);
}
