// Loaded before the fake timers are, as their Date cannot be subclassed and time zones would be lost.
import '@date-fns/tz';
import { fireEvent, screen } from '@testing-library/react-native';
import { ApiFailure } from '@tidebell/mobile/ports/api.port';
import { diagnosisEndpoints } from '@tidebell/shared';
import { serveDiagnosis } from '../support/fixed-diagnosis';
import { openApp, press } from '../support/open-app';

const ROUTE = '/stock/0700.HK/diagnosis';

const layOut = (name) =>
  fireEvent(screen.getByRole('img', { name }), 'layout', { nativeEvent: { layout: { width: 320 } } });
const expectTexts = (...texts) => texts.forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen());

describe('the diagnosis', () => {
  test('shows a subscriber each tab, with every note beside what it qualifies', async () => {
    const { pathname } = await openApp(ROUTE, { as: 'premium', prepare: serveDiagnosis });
    expect(screen.getByTestId('score')).toHaveAccessibleName('Score 72 out of 100');
    expectTexts('Up', 'Flat', '62%', '+1.23%', 'Any day 48%', '55% chance to outperform', /not investment advice/);
    expectTexts('Entry zone', '-5.0% from 510.00', 'Reached, now 510.00', 'Source: Test feed');

    await press('Factors', 'tab');
    layOut(/Chart of the score/);
    await press(/Technical/);
    expectTexts('31.0 · below 90% of stocks', '+6.2', 'No data', 'It has no fundamentals.');
    expect(screen.getByTestId('part-fundamental')).toHaveAccessibleName('No score');

    await press('Report card', 'tab');
    expect(await screen.findByTestId('report-outOfSample')).toHaveTextContent(/No reliable edge.*This stock50\.3%/);
    expect(screen.getByTestId('report-issued')).toHaveTextContent(/No results yet/);

    await press('Backtest', 'tab');
    layOut(/Histogram/);
    layOut(/buy and hold/);
    expectTexts('Better than usual', '52–72%', '1,400', 'Similar stocks are added.');
    expectTexts('19 lost', '31 gained', '+37%', '-12%');
    expect(screen.queryByText('Index')).toBeNull();

    expect(screen.getByTestId('case')).toHaveTextContent(/^5 Oct 2026/);
    await press(/0005\.HK/);
    expect(pathname()).toBe('/stock/0005.HK');
  });

  test.each(['free', 'guest'])('never asks for the paid part as a %s user', async (as) => {
    const { server } = await openApp(ROUTE, { as, locale: 'zh-Hant', prepare: serveDiagnosis });
    expectTexts('向上', '傾向跑贏大市', '趁低吸納');
    expect(screen.getByTestId('premium-blur')).toBeOnTheScreen();
    expect(server.callsTo(diagnosisEndpoints.diagnosis)).toEqual([]);
  });

  test('falls back to the free part when the server says that the plan has run out', async () => {
    function prepare(server) {
      serveDiagnosis(server);
      server.answer(diagnosisEndpoints.diagnosis, () => Promise.reject(new ApiFailure('PREMIUM_REQUIRED', 'Premium')));
    }
    await openApp(ROUTE, { as: 'premium', prepare });
    expect(await screen.findByTestId('premium-blur')).toBeOnTheScreen();
    expectTexts('Up', 'Wait for a dip.');
  });

  test('gives a subscriber the reason where there is no score', async () => {
    const notes = [{ code: 'notTrading', text: 'It is suspended.' }];
    const unscored = { score: null, backtest: null, lean: null, strategy: null, notes };
    await openApp(ROUTE, { as: 'premium', prepare: (server) => serveDiagnosis(server, unscored) });
    expectTexts('No score', 'It is suspended.');
    expect(screen.queryByRole('tab', { name: 'Backtest' })).toBeNull();
  });
});
