import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, renderHook, screen, within } from '@testing-library/react-native';
import { api } from '@tidebell/mobile/lib/api';
import { continueAsGuest, signIn, signOut } from '@tidebell/mobile/lib/session';
import { changeDrawings, useDrawings } from '@tidebell/mobile/store/drawings';
import { setPreferences } from '@tidebell/mobile/store/preferences';
import { authEndpoints, indicatorEndpoints, marketEndpoints, watchlistEndpoints } from '@tidebell/shared';
import { AppState } from 'react-native';
import { failing } from '../support/failing';
import { NOW, statusOf } from '../support/fixed-market';
import { EMAIL, PASSWORD } from '../support/memory-accounts';
import { openApp, pass, press, setNetwork } from '../support/open-app';

const SIGNAL = {
  symbol: 'AAPL',
  indicatorId: 'macd',
  indicatorLabel: 'MACD',
  interval: 'day',
  ts: NOW,
  barsAgo: 0,
  kind: 'buy',
  direction: 'up',
  label: 'Golden cross',
};

const watching = (...symbols) => ({ prepare: (server) => (server.watchlist = symbols) });
const rows = () =>
  within(screen.getByTestId('watchlist'))
    .getAllByTestId(/^stock-/)
    .map((row) => row.props.testID.replace('stock-', ''));

const stored = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
const drawLine = () => changeDrawings('AAPL', () => [{ id: 'my-line', spots: [] }]);

async function chooseFromMenu(symbol, action) {
  fireEvent(screen.getByTestId(`stock-${symbol}`), 'accessibilityAction');
  await press(action);
}

async function moveAppTo(state) {
  const listeners = AppState.addEventListener.mock.calls.filter(([event]) => event === 'change');
  await act(async () => listeners.forEach(([, listener]) => listener(state)));
  await pass();
}

describe('signing in', () => {
  test('a link opened at the first start leads on to its screen after Sign-in', async () => {
    const { pathname } = await openApp('/watchlist', { as: null, prepare: (server) => server.accounts.signUp() });
    fireEvent.changeText(screen.getByLabelText('E-mail'), ` ${EMAIL.toUpperCase()} `);
    fireEvent.changeText(screen.getByLabelText('Password'), 'not the password');
    await press('Sign in');
    expect(screen.getByText('The e-mail address or password is wrong.')).toBeOnTheScreen();

    fireEvent.changeText(screen.getByLabelText('Password'), PASSWORD);
    await press('Sign in');
    expect(await screen.findByText('Add your first stock')).toBeOnTheScreen();
    expect(pathname()).toBe('/watchlist');
  });

  test('sign-up names each mistake, and sends nothing', async () => {
    const { server } = await openApp('/sign-up', { as: null, locale: 'zh-Hant' });
    fireEvent.changeText(screen.getByLabelText('電郵'), 'nobody');
    fireEvent.changeText(screen.getByLabelText('密碼'), 'short');
    await press('建立帳戶');
    for (const mistake of ['請填寫此欄', /有效的電郵地址/, '最少需要 8 個字元'])
      expect(screen.getByText(mistake)).toBeOnTheScreen();
    expect(server.callsTo(authEndpoints.signUp)).toEqual([]);
  });

  test('calls that find the token expired share one refresh', async () => {
    const { server } = await openApp('/nowhere', watching('AAPL'));
    const before = server.callsTo(authEndpoints.refresh).length;
    server.accounts.expireAccessTokens();
    const lists = await act(() => Promise.all([1, 2, 3].map(() => api.call(watchlistEndpoints.list))));
    expect(lists.map(([item]) => item.symbol)).toEqual(['AAPL', 'AAPL', 'AAPL']);
    expect(server.callsTo(authEndpoints.refresh)).toHaveLength(before + 1);
  });

  test('sign-out leaves nothing of the user on the phone', async () => {
    const { socket, pathname } = await openApp('/watchlist', watching('AAPL'));
    await socket.tick('AAPL', 211);
    await pass(6000);
    expect(await stored()).toContain('AAPL');

    drawLine();
    await act(signOut);
    await pass(6000);
    expect(pathname()).toBe('/sign-in');
    expect(await stored()).not.toMatch(/AAPL|investor/);
  });

  test.each([
    ['wait for their owner', EMAIL, true],
    ['do not pass to another user', 'other@example.com', false],
  ])('when a session lapses, drawings %s', async (_, email, kept) => {
    const { server, pathname } = await openApp('/');
    server.accounts.signUp({ email: 'other@example.com' });
    drawLine();
    server.accounts.endSessions();
    await pass(20_000);
    expect(pathname()).toBe('/sign-in');

    await act(() => signIn({ email, password: PASSWORD }));
    await pass();
    expect((await stored()).includes('my-line')).toBe(kept);
  });

  test('a guest neither sees nor changes the drawings that wait for their owner', async () => {
    const { server } = await openApp('/');
    drawLine();
    server.accounts.endSessions();
    await pass(20_000);
    await act(async () => continueAsGuest());

    const { result } = renderHook(() => useDrawings('AAPL').map(({ id }) => id));
    expect(result.current).toEqual([]);
    await act(async () => changeDrawings('AAPL', () => [{ id: 'guest-line', spots: [] }]));
    expect(result.current).toEqual(['guest-line']);
    await act(() => signIn({ email: EMAIL, password: PASSWORD }));
    expect(result.current).toEqual(['my-line']);
  });
});

describe('Markets', () => {
  test('shows both markets’ indices, the movers and the futures, and follows ticks', async () => {
    const { socket } = await openApp('/');
    for (const text of ['25,100.00', '5,970.00', '25,150.00', 'Source: Fixed prices'])
      expect(screen.getByText(text)).toBeOnTheScreen();
    expect(screen.getByTestId('losers')).toHaveTextContent(/HSBC Holdings0005\.HK99\.00-1\.00%/);
    await socket.tick('0700.HK', 525);
    expect(screen.getByTestId('gainers')).toHaveTextContent(/Tencent0700\.HK525\.00\+5\.00%/);
  });

  test('an index’s change that rounds to nothing has no colour', async () => {
    const { socket } = await openApp('/', { theme: 'dark' });
    await socket.tick('SPX.IDX', 5999.9);
    expect(screen.getByText('0.00%')).toHaveStyle({ color: '#94a3b8' });
  });

  test.each([
    [{ feedDownSince: NOW }, 'Delayed'],
    [{ realtime: false }, 'Prices are 15 minutes behind.'],
    [{ phase: 'lunch' }, 'Lunch break'],
    [{ phase: 'closed' }, 'Closed'],
    [{ now: '2026-11-05T02:00:00.000Z' }, 'As of 3 Nov'],
  ])('%j reads "%s"', async (state, text) => {
    await openApp('/', {
      prepare: (server) => server.answer(marketEndpoints.status, [{ ...statusOf('HK', true), ...state }]),
    });
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('a failure is not shown as an empty market, and can be retried', async () => {
    const { server } = await openApp('/', {
      prepare: ({ answer }) => answer(marketEndpoints.movers, failing('INTERNAL_ERROR')),
    });
    expect(screen.queryByText('No prices yet')).toBeNull();
    server.answer(marketEndpoints.movers, { gainers: [], losers: [], breadth: { up: 0, flat: 0, down: 0 } });
    await press('Try again');
    expect(screen.getByText('No prices yet')).toBeOnTheScreen();
  });
});

describe('Watchlist', () => {
  test('a star in Search adds a stock', async () => {
    const { server } = await openApp('/search');
    fireEvent.changeText(screen.getByLabelText('Code or name'), 'apple');
    await press('Add AAPL to watchlist');
    expect(server.watchlist).toEqual(['AAPL']);
  });

  test('moving a row within one market leaves the others in place', async () => {
    const { server } = await openApp('/watchlist', watching('0700.HK', 'AAPL', '0005.HK'));
    await press('HK', 'radio');
    await chooseFromMenu('0005.HK', 'Move to top');
    expect(server.watchlist).toEqual(['0005.HK', 'AAPL', '0700.HK']);
  });

  test('a removal that fails says so and puts the row back', async () => {
    const { server } = await openApp('/watchlist', watching('0700.HK', 'AAPL'));
    server.answer(watchlistEndpoints.remove, failing('INTERNAL_ERROR'));
    await chooseFromMenu('AAPL', 'Remove');
    expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
    expect(rows()).toEqual(['0700.HK', 'AAPL']);
  });

  test('a signal opens the chart at its bar, with its indicator', async () => {
    const { params } = await openApp('/watchlist', {
      prepare(server) {
        server.watchlist = ['AAPL'];
        server.answer(indicatorEndpoints.badges, [SIGNAL]);
      },
    });
    await chooseFromMenu('AAPL', /MACD/);
    expect(params()).toEqual({ symbol: 'AAPL', interval: 'day', at: NOW, indicator: 'macd' });
  });

  test('a change of language fetches the signals again, and reaches the profile', async () => {
    const { server } = await openApp('/watchlist', {
      prepare(server) {
        server.watchlist = ['AAPL'];
        server.answer(indicatorEndpoints.badges, ({ locale }) => [
          { ...SIGNAL, label: locale === 'en' ? 'Golden cross' : '黃金交叉' },
        ]);
      },
    });
    expect(await screen.findByText(/Golden cross/)).toBeOnTheScreen();
    await act(async () => setPreferences({ locale: 'zh-Hant' }));
    expect(await screen.findByText(/黃金交叉/)).toBeOnTheScreen();
    expect(server.callsTo(authEndpoints.updateMe)).toEqual([{ body: { locale: 'zh-Hant' } }]);
  });
});

describe('the connection', () => {
  beforeEach(() => AppState.addEventListener.mockClear());

  test.each([
    ['a dropped socket', (socket) => socket.drop(), (socket) => socket.reconnect()],
    ['a spell in the background', () => moveAppTo('background'), () => moveAppTo('active')],
    ['a spell offline', () => setNetwork(false), () => setNetwork(true)],
  ])('after %s, it subscribes again and fetches what it missed', async (_, interrupt, resume) => {
    const { server, socket } = await openApp('/watchlist', watching('AAPL', '0005.HK'));
    await interrupt(socket);
    server.watchlist = ['AAPL', '0700.HK'];
    await resume(socket);
    await screen.findByText('Tencent');
    await pass();
    expect([...socket.subscriptions].sort()).toEqual(['0700.HK', 'AAPL']);
  });

  test('a dropped socket reads "Reconnecting", and "Offline" once the API is silent too', async () => {
    const { server, socket } = await openApp('/watchlist', watching('AAPL'));
    await socket.drop();
    expect(screen.getByText(/^Reconnecting, as of/)).toBeOnTheScreen();
    server.send = failing('UNREACHABLE');
    await pass(20_000);
    expect(screen.getByText(/^Offline, as of/)).toBeOnTheScreen();
    expect(screen.getByTestId('price-AAPL')).toHaveTextContent('210.00');
  });
});

test('an unknown address offers the way to Markets', async () => {
  const { pathname } = await openApp('/nowhere');
  await press('Go to Markets');
  expect(pathname()).toBe('/');
});
