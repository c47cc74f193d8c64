import { act, screen } from '@testing-library/react-native';
import { createPushPorts } from '@tidebell/mobile/adapters/push-ports';
import { signOut } from '@tidebell/mobile/lib/session';
import { alertEndpoints, notificationEndpoints, pushMessageOf } from '@tidebell/shared';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { alertWith, eventWith } from '../support/fixed-alerts';
import { openApp, pass, press } from '../support/open-app';

jest.mock('expo-notifications', () => ({
  __esModule: true,
  DEFAULT_ACTION_IDENTIFIER: 'expo.modules.notifications.actions.DEFAULT',
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  IosAuthorizationStatus: { PROVISIONAL: 3 },
  AndroidImportance: { HIGH: 6 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getExpoPushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const permissionIs = (status) =>
  Notifications.getPermissionsAsync.mockResolvedValue({ status, granted: status === 'granted' });
const listenerOf = (subscribe) => subscribe.mock.lastCall[0];
const shownIds = () => Notifications.scheduleNotificationAsync.mock.calls.map(([{ identifier }]) => identifier);
const registered = (server) => server.callsTo(notificationEndpoints.registerDevice).map(({ body }) => body);
const notificationOf = (event, trigger = { type: 'push' }) => ({
  request: { trigger, content: pushMessageOf(event, 'en') },
});
const tapOn = (event) => ({
  actionIdentifier: Notifications.DEFAULT_ACTION_IDENTIFIER,
  notification: notificationOf(event),
});

function openPhone(route, options = {}) {
  return openApp(route, { ...options, ports: createPushPorts() });
}

describe('the expo-notifications adapter', () => {
  beforeEach(() => {
    for (const [name, spy] of Object.entries(Notifications).filter(([, value]) => jest.isMockFunction(value))) {
      spy.mockReset();
      if (name.startsWith('add')) spy.mockReturnValue({ remove: jest.fn() });
    }
    Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'first-token' });
    permissionIs('granted');
  });

  test('registers the native token and its successor, and gives it up at sign-out', async () => {
    const { server } = await openPhone('/alerts');
    await act(async () => listenerOf(Notifications.addPushTokenListener)({ type: Platform.OS, data: 'next-token' }));
    await pass();
    expect(registered(server)).toEqual(
      ['first-token', 'next-token'].map((token) => ({ token, platform: Platform.OS })),
    );
    expect(Notifications.getExpoPushTokenAsync).not.toHaveBeenCalled();

    await act(signOut);
    await pass();
    expect(server.callsTo(notificationEndpoints.unregisterDevice)).toHaveLength(1);
    expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalled();
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  });

  test('asks for permission only once an alert is saved', async () => {
    permissionIs('undetermined');
    Notifications.requestPermissionsAsync.mockImplementation(async () => void permissionIs('granted'));
    const prepare = (server) => server.answer(alertEndpoints.create, alertWith());
    const { server } = await openPhone('/alerts/new?symbol=0700.HK&threshold=561', { prepare });
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
    expect(registered(server)).toEqual([]);

    await press('Save');
    await pass();
    expect(registered(server)).toHaveLength(1);
  });

  test('shows an event once, whichever of socket and push comes first, and never a muted one', async () => {
    const { socket } = await openPhone('/alerts');
    const receive = (event) =>
      act(async () => listenerOf(Notifications.addNotificationReceivedListener)(notificationOf(event)));
    const [bySocket, byPush] = [eventWith(), eventWith()];
    const acknowledge = jest.fn();
    await socket.send('alertEvent', bySocket, acknowledge);
    await receive(bySocket);
    await receive(byPush);
    await socket.send('alertEvent', byPush);
    await socket.send('alertEvent', eventWith({ delivery: 'quietHours' }));
    await pass(300);

    expect(shownIds()).toEqual([bySocket.id, byPush.id]);
    expect(acknowledge).toHaveBeenCalledTimes(1);
    const { trigger } = Notifications.scheduleNotificationAsync.mock.lastCall[0];
    expect(trigger).toEqual(Platform.OS === 'android' ? { channelId: 'alerts' } : null);
    expect(Notifications.setNotificationChannelAsync.mock.lastCall?.[0]).toBe(trigger?.channelId);

    const { handleNotification } = Notifications.setNotificationHandler.mock.lastCall[0];
    expect(await handleNotification(notificationOf(byPush))).toMatchObject({ shouldShowBanner: false });
    expect(await handleNotification(notificationOf(byPush, trigger))).toMatchObject({ shouldShowBanner: true });
  });

  test('the tap that started the app opens the stock, and a tap on a notice opens history', async () => {
    Notifications.getLastNotificationResponse.mockReturnValue(tapOn(eventWith()));
    const { pathname } = await openPhone('/');
    expect(pathname()).toBe('/stock/0700.HK');
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);

    const notice = eventWith({ kind: 'expired', bar: null });
    await act(async () => listenerOf(Notifications.addNotificationResponseReceivedListener)(tapOn(notice)));
    await pass();
    expect(screen.getByRole('tab', { name: 'History' })).toBeSelected();
  });

  test('a tap on an indicator’s push asks the chart for that indicator', async () => {
    const alert = alertWith({ kind: 'indicatorReversal', indicatorId: 'rsi', interval: 'day', params: { period: 6 } });
    const { params } = await openPhone('/alerts', { prepare: ({ answer }) => answer(alertEndpoints.list, [alert]) });
    const tap = tapOn(eventWith({ alertId: alert.id }));
    await act(async () => listenerOf(Notifications.addNotificationResponseReceivedListener)(tap));
    await pass();
    expect(params()).toMatchObject({ symbol: '0700.HK', indicator: 'rsi', indicatorParams: 'period:6' });
  });

  test("once denied, it shows nothing, and the banner opens the phone's settings", async () => {
    permissionIs('denied');
    const { socket, server } = await openPhone('/alerts');
    await socket.send('alertEvent', eventWith());
    await press('Settings');
    expect(Linking.openSettings).toHaveBeenCalled();
    expect(shownIds()).toEqual([]);
    expect(registered(server)).toEqual([]);
  });
});
