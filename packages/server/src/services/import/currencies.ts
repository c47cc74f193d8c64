const SPELLINGS = {
  HKD: /HKD|HK\$|港[元幣币]/i,
  USD: /USD|US\$|美元/i,
  CNY: /CN[YH]|RMB|人民[幣币]/i,
};

export const CURRENCY_HEADINGS = 'trading currency, ccy, 交易貨幣, 交易货币, 貨幣, 货币, 幣種, 币种';

/** The code of the currency that a text such as "RMB" or "US$0.10" names, if it is one that stocks here trade in. */
export const currencyIn = (text = ''): string | undefined =>
  Object.entries(SPELLINGS).find(([, spelling]) => spelling.test(text))?.[0];
