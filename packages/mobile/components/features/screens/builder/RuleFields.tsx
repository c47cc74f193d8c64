import {
  SCREENER_TYPES,
  STOCK_MARKETS,
  STRATEGY_LIMITS,
  type ScreenerType,
  type StrategyDraft,
} from '@tidebell/shared';
import { useTranslation } from 'react-i18next';
import { confirm } from '../../../../store/confirm';
import { Field, Segmented } from '../../../ui';
import { ConditionsEditor } from '../../conditions/ConditionsEditor';
import { useCatalogue } from '../../conditions/useCatalogue';
import { FloorSwitch } from '../FloorSwitch';
import { belongsIn, GROUPS_OF } from './screeners';

export type Rule = Omit<StrategyDraft, 'name'>;

export function RuleFields({ rule, onChange }: { rule: Rule; onChange(change: Partial<Rule>): void }) {
  const { t } = useTranslation(['screens', 'common']);
  const catalogue = useCatalogue().data;

  async function changeType(type: ScreenerType): Promise<void> {
    const conditions = rule.conditions.filter((condition) => !catalogue || belongsIn(type, condition, catalogue));
    const count = rule.conditions.length - conditions.length;
    const agreed =
      count === 0 ||
      (await confirm({
        title: t('builder.drop.title'),
        message: t('builder.drop.message', { count }),
        confirmLabel: t('builder.drop.confirm'),
        destructive: true,
      }));
    if (agreed) onChange({ type, conditions });
  }

  return (
    <>
      <Field label={t('builder.type')} hint={t(`builder.typeHints.${rule.type}`)}>
        <Segmented
          role="radio"
          label={t('builder.type')}
          options={SCREENER_TYPES.map((value) => ({ value, label: t(`builder.types.${value}`) }))}
          value={rule.type}
          onChange={changeType}
        />
      </Field>
      <Field label={t('builder.market')}>
        <Segmented
          role="radio"
          label={t('builder.market')}
          options={STOCK_MARKETS.map((value) => ({ value, label: t(`common:market.${value}`) }))}
          value={rule.market}
          onChange={(market) => onChange({ market })}
        />
      </Field>
      <Field label={t('results.conditions')}>
        <ConditionsEditor
          value={rule.conditions}
          onChange={(conditions) => onChange({ conditions })}
          max={STRATEGY_LIMITS.conditions}
          groups={GROUPS_OF[rule.type]}
          formulas={rule.type === 'custom'}
        />
      </Field>
      <FloorSwitch market={rule.market} value={rule.liquidOnly} onChange={(liquidOnly) => onChange({ liquidOnly })} />
    </>
  );
}
