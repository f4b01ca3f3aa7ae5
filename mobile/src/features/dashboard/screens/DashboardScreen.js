import { formatDateTime } from '@event-sales/core/time';

import { QueryView, Screen } from '../../../components';
import { withLiveDashboard } from '../../../sync';
import { FollowButton } from '../../alerts';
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

const DashboardScreen = ({ navigation, route, eventQuery }) => {
  const { eventId } = route.params;
  const event = eventQuery.currentData;
  const now = useServerNow(event);

  return (
    <Screen
      title={event?.name ?? 'Event'}
      subtitle={event && whenAndWhere(event)}
      onRefresh={eventQuery.refetch}
      actions={
        event && (
          <>
            <FollowButton eventId={eventId} />
            <DashboardMenu
              id={eventId}
              role={event.role}
              status={event.status}
              endsAt={event.endsAt}
            />
          </>
        )
      }
    >
      <QueryView query={eventQuery} skeleton={[164, [72, 72, 72], 44, 380]}>
        {() => (
          <>
            <StatusNote event={event} />
            <Headline event={event} isLive={eventQuery.isLive} />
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
              key={eventId}
              event={event}
              now={now}
              onSeeAll={() => navigation.navigate('Sales', { eventId })}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
};

export default withLiveDashboard(DashboardScreen);
