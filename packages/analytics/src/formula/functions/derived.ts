import { parseFormula, type Statement } from '../statements';

/** Functions and series written in the language itself. The last line of each is its value. */
const DEFINITIONS = {
  '-X(A)': '0-A',
  '+X(A)': 'A',
  '!X(A)': 'NOT(A)',
  '/(A,B)': 'DIV(A,B,0)',
  '<(A,B)': 'B>A',
  '>=(A,B)': 'NOT(B>A)',
  '<=(A,B)': 'NOT(A>B)',
  '==(A,B)': 'A=B',
  '<>(A,B)': 'NOT(A=B)',
  '!=(A,B)': 'A<>B',
  '&&(A,B)': 'A AND B',
  '||(A,B)': 'A OR B',

  DRAWNULL: 'LN(0)',
  'IFF(X,A,B)': 'IF(X,A,B)',
  'IFN(X,A,B)': 'IF(X,B,A)',
  'SGN(X)': 'SIGN(X)',
  'REVERSE(X)': '-X',
  'ROUND(X)': 'SIGN(X)*FLOOR(ABS(X)+0.5)',
  'CLAMP(X,A,B)': 'MIN(MAX(X,A),B)',
  'BETWEEN(X,A,B)': 'X>=MIN(A,B) AND X<=MAX(A,B)',
  'RANGE(X,A,B)': 'X>A AND X<B',

  'COUNT(X,N)': 'SUM(X<>0,N)',
  'EVERY(X,N)': 'COUNT(NOT(X),N)=0',
  'EXIST(X,N)': 'COUNT(X,N)>0',
  'LAST(X,A,B)': 'REF(EVERY(X,IF(A=0,0,A-B+1)),B)',
  'BARSCOUNT(X)': 'COUNT(X=X,0)',
  'FILTER(X,N)': 'COOLDOWN(X,N)>N',
  'LONGCROSS(A,B,N)': 'REF(EVERY(A<B,N),1) AND A>B',
  'UPNDAY(X,N)': 'EVERY(RISING(X),N)',
  'DOWNNDAY(X,N)': 'EVERY(FALLING(X),N)',
  'NDAY(A,B,N)': 'EVERY(A>B,N)',
  'RISING(X)': 'X>REF(X,1)',
  'FALLING(X)': 'X<REF(X,1)',
  'BEGINS(X)': 'CROSS(X<>0,0)',
  'SWINGHIGH(X,N)': 'REF(X,N)>HHV(X,N) AND REF(X=HHV(X,N+1),N)',
  'SWINGLOW(X,N)': 'SWINGHIGH(-X,N)',
  'CHANGE(X,N)': 'X-REF(X,N)',
  'PERCENT(A,B)': '100*(A-B)/B',
  'ROC(X,N)': 'PERCENT(X,REF(X,N))',

  'EXPMA(X,N)': 'EMA(X,N)',
  'EXPMEMA(X,N)': 'EMA(X,N)',
  'MEMA(X,N)': 'RMA(X,N)',
  'EMA2(X,A,B)': 'EMA(EMA(X,A),B)',
  'GDEMA(X,N,K)': '(1+K)*EMA(X,N)-K*EMA2(X,N,N)',
  'MEDIAN(X,N)': 'QUANTILE(X,N,0.5)',
  'MIDRANGE(N)': '(HHV(H,N)+LLV(L,N))/2',
  'VWMA(X,N)': 'IF(SUM(V,N)>0,SUM(X*V,N)/SUM(V,N),MA(X,N))',

  'STDP(X,N)': 'SQRT(VARP(X,N))',
  'VAR(X,N)': 'VARP(X,N)*(N/(N-1))',
  'STD(X,N)': 'STDP(X,N)*SQRT(N/(N-1))',
  'DEVSQ(X,N)': 'VARP(X,N)*N',
  'ZSCORE(X,N)': '(X-MA(X,N))/STDP(X,N)',
  'RELATE(X,Y,N)': 'COVARP(X,Y,N)/(STDP(X,N)*STDP(Y,N))',
  'BETAEX(X,Y,N)': 'COVARP(X,Y,N)/VARP(Y,N)',
  'SLOPE(X,N)': '(WMA(X,N)-MA(X,N))*(6/(N-1))',
  'FORCAST(X,N)': 'MA(X,N)+SLOPE(X,N)*((N-1)/2)',
  'TRENDFIT(X,N)': 'CLAMP(SLOPE(X,N)*SQRT((N*N-1)/12)/STDP(X,N),-1,1)',
  'STDERR(X,N)': 'STDP(X,N)*SQRT((1-POW(TRENDFIT(X,N),2))*(N/(N-2)))',
  'EFFICIENCY(X,N)': 'ABS(CHANGE(X,N))/SUM(ABS(CHANGE(X,1)),N)',

  HL2: '(H+L)/2',
  HLC3: '(H+L+C)/3',
  OHLC4: '(O+H+L+C)/4',
  PREVC: 'REF(C,1)',
  RET: 'ROC(C,1)',
  LOGRET: 'LN(C/PREVC)',
  INDEXRET: 'ROC(INDEXC,1)',
  TR: 'MAX(H,PREVC)-MIN(L,PREVC)',
  CLV: '((C-L)-(H-C))/(H-L)',
  ADLINE: 'SUM(CLV*V,0)',
  OBV: 'SUM(V*TICK(C),0)',
  PLUSDM: 'UP:=CHANGE(H,1); IF(UP>0 AND UP>-CHANGE(L,1),UP,0)',
  MINUSDM: 'DOWN:=-CHANGE(L,1); IF(DOWN>0 AND DOWN>CHANGE(H,1),DOWN,0)',
  'ATR(N)': 'RMA(TR,N)',
  'RSI(X,N)': 'MOVE:=CHANGE(X,1); 50+50*RMA(MOVE,N)/RMA(ABS(MOVE),N)',
  'PLACE(X,A,B)': 'DIV(100*(X-A),B-A,50)',
  'STOCH(X,N)': 'PLACE(X,LLV(X,N),HHV(X,N))',
  'RSV(N)': 'PLACE(C,LLV(L,N),HHV(H,N))',
  'MACD(X,A,B)': 'EMA(SKIP(X,MAX(B-A,0)),A)-EMA(X,B)',
  'CCI(X,N)': '(X-MA(X,N))/(0.015*AVEDEV(X,N))',
  'DI(X,N)': 'SKIP(100*WILDERSUM(X,N)/WILDERSUM(TR,N),1)',
  'BALANCE(A,B)': '100*(A-B)/(A+B)',
  'DX(N)': 'ABS(BALANCE(DI(PLUSDM,N),DI(MINUSDM,N)))',
  'ADX(N)': 'RMA(DX(N),N)',
  'CMF(N)': 'SUM(CLV*V,N)/SUM(V,N)',
  'VOLRATIO(N)': 'V/REF(MA(V,N),1)',
};

interface DerivedFunction {
  parameters: string[];
  body: Statement[];
}

export const DERIVED_FUNCTIONS = new Map(
  Object.entries(DEFINITIONS).map(([heading, body]): [string, DerivedFunction] => {
    const [name, ...parameters] = heading.split(/[(,)]/).filter(Boolean);
    return [name, { parameters, body: parseFormula(body) }];
  }),
);
