import { t } from '@event-sales/core/language';
import { useState } from 'react';
import { Button, FormScreen, IconButton, QueryView } from '../../../components';
import { withLiveDashboard } from '../../../sync';
import NewTickets from '../components/NewTickets';
import OnOffer, { FORM_SKELETON } from '../components/OnOffer';
import OrderForm from '../components/OrderForm';

const GenerateTicketScreen = ({ navigation, route, eventQuery }) => {
  const { eventId, kind } = route.params;
  const [made, setMade] = useState(null);

  const order = (event) => (
    <OnOffer event={event}>
      {(types) => (
        <OrderForm
          event={event}
          types={types}
          forGuest={kind === 'invitation'}
          onMade={setMade}
          forLists={
            <Button
              compact
              kind="secondary"
              icon="playlist-plus"
              label={t('Paste a guest list')}
              onPress={() => navigation.navigate('GuestList', { eventId })}
            />
          }
        />
      )}
    </OnOffer>
  );

  return (
    <FormScreen
      // The codes open at the top, wherever the form was scrolled to.
      key={made ? 'codes' : 'form'}
      title={t('Generate ticket')}
      subtitle={eventQuery.currentData?.name}
      actions={
        <IconButton
          icon="format-list-bulleted"
          label={t('Tickets')}
          onPress={() => navigation.navigate('Tickets', { eventId }, { pop: true })}
        />
      }
    >
      <QueryView query={eventQuery} skeleton={FORM_SKELETON}>
        {(event) =>
          made ? (
            <NewTickets event={event} made={made} onMore={() => setMade(null)} />
          ) : (
            order(event)
          )
        }
      </QueryView>
    </FormScreen>
  );
};

export default withLiveDashboard(GenerateTicketScreen);
