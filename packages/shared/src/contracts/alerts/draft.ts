import { z } from 'zod';
import { inLocale, type Bilingual, type Locale } from '../../locale';
import { intervalSchema, symbolSchema } from '../common';
import { conditionSchema, indicatorIdSchema, indicatorParamsSchema } from '../indicators';

export const ALERT_KINDS = ['priceAbove', 'priceBelow', 'changePct', 'indicatorReversal', 'condition'] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

export const ALERT_REPEATS = ['once', 'daily', 'everySignal'] as const;
export type AlertRepeat = (typeof ALERT_REPEATS)[number];

export const ALERT_DIRECTIONS = ['either', 'up', 'down'] as const;
export type AlertDirection = (typeof ALERT_DIRECTIONS)[number];

export const ALERT_BOUNDS = {
  price: 1e9,
  leastChange: 0.1,
  mostChange: 50,
  conditions: 5,
  noteLength: 200,
  saved: 1000,
} as const;

/** Whether a kind waits for a signal on closed bars, as against a price reaching a level. */
export const isSignalKind = (kind: AlertKind): boolean => kind === 'indicatorReversal' || kind === 'condition';

const PROBLEMS = {
  price: ['Enter a price above 0', '請輸入大於 0 的價格'],
  hugePrice: ['This price is too large', '價格過大'],
  change: ['Enter a change between 0.1% and 50%', '請輸入 0.1% 至 50% 之間的升跌幅'],
  number: ['Enter a number', '請輸入數字'],
  indicator: ['Choose an indicator', '請選擇指標'],
  interval: ['Choose a period', '請選擇週期'],
  conditions: ['Add between one and five conditions', '請加入一至五個條件'],
  repeat: ['Only indicator and condition alerts can fire on every signal', '只有指標及條件提醒可於每次訊號時觸發'],
  note: ['Keep the note within 200 characters', '備註不可多於 200 字'],
} satisfies Record<string, Bilingual>;

const fieldsIn = (locale: Locale) =>
  z.object({
    symbol: symbolSchema,
    kind: z.enum(ALERT_KINDS),
    threshold: z.number(inLocale(PROBLEMS.number, locale)).nullish().describe('A price, or a change in percent.'),
    direction: z.enum(ALERT_DIRECTIONS).nullish().describe('For changes and reversals. Default: either.'),
    indicatorId: indicatorIdSchema.nullish(),
    interval: intervalSchema.nullish(),
    params: indicatorParamsSchema.nullish().describe("The indicator's. Default: its usual ones."),
    conditions: z.array(conditionSchema).max(ALERT_BOUNDS.conditions, inLocale(PROBLEMS.conditions, locale)).nullish(),
    repeat: z.enum(ALERT_REPEATS),
    note: z.string().trim().max(ALERT_BOUNDS.noteLength, inLocale(PROBLEMS.note, locale)).nullish(),
    overrideQuietHours: z.boolean().optional(),
  });

/** A form shows what is wrong with the rule even before a symbol has been chosen. */
const hasReadableRule = ({ issues }: z.core.ParsePayload) =>
  issues.every(({ path }) => path?.[0] === 'symbol' || path?.[0] === 'note');

/** What makes an alert, with its problems worded in `locale`. Fields that the kind does not use are ignored. */
export const alertDraftSchemaIn = (locale: Locale) =>
  fieldsIn(locale)
    .extend({ repeat: z.enum(ALERT_REPEATS).default('once') })
    .superRefine(
      (draft, context) => {
        const need = (holds: unknown, field: keyof typeof draft, problem: Bilingual) => {
          if (!holds) context.addIssue({ code: 'custom', path: [field], message: inLocale(problem, locale) });
        };
        const threshold = draft.threshold ?? 0;
        switch (draft.kind) {
          case 'priceAbove':
          case 'priceBelow':
            need(threshold > 0, 'threshold', PROBLEMS.price);
            need(threshold <= ALERT_BOUNDS.price, 'threshold', PROBLEMS.hugePrice);
            break;
          case 'changePct':
            need(
              threshold >= ALERT_BOUNDS.leastChange && threshold <= ALERT_BOUNDS.mostChange,
              'threshold',
              PROBLEMS.change,
            );
            break;
          case 'indicatorReversal':
            need(draft.indicatorId, 'indicatorId', PROBLEMS.indicator);
            need(draft.interval, 'interval', PROBLEMS.interval);
            break;
          case 'condition':
            need(draft.conditions?.length, 'conditions', PROBLEMS.conditions);
        }
        need(draft.repeat !== 'everySignal' || isSignalKind(draft.kind), 'repeat', PROBLEMS.repeat);
      },
      { when: hasReadableRule },
    );

export const alertDraftSchema = alertDraftSchemaIn('en');
export type AlertDraft = z.output<typeof alertDraftSchema>;

/** Any part of a draft, and the switch. The alert as changed must still be a valid draft. */
export const alertChangeSchema = fieldsIn('en')
  .extend({ state: z.enum(['active', 'paused']) })
  .partial();
export type AlertChange = z.output<typeof alertChangeSchema>;

/** What an alert watches for, as stored: defaults filled in, and null in the fields that its kind does not use. */
export const alertRuleSchema = z.object({
  kind: z.enum(ALERT_KINDS),
  threshold: z.number().nullable(),
  direction: z.enum(ALERT_DIRECTIONS).nullable(),
  indicatorId: z.string().nullable(),
  interval: intervalSchema.nullable().describe('For conditions, the shortest of their periods.'),
  params: indicatorParamsSchema.nullable(),
  conditions: z.array(conditionSchema).nullable(),
});
export type AlertRule = z.infer<typeof alertRuleSchema>;
