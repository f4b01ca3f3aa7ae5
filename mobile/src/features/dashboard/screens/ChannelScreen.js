import { formatTickets } from '@event-sales/core/money';
import { memo } from 'react';

import { Button, QueryView, Row, Screen } from '../../../components';
import { usePaced } from '../../../sync';
import { channelLooks } from '../../../theme';
import RevenueCard from '../components/RevenueCard';
import SellerRanking from '../components/SellerRanking';
import TicketTypes from '../components/TicketTypes';
import Trend from '../components/Trend';
import { useLiveChannel } from '../dashboardApi';

const MEANINGS = {
  online: 'Bought in the web shop, with no seller’s link',
  link: 'Bought in the web shop through a seller’s link',
  generated: 'Made in the app. Whoever made them holds the money',
  guest: 'Free invitations made in the app',
};

const Channel = memo(({ navigation, eventId, channel, query }) => (
  <Screen
    title={channelLooks[channel]?.label ?? 'Channel'}
    subtitle={query.currentData?.name}
    onRefresh={query.refetch}
  >
    <QueryView query={query} skeleton={[164, 44, 240, 120]}>
      {(figures) => (
        <>
          <RevenueCard figures={figures} isLive={query.isLive}>
            <Row
              icon={channelLooks[channel].icon}
              tone={channel}
              title={formatTickets(figures.sold)}
              subtitle={MEANINGS[channel]}
            />
          </RevenueCard>
          {channel !== 'online' && !figures.ownSales && <SellerRanking figures={figures} />}
          <Trend figures={figures} />
          <TicketTypes figures={figures} />
          <Button
            kind="secondary"
            label="See these sales"
            onPress={() => navigation.navigate('Sales', { eventId, channel })}
          />
        </>
      )}
    </QueryView>
  </Screen>
));

const ChannelScreen = ({ navigation, route }) => {
  const { eventId, channel } = route.params;
  const query = usePaced(useLiveChannel({ eventId, channel }));
  return <Channel navigation={navigation} eventId={eventId} channel={channel} query={query} />;
};

export default ChannelScreen;
