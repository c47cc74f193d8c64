import { SetupError } from '../../../lib/errors';
import { quoted } from '../notes';
import { plainDateText, UNORDERED_DATE, type DateOrder } from './dates';
import type { Cell } from './grid';

const LAST_MONTH = 12;

const cite = ({ text, row }: Cell) => `${quoted(text)} (row ${row})`;

function orderInHeading(heading: string): DateOrder | undefined {
  if (/y\Wm+\Wd/i.test(heading)) return undefined;
  if (/dd\Wmm/i.test(heading)) return 'dmy';
  return /mm\Wdd/i.test(heading) ? 'mdy' : undefined;
}

/** A column has one order of day and month. Any day past the 12th shows it; without one, it is never guessed. */
export function detectDateOrder(cells: Iterable<Cell>, heading: string, given?: DateOrder): DateOrder {
  const dates = [];
  for (const cell of cells) {
    const parts = /^\d{4}/.test(cell.text) ? null : UNORDERED_DATE.exec(plainDateText(cell.text));
    if (parts) dates.push({ ...cell, first: Number(parts[1]), second: Number(parts[2]), third: Number(parts[3]) });
  }
  if (dates.length === 0 || given === 'ymd') return 'ymd';

  const dayFirst = dates.find(({ first, second }) => first > LAST_MONTH && second <= LAST_MONTH);
  const monthFirst = dates.find(({ first, second }) => second > LAST_MONTH && first <= LAST_MONTH);
  if (dayFirst && monthFirst) {
    throw new SetupError(
      `${cite(dayFirst)} has the day first and ${cite(monthFirst)} the month: export the file again`,
    );
  }
  if (given) {
    const against = given === 'dmy' ? monthFirst : dayFirst;
    if (against) throw new SetupError(`${cite(against)} does not fit --date-order ${given}`);
    return given;
  }
  if (monthFirst) return 'mdy';

  // In 24/01/02, 24/01/03, 24/01/04 it is the last part that runs like a day.
  const firsts = new Set(dates.map(({ first }) => first));
  const thirds = new Set(dates.map(({ third }) => third));
  if (dates[0].third < 100 && thirds.size > firsts.size) {
    throw new SetupError(`${cite(dates[0])} could start or end with the year: give --date-order ymd, dmy or mdy`);
  }

  const doubtful = dates.find(({ first, second }) => first !== second);
  if (dayFirst || !doubtful) return 'dmy';
  const stated = orderInHeading(heading);
  if (stated) return stated;
  throw new SetupError(
    `${cite(doubtful)} could have the day or the month first: give --date-order dmy or --date-order mdy`,
  );
}
