import { watchSignal, type SignalWatch } from '@tidebell/analytics/alerts';
import { RuleError } from '@tidebell/analytics/formula';
import { isSignalKind, type AlertRule } from '@tidebell/shared';
import { LRUCache } from 'lru-cache';

const compiled = new LRUCache<string, SignalWatch>({
  max: 2000,
  memoMethod: (text) => watchSignal(JSON.parse(text) as AlertRule),
});

/**
 * A stored signal rule, compiled. A price or change rule gives nothing, and so does one that a later catalogue no longer
 * knows, which must not hold up a sweep or a list.
 */
export function watchOf(rule: AlertRule): SignalWatch | undefined {
  if (!isSignalKind(rule.kind)) return undefined;
  try {
    return compiled.memo(JSON.stringify(rule));
  } catch (error) {
    if (error instanceof RuleError) return undefined;
    throw error;
  }
}
