import { screenEndpoints, strategyEndpoints, type BuiltInScreen } from '@tidebell/shared';
import Activity from 'lucide-react-native/icons/activity';
import Anchor from 'lucide-react-native/icons/anchor';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Crown from 'lucide-react-native/icons/crown';
import Plus from 'lucide-react-native/icons/plus';
import Radar from 'lucide-react-native/icons/radar';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { useDated } from '../../../hooks/useDated';
import { invalidate } from '../../../lib/query-client';
import { useMarket } from '../../../store/preferences';
import { TabScreen } from '../../layout';
import { Disclaimer, MarketTabs, QueryView, SectionHeader } from '../../shared';
import { Column, IconButton, ListCard, MenuRow, Pill, Text } from '../../ui';
import type { MenuRowProps } from '../../ui/MenuRow';
import { BuiltInFloorSwitch } from './FloorSwitch';
import { openBuilder, openResults } from './links';
import { SavedStrategies } from './SavedStrategies';
import { useBuiltIns } from './useBuiltIns';

const LOOKS: Record<string, Pick<MenuRowProps, 'icon' | 'tone'>> = {
  'dual-trend': { icon: TrendingUp, tone: 'accent' },
  'abnormal-movement': { icon: Activity, tone: 'amber' },
  'medium-term': { icon: CalendarRange, tone: 'blue' },
  'daily-picks': { icon: Sparkles, tone: 'accent' },
  breakout: { icon: Zap, tone: 'amber' },
  'bottom-fishing': { icon: Anchor, tone: 'blue' },
};

function BuiltInRow({ id, market, name, description, premium, runDate, hitCount }: BuiltInScreen) {
  const { t } = useTranslation(['screens', 'common']);
  return (
    <MenuRow
      testID={`screen-${id}`}
      icon={Radar}
      {...LOOKS[id]}
      title={name}
      hint={description}
      onPress={() => openResults(id, market)}
      trailing={
        <Column gap="xs" align="flex-end">
          {runDate && <Pill tone={hitCount > 0 ? 'accent' : 'neutral'} label={t('hits', { count: hitCount })} />}
          {premium && <Pill tone="amber" icon={Crown} label={t('common:premium')} />}
        </Column>
      }
    />
  );
}

export function ScreensScreen() {
  const { t } = useTranslation(['screens', 'common']);
  const dated = useDated();
  const market = useMarket();
  const builtIns = useBuiltIns(market);
  const runDate = builtIns.data?.[0]?.runDate;

  return (
    <TabScreen
      title={t('common:tabs.screens')}
      action={<IconButton variant="filled" icon={Plus} label={t('new')} onPress={() => openBuilder()} />}
      onRefresh={() => invalidate(screenEndpoints.list, strategyEndpoints.list)}
      toolbar={<MarketTabs />}
    >
      <SectionHeader
        icon={Radar}
        title={t('builtIn')}
        trailing={
          builtIns.data && (
            <Text size={13} tone="secondary">
              {runDate ? t('closeOf', { date: dated(runDate, 'day') }) : t('notRun.title')}
            </Text>
          )
        }
      />
      <QueryView query={builtIns}>
        {(screens) => (
          <ListCard>
            {screens.map((screen) => (
              <BuiltInRow key={screen.id} {...screen} />
            ))}
          </ListCard>
        )}
      </QueryView>
      <BuiltInFloorSwitch market={market} />
      <SavedStrategies />
      <Disclaimer />
    </TabScreen>
  );
}
