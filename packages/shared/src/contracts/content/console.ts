import { z } from 'zod';
import { defineEndpoints } from '../../endpoint';
import { dateSchema, idParams } from '../common';
import {
  briefingSchema,
  brokerReportSchema,
  CONTENT_DRAFTS,
  hotTopicSchema,
  postSchema,
  WRITTEN_PARTS,
  type ContentDrafts,
  type ContentInputs,
  type ContentKind,
  type Piece,
} from './pieces';
import { pagedEndpoint } from './reading';

type Change<Whole> = Partial<Whole> & { version?: number };
export type ContentChange<Kind extends ContentKind> = Change<ContentDrafts[Kind]>;

const basis = { version: z.int32().describe('The version that was edited. If it is no longer the latest: CONFLICT.') };

const endpointsOf = <Kind extends ContentKind>(
  kind: Kind,
  noun: string,
  piece: z.ZodType<Piece<Kind>>,
  change: z.ZodType<ContentChange<Kind>, Change<ContentInputs[Kind]>>,
) =>
  defineEndpoints({
    list: pagedEndpoint(`/console/${kind}`, `Every ${noun}, drafts and hidden ones too`, 'editor', piece),
    create: {
      method: 'post',
      path: `/console/${kind}`,
      summary: `Publish a ${noun}, or save it hidden as a draft`,
      access: 'editor',
      status: 201,
      body: CONTENT_DRAFTS[kind] as z.ZodType<ContentDrafts[Kind], ContentInputs[Kind]>,
      response: piece,
    },
    get: {
      method: 'get',
      path: `/console/${kind}/:id`,
      summary: `One ${noun}`,
      access: 'editor',
      params: idParams,
      response: piece,
    },
    update: {
      method: 'patch',
      path: `/console/${kind}/:id`,
      summary: `Edit, publish or hide a ${noun}`,
      access: 'editor',
      params: idParams,
      body: change,
      response: piece,
    },
    remove: {
      method: 'delete',
      path: `/console/${kind}/:id`,
      summary: `Delete a ${noun} for good`,
      access: 'editor',
      params: idParams,
      response: z.null(),
    },
  });
export type ConsoleEndpoints<Kind extends ContentKind> = ReturnType<typeof endpointsOf<Kind>>;

const { briefings, topics, reports, posts } = WRITTEN_PARTS;

export const consoleEndpoints: { [Kind in ContentKind]: ConsoleEndpoints<Kind> } = {
  briefings: endpointsOf('briefings', 'briefing', briefingSchema, briefings.extend(basis).partial()),
  topics: endpointsOf('topics', 'hot topic', hotTopicSchema, topics.extend(basis).partial()),
  reports: endpointsOf('reports', 'report', brokerReportSchema, reports.extend(basis).partial()),
  posts: endpointsOf('posts', 'post', postSchema, posts.extend(basis).partial()),
};

const nextBriefingSchema = z.object({
  date: dateSchema,
  review: z.string().describe("The last trading day's index moves and sector leaders, as text to start from."),
  draft: briefingSchema.nullable().describe('What has already been saved for that day.'),
});
export type NextBriefing = z.infer<typeof nextBriefingSchema>;

export const nextBriefingEndpoints = defineEndpoints({
  get: {
    method: 'get',
    path: '/console/next-briefing',
    summary: 'The next trading day that needs a briefing, and its starting text',
    access: 'editor',
    response: nextBriefingSchema,
  },
});
