import type { Security } from '@tidebell/shared';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CHART_LAYERS, setChartSettings, useChartSettings } from '../../../store/chart-settings';
import { setPreferences, usePreferences } from '../../../store/preferences';
import { Column, IconButton, ListCard, Row, Segmented, Sheet, SwitchRow } from '../../ui';
import { comparableMarket } from './data/useAnnotations';

function Settings({ security }: { security: Security }) {
  const { t } = useTranslation('chart');
  const settings = useChartSettings();
  const riseColor = usePreferences((preferences) => preferences.riseColor);
  const market = comparableMarket(security);

  return (
    <>
      <Row>
        <Column fill>
          <Segmented
            role="radio"
            label={t('settings.style')}
            options={(['candles', 'line'] as const).map((value) => ({ value, label: t(`settings.${value}`) }))}
            value={settings.style}
            onChange={(style) => setChartSettings({ style })}
          />
        </Column>
        <Column fill>
          <Segmented
            role="radio"
            label={t('settings.scale')}
            options={(['linear', 'log'] as const).map((value) => ({ value, label: t(`settings.${value}`) }))}
            value={settings.scale}
            onChange={(scale) => setChartSettings({ scale })}
          />
        </Column>
      </Row>
      <Segmented
        role="radio"
        label={t('settings.colours')}
        options={(['green', 'red'] as const).map((value) => ({ value, label: t(`settings.${value}`) }))}
        value={riseColor}
        onChange={(color) => setPreferences({ riseColor: color })}
      />
      <ListCard>
        {market && (
          <SwitchRow
            title={t('settings.compare', { index: t(`index.${market}`) })}
            hint={t('settings.compareHint')}
            value={settings.compare}
            onChange={(compare) => setChartSettings({ compare })}
          />
        )}
        {CHART_LAYERS.map((layer) => (
          <SwitchRow
            key={layer}
            title={t(`layers.${layer}.title`)}
            hint={t(`layers.${layer}.hint`)}
            value={settings[layer]}
            onChange={(shown) => setChartSettings({ [layer]: shown })}
          />
        ))}
      </ListCard>
    </>
  );
}

export function ChartSettingsButton({ security }: { security: Security }) {
  const { t } = useTranslation('chart');
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton variant="plain" icon={Settings2} label={t('settings.title')} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={t('settings.title')} onClose={() => setOpen(false)}>
        <Settings security={security} />
      </Sheet>
    </>
  );
}
