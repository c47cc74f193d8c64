import { overlays } from '../declaration';
import { band } from '../plots';
import { returnsInside, turns } from '../signal-rules';

export const REGRESSION_LINES = overlays('statistics', [
  {
    id: 'linreg',
    label: 'LSMA',
    name: ['Linear regression line', '線性回歸線'],
    reading: [
      "The end of the best straight line through recent closes, and that line's next step.",
      '近期收市價最佳擬合直線的終點，以及其下一期的推算值。',
    ],
    params: { period: 14 },
    formula: 'LSMA:FORCAST(C,PERIOD); TSF:LSMA+SLOPE(C,PERIOD)',
    signals: turns('LSMA'),
  },
  {
    id: 'intercept',
    label: 'LRI',
    name: ['Regression intercept', '線性回歸截距'],
    reading: [
      'Where the best straight line through recent closes began. A price far above it has risen steeply.',
      '擬合直線的起點，股價遠高於此線表示升勢陡峭。',
    ],
    params: { period: 14 },
    formula: 'LRI:FORCAST(C,PERIOD)-(PERIOD-1)*SLOPE(C,PERIOD)',
  },
  {
    id: 'hl-regression',
    label: 'HLR',
    name: ['High-low regression channel', '高低價回歸通道'],
    reading: [
      'Regression lines through the highs and through the lows, widened by their scatter.',
      '最高價及最低價各自的回歸線，再按其離散程度向外擴闊。',
    ],
    params: { period: { default: 30, min: 3 }, width: 1 },
    formula: 'UPPER:FORCAST(H,PERIOD)+WIDTH*STDERR(H,PERIOD); LOWER:FORCAST(L,PERIOD)-WIDTH*STDERR(L,PERIOD)',
    plots: [band()],
    signals: returnsInside,
  },
]);
