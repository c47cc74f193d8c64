import { fireEvent, screen } from '@testing-library/react-native';
import { openApp, pass, press } from '../support/open-app';

async function layOutChart() {
  fireEvent(screen.getByTestId('chart-canvas'), 'layout', { nativeEvent: { layout: { width: 390, height: 500 } } });
  await pass(500);
  await pass(500);
}

describe('Stock Detail', () => {
  test('draws the candles, follows a tick, and opens its sheets and the full screen', async () => {
    const { socket, pathname } = await openApp('/stock/0700.HK', { as: 'free' });
    await layOutChart();
    expect(screen.getByTestId('chart-summary')).toHaveAccessibleName(/Day chart\. \d+ bars/);

    await socket.tick('0700.HK', 523.5);
    expect(screen.getByTestId('last-price')).toHaveTextContent('523.50');

    await press('Chart settings');
    expect(screen.getByText('Compare with Hang Seng')).toBeOnTheScreen();
    await press('Close');
    await press('Full screen');
    expect(pathname()).toBe('/stock/0700.HK/chart');
  });
});
