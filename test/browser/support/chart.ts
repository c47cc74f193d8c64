import { expect } from '@playwright/test';

export const hongKongDate = (ts) =>
  new Date(Date.parse(ts) + 8 * 3_600_000).toUTCString().replace(/^\w+, 0?(\d+ \w+ \d+).*/, '$1');

export const numbersIn = (text) => text.match(/(?<![\w.,(])-?\d[\d,]*\.\d+/g).map((n) => Number(n.replaceAll(',', '')));

/** The chart on screen, worked by real touches. Points are `[x, y]` from the canvas's corner. */
export async function chartIn(page) {
  const session = await page.context().newCDPSession(page);
  const canvas = page.getByTestId('chart-canvas').filter({ visible: true });
  const summary = page.getByTestId('chart-summary').filter({ visible: true });
  await expect(summary).toBeVisible({ timeout: 60_000 });

  /** Each path is one finger's start and end. */
  async function touch(paths, { hold = async () => {}, rest = 150, steps = 6 } = {}) {
    const corner = await canvas.boundingBox();
    // Stamped, so that a drag has the same speed however busy the machine is.
    let timestamp = Date.now() / 1000;
    const send = (type, share?) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        timestamp: (timestamp += 0.016),
        touchPoints: (type === 'touchEnd' ? [] : paths).map(([[x, y], [toX, toY]], id) => ({
          id,
          x: corner.x + x + (toX - x) * share,
          y: corner.y + y + (toY - y) * share,
        })),
      });
    const down = send('touchStart', 0);
    await hold();
    for (let step = 1; step <= steps; step++) {
      if (step === steps) timestamp += rest / 1000;
      await send('touchMove', step / steps);
    }
    await Promise.all([down, send('touchEnd')]);
  }

  return {
    canvas,
    summary,
    touch,
    drag: (from, to) => touch([[from, to]]),
    tap: (point) => touch([[point, point]], { steps: 0 }),
    longPress: (from, to = from) => touch([[from, to]], { hold: () => page.getByTestId('bar-readout').waitFor() }),
    press: (name) => page.getByRole('button', { name, exact: true }).last().click(),

    /** The visible bars, as a screen reader is told of them. */
    async view() {
      const [, count, from, to] = (await summary.getAttribute('aria-label')).match(/(\d+) bars? from (.+?) to (.+?)\./);
      return { count: Number(count), from, to };
    },
  };
}

/** Starts the app with these chart settings, and lets it change them from there. */
export const presetChart = (page, state) =>
  page.addInitScript(
    (value) => localStorage.getItem('tidebell.chart') ?? localStorage.setItem('tidebell.chart', value),
    JSON.stringify({ state, version: 0 }),
  );

/** Counts React's commits in `window.commits`, through the hook that it offers its developer tools. */
export const countCommits = (page) =>
  page.addInitScript(`
    window.commits = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true, renderers: new Map(), inject: () => 1, onCommitFiberRoot: () => window.commits++,
    };`);
