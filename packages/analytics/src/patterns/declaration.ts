import type { Bilingual } from '@tidebell/shared';

export interface Pattern {
  id: string;
  name: Bilingual;
  meaning: Bilingual;
  direction: 'up' | 'down' | 'neutral';
  /** How many candles make it. It is tagged on the last. */
  candles: number;
  /** The move that must lead up to its first candle. */
  after: keyof typeof PRIOR_MOVES;
  /** An expression over the names in `ANATOMY`. */
  shape: string;
}

const PRIOR_MOVES = { fall: 'DRIFT<0', rise: 'DRIFT>0', either: 'DRIFT<>0', noRise: 'DRIFT<=0', noFall: 'DRIFT>=0' };

const PARTS = ['O', 'H', 'L', 'C', 'BODY', 'TOP', 'FOOT', 'MIDDLE', 'WHITE', 'BLACK', 'LONG', 'SMALL', 'DOJI'];
const earlier = (bars: number) => PARTS.map((part) => `${part}${bars}:=REF(${part},${bars});`).join('');

/**
 * The parts of a candle, sized against the ten before it. A digit after a name means that many candles earlier.
 * DRIFT is the trend: the close is beyond its 10-bar average, and has moved at least one usual range in five bars.
 */
export const ANATOMY = `
  BODY:=ABS(C-O); SPAN:=H-L; TOP:=MAX(O,C); FOOT:=MIN(O,C); MIDDLE:=(O+C)/2; WICK:=H-TOP; TAIL:=FOOT-L;
  WHITE:=C>O; BLACK:=C<O; USUAL:=REF(MA(SPAN,10),1);
  LONG:=BODY>0.6*USUAL AND BODY>0.5*SPAN; SMALL:=BODY<0.35*USUAL; WIDE:=SPAN>0.8*USUAL;
  DOJI:=BODY<=0.1*SPAN AND SPAN>0.3*USUAL;
  ${[1, 2, 3, 4].map(earlier).join('')}
  DRIFT:(C>MA(C,10) AND CHANGE(C,5)>USUAL)-(C<MA(C,10) AND CHANGE(C,5)<-USUAL)`;

export const ruleOf = ({ after, candles, shape }: Pattern): string =>
  `REF(${PRIOR_MOVES[after]},${candles}) AND (${shape})`;
