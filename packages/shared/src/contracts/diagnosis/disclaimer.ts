import type { Bilingual } from '../../locale';

export const DISCLAIMER: Bilingual = [
  'For information only, not investment advice. Past results do not predict future returns.',
  '資料只供參考，並非投資建議。過往表現不代表將來回報。',
];
