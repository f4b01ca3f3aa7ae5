import { formatDateTime } from '@event-sales/core/time';
import { memo } from 'react';

import { QueryView, Screen, shownData } from '../../../components';
import FollowButton from '../../alerts/components/FollowButton';
import { useLiveDashboard } from '../../live/hooks';
import { usePaced } from '../../live/usePaced';
import ChannelSplit from '../components/ChannelSplit';
import DashboardMenu from '../components/DashboardMenu';
import Headline from '../components/Headline';
import LatestSales from '../components/LatestSales';
import PaceTiles from '../components/PaceTiles';
import SellerTools from '../components/SellerTools';
import StatusNote from '../components/StatusNote';
import TicketTypes from '../components/TicketTypes';
import Trend from '../components/Trend';
import { useServerNow } from '../useServerNow';

const whenAndWhere = ({ startsAt, timezone, venue }) =>
  [formatDateTime(startsAt, timezone), venue].filter(Boolean).join(' · ');

const Dashboard = memo(({ navigation, eventId, query }) => {
  const event = shownData(query);
  const now = useServerNow(event);

  return (
    <Screen
      title={event?.name ?? 'Event'}
      subtitle={event && whenAndWhere(event)}
      onRefresh={query.refetch}
      actions={
        event && (
          <>
            <FollowButton eventId={eventId} />
            <DashboardMenu id={eventId} role={event.role} status={event.status} />
          </>
        )
      }
    >
      <QueryView query={query} skeleton={[164, [72, 72, 72], 44, 380]}>
        {() => (
          <>
            <StatusNote event={event} />
            <Headline event={event} />
            <PaceTiles event={event} now={now} />
            {event.ownSales && <SellerTools event={event} />}
            <ChannelSplit
              event={event}
              now={now}
              onOpen={(channel) => navigation.navigate('Channel', { eventId, channel })}
            />
            <Trend figures={event} />
            <TicketTypes figures={event} />
            <LatestSales
              event={event}
              now={now}
              onSeeAll={() => navigation.navigate('Sales', { eventId })}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
});

const DashboardScreen = ({ navigation, route }) => {
  const { eventId } = route.params;
  const query = usePaced(useLiveDashboard(eventId));
  return <Dashboard navigation={navigation} eventId={eventId} query={query} />;
};

export default DashboardScreen;
