import { setImmediate as nextTurn } from 'node:timers/promises';
import { inLocale, type Locale } from '@tidebell/shared';
import { invalidField } from '../../lib/errors';
import { SECOND } from '../../lib/time';

const TURN_MS = 8;
const LONGEST_SCAN = 30 * SECOND;

/** Scans queue for their turns, so that the event loop gets one between any two, however many scans there are. */
let lastTurn = Promise.resolve();

/** Gives a loop for market-wide work, which lets other work in every few milliseconds and gives up in the end. */
export function createPace(locale: Locale) {
  const deadline = performance.now() + LONGEST_SCAN;
  let turnEnds = 0;

  async function waitForTurn(): Promise<void> {
    await (lastTurn = lastTurn.then(() => nextTurn()));
    turnEnds = performance.now() + TURN_MS;
    if (turnEnds < deadline) return;
    const message = inLocale(
      [
        'These conditions take too long for a whole market. Use fewer of them, or shorter periods',
        '這些條件篩選整個市場需時太久，請減少條件或縮短週期',
      ],
      locale,
    );
    throw invalidField('conditions', message);
  }

  return async function forEach<Item>(items: Iterable<Item>, visit: (item: Item) => void): Promise<void> {
    for (const item of items) {
      if (performance.now() > turnEnds) await waitForTurn();
      visit(item);
    }
  };
}
