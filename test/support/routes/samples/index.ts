import { accountSamples } from './account';
import { contentSamples } from './content';
import { marketSamples } from './market';
import { ruleSamples } from './rules';

const isFeed = ({ audience }) => Number(audience === 'feed');

/** Valid requests, at least one for each route. The feed's come last, as they rewrite the market that the rest read. */
export const SAMPLES = [...accountSamples, ...marketSamples, ...ruleSamples, ...contentSamples].sort(
  (a, b) => isFeed(a) - isFeed(b),
);
