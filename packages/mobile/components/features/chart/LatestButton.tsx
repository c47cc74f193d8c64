import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useTranslation } from 'react-i18next';
import { scheduleOnUI } from 'react-native-worklets';
import { useStore } from 'zustand';
import type { Scene } from '../../../chart/geometry/frame';
import { glideToLatest } from '../../../chart/gestures/view';
import type { Chart } from '../../../chart/useChart';
import { TOUCH_TARGET } from '../../../theme';
import { IconButton } from '../../ui';
import { leaveLinkedBar } from './useChartPlace';

/** Shows in the volume pane's corner, where it covers no price, once the latest bar is out of view. */
export function LatestButton({ chart, scene: { model, layout } }: { chart: Chart; scene: Scene }) {
  const { t } = useTranslation('chart');
  const atLatest = useStore(chart.status, (status) => status.atLatest);
  if (atLatest) return null;
  const corner = { left: layout.plotWidth - TOUCH_TARGET, top: layout.panes[1].top - TOUCH_TARGET / 2 };
  return (
    <IconButton
      icon={ChevronsRight}
      label={t('toLatest')}
      onPress={() => (model.current ? scheduleOnUI(glideToLatest, chart.view) : leaveLinkedBar())}
      style={{ position: 'absolute', ...corner }}
    />
  );
}
