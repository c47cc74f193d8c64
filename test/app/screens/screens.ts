import { fireEvent, screen } from '@testing-library/react-native';
import { screenEndpoints, strategyEndpoints } from '@tidebell/shared';
import { failing } from '../support/failing';
import { openApp, pass, press } from '../support/open-app';

const DUAL_TREND = {
  id: 'dual-trend',
  ownerId: null,
  name: 'Dual-trend outperformer',
  type: 'builtin',
  market: 'HK',
  conditions: [],
  premium: true,
  description: 'Two rising trends',
  runDate: '2026-11-02',
  hitCount: 7,
  models: [{ id: 'outperformer', name: 'Outperformer', rule: 'MA20 is rising.', hitCount: 7 }],
  note: null,
  disclaimer: 'Not advice',
};

const STRATEGY = {
  id: '7d1b7a52-0c8e-4f6b-9a53-2f1d0c6e8b44',
  ownerId: 'owner',
  name: 'Dear shares',
  type: 'indicator',
  market: 'HK',
  conditions: [{ field: 'close', op: 'gt', value: 400, interval: 'day' }],
  liquidOnly: true,
  premium: false,
  trackRecord: null,
  createdAt: '2026-11-02T00:00:00Z',
};

test('Screens shows a free user the number of dual-trend hits, and blurs the rest', async () => {
  await openApp('/screens', {
    as: 'free',
    prepare(server) {
      server.answer(screenEndpoints.list, [DUAL_TREND]);
      server.answer(screenEndpoints.results, failing('PREMIUM_REQUIRED'));
    },
  });
  fireEvent.press(screen.getByText('7 hits'));
  await pass();
  expect(screen.getByText('7 stocks made the list')).toBeTruthy();
});

test('Screens keeps the name that was typed when a strategy cannot be saved', async () => {
  await openApp(`/screens/builder?id=${STRATEGY.id}`, {
    as: 'free',
    prepare(server) {
      server.answer(strategyEndpoints.get, STRATEGY);
      server.answer(strategyEndpoints.update, failing('TIMED_OUT'));
    },
  });
  await press('Run');
  expect(screen.getByText('No stock matches')).toBeTruthy();

  await press('Save');
  fireEvent.changeText(screen.getByDisplayValue('Dear shares'), 'Dearer shares');
  fireEvent(screen.getByDisplayValue('Dearer shares'), 'submitEditing');
  await pass();
  expect(screen.getByText(/took too long/)).toBeTruthy();
  expect(screen.getByDisplayValue('Dearer shares')).toBeTruthy();
});
