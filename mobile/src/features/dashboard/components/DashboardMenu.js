import { t } from '@event-sales/core/language';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { OptionsMenu, eventState } from '../../../components';
import { useOffline } from '../../../sync';
import { withLanguage } from '../../../utils/language';
import { useEventStatus } from '../useEventStatus';

const DashboardMenu = ({ onSheet, noMore, ...event }) => {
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
    offline ? { ...option, disabled: true, subtitle: t('Needs a connection') } : option;
  const obstacle = eventState(event)?.words ?? noMore;
  const selling = (option) =>
    online(obstacle ? { ...option, disabled: true, subtitle: obstacle } : option);

  return (
    <OptionsMenu
      options={[
        manages && online(opens(t('Edit'), 'pencil', 'EventEditor')),
        manages &&
          online(opens(t('Duplicate'), 'content-copy', 'EventEditor', { duplicateOf: event.id })),
        manages && opens(t('Prices'), 'tag', 'Prices'),
        manages && opens(t('Settle up'), 'hand-coin', 'Settlement'),
        event.role === 'organizer' && opens(t('Import sales'), 'file-import', 'Imports'),
        event.role === 'organizer' && opens(t('Connect your shop'), 'connection', 'ConnectShop'),
        event.role === 'organizer' && opens(t('Financial report'), 'file-chart', 'FinancialReport'),
        selling(opens(t('Generate ticket'), 'ticket-confirmation', 'GenerateTicket')),
        event.status === 'on_sale' && selling(opens(t('Add guests'), 'playlist-plus', 'GuestList')),
        !manages && opens(t('Your tickets'), 'format-list-bulleted', 'Tickets'),
        opens(t('Statistics'), 'chart-bar', 'Statistics'),
        !manages && { title: t('Share'), icon: 'share-variant', onPress: () => onSheet('share') },
        opens(t('Wall view'), 'fullscreen', 'Wall'),
        online({
          title: t('Compare with…'),
          icon: 'compare-horizontal',
          onPress: () => onSheet('comparison'),
        }),
        manages &&
          online({ title: t('Target'), icon: 'bullseye-arrow', onPress: () => onSheet('target') }),
        ...statusOptions.map(online),
      ]}
    />
  );
};

export default memo(withLanguage(DashboardMenu));
