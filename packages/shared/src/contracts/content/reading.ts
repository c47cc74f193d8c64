import { z } from 'zod';
import { defineEndpoints } from '../../endpoint';
import { dateSchema, instantSchema, pageSize } from '../common';
import { quotedSecuritySchema, securitySchema } from '../market/data';
import { briefingSchema, brokerReportSchema, hotTopicSchema, postSchema } from './pieces';

const pageQuery = z.object({
  before: z.uuid().optional().describe('The id of the last item of the previous page.'),
  limit: pageSize(20, 50),
});
export type ContentPage = z.infer<typeof pageQuery>;

export const pagedEndpoint = <Item>(path: string, summary: string, access: 'user' | 'editor', item: z.ZodType<Item>) =>
  ({ method: 'get', path, summary, access, query: pageQuery, response: z.array(item) }) as const;
export type PagedEndpoint<Item> = ReturnType<typeof pagedEndpoint<Item>>;

const latestBriefingSchema = z.object({
  briefing: briefingSchema.nullable(),
  today: dateSchema.describe('The date in Hong Kong.'),
  pending: z.boolean().describe('True on a Hong Kong trading day that has no briefing yet.'),
  dueAt: instantSchema.nullable().describe("Today's deadline, while its briefing is pending."),
  overdue: z.boolean(),
});
export type LatestBriefing = z.infer<typeof latestBriefingSchema>;

const quotedTopicSchema = hotTopicSchema.extend({ securities: z.array(quotedSecuritySchema) });
export type QuotedTopic = z.infer<typeof quotedTopicSchema>;

const quotedReportSchema = brokerReportSchema.extend({ security: quotedSecuritySchema });
export type QuotedReport = z.infer<typeof quotedReportSchema>;

const taggedPostSchema = postSchema.extend({
  securities: z.array(securitySchema.pick({ symbol: true, name: true, nameZh: true })),
});
export type TaggedPost = z.infer<typeof taggedPostSchema>;

export const readingEndpoints = defineEndpoints({
  briefing: {
    method: 'get',
    path: '/briefings/latest',
    summary: "The latest morning briefing, and whether today's is pending",
    access: 'public',
    response: latestBriefingSchema,
  },
  topics: pagedEndpoint('/topics', 'Hot topics, newest day first', 'user', quotedTopicSchema),
  reports: pagedEndpoint('/reports', 'Broker reports, newest day first', 'user', quotedReportSchema),
  posts: pagedEndpoint('/posts', 'The Insights feed, newest first', 'user', taggedPostSchema),
});
