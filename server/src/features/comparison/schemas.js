import * as is from '../../http/schemas.js';
import { channelBuckets, channels, runningTotals, step } from '../dashboard/index.js';

/** The event that another is compared with, as it stood at the same distance before its start. */
export const earlierEvent = is.nullable(
  is.object({
    id: is.uuid,
    name: is.string,
    startsAt: is.instant,
    endsAt: is.instant,
    timezone: is.string,
    channels,
    coming: is.described(channelBuckets, 'Its next 15 minutes, by its own clock'),
    knownUntil: is.described(is.nullable(is.instant), 'Its first minute with a sale after those'),
  }),
);

const compared = is.object({
  current: is.integer,
  previous: is.nullable(is.integer),
  changePercent: is.described(is.nullable({ type: 'number' }), 'Null when previous is 0'),
  final: is.described(is.nullable(is.integer), 'Where the earlier event ended, or stands now'),
});

export const comparison = is.object({
  eventId: is.described(is.nullable(is.uuid), 'The earlier event; null with nothing to compare'),
  at: is.instant,
  sold: compared,
  revenueCents: compared,
  earlier: earlierEvent,
  lines: is.nullable(
    is.object({
      whole: runningTotals,
      wholeStep: step,
      hour: is.described(runningTotals, 'The week before this point'),
      minute: is.described(runningTotals, 'The hour before this point'),
    }),
  ),
});
