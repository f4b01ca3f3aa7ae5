import { t } from '@event-sales/core/language';

import {
  Button,
  EmptyState,
  EventStateNote,
  Notice,
  OfflineNote,
  useSheet,
} from '../../../components';
import { useOffline } from '../../../sync';
import ScheduledChangesSheet from './ScheduledChangesSheet';
import TicketTypeCard from './TicketTypeCard';
import TicketTypeMenu from './TicketTypeMenu';
import TicketTypeSheet from './TicketTypeSheet';

const TicketTypeList = ({ event, types }) => {
  const offline = useOffline();
  const editing = useSheet();
  const scheduling = useSheet();
  const active = types.filter((type) => type.active);
  const isLastOnSale = (type) =>
    event.status === 'on_sale' && active.length === 1 && active[0].id === type?.id;
  const add = {
    icon: 'plus',
    label: t('Add ticket type'),
    disabled: offline,
    onPress: () => editing.open(),
  };

  return (
    <>
      <EventStateNote event={event} />
      {event.status === 'on_sale' && active.length === 0 && (
        <Notice tone="warning">{t('No ticket type is active, so nothing can be sold.')}</Notice>
      )}
      {types.map((type) => (
        <TicketTypeCard
          key={type.id}
          type={type}
          event={event}
          menu={
            <TicketTypeMenu
              event={event}
              type={type}
              types={types}
              isLastOnSale={isLastOnSale(type)}
            />
          }
          onEdit={() => editing.open(type)}
          onSchedule={() => scheduling.open(type)}
        />
      ))}
      {types.length ? (
        <Button {...add} />
      ) : (
        <EmptyState
          icon="tag-outline"
          title={t('No ticket types yet')}
          message={t('Add one so that the event can go on sale.')}
          action={add}
        />
      )}
      <OfflineNote />
      {editing.key > 0 && (
        <TicketTypeSheet
          key={`type-${editing.key}`}
          event={event}
          type={editing.subject}
          isLastOnSale={isLastOnSale(editing.subject)}
          {...editing.props}
        />
      )}
      {scheduling.subject && (
        <ScheduledChangesSheet
          key={`changes-${scheduling.key}`}
          event={event}
          type={types.find(({ id }) => id === scheduling.subject.id) ?? scheduling.subject}
          {...scheduling.props}
        />
      )}
    </>
  );
};

export default TicketTypeList;
