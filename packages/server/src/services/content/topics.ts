import type { ContentKind } from '@tidebell/shared';
import { topic } from '../../ports/bus.port';

/** What readers see of a piece has changed. Work on a draft is never announced. */
export const pieceChanged = topic<{ kind: ContentKind; id: string; isNew: boolean }>('piece-changed');
