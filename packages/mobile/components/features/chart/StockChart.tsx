import type { Security } from '@tidebell/shared';
import { router } from 'expo-router';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useChart } from '../../../chart/useChart';
import { goBack } from '../../../lib/navigation';
import { themedStyles } from '../../../theme';
import { Column, IconButton, Row } from '../../ui';
import { BarReadout } from './BarReadout';
import { ChartArea } from './ChartArea';
import { ChartSettingsButton } from './ChartSettingsButton';
import { DrawingBar } from './drawings/DrawingBar';
import { useDrawingEditor } from './drawings/useDrawingEditor';
import { IndicatorBar } from './indicators/IndicatorBar';
import { PeriodTabs } from './PeriodTabs';
import { useChartPlace } from './useChartPlace';

interface StockChartProps {
  security: Security;
  /** Makes it the full-screen chart, with this in its top row. */
  heading?: ReactNode;
}

/** The chart between its two rows of controls. It fills its parent. */
export function StockChart({ security, heading }: StockChartProps) {
  const { t } = useTranslation('chart');
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const chart = useChart();
  const place = useChartPlace(security.symbol);
  const editor = useDrawingEditor(security.symbol);
  const landscape = width > height;

  const enlarge = () => router.push({ pathname: '/stock/[symbol]/chart', params: { ...place } });

  return (
    <Column fill>
      {!landscape && heading}
      <Row gap="none" justify="space-between" style={styles.controls}>
        {landscape && heading}
        <PeriodTabs value={place.interval} />
        <Row gap="none">
          <ChartSettingsButton security={security} />
          {heading ? (
            <IconButton variant="plain" icon={Minimize2} label={t('leaveFullScreen')} onPress={goBack} />
          ) : (
            <IconButton variant="plain" icon={Maximize2} label={t('fullScreen')} onPress={enlarge} />
          )}
        </Row>
        <BarReadout chart={chart} security={security} interval={place.interval} />
      </Row>
      <ChartArea chart={chart} security={security} place={place} editor={editor} />
      <Row gap="none" style={styles.controls}>
        {editor.step ? (
          <DrawingBar editor={editor} />
        ) : (
          <>
            <IndicatorBar />
            <IconButton
              variant="plain"
              icon={PencilLine}
              label={t('draw.title')}
              onPress={() => editor.setStep({ is: 'choosing' })}
            />
          </>
        )}
      </Row>
    </Column>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  controls: { paddingHorizontal: space.xs, borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.border },
}));
