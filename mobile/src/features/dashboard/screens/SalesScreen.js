import { CHANNELS } from '@event-sales/core/channels';
import { t, worded } from '@event-sales/core/language';
import { memo, useCallback, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Chips, EmptyState, EventStateNote, PagedList, Screen } from '../../../components';
import { usePaced, useServerTime, withLiveDashboard } from '../../../sync';
import { channelLooks, radius, space } from '../../../theme';
import { withLanguage } from '../../../utils/language';
import EventView from '../components/EventView';
import SaleRow from '../components/SaleRow';
import { useSalesList } from '../useSalesList';

const FILTERS = [
  worded({ value: undefined, label: () => t('All') }),
  ...CHANNELS.map((value) => worded({ value, label: () => channelLooks[value].label })),
];
const SKELETON = [56, 56, 56, 56, 56];
const NEAR_TOP = 8;

// A reload in a rush replaces every sale, and rows that keep their place are far cheaper to redraw.
const placeOf = (_sale, index) => String(index);

const List = ({ navigation, channel, now, list, query, itemsIn, onTop, ...event }) => {
  const { id, currency, currencyDigits, timezone, ownSales } = event;
  const renderSale = useCallback(
    ({ item }) => (
      <SaleRow sale={item} event={{ id, currency, currencyDigits, timezone, ownSales }} now={now} />
    ),
    [id, currency, currencyDigits, timezone, ownSales, now],
  );
  return (
    <PagedList
      ruled
      ref={list}
      query={query}
      itemsIn={itemsIn}
      skeleton={SKELETON}
      keyExtractor={placeOf}
      renderItem={renderSale}
      onScroll={({ nativeEvent }) => onTop(nativeEvent.contentOffset.y < NEAR_TOP)}
      header={
        <>
          <EventStateNote event={event} />
          <Chips
            label={t('Channel')}
            options={FILTERS}
            value={channel}
            onChange={(chosen) => navigation.setParams({ channel: chosen })}
            style={styles.filters}
          />
        </>
      }
      empty={
        <EmptyState
          icon="ticket"
          title={channel ? t('No sales in this channel') : t('No sales yet')}
          message={t('Each sale shows here as it happens.')}
        />
      }
    />
  );
};

const SalesList = memo(withLanguage(List));

/** Hands the list only what does not change with each sale. */
const Sales = ({ navigation, eventQuery, channel }) => {
  const event = eventQuery.currentData;
  const list = useRef(null);
  const [atTop, setAtTop] = useState(true);
  const { query, itemsIn, newSales } = useSalesList({ eventId: event.id, channel, atTop });
  // As a live query, it is not read anew on the way back from a sale.
  const liveQuery = useMemo(() => ({ ...query, isLive: true }), [query]);
  return (
    <View style={styles.fill}>
      <SalesList
        navigation={navigation}
        list={list}
        query={usePaced(liveQuery)}
        itemsIn={itemsIn}
        onTop={setAtTop}
        channel={channel}
        now={useServerTime(eventQuery).now}
        id={event.id}
        status={event.status}
        endsAt={event.endsAt}
        currency={event.currency}
        currencyDigits={event.currencyDigits}
        timezone={event.timezone}
        ownSales={event.ownSales}
      />
      {newSales > 0 && (
        <Button
          compact
          icon="arrow-up"
          label={t('{count, plural, one {# new sale} other {# new sales}}', { count: newSales })}
          onPress={() => list.current.scrollToOffset({ offset: 0, animated: false })}
          style={styles.news}
        />
      )}
    </View>
  );
};

const SalesScreen = ({ navigation, route, eventQuery }) => {
  const event = eventQuery.currentData;
  const { channel } = route.params;
  return (
    <Screen
      title={event?.ownSales ? t('Your sales') : t('Sales')}
      subtitle={event?.name}
      scroll={!event}
    >
      <EventView query={eventQuery} skeleton={SKELETON}>
        {() => (
          <Sales key={channel} navigation={navigation} eventQuery={eventQuery} channel={channel} />
        )}
      </EventView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  filters: { flexDirection: 'row', flexWrap: 'wrap' },
  news: { position: 'absolute', top: space.sm, alignSelf: 'center', borderRadius: radius.round },
});

export default withLiveDashboard(SalesScreen);
