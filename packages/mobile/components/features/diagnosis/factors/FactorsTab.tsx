import { FACTOR_GROUPS, type Diagnosis } from '@tidebell/shared';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../../hooks/useFormat';
import { ListCard, Text } from '../../../ui';
import { LineChart } from '../charts/LineChart';
import { TitledCard } from '../TitledCard';
import { Part } from './Part';

const SCORE_TICKS = [0, 25, 50, 75, 100];

function ScoreHistory({ history }: { history: Diagnosis['scoreHistory'] }) {
  const { t } = useTranslation('diagnosis');
  const format = useFormat();
  const drawable = history.length > 1;
  return (
    <TitledCard
      title={t('history.title')}
      icon={ChartLine}
      caption={t(drawable ? 'history.caption' : 'history.tooShort')}
    >
      {drawable && (
        <LineChart
          label={t('history.spoken', { days: history.length })}
          lines={[{ name: t('history.score'), tone: 'accent', values: history.map(({ score }) => score) }]}
          ticks={SCORE_TICKS}
          formatValue={String}
          dateAt={(point) => format.time(history[point].date, 'date')}
        />
      )}
    </TitledCard>
  );
}

export function FactorsTab({ diagnosis }: { diagnosis: Diagnosis }) {
  const { t } = useTranslation('diagnosis');
  return (
    <>
      <Text size={13} tone="secondary">
        {t('parts.intro')}
      </Text>
      <ListCard>
        {FACTOR_GROUPS.map((group) => (
          <Part key={group} group={group} diagnosis={diagnosis} />
        ))}
      </ListCard>
      <ScoreHistory history={diagnosis.scoreHistory} />
    </>
  );
}
