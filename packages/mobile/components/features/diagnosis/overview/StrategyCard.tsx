import type { DiagnosisSummary, SecurityDetail, Stance } from '@tidebell/shared';
import Compass from 'lucide-react-native/icons/compass';
import { useTranslation } from 'react-i18next';
import { themedStyles, type Tone } from '../../../../theme';
import { DelayBanner, SectionHeader } from '../../../shared';
import { Card, ListCard, Text } from '../../../ui';
import { LevelRow } from './LevelRow';
import { planLevels } from './plan-levels';

const STANCE_TONES: Record<Stance, Tone> = {
  accumulate: 'rise',
  buyDips: 'rise',
  wait: 'accent',
  reduce: 'fall',
  avoid: 'fall',
};

export function StrategyCard({ security, summary }: { security: SecurityDetail; summary: DiagnosisSummary }) {
  const { t } = useTranslation('diagnosis');
  const styles = useStyles();
  const { strategy, strategyText } = summary;
  const stance = strategy && (
    <Text size={16} weight={800} tone={STANCE_TONES[strategy.stance]}>
      {t(`stance.${strategy.stance}`)}
    </Text>
  );

  return (
    <>
      <Card tone="accent" testID="strategy">
        <SectionHeader flush icon={Compass} title={t('strategy')} trailing={stance} />
        {strategy && (
          <ListCard style={styles.levels}>
            {planLevels(strategy).map((level) => (
              <LevelRow key={level.name} security={security} level={level} />
            ))}
          </ListCard>
        )}
        <Text size={13}>{strategyText}</Text>
      </Card>
      {strategy && <DelayBanner status={security.marketStatus} />}
    </>
  );
}

const useStyles = themedStyles(({ radius }) => ({ levels: { borderRadius: radius.card } }));
