import { t } from '@event-sales/core/language';

import { EventStateNote, QueryView, Screen } from '../../../components';
import { withLiveDashboard } from '../../../sync';
import OrderDetail from '../components/OrderDetail';
import { useOrder } from '../ticketsApi';

const SKELETON = [140, 56, 56];

const OrderScreen = ({ route, eventQuery }) => {
  const query = useOrder(route.params.eventId, route.params.orderId);
  return (
    <Screen title={t('Order')} subtitle={eventQuery.currentData?.name} onRefresh={query.refetch}>
      <EventStateNote event={eventQuery.currentData} />
      <QueryView query={eventQuery} skeleton={SKELETON}>
        {(event) => (
          <QueryView query={query} skeleton={SKELETON}>
            {(order) => <OrderDetail event={event} order={order} />}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
};

export default withLiveDashboard(OrderScreen);
