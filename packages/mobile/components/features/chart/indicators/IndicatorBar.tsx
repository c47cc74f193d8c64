import type { IndicatorDef } from '@tidebell/shared';
import Crown from 'lucide-react-native/icons/crown';
import SquareFunction from 'lucide-react-native/icons/square-function';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useIndicatorDefs } from '../../../../hooks/useIndicatorDefs';
import { useChartSettings } from '../../../../store/chart-settings';
import { themedStyles, TOUCH_TARGET, useTheme } from '../../../../theme';
import { IconButton, Row, Text, Touchable } from '../../../ui';
import { IndicatorPicker } from './IndicatorPicker';
import { IndicatorSheet } from './IndicatorSheet';
import { useIsLocked } from './useChosenIndicators';
import { useIndicatorToggle } from './useIndicatorToggle';

/** The favourite overlays, then the favourite panels, one tap each, and the way to all the others. */
export function IndicatorBar() {
  const { t } = useTranslation('chart');
  const { colors } = useTheme();
  const styles = useStyles();
  const [picking, setPicking] = useState(false);
  const { data: catalogue = [] } = useIndicatorDefs();
  const { chosen, toggle, opened, open } = useIndicatorToggle();
  const isLocked = useIsLocked();
  const favourites = useChartSettings((settings) => settings.favourites);
  const starred = favourites.flatMap((id) => catalogue.find((def) => def.id === id) ?? []);
  const listed = [...new Set([...starred, ...chosen])];

  const renderToggle = (def: IndicatorDef) => (
    <Touchable
      key={def.id}
      role="checkbox"
      aria-checked={chosen.includes(def)}
      feedback="dim"
      onPress={() => toggle(def)}
      style={styles.toggle}
    >
      <Text size={11} weight={700} tone={chosen.includes(def) ? 'accent' : 'secondary'}>
        {def.label}
      </Text>
      {isLocked(def) && <Crown size={11} color={colors.amber.text} />}
      {chosen.includes(def) && <View style={styles.underline} />}
    </Touchable>
  );

  return (
    <Row fill gap="none">
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.toggles}>
        {listed.filter(({ pane }) => pane === 'main').map(renderToggle)}
        <View style={styles.divider} />
        {listed.filter(({ pane }) => pane === 'sub').map(renderToggle)}
      </ScrollView>
      <View style={styles.divider} />
      <IconButton variant="plain" icon={SquareFunction} label={t('indicators')} onPress={() => setPicking(true)} />
      {picking && <IndicatorPicker onClose={() => setPicking(false)} />}
      {opened && <IndicatorSheet def={opened} onClose={() => open(null)} onLeave={() => open(null)} />}
    </Row>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  toggles: { alignItems: 'center' },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.sm,
  },
  underline: {
    position: 'absolute',
    bottom: 7,
    width: 14,
    height: 2,
    borderRadius: 1,
    backgroundColor: colors.accent.mark,
  },
  divider: { width: 1, height: 16, backgroundColor: colors.outline },
}));
