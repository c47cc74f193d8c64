import type { Bilingual } from '../../locale';

export const DISCLAIMER: Bilingual = [
  'For reference only, and not investment advice. Past results do not guarantee future returns.',
  '僅供參考，並非投資建議。過往表現不代表將來回報。',
];
