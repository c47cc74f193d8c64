import { BUILT_INS, joinReasons, type BuiltIn } from '@tidebell/analytics/screens';
import {
  DISCLAIMER,
  idParams,
  inLocale,
  type Bilingual,
  type BuiltInScreen,
  type ScreenResult,
  type ScreenResultsQuery,
} from '@tidebell/shared';
import { defineService } from '../../context';
import { ApiError, invalidField } from '../../lib/errors';
import * as hits from '../../repositories/screens/hit.repository';
import { cutoffFor } from '../market/delay';
import { snapshotService } from '../market/snapshot.service';
import { requirePremium, type Viewer } from '../viewer';
import { scanMarket } from './scan';
import { strategyService } from './strategy.service';

const NO_INDEX: Bilingual = [
  'The index has no price for this day, so no stock could be compared with it.',
  '當日沒有大市指數的數據，未能比較個股表現。',
];

const filterOf = ({ market = 'HK', liquidOnly = true }: ScreenResultsQuery): hits.HitFilter => ({ market, liquidOnly });

function modelsOf({ id, models }: BuiltIn, wanted?: string): string[] {
  const all = models.map((model) => model.id);
  if (!wanted) return all;
  if (all.includes(wanted)) return [wanted];
  throw invalidField('model', `The models of ${id} are ${all.join(', ')}`);
}

export const screenService = defineService((context) => {
  const { db } = context;

  /** A run made by hand straight after the close is held back from those who may not see that close yet. */
  async function visibleRun(viewer: Viewer, { market }: hits.HitFilter): Promise<hits.ScreenRun | undefined> {
    const [run, { now, calendars }] = await Promise.all([hits.findRun(db, market), snapshotService(context).take()]);
    const closedAt = (run && calendars[market].dayOn(run.runDate)?.end) ?? 0;
    return closedAt <= cutoffFor(viewer, market, now) ? run : undefined;
  }

  async function builtInResults(viewer: Viewer, screen: BuiltIn, query: ScreenResultsQuery): Promise<ScreenResult[]> {
    const [filter, models] = [filterOf(query), modelsOf(screen, query.model)];
    const rows = (await visibleRun(viewer, filter)) ? await hits.list(db, filter, screen.id, models) : [];
    if (screen.premium) requirePremium(viewer, { hitCount: rows.length });
    return rows.map(({ reasons, ...row }) => ({ ...row, reason: inLocale(joinReasons(reasons), viewer.locale) }));
  }

  return {
    async list(viewer: Viewer, query: ScreenResultsQuery): Promise<BuiltInScreen[]> {
      const filter = filterOf(query);
      const run = await visibleRun(viewer, filter);
      const counts = run ? await hits.count(db, filter) : [];
      const countOf = (screenId: string, modelId: string | null) =>
        counts.find((row) => row.screenId === screenId && row.modelId === modelId)?.hits ?? 0;
      const say = (text: Bilingual) => inLocale(text, viewer.locale);

      return BUILT_INS.map(({ id, name, description, premium = false, needsIndex, models }) => ({
        id,
        ownerId: null,
        name: say(name),
        type: 'builtin',
        market: filter.market,
        conditions: [],
        premium,
        description: say(description),
        runDate: run?.runDate ?? null,
        hitCount: countOf(id, null),
        models: models.map((model) => ({
          id: model.id,
          name: say(model.name),
          rule: say(model.rule),
          hitCount: countOf(id, model.id),
        })),
        note: needsIndex && run?.hasIndex === false ? say(NO_INDEX) : null,
        disclaimer: say(DISCLAIMER),
      }));
    },

    async results(viewer: Viewer, id: string, query: ScreenResultsQuery): Promise<ScreenResult[]> {
      const builtIn = BUILT_INS.find((screen) => screen.id === id);
      if (builtIn) return builtInResults(viewer, builtIn, query);

      if (!viewer.user || !idParams.safeParse({ id }).success) throw new ApiError('NOT_FOUND', 'No screen has this id');
      const strategy = await strategyService(context).get(viewer, id);
      const { market = strategy.market, liquidOnly = strategy.liquidOnly } = query;
      return scanMarket(context, viewer, { ...strategy, market, liquidOnly });
    },
  };
});
