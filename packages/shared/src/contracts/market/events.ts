import type { Reply } from '../../errors';
import type { Quote } from './data';

type SymbolListEvent = (symbols: string[], acknowledge?: (reply: Reply<string[]>) => void) => void;

export interface MarketClientEvents {
  subscribe: SymbolListEvent;
  unsubscribe: SymbolListEvent;
}

export interface MarketServerEvents {
  quote: (quote: Quote) => void;
}
