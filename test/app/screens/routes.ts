import { readdirSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { alertEndpoints } from '@tidebell/shared';
import { alertWith } from '../support/fixed-alerts';
import { serveDiagnosis } from '../support/fixed-diagnosis';
import { openApp } from '../support/open-app';
import { paddingAround, setInsets } from '../support/phone';

const ALERT = alertWith();
const PARAMS = { symbol: '0700.HK', id: ALERT.id, kind: 'posts' };
/** Larger than any padding that a screen has of its own. */
const INSETS = { top: 90, bottom: 80, left: 0, right: 0 };

/** Each route's file, and words that its screen shows to an editor. */
const ROUTES = {
  '(auth)/forgot-password': 'Reset your password',
  '(auth)/sign-in': 'Continue as guest',
  '(auth)/sign-up': 'Create your account',
  '(tabs)/alerts': ALERT.ruleText,
  '(tabs)/index': 'Top gainers',
  '(tabs)/insights': 'No posts yet',
  '(tabs)/screens': 'My strategies',
  '(tabs)/watchlist': 'Add your first stock',
  '+not-found': "This page doesn't exist",
  'alerts/[id]': 'Edit alert',
  'alerts/new': 'Choose what to watch',
  'alerts/settings': 'Notification settings',
  'console/[kind]': /^Publish/,
  'console/index': 'Editor console',
  plan: 'Restore purchases',
  profile: 'Delete account',
  research: 'Morning Briefing',
  'screens/[id]': 'Results',
  'screens/builder': 'Add condition',
  search: 'On the move today',
  'stock/[symbol]/brokers': 'No orders are queued',
  'stock/[symbol]/chart': 'Week',
  'stock/[symbol]/diagnosis': 'Entry zone',
  'stock/[symbol]/index': 'Broker Queue',
};

const addressOf = (file) =>
  `/${file}`.replace(/\/\(\w+\)|\/index$/g, '').replace(/\[(\w+)\]/, (_, name) => PARAMS[name]) || '/';
const isAuth = (file) => file.startsWith('(auth)');

function prepare(server) {
  serveDiagnosis(server);
  server.answer(alertEndpoints.list, [ALERT]);
}

describe('every route', () => {
  test('is listed here', () => {
    const files = readdirSync('packages/mobile/app', { recursive: true })
      .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
      .map((file) => file.replace('.tsx', ''));
    expect(Object.keys(ROUTES).sort()).toEqual(files.sort());
  });

  test.each(Object.entries(ROUTES))('%s opens from a link, clear of the notch and home bar', async (file, words) => {
    await openApp(addressOf(file), { as: isAuth(file) ? null : 'editor', prepare });
    setInsets(INSETS);
    const [text] = await screen.findAllByText(words);
    const lowest = file.startsWith('(tabs)') ? screen.getByRole('tab', { name: 'Insights' }) : text;
    expect(Math.max(...paddingAround(text, 'Top'))).toBeGreaterThanOrEqual(INSETS.top);
    expect(Math.max(...paddingAround(lowest, 'Bottom'))).toBeGreaterThanOrEqual(INSETS.bottom);
  });

  test.each(Object.keys(ROUTES))('%s opens for a guest, and asks for nothing private', async (file) => {
    const { server } = await openApp(addressOf(file), { as: 'guest', locale: 'zh-Hant', prepare });
    expect(screen.getAllByText(/\p{Script=Han}/u)).not.toEqual([]);
    expect(screen.queryByText('發生錯誤')).toBeNull();
    expect(server.calls.filter(({ endpoint }) => ['user', 'editor'].includes(endpoint.access))).toEqual([]);
  });
});
