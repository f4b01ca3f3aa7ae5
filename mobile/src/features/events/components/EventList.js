import { memo, useCallback } from 'react';

import { useProfile } from '../../../api/profileApi';
import { PagedList } from '../../../components';
import { usePaced } from '../../../sync';
import { useListClock } from '../useListClock';
import EventRow from './EventRow';

const SKELETON = [98, 98, 98, 98];

const Rows = memo(({ minute, ...list }) => {
  const profile = useProfile();
  const renderRow = useCallback(
    ({ item }) => (
      <EventRow
        event={item}
        now={item.earlier || item.nextPriceChange ? minute : undefined}
        followed={item.id === profile?.followedEventId}
        showOrganization={profile?.memberships.length > 1}
      />
    ),
    [profile, minute],
  );
  return <PagedList skeleton={SKELETON} renderItem={renderRow} {...list} />;
});

/** A live query of `upcoming` or `past` events. The remaining props are a PagedList's. */
const EventList = ({ query, when, ...list }) => (
  <Rows query={usePaced(query)} minute={useListClock(query, when)} {...list} />
);

export default EventList;
