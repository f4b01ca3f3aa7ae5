import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { OptionsMenu, eventState } from '../../../components';
import { useOffline } from '../../../sync';
import { useEventStatus } from '../useEventStatus';

const DashboardMenu = ({ onSheet, ...event }) => {
  const navigation = useNavigation();
  const offline = useOffline();
  const statusOptions = useEventStatus(event);
  const manages = event.role !== 'seller';
  const opens = (title, icon, screen, params = { eventId: event.id }) => ({
    title,
    icon,
    onPress: () => navigation.navigate(screen, params),
  });
  const online = (option) =>
    offline ? { ...option, disabled: true, subtitle: 'Needs a connection' } : option;
  const state = eventState(event);
  const whileOnSale = (option) =>
    state ? { ...option, disabled: true, subtitle: state.words } : option;

  return (
    <OptionsMenu
      options={[
        manages && online(opens('Edit', 'pencil', 'EventEditor')),
        manages &&
          online(opens('Duplicate', 'content-copy', 'EventEditor', { duplicateOf: event.id })),
        manages && opens('Prices', 'tag', 'Prices'),
        manages && opens('Settle up', 'hand-coin', 'Settlement'),
        event.role === 'organizer' && opens('Import sales', 'file-import', 'Imports'),
        event.role === 'organizer' && opens('Connect your shop', 'connection', 'ConnectShop'),
        event.role === 'organizer' && opens('Financial report', 'file-chart', 'FinancialReport'),
        online(whileOnSale(opens('Generate ticket', 'ticket-confirmation', 'GenerateTicket'))),
        event.status === 'on_sale' && online(opens('Add guests', 'playlist-plus', 'GuestList')),
        !manages && opens('Your tickets', 'format-list-bulleted', 'Tickets'),
        opens('Statistics', 'chart-bar', 'Statistics'),
        !manages && { title: 'Share', icon: 'share-variant', onPress: () => onSheet('share') },
        opens('Wall view', 'fullscreen', 'Wall'),
        online({
          title: 'Compare with…',
          icon: 'compare-horizontal',
          onPress: () => onSheet('comparison'),
        }),
        manages &&
          online({ title: 'Target', icon: 'bullseye-arrow', onPress: () => onSheet('target') }),
        ...statusOptions.map(online),
      ]}
    />
  );
};

export default memo(DashboardMenu);
