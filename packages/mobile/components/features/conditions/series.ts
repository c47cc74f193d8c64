import type { ConditionField, IndicatorDef, ParamDef } from '@tidebell/shared';
import { settleParams, type TypedParams } from './params';

export interface Catalogue {
  fields: ConditionField[];
  indicators: Pick<IndicatorDef, 'id' | 'params'>[];
  /** The one parameter of a field such as MA20, whose id ends in a number of bars. */
  barsParam: ParamDef;
}

/** A listed field with parameters of the user's own: `MA30` is the field `MA5` over 30 bars. */
export interface Series {
  field: ConditionField;
  defs: ParamDef[];
  params: TypedParams;
}

/** `ma20`, `rsi(6)`, `macd(5,35,5).dea`, `signal.kdj.up`. */
const FIELD_ID = /^(signal\.)?([\w-]+)(?:\(([^()]*)\))?(\..+)?$/i;
const ENDS_IN_NUMBER = /^(\D+)(\d+)$/;

const isOfIndicator = ({ group }: ConditionField) => group === 'indicator' || group === 'signal';

function partsOf(id: string) {
  const [, prefix = '', name = '', list = '', line = ''] = FIELD_ID.exec(id) ?? [];
  const [, stem = name, bars = ''] = ENDS_IN_NUMBER.exec(name) ?? [];
  return { prefix, name, list, line, stem, bars };
}

/** Undefined for an id that the catalogue does not know. */
export function readSeries(id: string, { fields, indicators, barsParam }: Catalogue): Series | undefined {
  const plain = id.replace(/\s/g, '').toLowerCase();
  const { prefix, name, list, line, stem, bars } = partsOf(plain);
  const listed = (test: (id: string) => boolean) => fields.find((field) => test(field.id.toLowerCase()));

  const overBars = listed((other) => other === plain) ?? listed((other) => ENDS_IN_NUMBER.exec(other)?.[1] === stem);
  if (overBars && !isOfIndicator(overBars) && !prefix) {
    const count = bars || list;
    return { field: overBars, defs: count ? [barsParam] : [], params: { [barsParam.name]: Number(count) } };
  }

  const indicator = indicators.find((def) => def.id === name) ?? indicators.find((def) => def.id === stem);
  if (!indicator) return undefined;
  const base = prefix + indicator.id + line;
  // Without a line, an indicator means its first one; but a signal means all of them, which is not listed.
  const field = listed((other) => other === base) ?? listed((other) => !prefix && other.startsWith(`${base}.`));
  const given = (list || (indicator.id === name ? '' : bars)).split(',').filter(Boolean).map(Number);
  const params = Object.fromEntries(indicator.params.map((def, index) => [def.name, given[index]]));
  return field && { field, defs: indicator.params, params };
}

/** The parameters as `12,26,9`, or undefined while one is out of bounds. */
function listOf({ defs, params }: Series): string | undefined {
  const settled = settleParams(defs, params);
  return settled && Object.values(settled).join();
}

/** What to send as a condition's field or value. Undefined while a parameter is out of bounds. */
export function seriesId(series: Series): string | undefined {
  const { field, defs } = series;
  const list = listOf(series);
  if (list === undefined) return undefined;
  const { prefix, name, line, stem } = partsOf(field.id);
  if (!isOfIndicator(field)) return list ? stem + list : field.id;
  return list === defs.map((def) => def.default).join() ? field.id : `${prefix}${name}(${list})${line}`;
}

export function seriesName(series: Series): string {
  const { field } = series;
  const list = listOf(series);
  if (!list) return field.name;
  return isOfIndicator(field) ? field.name.replace(/\([\d.,-]+\)/, `(${list})`) : field.name.replace(/\d+/, list);
}
