import { View } from 'react-native';
import {
  EmptyState,
  eventState,
  EventStateNote,
  IconButton,
  PagedList,
  Screen,
} from '../../../components';
import { withLiveDashboard } from '../../../sync';
import { inline } from '../../../theme';
import TicketRow from '../components/TicketRow';
import VoidButton from '../components/VoidButton';
import { copyCodes, shareCodes } from '../sharing';
import { useEventTicketsInfiniteQuery } from '../ticketsApi';

const Actions = ({ event, ticket }) => (
  <View>
    {event?.status !== 'cancelled' && (
      <View style={inline}>
        <IconButton
          icon="content-copy"
          label={`Copy ticket ${ticket.code}`}
          onPress={() => copyCodes([ticket.code])}
        />
        <IconButton
          icon="share-variant"
          label={`Share ticket ${ticket.code}`}
          disabled={!event}
          onPress={() => shareCodes(event, ticket, [ticket.code])}
        />
      </View>
    )}
    {event && event.role !== 'seller' && <VoidButton ticket={ticket} />}
  </View>
);

const GeneratedTicketsScreen = ({ route, eventQuery }) => {
  const tickets = useEventTicketsInfiniteQuery(route.params.eventId);
  const event = eventQuery.currentData;
  return (
    <Screen title="Generated tickets" subtitle={event?.name} scroll={false}>
      <PagedList
        ruled
        query={tickets}
        header={eventState(event) && <EventStateNote event={event} />}
        onRefresh={eventQuery.refetch}
        skeleton={[64, 64, 64]}
        renderItem={({ item }) => (
          <TicketRow
            ticket={{ ...item, eventStatus: event?.status }}
            actions={<Actions event={event} ticket={item} />}
          />
        )}
        empty={
          <EmptyState
            icon="ticket-confirmation-outline"
            title="No generated tickets"
            message="Generate a ticket or an invitation, and you can share it again from here."
          />
        }
      />
    </Screen>
  );
};

export default withLiveDashboard(GeneratedTicketsScreen);
