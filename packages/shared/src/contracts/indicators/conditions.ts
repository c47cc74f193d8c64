import { z } from 'zod';
import { defineEndpoints } from '../../endpoint';
import { intervalSchema } from '../common';
import { valueUnitSchema } from './definitions';

export const FORMULA_LIMITS = {
  characters: 4000,
  /** Brackets and calls inside one another. */
  depth: 32,
  /** Bars in one function's period. */
  window: 1000,
  /** Bars in a period that changes from bar to bar. */
  varyingWindow: 250,
  /** Steps for each bar: about one for each operator or function. */
  stepsPerBar: 2000,
  /** Bars of history behind the latest value. */
  history: 10_000,
  /** Steps, over all of that history, for the latest value. */
  work: 500_000,
} as const;

export const CONDITION_OPS = ['gt', 'lt', 'crossUp', 'crossDown', 'between'] as const;
export type ConditionOp = (typeof CONDITION_OPS)[number];

/** The `field` of a condition whose left side is the last line of its own `formula`. */
export const FORMULA_FIELD = 'formula';

const fieldName = z.string().trim().min(1).max(80);
const formulaText = z.string().max(FORMULA_LIMITS.characters);
const operand = z.union([z.number(), fieldName]).describe('A number, or another field such as MA20.');

export const conditionSchema = z
  .object({
    field: fieldName,
    op: z.enum(CONDITION_OPS),
    value: operand,
    value2: operand.nullish(),
    interval: intervalSchema.default('day'),
    formula: formulaText.optional(),
  })
  .superRefine(({ op, value, value2 }, context) => {
    if (op !== 'between') return;
    if (value2 == null) context.addIssue({ code: 'custom', path: ['value2'], message: 'Between needs a second value' });
    if (typeof value === 'number' && typeof value2 === 'number' && value2 < value) {
      context.addIssue({ code: 'custom', path: ['value2'], message: 'The second value is below the first' });
    }
  });
export type Condition = z.infer<typeof conditionSchema>;

export const FIELD_GROUPS = ['price', 'volume', 'average', 'indicator', 'signal', 'pattern', 'fundamental'] as const;
export type FieldGroup = (typeof FIELD_GROUPS)[number];

export const conditionFieldSchema = z.object({
  id: z.string().describe("What to send as a condition's `field` or `value`."),
  name: z.string(),
  keywords: z.string().describe('Its id and its names in both languages, in lower case, to search in.'),
  group: z.enum(FIELD_GROUPS),
  groupName: z.string(),
  unit: valueUnitSchema.describe('Test a `flag` with `gt` 0.'),
  premium: z.boolean(),
});
export type ConditionField = z.infer<typeof conditionFieldSchema>;

const formulaProblemSchema = z.object({
  message: z.string(),
  position: z.int().describe('Where in the text, from 0.'),
  length: z.int(),
  line: z.int().describe('From 1.'),
  column: z.int().describe('From 1.'),
});
export type FormulaProblem = z.infer<typeof formulaProblemSchema>;

const formulaCheckSchema = z.object({ valid: z.boolean(), problem: formulaProblemSchema.nullable() });
export type FormulaCheck = z.infer<typeof formulaCheckSchema>;

export const conditionEndpoints = defineEndpoints({
  fields: {
    method: 'get',
    path: '/conditions/fields',
    summary: 'The fields that a condition can test',
    access: 'public',
    response: z.array(conditionFieldSchema),
  },
  checkFormula: {
    method: 'post',
    path: '/formulas/check',
    summary: 'Check a typed formula, and say where and why it is wrong',
    access: 'public',
    body: z.object({ formula: z.string() }),
    response: formulaCheckSchema,
  },
});
