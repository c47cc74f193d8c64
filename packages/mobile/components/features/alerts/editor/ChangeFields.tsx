import { ALERT_DIRECTIONS, formatPrice, type SecurityDetail } from '@tidebell/shared';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, Choice, NumberField } from '../../../ui';
import type { AlertForm } from './useAlertForm';

const USUAL_CHANGES = [1, 2, 3, 5, 7, 10];

export function ChangeFields({ form, security }: { form: AlertForm; security: SecurityDetail | undefined }) {
  const { t } = useTranslation('alerts');
  const { symbol, threshold, direction } = form.values;
  const prevClose = security?.quote?.prevClose;

  function levelsHint(): string {
    if (!prevClose || !threshold) return t('editor.changeHint');
    const priceAt = (percent: number) => formatPrice(symbol, prevClose * (1 + percent / 100));
    return t(`editor.changeLevels.${direction}`, {
      close: priceAt(0),
      high: priceAt(threshold),
      low: priceAt(-threshold),
    });
  }

  return (
    <>
      <Choice
        hideLabel
        label={t('editor.direction')}
        values={ALERT_DIRECTIONS}
        nameOf={(name) => t(`editor.move.${name}`)}
        value={direction}
        onChange={(next) => form.set({ direction: next })}
      />
      <NumberField control={form.control} name="threshold" label={t('editor.change')} suffix="%" hint={levelsHint()} />
      <ChipRow>
        {USUAL_CHANGES.map((percent) => (
          <Chip
            key={percent}
            label={`${percent}%`}
            selected={percent === threshold}
            onPress={() => form.set({ threshold: percent })}
          />
        ))}
      </ChipRow>
    </>
  );
}
