import { readingService } from '../services/content/reading.service';
import { pieceChanged } from '../services/content/topics';
import type { Gateway } from './gateway';

const MEMBERS = 'members';

/** Guests hear only of the briefing. */
export const contentGateway: Gateway = (context, io) => {
  let last: Promise<unknown> = Promise.resolve();

  io.on('connection', (socket) => {
    if (socket.data.viewer.user) void socket.join(MEMBERS);
  });

  context.bus.subscribe(pieceChanged, ({ kind, id, isNew }) => {
    async function announce(): Promise<void> {
      const audience = kind === 'briefings' ? io.local : io.local.to(MEMBERS);
      if (kind !== 'posts' || !isNew) return void audience.emit('contentChanged', kind);
      const post = await readingService(context).post(id);
      if (post) audience.emit('post', post);
    }
    // In turn, so that word of a post's hiding never overtakes the post.
    return (last = last.then(announce, announce));
  });
};
