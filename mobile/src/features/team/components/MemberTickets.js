import { t } from '@event-sales/core/language';

import { itemsOf } from '../../../api/paging';
import { EmptyState, PagedList } from '../../../components';
import { useRefetchOnChange } from '../../../sync';
import { TicketRow, VoidButton } from '../../tickets';
import { useTeamMemberTicketsInfiniteQuery } from '../teamApi';

const MemberTickets = ({ member, header, onRefresh }) => {
  const query = useTeamMemberTicketsInfiniteQuery(member.id);
  const eventIds = new Set(itemsOf(query.currentData).map(({ eventId }) => eventId));
  useRefetchOnChange(query, [...eventIds], { arrivals: true });
  return (
    <PagedList
      ruled
      query={query}
      onRefresh={onRefresh}
      header={header}
      skeleton={[64, 64, 64]}
      renderItem={({ item }) => (
        <TicketRow withEvent ticket={item} actions={<VoidButton ticket={item} />} />
      )}
      empty={
        <EmptyState
          icon="ticket-confirmation-outline"
          title={t('No generated tickets')}
          message={t('Tickets and invitations that they make in the app show here.')}
        />
      }
    />
  );
};

export default MemberTickets;
