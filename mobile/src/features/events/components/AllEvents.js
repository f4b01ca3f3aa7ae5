import { t } from '@event-sales/core/language';
import { useCallback, useMemo } from 'react';

import { itemsOf } from '../../../api/paging';
import { EmptyState, useFirstBeside } from '../../../components';
import { useLiveDashboard } from '../../../sync';
import { useHasPastEvents, useLiveEvents } from '../eventsApi';
import EventList from './EventList';
import PausedKeys from './PausedKeys';
import Totals from './Totals';

const NoPastEvents = () => (
  <EmptyState
    icon="history"
    title={t('No past events')}
    message={t('Events move here once they end.')}
  />
);

const NoUpcomingEvents = ({ create }) => {
  const hasPast = useHasPastEvents();
  const advice = hasPast ? t('Create your next event.') : t('Create your first event.');
  return (
    <EmptyState
      icon="calendar-star"
      title={hasPast ? t('No upcoming events') : t('No events yet')}
      message={create ? advice : t('Ask your organizer to assign you to one.')}
      action={create && { ...create, label: t('Create event') }}
    />
  );
};

/** The draft with `createdId` comes first, wherever its date would put it. */
const AllEvents = ({ when, header, create, createdId }) => {
  const query = useLiveEvents(when);
  const created = useLiveDashboard(createdId).currentData;
  const itemsIn = useCallback(
    (data) => {
      const rows = itemsOf(data);
      if (created?.status !== 'draft') return rows;
      const isCreated = ({ id }) => id === created.id;
      return [rows.find(isCreated) ?? created, ...rows.filter((row) => !isCreated(row))];
    },
    [created],
  );
  const ids = createdId ? [createdId] : itemsOf(query.currentData).map(({ id }) => id);
  useFirstBeside('Dashboard', 'eventId', ids);
  const hasRows = query.currentData?.pages[0].items.length > 0 || when === 'past';
  const parts = useMemo(
    () => ({
      header: (
        <>
          <PausedKeys />
          {hasRows && <Totals />}
          {header}
        </>
      ),
      empty: when === 'past' ? <NoPastEvents /> : <NoUpcomingEvents create={create} />,
    }),
    [hasRows, header, when, create],
  );
  return <EventList query={query} when={when} itemsIn={itemsIn} {...parts} />;
};

export default AllEvents;
