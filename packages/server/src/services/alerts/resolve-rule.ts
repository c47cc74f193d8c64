import { watchSignal } from '@tidebell/analytics/alerts';
import { RuleError } from '@tidebell/analytics/formula';
import { prepareIndicator } from '@tidebell/analytics/indicators';
import {
  cleanPrice,
  type AlertDraft,
  type AlertRule,
  type Condition,
  type Locale,
  type Security,
} from '@tidebell/shared';
import { ApiError } from '../../lib/errors';
import { checkRule } from '../indicators/rule-errors';
import { requirePremium, seesRealTime, type Member } from '../viewer';

const withoutUnusedParts = ({ value2, formula, ...condition }: Condition): Condition => ({
  ...condition,
  ...(condition.op === 'between' && { value2 }),
  ...(formula && { formula }),
});

function ruleOf(draft: AlertDraft): AlertRule {
  const { kind, interval = null } = draft;
  const direction = draft.direction ?? 'either';
  const threshold = cleanPrice(draft.threshold ?? 0);
  const bare = {
    kind,
    threshold: null,
    direction: null,
    indicatorId: null,
    interval: null,
    params: null,
    conditions: null,
  };

  switch (kind) {
    case 'priceAbove':
    case 'priceBelow':
      return { ...bare, threshold };
    case 'changePct':
      return { ...bare, threshold, direction };
    case 'condition': {
      const rule = { ...bare, conditions: draft.conditions?.map(withoutUnusedParts) ?? [] };
      return { ...rule, interval: watchSignal(rule).interval };
    }
    case 'indicatorReversal': {
      const { id, params, title } = prepareIndicator(draft.indicatorId ?? '', draft.params ?? {});
      const rule = { ...bare, indicatorId: id, params, interval, direction };
      if (watchSignal(rule).canFire) return rule;
      throw direction === 'either'
        ? new RuleError(
            'VALIDATION_FAILED',
            [`${title[0]} gives no signals`, `${title[1]} 不會發出訊號`],
            'indicatorId',
          )
        : new RuleError(
            'VALIDATION_FAILED',
            [`${title[0]} gives no such signal`, `${title[1]} 不會發出這類訊號`],
            'direction',
          );
    }
  }
}

/** A draft's rule as it is stored, so that rules that mean the same are equal. */
export const resolveRule = (draft: AlertDraft, locale: Locale): AlertRule => checkRule(locale, () => ruleOf(draft));

/** An alert tells of prices as they happen, so it needs the real-time entitlement as well as the plan. */
export function requireCover(member: Member, security: Security, premium: boolean): void {
  if (!seesRealTime(member, security.market)) {
    throw new ApiError('REALTIME_REQUIRED', 'Alerts need real-time quotes in this market');
  }
  if (premium) requirePremium(member);
}
