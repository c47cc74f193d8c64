import {
  alertDraftSchemaIn,
  isSignalKind,
  type AlertDirection,
  type AlertKind,
  type AlertRepeat,
  type Condition,
  type Interval,
} from '@tidebell/shared';
import { useEffect, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useIndicatorDefs } from '../../../../hooks/useIndicatorDefs';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useLocale } from '../../../../store/preferences';
import { settleParams, type TypedParams } from '../../conditions/params';
import { isPriceKind } from '../rules';

interface AlertValues {
  symbol: string;
  kind: AlertKind;
  threshold: number | null;
  direction: AlertDirection;
  indicatorId: string | null;
  interval: Interval;
  params: TypedParams;
  conditions: Condition[];
  repeat: AlertRepeat;
  note: string;
  overrideQuietHours: boolean;
}

/** A saved alert, or what a link knows of a new one. */
export type AlertStart = { [Field in keyof AlertValues]?: AlertValues[Field] | null };

const valuesOf = (start: AlertStart): AlertValues => ({
  symbol: start.symbol ?? '',
  kind: start.kind ?? 'priceAbove',
  threshold: start.threshold ?? null,
  direction: start.direction ?? 'either',
  indicatorId: start.indicatorId ?? null,
  interval: start.interval ?? 'day',
  params: start.params ?? {},
  conditions: start.conditions ?? [],
  repeat: start.repeat ?? 'once',
  note: start.note ?? '',
  overrideQuietHours: start.overrideQuietHours ?? false,
});

/** The form keeps what was entered for every kind, and only the chosen kind's part counts. */
function chosenPart({
  threshold,
  direction,
  indicatorId,
  interval,
  params,
  conditions,
  ...common
}: AlertValues): unknown {
  switch (common.kind) {
    case 'changePct':
      return { ...common, threshold, direction };
    case 'indicatorReversal':
      return { ...common, indicatorId, interval, params, direction };
    case 'condition':
      return { ...common, conditions };
    default:
      return { ...common, threshold };
  }
}

export function useAlertForm(start: AlertStart) {
  const schema = z.custom<AlertValues>().transform(chosenPart).pipe(alertDraftSchemaIn(useLocale()));
  const { control, setValue, trigger, clearErrors } = useSchemaForm(schema, {
    // An alert that changes meanwhile, as by a split, updates the fields that the user has left alone.
    values: valuesOf(start),
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });
  const values = useWatch({ control, compute: (all: AlertValues) => all });
  const { dirtyFields } = useFormState({ control });
  const [thresholds, setThresholds] = useState<Partial<Record<'price' | AlertKind, number | null>>>({});

  const onIndicator = values.kind === 'indicatorReversal';
  const indicators = useIndicatorDefs(onIndicator);
  const indicator = onIndicator ? indicators.data?.find(({ id }) => id === values.indicatorId) : undefined;
  const paramsFit = !indicator || settleParams(indicator.params, values.params);

  // A threshold may also come from a link, a quick pick or a change of kind, and an empty one is no mistake yet.
  useEffect(() => {
    if (values.threshold === null) clearErrors('threshold');
    else void trigger('threshold');
  }, [values.kind, values.threshold, clearErrors, trigger]);

  function set(change: Partial<AlertValues>): void {
    for (const [field, value] of Object.entries(change))
      setValue(field as keyof AlertValues, value, { shouldDirty: true });
  }

  /** 430 dollars must not turn into 430 percent, nor be gone when the user switches back. */
  function setKind(kind: AlertKind): void {
    const slotOf = (of: AlertKind) => (isPriceKind(of) ? 'price' : of);
    const kept = { ...thresholds, [slotOf(values.kind)]: values.threshold };
    const repeat = values.repeat === 'everySignal' && !isSignalKind(kind) ? 'daily' : values.repeat;
    setThresholds(kept);
    set({ kind, threshold: kept[slotOf(kind)] ?? null, repeat });
  }

  return {
    control,
    values,
    isDirty: Object.keys(dirtyFields).length > 0,
    indicators,
    indicator,
    set,
    setKind,
    /** Undefined until the server would accept it. */
    draft: paramsFit ? schema.safeParse(values).data : undefined,
  };
}

export type AlertForm = ReturnType<typeof useAlertForm>;
