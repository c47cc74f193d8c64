import {
  SCREENER_TYPES,
  STOCK_MARKETS,
  STRATEGY_LIMITS,
  type ScreenerType,
  type StrategyDraft,
} from '@tidebell/shared';
import { useTranslation } from 'react-i18next';
import { Choice, confirm, Field } from '../../../ui';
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
      <Choice
        label={t('builder.type')}
        hint={t(`builder.typeHints.${rule.type}`)}
        values={SCREENER_TYPES}
        nameOf={(type) => t(`builder.types.${type}`)}
        value={rule.type}
        onChange={changeType}
      />
      <Choice
        label={t('builder.market')}
        values={STOCK_MARKETS}
        nameOf={(market) => t(`common:market.${market}`)}
        value={rule.market}
        onChange={(market) => onChange({ market })}
      />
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
