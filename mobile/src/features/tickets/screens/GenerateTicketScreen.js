import { useState } from 'react';
import { EventStateNote, FormScreen, IconButton, Notice, QueryView } from '../../../components';
import { withLiveDashboard } from '../../../sync';
import { useTicketTypes } from '../../prices';
import NewTickets from '../components/NewTickets';
import OrderForm from '../components/OrderForm';

const SKELETON = [44, 72, 72, 72, 72];

const GenerateTicketScreen = ({ navigation, route, eventQuery }) => {
  const { eventId } = route.params;
  const types = useTicketTypes(eventId);
  const [made, setMade] = useState(null);

  const order = (event) => (
    <>
      <EventStateNote event={event} />
      <QueryView query={types} skeleton={SKELETON}>
        {({ items }) =>
          items.some(({ active }) => active) ? (
            <OrderForm
              event={event}
              types={items}
              forGuest={route.params.kind === 'invitation'}
              onMade={setMade}
            />
          ) : (
            <Notice tone="warning">
              No ticket type is active. An organizer or promoter can add one in Prices.
            </Notice>
          )
        }
      </QueryView>
    </>
  );

  return (
    <FormScreen
      // The codes open at the top, wherever the form was scrolled to.
      key={made ? 'codes' : 'form'}
      title="Generate ticket"
      subtitle={eventQuery.currentData?.name}
      actions={
        <IconButton
          icon="history"
          label="Generated tickets"
          onPress={() => navigation.navigate('GeneratedTickets', { eventId })}
        />
      }
    >
      <QueryView query={eventQuery} skeleton={SKELETON}>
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
