import { t, worded } from '@event-sales/core/language';
import { formatTickets } from '@event-sales/core/money';
import { useMemo } from 'react';

import {
  Button,
  Columns,
  EventStateNote,
  Notice,
  Pill,
  QueryView,
  Row,
  Screen,
} from '../../../components';
import { usePaced, withLiveDashboard } from '../../../sync';
import { channelLooks } from '../../../theme';
import EventView from '../components/EventView';
import RangeChips from '../components/RangeChips';
import RevenueCard from '../components/RevenueCard';
import SellerRanking from '../components/SellerRanking';
import Sources from '../components/Sources';
import TicketTypes from '../components/TicketTypes';
import Trend from '../components/Trend';
import { useLiveChannel } from '../dashboardApi';
import { knownChannels, labelOf, rangeOf, whyUnknown } from '../ranges';
import { useFigures, useRanking } from '../useFigures';

const MEANINGS = worded({
  online: () => t('Bought in the web shop, with no seller’s link'),
  link: () => t('Bought in the web shop through a seller’s link'),
  generated: () => t('Made in the app. Whoever made them took the money'),
  guest: () => t('Free invitations made in the app'),
});

const RecentSellers = ({ view, channel, range }) => (
  <QueryView query={useRanking(view, range).query} skeleton={[44, 120]}>
    {({ sellers }) => (
      <SellerRanking
        title={t('Sellers')}
        sellers={sellers.map((seller) => ({ ...seller, ...seller.channels[channel] }))}
        view={view}
        channel={channel}
      />
    )}
  </QueryView>
);

const Breakdown = ({ view, detail, range }) => {
  const { event } = view;
  const { channel } = detail;
  const figures = useMemo(() => ({ ...event, ...detail, target: null }), [event, detail]);
  const allTime = range !== 'all' && <Pill label={labelOf('all')} tone="muted" />;
  const people =
    range === 'all' ? (
      <SellerRanking title={t('Sellers')} sellers={detail.sellers} view={view} channel={channel} />
    ) : (
      view.isCurrent && <RecentSellers view={view} channel={channel} range={range} />
    );
  const trend = <Trend figures={figures} now={view.minute} range={range} />;
  const types = <TicketTypes figures={detail}>{allTime}</TicketTypes>;
  if (event.ownSales) return <Columns left={trend} right={types} />;
  return (
    <Columns
      left={channel === 'online' ? <Sources event={event}>{allTime}</Sources> : people}
      right={
        <>
          {trend}
          {types}
        </>
      }
    />
  );
};

/** The headline is the dashboard's own figure for the channel, so that the two never differ. */
const Channel = ({ navigation, eventQuery, channel, range }) => {
  const view = useFigures(eventQuery);
  const { event } = view;
  const detailQuery = usePaced(useLiveChannel({ eventId: event.id, channel }));
  const figures = knownChannels(view, range)?.[channel];
  const lags =
    !detailQuery.isLive && !detailQuery.isFetching && detailQuery.currentData?.seq < event.seq;
  return (
    <>
      {(!view.isFinal || event.status === 'cancelled') && <EventStateNote event={event} />}
      {(!view.isFinal || range !== 'all') && <RangeChips range={range} />}
      {figures ? (
        <RevenueCard
          figures={{ ...event, ...figures, channel }}
          isLive={view.isLive}
          isFinal={view.isFinal}
        >
          <Row
            icon={channelLooks[channel].icon}
            tone={channel}
            title={formatTickets(figures.sold)}
            subtitle={MEANINGS[channel]}
          />
        </RevenueCard>
      ) : (
        <Notice tone="muted">{whyUnknown(view)}</Notice>
      )}
      {lags && (
        <Notice tone="muted" icon="history">
          {t('The details below are older than these totals.')}
        </Notice>
      )}
      <QueryView query={detailQuery} skeleton={[44, 240, 120]}>
        {(detail) => <Breakdown view={view} detail={detail} range={range} />}
      </QueryView>
      <Button
        kind="secondary"
        label={range === 'all' ? t('See these sales') : t('See all of this channel’s sales')}
        onPress={() => navigation.navigate('Sales', { eventId: event.id, channel })}
      />
    </>
  );
};

const ChannelScreen = ({ navigation, route, eventQuery }) => {
  const { channel } = route.params;
  return (
    <Screen
      broad
      title={channelLooks[channel]?.label ?? t('Channel')}
      subtitle={eventQuery.currentData?.name}
      onRefresh={eventQuery.refetch}
    >
      <EventView query={eventQuery} skeleton={[44, 164, 44, 240]}>
        {() => (
          <Channel
            navigation={navigation}
            eventQuery={eventQuery}
            channel={channel}
            range={rangeOf(route)}
          />
        )}
      </EventView>
    </Screen>
  );
};

export default withLiveDashboard(ChannelScreen);
