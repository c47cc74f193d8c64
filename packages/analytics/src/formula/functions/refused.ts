import type { Bilingual } from '@tidebell/shared';

const names = (list: string) => new Set(list.split(/\s+/));

export const FUTURE_FUNCTIONS = names(`ZIG ZIGA PEAK PEAKBARS TROUGH TROUGHBARS BACKSET REFX REFXV REFDATE BARSNEXT XMA
  FILTERX CONST DHIGH DOPEN DLOW DCLOSE DVOL CURRBARSCOUNT TOTALBARSCOUNT ISLASTBAR DRAWLINE`);

const OTHER_DATA = names(`FINANCE FINVALUE DYNAINFO CAPITAL TOTALCAPITAL HSL WINNER LWINNER PWINNER COST COSTEX PPART
  NAMELIKE CODELIKE NAMEINCLUDE INBLOCK ADVANCE DECLINE DATE TIME YEAR MONTH DAY WEEKDAY HOUR MINUTE FROMOPEN`);

/** Drawing calls whose first argument says on which bars to draw. */
export const MARKING_CALLS = names('DRAWICON DRAWTEXT DRAWNUMBER STICKLINE');
export const DRAWING_CALLS = new Set([
  ...MARKING_CALLS,
  ...names('DRAWKLINE DRAWBAND DRAWGBK DRAWTEXT_FIX DRAWNUMBER_FIX DRAWSL PLOYLINE POLYLINE PARTLINE FILLRGN VERTLINE'),
]);

/** Why a name that the language does not have cannot be used. */
export function whyRefused(name: string, isCalled: boolean): Bilingual {
  if (FUTURE_FUNCTIONS.has(name)) {
    return [
      `${name} looks into the future, so its past signals would change`,
      `${name} 是未來函數，過往訊號會事後改變，因此不能使用`,
    ];
  }
  if (OTHER_DATA.has(name)) {
    return [`${name} needs data that formulas do not have here`, `${name} 所需的數據未能在公式中使用`];
  }
  if (DRAWING_CALLS.has(name)) return [`${name} only draws, and has no value`, `${name} 只用於繪圖，沒有數值`];
  if (isCalled) return [`There is no function called ${name}`, `沒有名為 ${name} 的函數`];
  return [
    `${name} is not defined. If it is a parameter, add a line such as ${name}:=14; above it`,
    `${name} 尚未定義。如屬參數，請在前面加一行，例如 ${name}:=14;`,
  ];
}
