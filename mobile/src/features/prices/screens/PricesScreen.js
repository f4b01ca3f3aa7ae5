import { t } from '@event-sales/core/language';

import { EmptyState, QueryView, Screen } from '../../../components';
import { withLiveDashboard } from '../../../sync';
import TicketTypeList from '../components/TicketTypeList';
import { useTicketTypes } from '../pricesApi';

const SKELETON = [160, 160];

const PricesScreen = ({ route, eventQuery }) => {
  const types = useTicketTypes(route.params.eventId);
  return (
    <Screen
      title={t('Prices')}
      subtitle={eventQuery.currentData?.name}
      onRefresh={() => Promise.all([eventQuery.refetch(), types.refetch()])}
    >
      <QueryView query={eventQuery} skeleton={SKELETON}>
        {(event) =>
          event.ownSales ? (
            <EmptyState
              icon="lock-outline"
              title={t('Organizers and promoters set prices')}
              message={t('You see the current prices when you generate a ticket.')}
            />
          ) : (
            <QueryView query={types} skeleton={SKELETON}>
              {({ items }) => <TicketTypeList event={event} types={items} />}
            </QueryView>
          )
        }
      </QueryView>
    </Screen>
  );
};

export default withLiveDashboard(PricesScreen);
