import { useMemo } from 'react';
import type { Palette } from '../../../../chart/types';
import { useTheme } from '../../../../theme';

export function usePalette(): Palette {
  const { colors } = useTheme();
  return useMemo(() => {
    const { rise, fall, neutral, accent, amber, page, border, text, series } = colors;
    return {
      rise,
      fall,
      neutral,
      accent,
      text,
      series,
      alert: amber,
      comparison: { mark: text, text },
      background: page,
      grid: border,
    };
  }, [colors]);
}
