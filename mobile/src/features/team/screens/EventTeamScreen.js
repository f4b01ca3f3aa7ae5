import { salesAreOver } from '@event-sales/core/availability';
import { t } from '@event-sales/core/language';

import {
  attempt,
  EmptyState,
  EventStateNote,
  IconButton,
  PagedList,
  Screen,
  SectionHead,
  usePeopleSearch,
  useSheet,
} from '../../../components';
import { useOffline, usePolling } from '../../../sync';
import { markOf, nameOf } from '../../../utils/people';
import EventTeamSummary from '../components/EventTeamSummary';
import PlaceSheet from '../components/PlaceSheet';
import QuotaSheet from '../components/QuotaSheet';
import Teammate from '../components/Teammate';
import { useEventTeamQuery } from '../teamApi';
import { useEventTeamChanges } from '../useEventTeamChanges';

const PlacesSheet = ({ eventId, people, change, ...sheet }) => {
  const [first] = people;
  if (people.length === 1) {
    return (
      <PlaceSheet title={nameOf(first)} member={first} eventId={eventId} place={first} {...sheet} />
    );
  }
  const quota = people.every((person) => person.quota === first.quota) ? first.quota : null;
  // This replaces whatever each of them has, so nothing can clash.
  const send = ({ expected, ...fields }) => change(people, fields);
  return (
    <QuotaSheet
      title={t('Quota for all')}
      hint={t(
        "Replaces the quota of every seller on this event. Leave empty for each one's default, or no limit.",
      )}
      of={{ quota }}
      send={send}
      {...sheet}
    />
  );
};

const EventTeamScreen = ({ navigation, route }) => {
  const { eventId } = route.params;
  const query = useEventTeamQuery(eventId, usePolling());
  const event = query.currentData;
  const offline = useOffline();
  const { change, toggle } = useEventTeamChanges(event);
  const place = useSheet();
  const { isNamesake, matchesIn, searchBox, noMatch } = usePeopleSearch(event);

  const sells = !!event && !salesAreOver(event);
  const invite = sells && {
    label: t('Invite sellers'),
    disabled: offline,
    onPress: () => navigation.navigate('Invite', { organizationId: event.organizationId, eventId }),
  };

  const renderPerson = ({ item: person }) => {
    const isSeller = person.role === 'seller';
    return (
      <Teammate
        person={person}
        mark={isNamesake(person) && markOf(person, event.timezone)}
        disabled={offline || !(isSeller || event.role === 'organizer')}
        onToggle={() => toggle(person)}
        onEditPlace={
          event.status !== 'cancelled' &&
          isSeller &&
          person.assigned &&
          (() => place.open([person]))
        }
      />
    );
  };

  return (
    <Screen
      title={t('Event team')}
      subtitle={event?.name}
      scroll={false}
      actions={invite && <IconButton icon="plus" kind="accent" {...invite} />}
    >
      <PagedList
        ruled
        query={query}
        itemsIn={matchesIn}
        renderItem={renderPerson}
        skeleton={[140, 112, 56, 56]}
        header={
          event && (
            <>
              <EventStateNote event={event} />
              <EventTeamSummary
                event={event}
                onAdd={(people) => attempt(change(people, { assigned: true }))}
                onEditPlaces={place.open}
              />
              {event.items.length > 0 && <SectionHead title={t('Who is on it')} />}
              {searchBox}
            </>
          )
        }
        empty={
          noMatch || (
            <EmptyState
              icon="account-group"
              title={t('No sellers yet')}
              message={t('People show here once they have accepted their invitation.')}
              action={invite}
            />
          )
        }
      />
      {place.subject && (
        <PlacesSheet
          key={place.key}
          eventId={eventId}
          people={place.subject}
          change={change}
          {...place.props}
        />
      )}
    </Screen>
  );
};

export default EventTeamScreen;
