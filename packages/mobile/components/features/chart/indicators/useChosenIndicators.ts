import type { IndicatorDef } from '@tidebell/shared';
import { useIndicatorDefs } from '../../../../hooks/useIndicatorDefs';
import { useChartSettings } from '../../../../store/chart-settings';
import { useIsPremium } from '../../../../store/session';

export function useIsLocked(): (def: IndicatorDef) => boolean {
  const premium = useIsPremium();
  return (def) => def.premium && !premium;
}

/** The indicators on the chart. A premium one stays chosen through a lapsed plan, and comes back with it. */
export function useChosenIndicators() {
  const { data: catalogue } = useIndicatorDefs();
  const settings = useChartSettings();
  const isLocked = useIsLocked();
  const usable = (id: string | null) => catalogue?.find((def) => def.id === id && !isLocked(def));
  const overlay = usable(settings.overlay);
  const panels = settings.panels.flatMap((id) => usable(id) ?? []);
  return { overlay, panels, all: overlay ? [overlay, ...panels] : panels };
}
