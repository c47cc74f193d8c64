import type { DiagnosisSummary, SecurityDetail } from '@tidebell/shared';
import { Row } from '../../../ui';
import { NoteBanners } from '../NoteBanners';
import type { ScoredDiagnosis } from '../useDiagnosis';
import { HorizonCard } from './HorizonCard';
import { LockedScore } from './LockedScore';
import { Reasons } from './Reasons';
import { NoScoreCard, ScoreCard } from './ScoreCard';
import { StrategyCard } from './StrategyCard';

interface OverviewTabProps {
  security: SecurityDetail;
  summary: DiagnosisSummary;
  scored: ScoredDiagnosis | undefined;
  onOpen(tab: 'factors' | 'backtest'): void;
}

function Score({ summary, scored, onOpen }: OverviewTabProps) {
  if (scored) return <ScoreCard diagnosis={scored} onOpenBacktest={() => onOpen('backtest')} />;
  // Only a scored stock has a lean. Without one, subscribing would reveal nothing.
  return summary.lean ? <LockedScore /> : <NoScoreCard notes={summary.notes} />;
}

export function OverviewTab(props: OverviewTabProps) {
  const { security, summary, scored, onOpen } = props;
  const { shortTrend, midTrend, lean } = summary;
  return (
    <>
      <Score {...props} />
      <NoteBanners place="overview" notes={summary.notes} />
      <Row gap="md" align="stretch">
        <HorizonCard horizon="short" trend={shortTrend} lean={lean?.short} chance={scored?.chance?.short} />
        <HorizonCard horizon="mid" trend={midTrend} lean={lean?.mid} chance={scored?.chance?.mid} />
      </Row>
      <StrategyCard security={security} summary={summary} />
      {scored && <Reasons diagnosis={scored} onOpenFactors={() => onOpen('factors')} />}
    </>
  );
}
