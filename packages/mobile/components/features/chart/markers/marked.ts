import type { AlertEvent, diagnosisEndpoints, EndpointRequest, Signal } from '@tidebell/shared';
import { signalId } from '../../../../chart/model/markers';
import { indicatorTitle } from '../../../../chart/model/panes';
import type { openAlertEditor } from '../../alerts/editor-link';
import type { ChartData } from '../data/useChartData';
import { paramsText } from '../data/useStudy';

/** A signal or pattern, with how to ask for its track record and for an alert on the same rule. */
export interface MarkedSignal {
  signal: Signal;
  /** The indicator's title. A pattern has none. */
  source?: string;
  meaning: string;
  record: EndpointRequest<typeof diagnosisEndpoints.trackRecord>['query'];
  alert: Parameters<typeof openAlertEditor>[0];
}

export type Marked = MarkedSignal | { event: AlertEvent };

/** What the tapped markers stand for. */
export function findMarked({ studies, annotations, place: { symbol, interval } }: ChartData, ids: string[]): Marked[] {
  const isTapped = (signal: Signal) => ids.includes(signalId(signal));

  const signals = studies.flatMap(({ def, params, ...study }) =>
    study.signals.filter(isTapped).map((signal): MarkedSignal => {
      const rule = def.signals.find(({ kind }) => kind === signal.kind);
      const target = { symbol, interval, indicatorId: def.id };
      return {
        signal,
        source: indicatorTitle(def, params),
        meaning: rule?.meaning ?? def.reading,
        record: { ...target, kind: signal.kind, params: paramsText(params) },
        alert: { ...target, kind: 'indicatorReversal', params, direction: rule?.direction },
      };
    }),
  );
  const patterns = annotations.patterns.filter(isTapped).map((signal): MarkedSignal => ({
    signal,
    meaning: signal.meaning,
    record: { symbol, interval, patternId: signal.patternId },
    alert: {
      symbol,
      kind: 'condition',
      conditions: [{ field: `pattern.${signal.patternId}`, op: 'gt', value: 0, interval }],
    },
  }));
  const firings = annotations.firings.filter(({ id }) => ids.includes(id)).map((event) => ({ event }));
  return [...signals, ...firings, ...patterns];
}
