import type { Evaluation, MarketStudy, StockHistory } from '@tidebell/analytics/diagnosis';
import type { IssueRow } from '../../repositories/diagnosis/issue.repository';

export type ModelTask = { kind: 'study'; issues: IssueRow[] } | { kind: 'evaluate'; from?: string };

export interface ModelResults {
  study: MarketStudy | null;
  evaluate: Evaluation;
}

export interface Progress {
  step: 'loading' | 'scoring';
  /** From 0 to 1. */
  share: number;
}

/** The model's process is sent each stock, and then one task. */
export type ToModel = { kind: 'stock'; history: StockHistory } | ModelTask;
export type FromModel<Result> = { progress: Progress } | { result: Result };
