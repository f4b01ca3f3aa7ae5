import { attempt, Button, confirm, EmptyState, PagedList } from '../../../components';
import { useOffline } from '../../../store/connectionSlice';
import TicketRow from '../../tickets/components/TicketRow';
import { useTeamMemberTicketsInfiniteQuery, useVoidMemberTicketMutation } from '../teamApi';

const MemberTickets = ({ member, header, onRefresh }) => {
  const query = useTeamMemberTicketsInfiniteQuery(member.id);
  const [voidTicket] = useVoidMemberTicketMutation();
  const offline = useOffline();

  const askToVoid = async ({ id, code, holderName }) => {
    const confirmed = await confirm({
      title: `Void ticket ${code}?`,
      message: `It will no longer admit ${holderName}, and its seat is freed. This cannot be undone.`,
      action: 'Void',
      danger: true,
    });
    if (confirmed) await attempt(voidTicket(id).unwrap(), 'Ticket voided');
  };

  return (
    <PagedList
      ruled
      query={query}
      onRefresh={onRefresh}
      header={header}
      skeleton={[64, 64, 64]}
      renderItem={({ item }) => (
        <TicketRow
          withEvent
          ticket={item}
          actions={
            <Button
              compact
              kind="danger"
              label="Void"
              aria-label={`Void ticket ${item.code}`}
              disabled={offline}
              onPress={() => askToVoid(item)}
            />
          }
        />
      )}
      empty={
        <EmptyState
          icon="ticket-confirmation-outline"
          title="No generated tickets"
          message="Tickets and invitations that they make in the app show here."
        />
      }
    />
  );
};

export default MemberTickets;
