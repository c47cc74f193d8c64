import type { Scene } from '../../../../chart/geometry/frame';
import { layOut } from '../../../../chart/geometry/layout';
import { placeOfTime } from '../../../../chart/model/columns';
import type { SavedDrawing } from '../../../../chart/model/drawings';
import { firingMarkers, inBarOrder, signalMarkers } from '../../../../chart/model/markers';
import { LEGEND_LINE, withLegendRoom, type LabelledPane, type Legend } from '../../../../chart/model/panes';
import { barOfTime } from '../../../../chart/scales/time-scale';
import type { ChartModel, Marker, Size } from '../../../../chart/types';
import type { ChartSettings } from '../../../../store/chart-settings';
import type { ChartData } from './useChartData';
import type { Study } from './useStudy';

export interface LabelledScene {
  scene: Scene;
  /** One for each pane. */
  legends: Legend[];
}

export function buildScene(
  { place, base, current, studies, annotations }: ChartData,
  settings: Pick<ChartSettings, 'style' | 'scale' | 'signals'> & { online: boolean },
  drawings: (SavedDrawing & { selected: boolean })[],
  { pixelRatio, ...size }: Size & { pixelRatio: number },
): LabelledScene | null {
  if (!base) return null;
  const { bars, palette, timeAxis } = base;
  const { patterns, firings, comparison, levels, alerts } = annotations;

  const finish = (labelled: LabelledPane, markers: Marker[]): LabelledPane => ({
    legend: labelled.legend,
    pane: { ...withLegendRoom(labelled, size.width, bars), markers: inBarOrder(markers) },
  });
  const markersOf = (study?: Study) =>
    study && settings.signals ? signalMarkers(study.signals, bars.ts, palette, study.def.pane) : [];

  const overlay = studies.find(({ def }) => def.pane === 'main');
  const price = finish(overlay ?? base.price, [
    ...markersOf(overlay),
    ...signalMarkers(patterns, bars.ts, palette, 'main'),
    ...firingMarkers(firings, bars.ts, palette, place.interval),
  ]);
  if (comparison) price.pane.legendHeight += LEGEND_LINE;
  const panels = studies.filter((study) => study !== overlay).map((study) => finish(study, markersOf(study)));
  const panes = [price, finish(base.volume, []), ...panels];

  const model: ChartModel = {
    key: [place.symbol, place.interval, place.at].join(),
    focus: place.at ? Math.max(0, barOfTime(bars.ts, Date.parse(place.at))) : null,
    current,
    bars,
    timeAxis,
    palette,
    comparison,
    levels,
    panes: panes.map(({ pane }) => pane),
    style: settings.style,
    logarithmic: settings.scale === 'log',
    alerts: alerts.map(({ id, threshold }) => ({ id, price: threshold ?? NaN })),
    alertsMovable: settings.online,
    drawings: drawings.map(({ id, selected, spots }) => ({
      id,
      selected,
      anchors: spots.map((spot) => ({ index: placeOfTime(bars.ts, spot.ts), price: spot.price })),
    })),
  };
  return { scene: { model, layout: layOut(model, size, pixelRatio) }, legends: panes.map(({ legend }) => legend) };
}
