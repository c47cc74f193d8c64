import path from 'node:path';
import { test as base, expect } from '@playwright/test';
import { PASSWORD } from '../../support/callers';
import { EXPORT_FOLDER, startSimulatedServer } from './simulated-server';

function fileOf(route) {
  const { pathname, search } = new URL(route.request().url());
  return route.request().isNavigationRequest() ? '/index.html' : pathname + search;
}

const passToBundler = (route) => route.continue({ url: process.env.BUNDLER_URL + fileOf(route) });

async function serveAppFile(route) {
  if (!process.env.BUNDLER_URL) return route.fulfill({ path: path.join(EXPORT_FOLDER, fileOf(route)) });
  return route.fulfill({ response: await route.fetch({ url: process.env.BUNDLER_URL + fileOf(route), timeout: 0 }) });
}

/** Puts a store's state in place for the first start only, so that a restart finds what the app itself saved. */
const presetStore = (page, name, state) =>
  page.addInitScript(
    ([key, value]) => localStorage.getItem(key) ?? localStorage.setItem(key, value),
    [`tidebell.${name}`, JSON.stringify({ state, version: 0 })],
  );

/** The app in one page, as on one phone. */
export function appIn(page, server) {
  const isOwnFile = ({ origin, pathname }) => origin === server.url && !/^\/(api|socket\.io)\//.test(pathname);
  let installed = false;

  /** Keeps the app's own files at hand without a network, as they are on a phone. */
  async function install() {
    // Chromium takes a page that came from no address for a public one, and keeps its socket off the loopback.
    await page.context().grantPermissions(['local-network-access']);
    await page.context().route(isOwnFile, serveAppFile);
    installed = true;
  }

  return {
    install,

    /** Starts the app at a route. `as` is an account from `server.signUp()`, 'guest', or null for a first start. */
    async open(route, { as = 'guest', ...preferences } = {}) {
      // A development bundle reloads the page on loading a chunk, unless it believes that hot reloading is connected.
      if (process.env.BUNDLER_URL) await page.context().routeWebSocket(/\/(hot|message)$/, () => {});
      if (process.env.BUNDLER_URL && !installed) await page.context().route(isOwnFile, passToBundler);
      if (as?.user)
        await page.request.post(`${server.url}/api/auth/sign-in`, {
          data: { email: as.user.email, password: PASSWORD },
        });
      await presetStore(page, 'session', { user: as?.user ?? null, guest: as === 'guest' });
      await presetStore(page, 'preferences', preferences);
      await page.goto(server.url + route);
    },
  };
}

export const test = base.extend({
  server: [
    async ({ browserName: _ }, provide) => {
      const server = await startSimulatedServer(process.env.TEMPLATE_DATABASE);
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  baseURL: ({ server }, provide) => provide(server.url),

  app: async ({ page, server }, provide) => {
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error.stack));
    await provide(appIn(page, server));
    await page.context().unrouteAll({ behavior: 'ignoreErrors' });
    expect(crashes).toEqual([]);
  },
});

export { expect };
