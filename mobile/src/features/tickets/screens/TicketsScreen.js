import { limits } from '@event-sales/core/limits';
import { useState } from 'react';

import {
  attempt,
  confirm,
  EventStateNote,
  ExportRow,
  OptionsMenu,
  QueryView,
  Screen,
  SearchBox,
} from '../../../components';
import { useOffline, withLiveDashboard } from '../../../sync';
import { useAfterPause } from '../../../utils/useAfterPause';
import OrderList from '../components/OrderList';
import { useEraseHoldersMutation } from '../ticketsApi';

const ERASE_ALL = {
  title: 'Erase every name and email?',
  message:
    'Nobody will be able to tell whose tickets these were. The figures stay. This cannot be undone.',
  action: 'Erase all',
  danger: true,
};

const TicketsMenu = ({ event, open }) => {
  const [eraseHolders] = useEraseHoldersMutation();
  const offline = useOffline();
  const hasEnded = Date.parse(event.endsAt) <= Date.parse(event.updatedAt);
  const cannotSell = offline || event.status !== 'on_sale';
  const eraseAll = async () => {
    if (await confirm(ERASE_ALL))
      await attempt(eraseHolders(event.id).unwrap(), 'Names and emails erased');
  };
  return (
    <OptionsMenu
      options={[
        {
          title: 'Add guests',
          icon: 'playlist-plus',
          disabled: cannotSell,
          onPress: () => open('GuestList'),
        },
        {
          title: 'Generate ticket',
          icon: 'ticket-confirmation',
          disabled: cannotSell,
          onPress: () => open('GenerateTicket'),
        },
        event.door && { title: 'Door', icon: 'qrcode-scan', onPress: () => open('Door') },
        event.role === 'organizer' && {
          title: 'Erase all names and emails',
          subtitle: !hasEnded && 'Once the event has ended',
          icon: 'eraser',
          tone: 'error',
          disabled: offline || !hasEnded,
          onPress: eraseAll,
        },
      ]}
    />
  );
};

const TicketsScreen = ({ navigation, route, eventQuery }) => {
  const { eventId } = route.params;
  const event = eventQuery.currentData;
  const [typed, setTyped] = useState('');
  const search = useAfterPause(typed.trim());
  const open = (screen, params) => navigation.navigate(screen, { eventId, ...params });

  const list = () => (
    <OrderList
      event={event}
      search={search}
      onRefresh={eventQuery.refetch}
      onOpen={({ id }) => open('Order', { orderId: id })}
      header={
        <>
          <EventStateNote event={event} />
          <SearchBox
            label="Name, email, code or reference"
            maxLength={limits.emailLength}
            value={typed}
            onChange={setTyped}
          />
          {!event.ownSales && !typed && event.sold > 0 && (
            <ExportRow title="List by name" path={`/events/${eventId}/door-list`} />
          )}
        </>
      }
    />
  );

  return (
    <Screen
      title={event?.ownSales ? 'Your tickets' : 'Tickets'}
      subtitle={event?.name}
      scroll={false}
      actions={event && <TicketsMenu event={event} open={open} />}
    >
      <QueryView query={eventQuery} skeleton={[52, 64, 64]}>
        {list}
      </QueryView>
    </Screen>
  );
};

export default withLiveDashboard(TicketsScreen);
