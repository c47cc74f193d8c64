import type { IndicatorDef } from '@tidebell/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addIndicator, setIndicatorParams, useChartSettings, withDefaults } from '../../../../store/chart-settings';
import { Disclaimer, PremiumBlur } from '../../../shared';
import { Button, Column, Row, Sheet, Text } from '../../../ui';
import { ParamFields } from '../../conditions/ParamFields';
import { settleParams, type TypedParams } from '../../conditions/params';
import { SignalPill } from '../markers/SignalPill';
import { PreviewShapes } from './PreviewShapes';
import { useIsLocked } from './useChosenIndicators';

interface IndicatorSheetProps {
  def: IndicatorDef;
  onClose(): void;
  /** Closes any sheet that this one stands on too. */
  onLeave(): void;
}

/** How to read an indicator, with its parameters, or with a blurred preview if it is locked. */
export function IndicatorSheet({ def, onClose, onLeave }: IndicatorSheetProps) {
  const { t } = useTranslation('chart');
  const locked = useIsLocked()(def);
  const saved = useChartSettings((settings) => settings.params[def.id]);
  const [typed, setTyped] = useState<TypedParams>(withDefaults(def, saved));
  const params = settleParams(def.params, typed);

  function apply(): void {
    if (params) setIndicatorParams(def.id, params);
    addIndicator(def);
    onLeave();
  }

  const buttons = (
    <Row>
      {def.params.length > 0 && (
        <Button variant="outline" label={t('params.reset')} onPress={() => setTyped(withDefaults(def))} />
      )}
      <Column fill>
        <Button label={t('params.apply')} disabled={!params} onPress={apply} />
      </Column>
    </Row>
  );

  return (
    <Sheet
      visible
      title={def.name}
      subtitle={`${def.familyName} · ${t(`pane.${def.pane}`)}`}
      footer={!locked && buttons}
      onClose={onClose}
    >
      <Text>{def.reading}</Text>
      {locked ? (
        <PremiumBlur title={t('locked.title')} hint={t('locked.hint', { name: def.label })} onLeave={onLeave}>
          <PreviewShapes def={def} />
        </PremiumBlur>
      ) : (
        <ParamFields defs={def.params} value={typed} onChange={setTyped} />
      )}
      {def.signals.map((signal) => (
        <Column key={signal.kind} gap="xs" align="flex-start">
          <SignalPill signal={signal} label={signal.label} />
          <Text size={13} tone="secondary">
            {signal.meaning}
          </Text>
        </Column>
      ))}
      {def.signals.length > 0 && <Disclaimer />}
    </Sheet>
  );
}
