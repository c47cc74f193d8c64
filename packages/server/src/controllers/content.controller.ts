import type { ConsoleEndpoints, ContentKind, nextBriefingEndpoints, readingEndpoints } from '@tidebell/shared';
import { editingService } from '../services/content/editing.service';
import { nextBriefingService } from '../services/content/next-briefing.service';
import { readingService } from '../services/content/reading.service';
import type { Controller } from './controller';

export const readingController: Controller<typeof readingEndpoints> = (context) => {
  const reading = readingService(context);
  return {
    briefing: () => reading.briefing(),
    topics: ({ viewer, query }) => reading.topics(viewer, query),
    reports: ({ viewer, query }) => reading.reports(viewer, query),
    posts: ({ query }) => reading.posts(query),
  };
};

export function consoleController<Kind extends ContentKind>(kind: Kind): Controller<ConsoleEndpoints<Kind>> {
  return (context) => {
    const editing = editingService(context);
    return {
      list: ({ query }) => editing.list(kind, query),
      create: ({ body }) => editing.create(kind, body),
      get: ({ params }) => editing.get(kind, params.id),
      update: ({ params, body }) => editing.update(kind, params.id, body),
      remove: ({ params }) => editing.remove(kind, params.id),
    };
  };
}

export const nextBriefingController: Controller<typeof nextBriefingEndpoints> = (context) => ({
  get: ({ viewer }) => nextBriefingService(context).get(viewer),
});
