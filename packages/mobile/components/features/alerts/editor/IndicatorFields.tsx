import { ALERT_DIRECTIONS, type AlertDirection, type IndicatorDef, type SignalDef } from '@tidebell/shared';
import { useTranslation } from 'react-i18next';
import { DIRECTION_LOOKS, QueryView } from '../../../shared';
import { Chip, ChipRow, Choice, Column, IconTile, Row, Skeleton, Text } from '../../../ui';
import { CatalogueSelect } from '../../conditions/CatalogueSelect';
import { IntervalPicker } from '../../conditions/IntervalPicker';
import { ParamFields } from '../../conditions/ParamFields';
import type { AlertForm } from './useAlertForm';

const USUAL_INDICATORS = ['macd', 'kdj', 'rsi', 'boll', 'sar', 'two-colour'];

const signalsTowards = ({ signals }: IndicatorDef, direction: AlertDirection) =>
  signals.filter((signal) => direction === 'either' || signal.direction === direction);

function SignalMeaning({ signal }: { signal: SignalDef }) {
  return (
    <Row gap="md">
      <IconTile {...DIRECTION_LOOKS[signal.direction]} size={26} />
      <Column fill>
        <Text size={13} weight={600}>
          {signal.label}
        </Text>
        <Text size={11} tone="secondary">
          {signal.meaning}
        </Text>
      </Column>
    </Row>
  );
}

export function IndicatorFields({ form: { values, set, indicators, indicator } }: { form: AlertForm }) {
  const { t } = useTranslation('alerts');
  const entryOf = (def: IndicatorDef) => ({
    ...def,
    name: def.label,
    hint: def.name === def.label ? undefined : def.name,
    groupName: def.familyName,
  });

  function pick(indicatorId: string): void {
    const picked = indicators.data?.find(({ id }) => id === indicatorId);
    if (!picked || picked === indicator) return;
    const direction = signalsTowards(picked, values.direction).length > 0 ? values.direction : 'either';
    set({ indicatorId, params: {}, direction });
  }

  return (
    <QueryView query={indicators} skeleton={<Skeleton height={160} />}>
      {(defs) => (
        <>
          <CatalogueSelect
            label={t('editor.indicator')}
            text={indicator?.label}
            entries={defs.filter(({ signals }) => signals.length > 0).map(entryOf)}
            chosenId={indicator?.id}
            onPick={pick}
          />
          {indicator ? (
            <ParamFields defs={indicator.params} value={values.params} onChange={(params) => set({ params })} />
          ) : (
            <ChipRow>
              {USUAL_INDICATORS.flatMap((usual) => defs.filter(({ id }) => id === usual)).map(({ id, label }) => (
                <Chip key={id} label={label} onPress={() => pick(id)} />
              ))}
            </ChipRow>
          )}
          <IntervalPicker value={values.interval} onChange={(interval) => set({ interval })} />
          <Choice
            label={t('editor.signal')}
            values={ALERT_DIRECTIONS.filter(
              (direction) => !indicator || signalsTowards(indicator, direction).length > 0,
            )}
            nameOf={(name) => t(`editor.signals.${name}`)}
            value={values.direction}
            onChange={(direction) => set({ direction })}
          />
          {indicator &&
            signalsTowards(indicator, values.direction).map((signal) => (
              <SignalMeaning key={signal.kind} signal={signal} />
            ))}
        </>
      )}
    </QueryView>
  );
}
