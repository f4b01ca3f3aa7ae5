export { isoText, readerOf, withScope } from './parts.js';
export {
  CHANNEL_TOTALS,
  DAYS,
  LISTED_MEMBER,
  RANKED_MEMBER,
  SUMS,
  bucketsWhere,
} from './queries.js';
export { bucketsOfRange, rangeEdges } from './ranges.js';
export {
  channelBuckets,
  channels,
  figures,
  heading,
  priceChange,
  rankedMember,
  runningTotals,
  step,
} from './schemas.js';
export { readTrend } from './trend.js';
