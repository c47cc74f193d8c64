import { overlays, panels } from '../declaration';
import { dots, strip, twoColour } from '../plots';
import { flips, signal, type SignalDeclaration } from '../signal-rules';

/** Six readings, each 1, 0 or −1, and their sum. The main line's signals are built on the same six. */
const SIX_READINGS = `
  NOISE:=ATR(14);
  BASE:=EMA(C,PERIOD);
  TIDE:=MA(C,3*PERIOD);
  PUSH:=MACD(C,12,26)-EMA(MACD(C,12,26),9);
  LEAD:=DI(PLUSDM,14)-DI(MINUSDM,14);
  INFLOW:=SUM(V*(CLV+SIGN(C-PREVC))/2,PERIOD)/SUM(V,PERIOD);
  D1:=(C>BASE AND EMA(C,PERIOD/4)>BASE)-(C<BASE AND EMA(C,PERIOD/4)<BASE);
  D2:=(C>TIDE AND RISING(TIDE))-(C<TIDE AND FALLING(TIDE));
  D3:=(PUSH>0.02*NOISE)-(PUSH<-0.02*NOISE);
  D4:=(LEAD>4)-(LEAD<-4);
  D5:=(INFLOW>0.04)-(INFLOW<-0.04);
  D6:=(RSV(PERIOD)>65)-(RSV(PERIOD)<35);
  NET:=D1+D2+D3+D4+D5+D6;`;

/** A trade that was entered must be seen to end. */
const evenIfIdle = (rule: SignalDeclaration) => ({ ...rule, tradedWithin: undefined });

const period = { default: 20, min: 8, max: 60 };

export const TRADING_KING = [
  ...overlays('tidebell', [
    {
      id: 'trading-king',
      label: ['Trading King', '操盤王'],
      name: ['Trading King main line', '操盤王主線'],
      reading: [
        'The line takes the up colour from entry, is neutral while strength fades, and takes the down colour from exit. Dots mark the stop.',
        '入市後主線顯示升色，轉弱期間為中性色，離場後顯示跌色。圓點為止蝕位。',
      ],
      premium: true,
      params: { period, width: { default: 3, min: 1, max: 6 } },
      formula: `${SIX_READINGS}
        GUARD:=TRAIL(C,C-WIDTH*NOISE,C+NOISE);
        STRONG:=NET>=4 AND D1>0 AND C>PREVC;
        FADING:=NET<=1 AND C<BASE;
        STAGE:=STAGES(STRONG, FADING, GUARD<0 OR NET<=-3);
        MAIN:BASE;
        STOP:IF(STAGE>0,GUARD,DRAWNULL);
        TREND:IF(STAGE=0,-1,TOGGLE(STRONG,FADING)>0)`,
      plots: [twoColour('main'), dots('stop', { tone: 'neutral' })],
      signals: [
        signal(
          'buy',
          'CHANGE(STAGE,1)=2',
          ['Entry', '入市'],
          [
            'The six readings add up to +4 or more, with the short trend up and a higher close.',
            '六維合計達 +4 或以上，短線向上，收市價亦高於上一根。',
          ],
        ),
        signal(
          'reduce',
          'BEGINS(STAGE=1)',
          ['Reduce', '減持'],
          [
            'The close slipped under the main line and the six readings faded to +1 or less, but the stop still holds.',
            '收市價跌穿主線，六維合計回落至 +1 或以下，但止蝕位仍未失守。',
          ],
        ),
        signal(
          'sell',
          'BEGINS(STAGE=0)',
          ['Exit', '離場'],
          [
            'The close broke the stop, or the six readings fell to −3 or less.',
            '收市價跌穿止蝕位，或六維合計跌至 −3 或以下。',
          ],
        ),
      ].map(evenIfIdle),
    },
  ]),
  ...panels('tidebell', [
    {
      id: 'six-dimension',
      label: ['Six Dimensions', '六維'],
      name: ['Six-dimension trend strength', '六維趨勢強度'],
      reading: [
        'Each row is one reading of the trend. The more rows share a colour, the stronger the move.',
        '每行代表一個趨勢維度，同色的行數越多，走勢越強。',
      ],
      premium: true,
      precision: 0,
      params: { period },
      formula: `${SIX_READINGS} SCORE:NET; SHORTTERM:D1; MIDTERM:D2; MOMENTUM:D3; POWER:D4; FLOW:D5; POSITION:D6`,
      plots: [strip('shortterm', 'midterm', 'momentum', 'power', 'flow', 'position')],
      signals: flips(
        ['After a weak spell, the six readings add up to +4 or more.', '經過弱勢後，六維合計升至 +4 或以上。'],
        ['After a strong spell, the six readings add up to −3 or less.', '經過強勢後，六維合計跌至 −3 或以下。'],
        'TOGGLE(NET>=4,NET<=-3)',
      ),
    },
  ]),
];
