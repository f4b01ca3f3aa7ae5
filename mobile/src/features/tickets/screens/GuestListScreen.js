import { t } from '@event-sales/core/language';

import { FormScreen, QueryView } from '../../../components';
import { withLiveDashboard } from '../../../sync';
import GuestListForm from '../components/GuestListForm';
import OnOffer, { FORM_SKELETON } from '../components/OnOffer';

const GuestListScreen = ({ navigation, eventQuery }) => (
  <FormScreen title={t('Add guests')} subtitle={eventQuery.currentData?.name}>
    <QueryView query={eventQuery} skeleton={FORM_SKELETON}>
      {(event) => (
        <OnOffer event={event}>
          {(types) => (
            <GuestListForm
              event={event}
              types={types}
              onAdded={() => navigation.popTo('Tickets', { eventId: event.id })}
            />
          )}
        </OnOffer>
      )}
    </QueryView>
  </FormScreen>
);

export default withLiveDashboard(GuestListScreen);
