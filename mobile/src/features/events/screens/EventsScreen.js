import { memo, useCallback, useState } from 'react';

import { membershipsAs, useProfile } from '../../../api/profileApi';
import { EmptyState, IconButton, PagedList, Screen, Segment } from '../../../components';
import { useOffline, usePaced } from '../../../sync';
import EventRow from '../components/EventRow';
import PausedKeys from '../components/PausedKeys';
import { useHasPastEvents, useLiveEvents } from '../eventsApi';

const PERIODS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];
const SKELETON = [98, 98, 98, 98];

const NO_PAST_EVENTS = (
  <EmptyState icon="history" title="No past events" message="Events move here once they end." />
);

const NoUpcomingEvents = ({ create }) => {
  const hasPast = useHasPastEvents();
  const advice = `Create your ${hasPast ? 'next' : 'first'} event.`;
  return (
    <EmptyState
      icon="calendar-star"
      title={hasPast ? 'No upcoming events' : 'No events yet'}
      message={create ? advice : 'Ask your organizer to assign you to one.'}
      action={create && { ...create, label: 'Create event' }}
    />
  );
};

const Events = memo(({ navigation, query, when, onWhen }) => {
  const profile = useProfile();
  const offline = useOffline();
  const create =
    membershipsAs(profile, 'organizer', 'promoter').length > 0
      ? { icon: 'plus', disabled: offline, onPress: () => navigation.navigate('EventEditor') }
      : undefined;
  const renderRow = useCallback(
    ({ item }) => (
      <EventRow
        event={item}
        followed={item.id === profile?.followedEventId}
        showOrganization={profile?.memberships.length > 1}
      />
    ),
    [profile],
  );
  return (
    <Screen
      title="Events"
      scroll={false}
      actions={create && <IconButton {...create} kind="accent" label="New event" />}
    >
      <PagedList
        query={query}
        skeleton={SKELETON}
        header={
          <>
            <PausedKeys />
            <Segment label="Events to show" options={PERIODS} value={when} onChange={onWhen} />
          </>
        }
        empty={when === 'past' ? NO_PAST_EVENTS : <NoUpcomingEvents create={create} />}
        renderItem={renderRow}
      />
    </Screen>
  );
});

const EventsScreen = ({ navigation }) => {
  const [when, setWhen] = useState('upcoming');
  const query = usePaced(useLiveEvents(when));
  return <Events navigation={navigation} query={query} when={when} onWhen={setWhen} />;
};

export default EventsScreen;
