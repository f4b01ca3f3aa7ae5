import { earlierChannels } from '@event-sales/core/comparison';
import { MINUTE } from '@event-sales/core/time';

import { itemsOf } from '../../api/paging';
import { useRefetchWhen, useServerTime } from '../../sync';
import { thisMinute } from '../../utils/leads';

// No message says that an event which was closed early has ended, or that a lead has run out.
const isOutdated = (event, when, now) =>
  (when === 'upcoming' && Date.parse(event.endsAt) <= now) ||
  (!!event.earlier && !earlierChannels(event.earlier, event, now + MINUTE));

/** The minute that a list's figures reach. It is fetched again once the clock outdates a row. */
export const useListClock = (query, when) => {
  const rows = itemsOf(query.currentData);
  const timed = rows.find(({ updatedAt }) => updatedAt);
  const { now, knownUntil } = useServerTime({ ...query, currentData: timed });
  useRefetchWhen(query, !!timed && rows.some((event) => isOutdated(event, when, now)), now);
  return timed && thisMinute(knownUntil);
};
