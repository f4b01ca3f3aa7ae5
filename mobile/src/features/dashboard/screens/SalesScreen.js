import { CHANNELS } from '@event-sales/core/channels';
import { memo, useCallback, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Chips, EmptyState, PagedList, QueryView, Screen } from '../../../components';
import { usePaced, withLiveDashboard } from '../../../sync';
import { channelLooks } from '../../../theme';
import SaleRow from '../components/SaleRow';
import { useEventSalesInfiniteQuery } from '../dashboardApi';
import { useServerNow } from '../useServerNow';

const FILTERS = [
  { value: undefined, label: 'All' },
  ...CHANNELS.map((value) => ({ value, label: channelLooks[value].label })),
];
const SKELETON = [56, 56, 56, 56, 56];
const RELOAD_AFTER_MS = 1000;

// A reload in a rush replaces every sale, and rows that keep their place are far cheaper to redraw.
const placeOf = (_sale, index) => String(index);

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

const SalesList = memo(({ navigation, query, channel, now, ...event }) => {
  const { currency, currencyDigits, timezone, ownSales } = event;
  const renderSale = useCallback(
    ({ item }) => (
      <SaleRow sale={item} event={{ currency, currencyDigits, timezone, ownSales }} now={now} />
    ),
    [currency, currencyDigits, timezone, ownSales, now],
  );
  return (
    <PagedList
      ruled
      query={query}
      skeleton={SKELETON}
      keyExtractor={placeOf}
      renderItem={renderSale}
      header={
        <Chips
          label="Channel"
          options={FILTERS}
          value={channel}
          onChange={(chosen) => navigation.setParams({ channel: chosen })}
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
});

/** Hands the list only what does not change with each sale. */
const Sales = ({ navigation, event, channel }) => {
  const query = useEventSalesInfiniteQuery({ eventId: event.id, channel });
  useReloadOnChange(query, event.seq);
  return (
    <SalesList
      navigation={navigation}
      query={usePaced(query)}
      channel={channel}
      now={useServerNow(event)}
      currency={event.currency}
      currencyDigits={event.currencyDigits}
      timezone={event.timezone}
      ownSales={event.ownSales}
    />
  );
};

const SalesScreen = ({ navigation, route, eventQuery }) => {
  const event = eventQuery.currentData;
  return (
    <Screen title={event?.ownSales ? 'Your sales' : 'Sales'} subtitle={event?.name} scroll={!event}>
      <QueryView query={eventQuery} skeleton={SKELETON}>
        {() => <Sales navigation={navigation} event={event} channel={route.params.channel} />}
      </QueryView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', flexWrap: 'wrap' },
});

export default withLiveDashboard(SalesScreen);
