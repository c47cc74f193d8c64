import type { IndicatorDef } from '@tidebell/shared';
import { useState } from 'react';
import { addIndicator, removeIndicator } from '../../../../store/chart-settings';
import { useChosenIndicators, useIsLocked } from './useChosenIndicators';

/** Puts indicators on the chart and takes them off. One that is locked is `opened` for its preview instead. */
export function useIndicatorToggle() {
  const [opened, open] = useState<IndicatorDef | null>(null);
  const { all: chosen } = useChosenIndicators();
  const isLocked = useIsLocked();

  function toggle(def: IndicatorDef): void {
    if (isLocked(def)) open(def);
    else if (chosen.includes(def)) removeIndicator(def);
    else addIndicator(def);
  }
  return { chosen, toggle, opened, open };
}
