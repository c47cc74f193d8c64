import { getPriority, setPriority } from 'node:os';
import { buildPanel, evaluateMarket, studyMarket, type StockHistory } from '@tidebell/analytics/diagnosis';
import type { FromModel, ModelTask, ToModel } from './model-tasks';

const DAYS_PER_REPORT = 50;
/** Lets the server go first when cores are short, without starving this process on a busy machine. */
const NICENESS = 3;

const histories: StockHistory[] = [];
const send = (message: FromModel<unknown>) => process.send?.(message);

function perform(task: ModelTask) {
  const panel = buildPanel(histories);
  function onDay(day: number) {
    if (day % DAYS_PER_REPORT === 0) send({ progress: { step: 'scoring', share: day / panel.days.length } });
  }
  if (task.kind === 'evaluate') return evaluateMarket(panel, task.from, onDay);
  const issues = task.issues.map(({ date, scores }) => ({
    date,
    scores: JSON.parse(scores) as Record<string, number>,
  }));
  return studyMarket(panel, issues, onDay);
}

setPriority(Math.max(getPriority(), NICENESS));
process.on('message', (message: ToModel) => {
  if (message.kind === 'stock') histories.push(message.history);
  else send({ result: perform(message) });
});
