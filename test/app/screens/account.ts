import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { grantedPlans } from '@tidebell/mobile/adapters/granted-plans';
import { api } from '@tidebell/mobile/lib/api';
import { ApiFailure } from '@tidebell/mobile/ports/api.port';
import { usePreferences } from '@tidebell/mobile/store/preferences';
import { useSession } from '@tidebell/mobile/store/session';
import { authEndpoints, marketEndpoints, MARKETS, purchaseEndpoints } from '@tidebell/shared';
import { statusOf } from '../support/fixed-market';
import { EMAIL, PASSWORD } from '../support/memory-accounts';
import { openApp, pass, press } from '../support/open-app';

const makePremium = ({ user }) => Object.assign(user, { plan: 'premium', premiumUntil: '2098-06-15T12:00:00.000Z' });

describe('the account: Profile', () => {
  test('changes the theme, the rise colour and the language', async () => {
    const { server } = await openApp('/profile');
    expect(screen.getByText('Allowed')).toBeOnTheScreen();
    expect(screen.queryByText('Editor console')).toBeNull();

    for (const [row, option] of [
      [/^Appearance/, 'Dark'],
      [/^Price colours/, 'Red up, green down'],
      [/^Language/, '繁體中文'],
    ]) {
      await press(row);
      await press(option, 'radio');
    }
    expect(usePreferences.getState()).toMatchObject({ theme: 'dark', riseColor: 'red', locale: 'zh-Hant' });
    expect(screen.getByText('紅升綠跌')).toBeOnTheScreen();
    expect(server.callsTo(authEndpoints.updateMe)).toMatchObject([{ body: { locale: 'zh-Hant' } }]);
  });

  test('offers a guest Sign-in, and nothing to delete', async () => {
    const { pathname } = await openApp('/profile', { as: 'guest' });
    expect(screen.queryByText('Delete account')).toBeNull();
    await press('Sign in');
    expect(pathname()).toBe('/sign-in');
  });

  test('stays signed in when a deletion fails, and signs out leaving nothing of the user', async () => {
    const { server, pathname } = await openApp('/profile', { as: 'editor' });
    expect(screen.getByText('Editor console')).toBeOnTheScreen();
    server.answer(authEndpoints.deleteMe, () => Promise.reject(new ApiFailure('INTERNAL_ERROR', '')));
    await press('Delete account');
    await press('Delete for good');
    expect(screen.getByText(/went wrong on our side/)).toBeOnTheScreen();

    await press('Sign out');
    fireEvent.press(screen.getByLabelText('Sign out'));
    await pass(2000);
    expect(pathname()).toBe('/sign-in');
    expect(String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(EMAIL);
  });
});

describe('the account: Plan', () => {
  test('restores a purchase that never reached the server', async () => {
    const { server } = await openApp('/plan');
    server.answer(purchaseEndpoints.redeem, () => Promise.reject(new ApiFailure('TIMED_OUT', '')));
    await press(/^Get Premium/);
    await press('Pay');
    expect(screen.getByText(/If you were charged/)).toBeOnTheScreen();
    expect(screen.getByTestId('plan-free')).toHaveTextContent(/Your plan/);

    server.answer(purchaseEndpoints.redeem, makePremium);
    await press('Restore purchases');
    expect(screen.getByTestId('plan-premium')).toHaveTextContent(/Your plan/);
    const [lost, restored] = server.callsTo(purchaseEndpoints.redeem);
    expect(restored).toEqual(lost);
  });

  test('without a store, says so and finds a granted plan', async () => {
    const { server } = await openApp('/plan', { ports: { billing: grantedPlans } });
    expect(screen.getByText('Purchases are unavailable')).toBeOnTheScreen();
    expect(screen.queryByText(/^Get Premium/)).toBeNull();

    server.answer(authEndpoints.me, makePremium);
    await press('Restore purchases');
    expect(screen.getByText(/^Premium until .* Jun 2098$/)).toBeOnTheScreen();
  });

  test('turns free when the server’s clock passes the end of Premium', async () => {
    const { server } = await openApp('/plan', { as: 'premium' });
    const now = useSession.getState().user.premiumUntil;
    server.answer(authEndpoints.me, ({ user }) => ({ ...user, plan: 'free' }));
    server.answer(marketEndpoints.status, () => MARKETS.map((market) => ({ ...statusOf(market), now })));
    await pass(20_000);
    await pass();
    expect(screen.getByText(/^Your Premium has ended/)).toBeOnTheScreen();
    expect(screen.getByTestId('plan-free')).toHaveTextContent(/Your plan/);
  });
});

describe('the account: crash reports', () => {
  test('a failed call is reported once a minute, under the user’s id and without what was sent', async () => {
    const { crashReports } = await openApp('/profile');
    expect(crashReports.identify).toHaveBeenLastCalledWith(useSession.getState().user.id);
    crashReports.report.mockClear();

    const signIn = () => api.call(authEndpoints.signIn, { body: { email: EMAIL, password: `not ${PASSWORD}` } });
    await act(() => Promise.allSettled([signIn(), signIn()]));
    const [route, code] = ['POST /auth/sign-in', 'INVALID_CREDENTIALS'];
    expect(crashReports.report.mock.calls).toEqual([
      [
        new Error(`${route} failed with ${code}`),
        { level: 'warning', tags: { route, code }, fingerprint: [route, code] },
      ],
    ]);
  });

  test('a linked screen that crashes is reported, and leads back to Markets', async () => {
    const reactsLog = jest.spyOn(console, 'error').mockImplementation(() => {});
    const fault = new Error('A fault while rendering');
    const billing = Object.defineProperty({ ...grantedPlans }, 'offer', {
      get() {
        throw fault;
      },
    });
    const { crashReports, pathname } = await openApp('/plan', { ports: { billing } });
    expect(crashReports.report).toHaveBeenCalledWith(fault, expect.anything());

    await press('Back to Markets');
    reactsLog.mockRestore();
    expect(await screen.findByTestId('price-HSI.IDX')).toBeOnTheScreen();
    expect(pathname()).toBe('/');
  });
});
