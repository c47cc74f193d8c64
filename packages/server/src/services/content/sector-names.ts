import type { Bilingual } from '@tidebell/shared';

/** The top level of the Hang Seng and GICS classifications. */
const IN_CHINESE = new Map([
  ['communication services', '通訊服務'],
  ['conglomerates', '綜合企業'],
  ['consumer discretionary', '非必需性消費'],
  ['consumer staples', '必需性消費'],
  ['energy', '能源'],
  ['financials', '金融'],
  ['health care', '醫療保健'],
  ['healthcare', '醫療保健'],
  ['industrials', '工業'],
  ['information technology', '資訊科技'],
  ['materials', '原材料'],
  ['properties & construction', '地產建築'],
  ['real estate', '房地產'],
  ['telecommunications', '電訊'],
  ['utilities', '公用事業'],
]);

export const sectorName = (sector: string): Bilingual => [sector, IN_CHINESE.get(sector.toLowerCase()) ?? sector];
