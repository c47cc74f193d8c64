import type { Reply } from '../../errors';
import type { BrokerLevel } from './brokers';
import type { ContentKind } from './pieces';
import type { TaggedPost } from './reading';

export interface ContentClientEvents {
  /** A connection follows one order book at a time, or with null, none. */
  followDepth: (symbol: string | null, acknowledge?: (reply: Reply<string | null>) => void) => void;
}

export interface ContentServerEvents {
  /** Once for each post, when it is first published. */
  post: (post: TaggedPost) => void;
  /** Anything else that readers see has been published, edited, hidden or deleted. */
  contentChanged: (kind: ContentKind) => void;
  depth: (book: { symbol: string; levels: BrokerLevel[] }) => void;
}
