import { compileConditions, type ConditionSet } from '@tidebell/analytics/conditions';
import type { Condition } from '@tidebell/shared';
import { checkRule } from '../indicators/rule-errors';
import { requirePremium, type Viewer } from '../viewer';

/** Refuses conditions that are wrong, or that the viewer's plan does not cover. */
export function compileFor(viewer: Viewer, conditions: Condition[]): ConditionSet {
  const set = checkRule(viewer.locale, () => compileConditions(conditions));
  if (set.premium) requirePremium(viewer);
  return set;
}
