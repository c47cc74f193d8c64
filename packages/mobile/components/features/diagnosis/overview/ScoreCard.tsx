import type { DiagnosisSummary } from '@tidebell/shared';
import { useTranslation } from 'react-i18next';
import { themedStyles } from '../../../../theme';
import { Card, Column, ListCard, Pill, Row, Text } from '../../../ui';
import { ScoreRing } from '../charts/ScoreRing';
import { standingOf } from '../figures';
import { notesAt } from '../notes';
import type { ScoredDiagnosis } from '../useDiagnosis';
import { BacktestGlance } from './BacktestGlance';

/** The score never stands alone: right under it is what such scores have been worth. */
export function ScoreCard({ diagnosis, onOpenBacktest }: { diagnosis: ScoredDiagnosis; onOpenBacktest(): void }) {
  const { t } = useTranslation('diagnosis');
  const styles = useStyles();
  const { score, marketRank, sectorRank, backtest } = diagnosis;
  const { side, share } = standingOf(score);
  return (
    <ListCard>
      <Row gap="lg" style={styles.score}>
        <ScoreRing score={score} size={78} testID="score" />
        <Column fill gap="sm">
          <Text size={16} weight={700}>
            {t(`score.${side}`, { share })}
          </Text>
          <Row wrap gap="xs">
            {marketRank && <Pill label={t('score.marketRank', marketRank)} />}
            {sectorRank && <Pill label={t('score.sectorRank', sectorRank)} />}
          </Row>
        </Column>
      </Row>
      <BacktestGlance backtest={backtest} onPress={onOpenBacktest} />
    </ListCard>
  );
}

export function NoScoreCard({ notes }: Pick<DiagnosisSummary, 'notes'>) {
  const { t } = useTranslation('diagnosis');
  return (
    <Card testID="no-score">
      <Row gap="lg">
        <ScoreRing score={null} size={78} />
        <Column fill gap="xs">
          <Text size={16} weight={700}>
            {t('score.none')}
          </Text>
          {notesAt('noScore', notes).map(({ code, text }) => (
            <Text key={code} size={13} tone="secondary">
              {text}
            </Text>
          ))}
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = themedStyles(({ space }) => ({ score: { padding: space.lg } }));
