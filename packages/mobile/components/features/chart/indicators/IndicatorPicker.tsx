import type { IndicatorDef } from '@tidebell/shared';
import Info from 'lucide-react-native/icons/info';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { toggleFavourite, useChartSettings } from '../../../../store/chart-settings';
import { IconButton, Sheet } from '../../../ui';
import { IndicatorList } from './IndicatorList';
import { IndicatorRow } from './IndicatorRow';
import { IndicatorSheet } from './IndicatorSheet';
import { useIndicatorToggle } from './useIndicatorToggle';

export function IndicatorPicker({ onClose }: { onClose(): void }) {
  const { t } = useTranslation('chart');
  const favourites = useChartSettings((settings) => settings.favourites);
  const { chosen, toggle, opened, open } = useIndicatorToggle();

  function renderRow(def: IndicatorDef) {
    const favourite = favourites.includes(def.id);
    return (
      <IndicatorRow def={def} checked={chosen.includes(def)} onPress={() => toggle(def)}>
        <IconButton
          variant="plain"
          icon={def.params.length > 0 ? SlidersHorizontal : Info}
          label={t('picker.details', { name: def.label })}
          onPress={() => open(def)}
        />
        <IconButton
          variant="plain"
          icon={Star}
          tone={favourite ? 'amber' : undefined}
          solid={favourite}
          label={t(favourite ? 'picker.unstar' : 'picker.star', { name: def.label })}
          onPress={() => toggleFavourite(def.id)}
        />
      </IndicatorRow>
    );
  }

  return (
    <Sheet visible tall scroll={false} title={t('indicators')} subtitle={t('picker.limits')} onClose={onClose}>
      <IndicatorList renderRow={renderRow} />
      {opened && <IndicatorSheet def={opened} onClose={() => open(null)} onLeave={onClose} />}
    </Sheet>
  );
}
