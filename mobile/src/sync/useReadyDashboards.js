import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { feed } from './feed';
import { DASHBOARD, SHARED_WITH_ROW } from './liveDashboard';
import { askAgain } from './refetching';
import { selectLiveEntries } from './sources';

const NEXT_EVENTS = 3;
// What is on screen loads first.
const WAIT_MS = 1000;

const isAhead = ({ status, endsAt }) => status !== 'cancelled' && Date.parse(endsAt) > Date.now();

const selectUnready = (state, rows, nextRows) => {
  const dashboards = new Map(
    selectLiveEntries(state)
      .filter(({ endpointName }) => endpointName === DASHBOARD)
      .map(({ data }) => [data.id, data]),
  );
  const isUnready = (row) =>
    dashboards.has(row.id)
      ? ['seq', ...SHARED_WITH_ROW].some((field) => dashboards.get(row.id)[field] !== row[field])
      : nextRows.includes(row);
  return rows
    .filter(isUnready)
    .map(({ id }) => id)
    .join();
};

/**
 * Fetches, one by one and for use offline, the dashboards of the next events among these live rows
 * and any cached dashboard that has fallen behind its row. Merging keeps them current from then on.
 */
export const useReadyDashboards = (rows) => {
  const dispatch = useDispatch();
  const nextRows = rows.filter(isAhead).slice(0, NEXT_EVENTS);
  const unready = useSelector((state) => selectUnready(state, rows, nextRows));
  useEffect(() => {
    if (!unready) return undefined;
    const eventIds = unready.split(',');
    let isWanted = true;
    const fetchAll = async () => {
      for (const id of eventIds) await dispatch(askAgain(DASHBOARD, id, () => isWanted));
    };
    const timer = setTimeout(fetchAll, WAIT_MS + feed.drawTurn(eventIds));
    return () => {
      isWanted = false;
      clearTimeout(timer);
    };
  }, [dispatch, unready]);
};
