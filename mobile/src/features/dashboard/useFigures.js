import { isPastDraft } from '@event-sales/core/availability';
import { earlierChannels } from '@event-sales/core/comparison';
import { MINUTE } from '@event-sales/core/time';
import { useMemo } from 'react';

import { isWorthRetrying } from '../../api/errors';
import { usePaced, useRefetchOnChange, useRefetchWhen, useServerTime } from '../../sync';
import { thisMinute } from '../../utils/leads';
import { useListedEarlier } from '../events';
import { useComparisonQuery, useLiveRanking, useLiveTimeline } from './dashboardApi';

const TIMELINE_LASTS_MS = 30 * MINUTE;

/** A cached reply that lacks sales of the headline would contradict it. */
const ifCaughtUp = ({ currentData, isLive }, event) =>
  isLive || currentData?.seq >= event.seq ? currentData : undefined;

/**
 * From a loaded dashboard query: the `event` with its timeline, the server's clock as `useServerTime`
 * gives it, the `minute` that the figures reach, and whether the event is over.
 */
export const useFigures = (eventQuery) => {
  const dashboard = eventQuery.currentData;
  const clock = useServerTime(eventQuery);
  const timelineQuery = usePaced(useLiveTimeline(dashboard.id));
  const timeline = ifCaughtUp(timelineQuery, dashboard);
  const age = clock.now - Date.parse(timeline?.updatedAt);
  useRefetchWhen(timelineQuery, age > TIMELINE_LASTS_MS, clock.now);
  return {
    ...clock,
    event: useMemo(() => ({ ...dashboard, timeline }), [dashboard, timeline]),
    minute: thisMinute(clock.knownUntil),
    isLive: eventQuery.isLive,
    isFinal:
      (dashboard.status !== 'draft' || isPastDraft(dashboard)) &&
      clock.knownUntil >= Date.parse(dashboard.endsAt),
  };
};

/** The team's figures over a range, for those who may see them. */
export const useRanking = ({ event, now }, range) => {
  const query = usePaced(useLiveRanking(event.ownSales ? undefined : { eventId: event.id, range }));
  const { since, updatedAt } = query.currentData ?? {};
  useRefetchWhen(query, !!since && thisMinute(now) > thisMinute(Date.parse(updatedAt)), now);
  return { query, ranking: ifCaughtUp(query, event) };
};

/** The `comparison`, if there is an event to compare with, and its channels at this point. */
const useComparison = ({ event, minute, now }) => {
  // The start is in the argument because a new one makes it another comparison.
  const { id: eventId, startsAt, timezone } = event;
  const query = useComparisonQuery({ eventId, startsAt, timezone });
  const { earlier } = query.currentData ?? {};
  useRefetchOnChange(query, earlier?.id);
  const isRunningOut = !!earlier && !earlierChannels(earlier, event, now + MINUTE);
  useRefetchWhen(query, isRunningOut || isWorthRetrying(query.error), now);

  // Until the comparison comes, and offline, the event's row may know the lead or know it for longer.
  const listed = useListedEarlier(eventId);
  const comparison = useMemo(
    () => query.currentData ?? { eventId: listed?.id, earlier: listed },
    [query.currentData, listed],
  );
  return useMemo(() => {
    if (!comparison.earlier) return {};
    const previous = [earlier, listed]
      .filter((known) => known?.id === comparison.earlier.id)
      .map((known) => earlierChannels(known, event, minute))
      .find(Boolean);
    return { comparison, previous };
  }, [comparison, earlier, listed, event, minute]);
};

/** The figures with their comparison. Totals that are newer than their details are compared with nothing. */
export const useComparedFigures = (eventQuery) => {
  const figures = useFigures(eventQuery);
  const compared = useComparison(figures);
  const comparedId = compared.comparison?.eventId;
  return { ...figures, ...(!eventQuery.totalsReadAt && compared), comparedId };
};
