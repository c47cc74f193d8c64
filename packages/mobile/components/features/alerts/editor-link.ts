import {
  ALERT_DIRECTIONS,
  ALERT_KINDS,
  ALERT_REPEATS,
  conditionSchema,
  indicatorIdSchema,
  indicatorParamsSchema,
  intervalSchema,
  symbolSchema,
} from '@tidebell/shared';
import { router } from 'expo-router';
import { z } from 'zod';

const json = z.string().transform((text): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
});

/** Anyone can write a link, so a part that makes no sense is left out and the rest still counts. */
const lenient = <Part extends z.ZodType>(part: Part) => part.optional().catch(undefined);

export const alertLinkSchema = z
  .object({
    symbol: lenient(symbolSchema),
    kind: lenient(z.enum(ALERT_KINDS)),
    threshold: lenient(z.coerce.number().positive()),
    direction: lenient(z.enum(ALERT_DIRECTIONS)),
    indicatorId: lenient(indicatorIdSchema),
    interval: lenient(intervalSchema),
    // The router keeps the name `params` for itself.
    indicatorParams: lenient(json.pipe(indicatorParamsSchema)),
    conditions: lenient(json.pipe(z.array(conditionSchema))),
    repeat: lenient(z.enum(ALERT_REPEATS)),
    note: lenient(z.string()),
  })
  .transform(({ indicatorParams, ...rest }) => ({ ...rest, params: indicatorParams }));
type AlertPrefill = Partial<z.output<typeof alertLinkSchema>>;

/** Opens the editor for a new alert, filled in as far as it is known. */
export function openAlertEditor({ params, conditions, ...plain }: AlertPrefill = {}): void {
  router.push({
    pathname: '/alerts/new',
    params: {
      ...plain,
      ...(params && { indicatorParams: JSON.stringify(params) }),
      ...(conditions && { conditions: JSON.stringify(conditions) }),
    },
  });
}

export function openAlert(id: string): void {
  router.push({ pathname: '/alerts/[id]', params: { id } });
}
