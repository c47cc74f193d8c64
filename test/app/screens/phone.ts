import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { openApp, press } from '../support/open-app';
import { hideKeyboard, paddingAround, pressBack, showKeyboard } from '../support/phone';

const NEW_ALERT = '/alerts/new?symbol=0700.HK';
const KEYBOARD = 336;

describe('on a phone', () => {
  test('a link that reaches the running app opens its screen with its values', async () => {
    const listen = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');
    await openApp('/watchlist');
    const url = 'tidebell://alerts/new?symbol=0700.HK&kind=priceBelow&threshold=480';
    await act(() => listen.mock.lastCall[1]({ url }));
    expect(await screen.findByDisplayValue('480')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Falls to' })).toBeChecked();
  });

  test('Chinese is set in its own face, and the figures among it in Inter', async () => {
    await openApp('/', { as: 'guest', locale: 'zh-Hant' });
    expect(await screen.findByText('分鐘。')).toHaveStyle({ fontFamily: 'NotoSansHK_400Regular' });
    expect(screen.getByText('報價延遲 15 分鐘。')).toHaveStyle({ fontFamily: 'Inter_400Regular' });
  });

  test('the keyboard lifts a form’s button, and a sheet', async () => {
    const lifts = (element) => paddingAround(element, 'Bottom').filter((padding) => padding === KEYBOARD).length;
    await openApp('/alerts/new');
    const save = screen.getByRole('button', { name: 'Save' });
    await press(/Choose what to watch/);
    expect(lifts(save)).toBe(0);

    await showKeyboard(KEYBOARD);
    expect(lifts(save)).toBeGreaterThan(0);
    // The sheet is a child of the form, but has a window of its own to make room in.
    expect(lifts(screen.getByLabelText('Code or name'))).toBeGreaterThan(lifts(save));
    await hideKeyboard();
  });
});

if (Platform.OS === 'android') {
  describe('on a phone with a back button', () => {
    test('it closes a sheet, then the screen, then the app', async () => {
      const { pathname } = await openApp('/alerts');
      await press('Add alert');
      await press(/Choose what to watch/);
      await pressBack();
      expect(screen.queryByLabelText('Code or name')).toBeNull();

      for (const left of ['/alerts/new', '/alerts']) {
        expect(pathname()).toBe(left);
        expect(await pressBack()).toEqual({ closed: false });
      }
      expect(await pressBack()).toEqual({ closed: true });
    });

    test('it asks before leaving a linked form with changes, and leads on to Markets', async () => {
      const { pathname } = await openApp(NEW_ALERT);
      fireEvent.changeText(await screen.findByLabelText('Alert price'), '600');
      expect(await pressBack()).toEqual({ closed: false });
      expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();

      await pressBack();
      expect(screen.getByDisplayValue('600')).toBeOnTheScreen();

      await pressBack();
      await press('Discard');
      expect(pathname()).toBe('/');
    });
  });
}
