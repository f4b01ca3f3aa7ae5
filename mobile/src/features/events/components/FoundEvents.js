import { t, worded } from '@event-sales/core/language';
import { plainName } from '@event-sales/core/people';
import { useCallback } from 'react';

import { itemsOf } from '../../../api/paging';
import { EmptyState } from '../../../components';
import { useOffline } from '../../../sync';
import { useFoundEvents, useLiveEvents } from '../eventsApi';
import EventList from './EventList';

const ELSEWHERE = {
  upcoming: worded({
    when: 'past',
    title: () => t('No upcoming event matches'),
    label: () => t('Search past events'),
  }),
  past: worded({
    when: 'upcoming',
    title: () => t('No past event matches'),
    label: () => t('Search upcoming events'),
  }),
};

const FromServer = ({ search, ...list }) => (
  <EventList query={useFoundEvents({ when: list.when, search })} {...list} />
);

const FromPhone = ({ search, ...list }) => {
  const itemsIn = useCallback(
    (data) => {
      const words = plainName(search).split(' ');
      return itemsOf(data).filter(({ name, venue }) =>
        words.every((word) => plainName(`${name} ${venue}`).includes(word)),
      );
    },
    [search],
  );
  return <EventList query={useLiveEvents(list.when)} itemsIn={itemsIn} {...list} />;
};

/** The events whose name or venue has the words of `search`; offline, among those on the phone. */
const FoundEvents = ({ onWhen, ...list }) => {
  const Found = useOffline() ? FromPhone : FromServer;
  const { when, title, label } = ELSEWHERE[list.when];
  const action = { kind: 'secondary', label, onPress: () => onWhen(when) };
  return <Found {...list} empty={<EmptyState icon="magnify" title={title} action={action} />} />;
};

export default FoundEvents;
