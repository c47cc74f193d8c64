/** Ratios are plain multiples. `roe`, `netMargin`, the growth rates and `dividendYield` are in percent. */
export const FUNDAMENTAL_FIELDS = [
  'pe',
  'pb',
  'ps',
  'eps',
  'roe',
  'netMargin',
  'revenueGrowth',
  'earningsGrowth',
  'debtToEquity',
  'dividendYield',
  'marketCap',
  'ebitda',
] as const;
export type FundamentalField = (typeof FUNDAMENTAL_FIELDS)[number];

/** A company's figures as they became known on `publishedAt`, a date. A figure that was not given is absent. */
export type Fundamentals = { symbol: string; publishedAt: string } & Partial<Record<FundamentalField, number>>;

/** One day's buyer-initiated less seller-initiated turnover: of all orders, and of large ones. */
export interface CapitalFlow {
  symbol: string;
  date: string;
  netInflow: number;
  mainNetInflow?: number;
}
