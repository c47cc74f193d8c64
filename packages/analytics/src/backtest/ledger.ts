const COLUMNS = ['stock', 'entryBar', 'exitBar', 'entryTs', 'exitTs', 'netReturn', 'won', 'excess'] as const;
const USUAL_ROOM = 4096;

/** A list of trades, a column for each field. One is filled again and again, as allocation would cost more than the sums. */
export class Ledger {
  length = 0;
  worstDrawdown = 0;
  /** The subject's place in the backtest. */
  stock = new Float64Array(USUAL_ROOM);
  entryBar = new Float64Array(USUAL_ROOM);
  exitBar = new Float64Array(USUAL_ROOM);
  entryTs = new Float64Array(USUAL_ROOM);
  exitTs = new Float64Array(USUAL_ROOM);
  netReturn = new Float64Array(USUAL_ROOM);
  /** 1 or 0. */
  won = new Float64Array(USUAL_ROOM);
  /** The gain over the same stock's average trade, so that picking stocks that rose anyway earns nothing. */
  excess = new Float64Array(USUAL_ROOM);

  clear(): void {
    this.length = 0;
    this.worstDrawdown = 0;
    if (this.stock.length > USUAL_ROOM) this.resize(USUAL_ROOM);
  }

  /** Makes room for one more trade, and gives its row. */
  nextRow(): number {
    if (this.length === this.stock.length) this.resize(4 * this.length);
    return this.length++;
  }

  /** A counting sort, since a market's many trades share few dates. */
  sortByEntry(): void {
    const { length, entryTs } = this;
    const dates = new Map<number, { trades: number; nextRow: number }>();
    const dateOfRow = [];
    for (let row = 0; row < length; row++) {
      let date = dates.get(entryTs[row]);
      if (!date) dates.set(entryTs[row], (date = { trades: 0, nextRow: 0 }));
      date.trades++;
      dateOfRow.push(date);
    }
    let taken = 0;
    for (const [, date] of [...dates].sort(([one], [other]) => one - other)) {
      date.nextRow = taken;
      taken += date.trades;
    }

    const targets = dateOfRow.map((date) => date.nextRow++);
    for (const name of COLUMNS) {
      const column = this[name];
      const unsorted = column.slice(0, length);
      for (let row = 0; row < length; row++) column[targets[row]] = unsorted[row];
    }
  }

  private resize(room: number): void {
    for (const name of COLUMNS) {
      const column = new Float64Array(room);
      column.set(this[name].subarray(0, this.length));
      this[name] = column;
    }
  }
}
