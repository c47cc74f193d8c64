import { fireEvent, screen } from '@testing-library/react-native';
import { conditionEndpoints, screenEndpoints, strategyEndpoints } from '@tidebell/shared';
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

describe('a condition on market cap', () => {
  const named = (id, name, group, unit) => ({ id, name, keywords: id, group, groupName: 'All', unit, premium: false });
  const FIELDS = [named('close', 'Close', 'price', 'price'), named('marketCap', 'Market cap', 'fundamental', 'money')];

  async function edit(condition, steps) {
    const { server } = await openApp(`/screens/builder?id=${STRATEGY.id}`, {
      prepare({ answer }) {
        answer(conditionEndpoints.fields, FIELDS);
        answer(strategyEndpoints.get, { ...STRATEGY, type: 'custom', conditions: [condition] });
      },
    });
    await press(/^(Close|Market cap) is above/);
    await steps();
    await press('Done');
    await press('Run');
    return server.callsTo(screenEndpoints.run)[0].body.conditions[0];
  }

  test('keeps the figure typed for another field, and drops that field’s intraday period', async () => {
    const sent = await edit({ field: 'close', op: 'gt', value: 400, interval: '5m' }, async () => {
      await press('Field: Close');
      await press('Market cap', 'radio');
      expect(screen.getByLabelText('Value')).toHaveDisplayValue('400');
    });
    expect(sent).toEqual({ field: 'marketCap', op: 'gt', value: 400_000_000, interval: 'day' });
  });

  test('is shown in millions, and comes back unchanged', async () => {
    const saved = { field: 'marketCap', op: 'gt', value: 1_100_000, interval: 'day' };
    expect(await edit(saved, () => expect(screen.getByLabelText('Value')).toHaveDisplayValue('1.1'))).toEqual(saved);
  });
});
