import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SavedDrawing } from '../../../../chart/model/drawings';
import type { Spot } from '../../../../chart/types';
import { setChartSettings, useChartSettings } from '../../../../store/chart-settings';
import { changeDrawings } from '../../../../store/drawings';
import { showToast } from '../../../ui';
import { useRepricedDrawings } from './useRepricedDrawings';

export type DrawingTool = 'horizontal' | 'trend';

/** What the drawing bar is doing. It is hidden when there is no step. */
type Step = { is: 'choosing' } | { is: 'placing'; tool: DrawingTool; first?: Spot } | { is: 'editing'; id: string };

export function useDrawingEditor(symbol: string) {
  const { t } = useTranslation(['chart', 'common']);
  const { stored, drawings: saved, pricedToday } = useRepricedDrawings(symbol);
  const visible = useChartSettings((settings) => settings.drawings);
  const [step, setStep] = useState<Step | null>(null);

  const drawings = useMemo(() => {
    const selectedId = step?.is === 'editing' ? step.id : null;
    const lines = visible ? saved.map((drawing) => ({ ...drawing, selected: drawing.id === selectedId })) : [];
    const begun = step?.is === 'placing' && step.first;
    return begun ? [...lines, { id: 'begun', spots: [begun, begun], selected: true }] : lines;
  }, [saved, visible, step]);

  const add = (drawing: SavedDrawing) => changeDrawings(symbol, (all) => [...all, drawing]);

  function place(spot: Spot): void {
    if (step?.is !== 'placing') return;
    // Two spots on one bar would make an upright line, so the second replaces the first.
    if (step.tool === 'trend' && (!step.first || step.first.ts === spot.ts)) return setStep({ ...step, first: spot });
    const id = randomUUID();
    add(pricedToday({ id, spots: step.first ? [step.first, spot] : [spot] }));
    setChartSettings({ drawings: true });
    setStep({ is: 'editing', id });
  }

  function move(id: string, anchor: number, to: Spot): void {
    if (step?.is === 'placing') return place(to);
    const spots = saved.find((line) => line.id === id)?.spots.map((spot, at) => (at === anchor ? to : spot));
    if (spots) changeDrawings(symbol, (all) => all.map((line) => (line.id === id ? pricedToday({ id, spots }) : line)));
  }

  function remove(id: string): void {
    const removed = stored.find((drawing) => drawing.id === id);
    changeDrawings(symbol, (all) => all.filter((drawing) => drawing.id !== id));
    setStep(null);
    if (removed)
      showToast({ message: t('draw.deleted'), action: { label: t('common:undo'), onPress: () => add(removed) } });
  }

  return { step, setStep, drawings, place, move, remove };
}

export type DrawingEditor = ReturnType<typeof useDrawingEditor>;
