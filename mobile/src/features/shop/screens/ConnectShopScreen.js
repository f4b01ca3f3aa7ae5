import { t } from '@event-sales/core/language';

import { EventStateNote, QueryView, Screen } from '../../../components';
import { usePolling, useRefetchOnChange } from '../../../sync';
import ShopActivity from '../components/ShopActivity';
import ShopKeyStep from '../components/ShopKeyStep';
import TrialSteps from '../components/TrialSteps';
import { useShopConnectionQuery } from '../shopApi';

const ConnectShopScreen = ({ route }) => {
  const { eventId } = route.params;
  // No message tells of a refusal, so this polls as well.
  const query = useRefetchOnChange(useShopConnectionQuery(eventId, usePolling()), eventId);
  return (
    <Screen
      title={t('Connect your shop')}
      subtitle={query.currentData?.name}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={[48, 80, 280]}>
        {(connection) => (
          <>
            <EventStateNote event={connection} />
            <ShopActivity connection={connection} />
            <ShopKeyStep connection={connection} />
            <TrialSteps connection={connection} />
          </>
        )}
      </QueryView>
    </Screen>
  );
};

export default ConnectShopScreen;
