/** Vendors' names for the indices. A bare name is listed only where no stock has it as its ticker. */
const INDEX_SPELLINGS = {
  'HSI.IDX': ['HSI', 'HSI.HK', 'HK.800000', 'HK.HSI'],
  'HSCEI.IDX': ['HSCEI', 'HSCEI.HK', 'HK.800100', '^HSCE', '.HSCE'],
  'HSTECH.IDX': ['HSTECH', 'HSTECH.HK', 'HK.800700'],
  'SPX.IDX': ['SPX', 'GSPC', '^GSPC', '.INX'],
  'DJI.IDX': ['DJI'],
  'IXIC.IDX': ['IXIC'],
  'NDX.IDX': ['NDX'],
};
const INDEX_ALIASES = new Map(
  Object.entries(INDEX_SPELLINGS).flatMap(([symbol, spellings]) => spellings.map((spelling) => [spelling, symbol])),
);

const EXCHANGE_PREFIX =
  /^(?:HKEX|SEHK|HKG|HSI|NASDAQ|NYSE|NYSEARCA|AMEX|BATS|CBOE|CME|CME_MINI|CBOT_MINI|SP|DJ|TVC): ?/;
const US_MARK = /^\$|^US\.(?!IDX$|FUT$)|[. ]US$/;
const HONG_KONG_CODE = /^(?:HK\.?)?(\d{1,5})(?:[. ]?HK)?$/;
const INDEX = /^(?:([A-Z][A-Z0-9]{0,9})\.IDX|[.^]([A-Z][A-Z0-9]{0,9}))$/;
const FUTURE = /^(?:HK\.)?([A-Z][A-Z0-9]{1,9}?)(?:\.FUT|=F|1!|MAIN)$/;
const US_TICKER = /^([A-Z][A-Z0-9]{0,9})(?:[-./]([A-Z]{1,3})| ([A-Z]))?$/;

/** The canonical spelling of a symbol, or null if the text cannot be one. */
export function normalizeSymbol(text: string): string | null {
  const bare = text
    .normalize('NFKC')
    .trim()
    .toUpperCase()
    .replace(EXCHANGE_PREFIX, '')
    .replace(/ EQUITY$/, '')
    .replace(US_MARK, '');

  const alias = INDEX_ALIASES.get(bare);
  if (alias) return alias;
  const code = Number(HONG_KONG_CODE.exec(bare)?.[1]);
  if (code > 0) return `${String(code).padStart(4, '0')}.HK`;
  const index = INDEX.exec(bare);
  if (index) return `${index[1] ?? index[2]}.IDX`;
  const future = FUTURE.exec(bare);
  if (future) return `${future[1]}.FUT`;

  const ticker = US_TICKER.exec(bare);
  const shareClass = ticker?.[2] ?? ticker?.[3];
  if (!ticker || (shareClass && [ticker[1], shareClass].some((part) => part === 'HK' || part === 'US'))) return null;
  return shareClass ? `${ticker[1]}.${shareClass}` : ticker[1];
}

const HONG_KONG_BENCHMARK = /^(?:HS|VHSI|MHI|HHI|MCH|HTI)/;

/** HKEX allots its codes in ranges. */
function hongKongType(code: number) {
  if ((code >= 10_000 && code <= 29_999) || (code >= 47_000 && code <= 48_999)) return 'warrant';
  return code >= 49_500 && code <= 69_999 ? 'cbbc' : 'stock';
}

/** What a canonical symbol alone says about its security. */
export function impliedSecurity(symbol: string) {
  if (symbol.endsWith('.HK')) {
    const code = parseInt(symbol, 10);
    const currency = code >= 80_000 && code <= 89_999 ? 'CNY' : 'HKD';
    return { market: 'HK', type: hongKongType(code), currency } as const;
  }
  const inHongKong = HONG_KONG_BENCHMARK.test(symbol);
  const currency = inHongKong ? 'HKD' : 'USD';
  if (symbol.endsWith('.FUT')) return { market: 'FUT', type: 'future', currency } as const;
  if (symbol.endsWith('.IDX')) return { market: inHongKong ? 'HK' : 'US', type: 'index', currency } as const;
  return { market: 'US', type: 'stock', currency: 'USD' } as const;
}
