import type { Bilingual } from '@tidebell/shared';
import { abnormalMovement } from './abnormal-movement';
import { dailyPicks } from './daily-picks';
import { dualTrend } from './dual-trend';
import { mediumTerm } from './medium-term';
import type { Candidate } from './model';
import { reasonFor } from './reason';
import { bottomFishing, breakout } from './short-term';

export const BUILT_INS = [dualTrend, abnormalMovement, mediumTerm, dailyPicks, breakout, bottomFishing];

export interface ModelHit {
  screenId: string;
  modelId: string;
  /** Comparable within one model only. */
  strength: number;
  reason: Bilingual;
}

/** Every built-in model that picks this security on its last day. */
export function findHits(candidate: Candidate): ModelHit[] {
  const kind = candidate.cbbc ? 'cbbc' : 'stock';
  return BUILT_INS.flatMap(({ id: screenId, models }) =>
    models.flatMap((model) => {
      const figures = model.screens === kind && model.judge(candidate);
      if (!figures) return [];
      return { screenId, modelId: model.id, strength: figures.strength || 0, reason: reasonFor(model, figures) };
    }),
  );
}
