import { keyOf } from './columns';
import type { Grid } from './grid';

/**
 * yfinance heads each column twice, with a "Price" row and a "Ticker" row, and puts "Date" alone on a third. This
 * gives such a grid one header, and a row for each date and ticker. Any other grid is returned as it is.
 */
export function unstackTickers(grid: Grid): Grid {
  const headings = grid.first.cells;
  const tickers = [grid.rows.at(0)?.cells, grid.above.at(-1)].find((cells) => cells?.map(keyOf).includes('ticker'));
  const datePosition = tickers?.map(keyOf).indexOf('ticker') ?? 0;
  if (!tickers || keyOf(headings[datePosition] ?? '') !== 'price') return grid;

  const distinct = (cells: string[]) => [...new Set(cells.filter((cell, index) => cell && index !== datePosition))];
  const fields = distinct(headings);
  const blocks = distinct(tickers).map((ticker) => ({
    ticker,
    positions: fields.map((field) => headings.findIndex((name, index) => name === field && tickers[index] === ticker)),
  }));
  const rows = grid.rows
    .filter(({ cells }) => cells !== tickers && !/^date/i.test(cells[datePosition] ?? ''))
    .flatMap(({ number, cells }) =>
      blocks.map(({ ticker, positions }) => ({
        number,
        cells: [cells[datePosition] ?? '', ticker, ...positions.map((position) => cells[position] ?? '')],
      })),
    );
  return { ...grid, first: { ...grid.first, cells: ['Date', 'Ticker', ...fields] }, rows };
}
