import { connect } from '@tidebell/server/db/pool';
import { expect } from 'vitest';
import { above, below, newInvestor, turns, when } from '../support/alerts/investor';
import { newStage } from '../support/alerts/stage';

const CLOSES = [13, 12, 11, 10, 14, 15, 9, 8, 16, 17];

/** Each draft, with the minutes of the tape on which it fires. On-balance volume runs 100, 0, −100, −200, −100, 0… */
const watchesOn = (symbol) => [
  [above(symbol, 14), [4]],
  [below(symbol, 9, { repeat: 'daily' }), [6]],
  [turns(symbol, 'sma', '1m', { params: { period: 3 }, repeat: 'everySignal' }), [4, 6, 8]],
  [when(symbol, [{ field: 'obv', op: 'crossUp', value: -50, interval: '1m' }], { repeat: 'everySignal' }), [5, 9]],
  [when(symbol, [{ field: 'close', op: 'gt', value: 13, interval: '5m' }]), [0]],
  [when(symbol, [{ field: 'close', op: 'lt', value: 12, interval: '5m' }]), []],
];

/** Ten minutes of one stock, and an investor with a phone whose alerts must give known events, whatever goes wrong. */
export async function newScene(server, relay, { start = 'Mon 10:00', watches = watchesOn } = {}) {
  const stage = await newStage(server);
  const tape = stage.bars(start, ...CLOSES);
  const investor = await newInvestor(server, { premium: true });
  await investor.data('post', '/devices', { token: stage.symbol, platform: 'android' });

  const expected = [];
  for (const [draft, minutes] of watches(stage.symbol)) {
    const { id } = await investor.arm(draft);
    expected.push(...minutes.map((minute) => `${id} ${tape[minute].ts}`));
  }

  async function expectEachEventOnce() {
    const events = await investor.events();
    expect(events.map(({ alertId, bar }) => `${alertId} ${bar.ts}`).sort()).toEqual(expected.sort());
    await expect.poll(async () => (await investor.events()).filter(({ delivered }) => !delivered)).toEqual([]);
    const pushed = relay.acceptedFor(investor).map(({ webhookId }) => webhookId);
    expect(pushed.sort()).toEqual(events.map(({ id }) => id).sort());
  }

  return { ...stage, tape, investor, expectEachEventOnce };
}

/**
 * Stalls the sweep that `send` starts at its last write, when its alerts have moved, and runs `fault` meanwhile. Gives
 * the feed's reply, or 'failed'.
 */
export async function inMidSweep(database, send, fault) {
  const client = await connect(database.url);
  try {
    await client.query('BEGIN; LOCK TABLE alert_events IN SHARE MODE');
    const outcome = send().catch(() => 'failed');
    const stalledSweeps = `SELECT FROM pg_locks AS wanted JOIN pg_locks AS held USING (pid, database)
      WHERE database = (SELECT oid FROM pg_database WHERE datname = current_database())
        AND wanted.relation = 'alert_events'::regclass AND NOT wanted.granted AND held.relation = 'bars'::regclass`;
    await expect.poll(async () => (await client.query(stalledSweeps)).rowCount).toBeGreaterThan(0);
    await fault(client);
    await client.query('ROLLBACK');
    return await outcome;
  } finally {
    await client.end();
  }
}
