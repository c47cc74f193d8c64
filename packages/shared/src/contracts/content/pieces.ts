import { z } from 'zod';
import { dateSchema, instantSchema, symbolSchema } from '../common';
import { recordFields } from '../market/feed';

export const CONTENT_KINDS = ['briefings', 'topics', 'reports', 'posts'] as const;
export type ContentKind = (typeof CONTENT_KINDS)[number];

export const RATINGS = ['buy', 'hold', 'sell'] as const;
export const BRIEFING_SECTIONS = ['review', 'outlook', 'news', 'watch'] as const;
export const MOST_TAGGED_SYMBOLS = 10;

/** 9:10 in Hong Kong, which keeps no daylight saving. */
export const briefingDeadline = (date: string): number => Date.parse(`${date}T09:10:00+08:00`);

const textUpTo = (length: number) =>
  z
    .string()
    .trim()
    .max(length)
    .regex(/^[^\0\p{Cs}]*$/u, 'Expected readable text');
const words = (length: number) => textUpTo(length).min(1);

const date = recordFields.likelyDate.describe('Readers see it from this day on, by Hong Kong time.');
const section = textUpTo(5000).describe('May be empty only while the briefing is hidden.');
const symbols = z
  .array(symbolSchema)
  .max(MOST_TAGGED_SYMBOLS)
  .transform((tagged) => [...new Set(tagged)]);
const targetPrice = z.number().positive().pipe(recordFields.price).nullable();
const hidden = z.boolean().describe('Keeps it from readers.');

/** What an editor writes. */
export const WRITTEN_PARTS = {
  briefings: z.object({ date, review: section, outlook: section, news: section, watch: section, hidden }),
  topics: z.object({ date, title: words(120), sector: words(60), logic: words(3000), symbols, hidden }),
  reports: z.object({
    date,
    brokerName: words(80),
    symbol: symbolSchema,
    title: words(120),
    rating: z.enum(RATINGS),
    targetPrice,
    summary: words(3000),
    hidden,
  }),
  posts: z.object({
    authorHandle: textUpTo(40)
      .overwrite((handle) => handle.replace(/^[@＠\s]+/, ''))
      .min(1),
    body: words(2000),
    symbols,
    hidden,
  }),
};

const shown = { hidden: hidden.default(false) };
const untagged = { symbols: symbols.default([]) };
const drafts = {
  briefings: WRITTEN_PARTS.briefings.extend(shown).check(({ value, issues }) => {
    // A briefing is written over a morning, so it can be saved unfinished.
    for (const name of value.hidden ? [] : BRIEFING_SECTIONS) {
      if (!value[name]) issues.push({ code: 'too_small', origin: 'string', minimum: 1, input: '', path: [name] });
    }
  }),
  topics: WRITTEN_PARTS.topics.extend({ ...shown, ...untagged }),
  reports: WRITTEN_PARTS.reports.extend({ ...shown, targetPrice: targetPrice.default(null) }),
  posts: WRITTEN_PARTS.posts.extend({ ...shown, ...untagged }),
};

export type ContentDrafts = { [Kind in ContentKind]: z.output<(typeof drafts)[Kind]> };
export type ContentInputs = { [Kind in ContentKind]: z.input<(typeof drafts)[Kind]> };
export const CONTENT_DRAFTS: { [Kind in ContentKind]: z.ZodType<ContentDrafts[Kind], ContentInputs[Kind]> } = drafts;

const publicationSchema = z.object({
  id: z.string(),
  hidden: z.boolean(),
  createdAt: instantSchema.describe('When it was first published or, for a draft, first saved.'),
  publishedAt: instantSchema.nullable().describe('Null for a draft.'),
  version: z.int(),
});

/** A briefing, topic, report or post as it is stored. */
export type Piece<Kind extends ContentKind = ContentKind> = ContentDrafts[Kind] & z.infer<typeof publicationSchema>;

export const briefingSchema = publicationSchema.extend({
  date: dateSchema,
  review: z.string(),
  outlook: z.string(),
  news: z.string(),
  watch: z.string(),
});

export const hotTopicSchema = publicationSchema.extend({
  date: dateSchema,
  title: z.string(),
  sector: z.string(),
  logic: z.string(),
  symbols: z.array(z.string()),
});

export const brokerReportSchema = publicationSchema.extend({
  date: dateSchema,
  brokerName: z.string(),
  symbol: z.string(),
  title: z.string(),
  rating: z.enum(RATINGS),
  targetPrice: z.number().nullable(),
  summary: z.string(),
});

export const postSchema = publicationSchema.extend({
  authorHandle: z.string(),
  body: z.string(),
  symbols: z.array(z.string()),
});
