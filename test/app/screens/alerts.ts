import { fireEvent, screen } from '@testing-library/react-native';
import { alertEndpoints, alertEventEndpoints, notificationEndpoints } from '@tidebell/shared';
import { failing } from '../support/failing';
import { alertWith, eventWith, STANDING } from '../support/fixed-alerts';
import { candlesOf, NOW } from '../support/fixed-market';
import { openApp, pass, press, setNetwork } from '../support/open-app';

const answering = (...pairs) => ({ prepare: (server) => pairs.forEach((pair) => server.answer(...pair)) });

const candles = candlesOf('0700.HK');
const REHEARSAL = {
  ruleText: 'Price falls to 484.50 or below',
  standing: STANDING,
  interval: 'day',
  tradingDays: 120,
  count: 1,
  firings: [{ index: 110, ts: candles[110].ts, price: 484.5 }],
  series: { ts: candles.map(({ ts }) => ts), close: candles.map(({ close }) => close) },
  outcome: null,
};

describe('alerts', () => {
  test('a guest is asked to sign in', async () => {
    const { server } = await openApp('/alerts', { as: 'guest' });
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(server.callsTo(alertEndpoints.list)).toEqual([]);
  });

  test('the distance follows the price, and a quiet alert says why', async () => {
    const feedDown = alertWith({ quiet: { reason: 'feedDown', since: NOW, until: null } });
    const { socket } = await openApp('/alerts', answering([alertEndpoints.list, [feedDown]]));
    expect(screen.getByText('+10.00% to go')).toBeOnTheScreen();
    expect(screen.getByText(/^No live prices · since \d\d:\d\d$/)).toBeOnTheScreen();
    await socket.tick('0700.HK', 550);
    expect(screen.getByText('+2.00% to go')).toBeOnTheScreen();
  });

  test('a pause that the server refuses is taken back', async () => {
    await openApp(
      '/alerts',
      answering([alertEndpoints.list, [alertWith()]], [alertEndpoints.update, failing('INTERNAL_ERROR')]),
    );
    await press(/561/, 'switch');
    expect(screen.getByRole('switch')).toBeChecked();
    expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
  });

  test('history marks what it shows as read, and pages from its last event', async () => {
    const page = Array.from({ length: 30 }, () => eventWith({ read: false }));
    const { server } = await openApp(
      '/alerts?tab=history',
      answering(
        [alertEventEndpoints.list, ({ query }) => (query.before ? [] : page)],
        [alertEventEndpoints.markRead, { count: 0 }],
      ),
    );
    expect(server.callsTo(alertEventEndpoints.markRead)).toMatchObject([{ body: { upTo: page[0].id } }]);
    await press('Show older');
    expect(server.callsTo(alertEventEndpoints.list).at(-1).query.before).toBe(page[29].id);
    expect(screen.queryByText('Show older')).toBeNull();
  });

  test('a notice opens its alert, which cannot be saved offline', async () => {
    const alert = alertWith();
    const notice = eventWith({ kind: 'rescaled', alertId: alert.id, bar: null, price: null });
    await openApp(
      '/alerts?tab=history',
      answering([alertEventEndpoints.list, [notice]], [alertEndpoints.list, [alert]]),
    );
    await press(/Open alert/);
    expect(await screen.findByLabelText('Alert price')).toHaveDisplayValue('561');
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
    await setNetwork(false);
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('an alert rescaled while it is edited takes its new level and keeps what was typed', async () => {
    const alert = alertWith();
    const { server, socket } = await openApp('/alerts', answering([alertEndpoints.list, [alert]]));
    await press(/Price rises/);
    fireEvent.changeText(await screen.findByLabelText('Note'), 'Take profit');
    server.answer(alertEndpoints.list, [{ ...alert, threshold: 140.25 }]);
    await socket.send('alertEvent', eventWith({ kind: 'rescaled', bar: null, delivery: 'muted' }));
    await pass(300);
    await pass();
    expect(screen.getByLabelText('Alert price')).toHaveDisplayValue('140.25');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Take profit');
    await press('Back');
    await press('Keep editing');
  });

  test('a draft is rehearsed once typing stops, and outlives a failed save', async () => {
    const { server } = await openApp(
      '/alerts/new?symbol=700&kind=nonsense',
      answering([alertEndpoints.rehearse, REHEARSAL], [alertEndpoints.create, failing('INTERNAL_ERROR')]),
    );
    fireEvent.changeText(screen.getByLabelText('Alert price'), '4');
    await press('-5%');
    await pass(500);
    fireEvent.changeText(screen.getByLabelText('Note'), 'Buy the dip');
    await pass(500);
    expect(server.callsTo(alertEndpoints.rehearse)).toMatchObject([
      { body: { symbol: '0700.HK', kind: 'priceBelow', threshold: 484.5 } },
    ]);
    expect(screen.getByText('Reached on 1 day')).toBeOnTheScreen();

    await press('Save');
    expect(screen.getByText('The alert was not saved')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Buy the dip');
  });

  test('a change out of bounds is refused even before a stock is chosen', async () => {
    await openApp('/alerts/new?kind=changePct&threshold=80', { locale: 'zh-Hant' });
    expect(screen.getByText('請輸入 0.1% 至 50% 之間的升跌幅')).toBeOnTheScreen();
  });

  test('a notification setting that the server refuses is taken back', async () => {
    const quietHours = { enabled: true, start: '23:00', end: '07:00', timeZone: 'Asia/Hong_Kong' };
    await openApp(
      '/alerts/settings',
      answering(
        [notificationEndpoints.settings, { push: { HK: true, US: true, FUT: true }, quietHours }],
        [notificationEndpoints.updateSettings, failing('INTERNAL_ERROR')],
      ),
    );
    await press('Futures', 'switch');
    expect(screen.getByRole('switch', { name: 'Futures' })).toBeChecked();
    expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
  });
});
