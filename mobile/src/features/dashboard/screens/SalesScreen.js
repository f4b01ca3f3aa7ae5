import { CHANNELS } from '@event-sales/core/channels';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState, PagedList, QueryView, Screen, shownData } from '../../../components';
import { channelLooks } from '../../../theme';
import { useLiveDashboard } from '../../live/hooks';
import Chips from '../components/Chips';
import SaleRow from '../components/SaleRow';
import { useEventSalesInfiniteQuery } from '../dashboardApi';
import { useServerNow } from '../useServerNow';

const FILTERS = [
  { value: undefined, label: 'All' },
  ...CHANNELS.map((value) => ({ value, label: channelLooks[value].label })),
];
const SKELETON = [56, 56, 56, 56, 56];
const RELOAD_AFTER_MS = 1000;

/** Reloads the list once the event has moved on, at most once a second in a rush. */
const useReloadOnChange = ({ refetch, isFetching }, seq) => {
  const [listedSeq, setListedSeq] = useState(seq);
  const [resting, setResting] = useState(false);
  useEffect(() => {
    if (seq === listedSeq || isFetching || resting) return;
    refetch().then(() => setTimeout(() => setResting(false), RELOAD_AFTER_MS));
    setListedSeq(seq);
    setResting(true);
  }, [seq, listedSeq, isFetching, resting, refetch]);
};

const SalesList = ({ event, channel, onFilter }) => {
  const query = useEventSalesInfiniteQuery({ eventId: event.id, channel });
  const now = useServerNow(event);
  useReloadOnChange(query, event.seq);
  return (
    <PagedList
      ruled
      query={query}
      skeleton={SKELETON}
      renderItem={({ item }) => <SaleRow sale={item} event={event} now={now} />}
      header={
        <Chips
          label="Channel"
          options={FILTERS}
          value={channel}
          onChange={onFilter}
          style={styles.filters}
        />
      }
      empty={
        <EmptyState
          icon="ticket"
          title={channel ? 'No sales in this channel' : 'No sales yet'}
          message="Each sale shows here as it happens."
        />
      }
    />
  );
};

const SalesScreen = ({ navigation, route }) => {
  const { eventId, channel } = route.params;
  const query = useLiveDashboard(eventId);
  const event = shownData(query);
  return (
    <Screen title={event?.ownSales ? 'Your sales' : 'Sales'} subtitle={event?.name} scroll={!event}>
      <QueryView query={query} skeleton={SKELETON}>
        {() => (
          <SalesList
            event={event}
            channel={channel}
            onFilter={(chosen) => navigation.setParams({ channel: chosen })}
          />
        )}
      </QueryView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', flexWrap: 'wrap' },
});

export default SalesScreen;
