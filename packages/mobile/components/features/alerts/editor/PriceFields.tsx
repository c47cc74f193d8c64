import { formatPercent, formatPrice, type SecurityDetail } from '@tidebell/shared';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useQuote } from '../../../../hooks/useQuote';
import { Banner, Choice, NumberField } from '../../../ui';
import { distanceToLevel, kindTowards } from '../rules';
import { LevelPicks } from './LevelPicks';
import type { AlertForm } from './useAlertForm';

const PRICE_KINDS = ['priceAbove', 'priceBelow'] as const;

export function PriceFields({ form, security }: { form: AlertForm; security: SecurityDetail | undefined }) {
  const { t } = useTranslation('alerts');
  const { values, set } = form;
  const last = useQuote(values.symbol, security?.quote)?.last;
  const [kind, opposite] = values.kind === 'priceAbove' ? PRICE_KINDS : [PRICE_KINDS[1], PRICE_KINDS[0]];
  const distance = last ? distanceToLevel(values, last) : null;
  const price = last && formatPrice(values.symbol, last);
  const inPoints = security?.type === 'index' || security?.type === 'future';

  return (
    <>
      <Choice
        hideLabel
        label={t('editor.direction')}
        values={PRICE_KINDS}
        nameOf={(name) => t(`editor.${name}`)}
        value={kind}
        onChange={(next) => form.setKind(next)}
      />
      <NumberField
        control={form.control}
        name="threshold"
        label={t('editor.price')}
        placeholder={price || undefined}
        suffix={inPoints ? t('editor.points') : security?.currency}
        hint={distance ? t('editor.distance', { move: formatPercent(distance), price }) : undefined}
      />
      {distance === 0 && (
        <Banner
          tone="amber"
          icon={TriangleAlert}
          message={t('editor.alreadyThere', { price })}
          action={{
            label: t('editor.useOpposite', { kind: t(`editor.${opposite}`) }),
            onPress: () => form.setKind(opposite),
          }}
        />
      )}
      {security && last ? (
        <LevelPicks
          security={security}
          last={last}
          onPick={(level) => set({ kind: kindTowards(level, last), threshold: level })}
        />
      ) : null}
    </>
  );
}
