import { t, worded } from '@event-sales/core/language';
import { limits } from '@event-sales/core/limits';
import { useState } from 'react';

import {
  attempt,
  confirm,
  eventState,
  EventStateNote,
  ExportRow,
  OptionsMenu,
  QueryView,
  Screen,
  SearchBox,
} from '../../../components';
import { useOffline, withLiveDashboard } from '../../../sync';
import { useAfterPause } from '../../../utils/useAfterPause';
import { whyNoMore } from '../allowance';
import OrderList from '../components/OrderList';
import { useEraseHoldersMutation } from '../ticketsApi';

const ERASE_ALL = worded({
  title: () => t('Erase every name and email?'),
  message: () =>
    t(
      'Nobody will be able to tell whose tickets these were. The figures stay. This cannot be undone.',
    ),
  action: () => t('Erase all'),
  danger: true,
});

const TicketsMenu = ({ event, navigate }) => {
  const [eraseHolders] = useEraseHoldersMutation();
  const offline = useOffline();
  const hasEnded = Date.parse(event.endsAt) <= Date.parse(event.updatedAt);
  const obstacle = eventState(event)?.words ?? whyNoMore(event);
  const selling = { disabled: offline || !!obstacle, subtitle: obstacle };
  const eraseAll = async () => {
    if (await confirm(ERASE_ALL))
      await attempt(eraseHolders(event.id).unwrap(), t('Names and emails erased'));
  };
  return (
    <OptionsMenu
      options={[
        {
          title: t('Add guests'),
          icon: 'playlist-plus',
          ...selling,
          onPress: () => navigate('GuestList'),
        },
        {
          title: t('Generate ticket'),
          icon: 'ticket-confirmation',
          ...selling,
          onPress: () => navigate('GenerateTicket'),
        },
        event.door && { title: t('Door'), icon: 'qrcode-scan', onPress: () => navigate('Door') },
        event.role === 'organizer' && {
          title: t('Erase all names and emails'),
          subtitle: !hasEnded && t('Once the event has ended'),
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
  const navigate = (screen, params) => navigation.navigate(screen, { eventId, ...params });

  const list = () => (
    <OrderList
      event={event}
      search={search}
      onRefresh={eventQuery.refetch}
      onOpen={({ id }) => navigate('Order', { orderId: id })}
      header={
        <>
          <EventStateNote event={event} />
          <SearchBox
            label={t('Name, email, code or reference')}
            maxLength={limits.emailLength}
            value={typed}
            onChange={setTyped}
          />
          {!event.ownSales && !typed && event.sold > 0 && (
            <ExportRow title={t('List by name')} path={`/events/${eventId}/door-list`} />
          )}
        </>
      }
    />
  );

  return (
    <Screen
      title={event?.ownSales ? t('Your tickets') : t('Tickets')}
      subtitle={event?.name}
      scroll={false}
      actions={event && <TicketsMenu event={event} navigate={navigate} />}
    >
      <QueryView query={eventQuery} skeleton={[52, 64, 64]}>
        {list}
      </QueryView>
    </Screen>
  );
};

export default withLiveDashboard(TicketsScreen);
