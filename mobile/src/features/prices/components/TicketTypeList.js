import { t } from '@event-sales/core/language';
import { useState } from 'react';
import { Button, EmptyState, EventStateNote, Notice, OfflineNote } from '../../../components';
import { useOffline } from '../../../sync';
import ScheduledChangesSheet from './ScheduledChangesSheet';
import TicketTypeCard from './TicketTypeCard';
import TicketTypeMenu from './TicketTypeMenu';
import TicketTypeSheet from './TicketTypeSheet';

const TicketTypeList = ({ event, types }) => {
  const offline = useOffline();
  // Each opening has its own key, so its form starts afresh while a closing sheet can slide away.
  const [sheet, setSheet] = useState({ key: 0 });
  const open = (kind, type) => setSheet({ key: sheet.key + 1, kind, type, visible: true });
  const shared = {
    event,
    visible: sheet.visible,
    onClose: () => setSheet((current) => ({ ...current, visible: false })),
  };
  const active = types.filter((type) => type.active);
  const isLastOnSale = (type) =>
    event.status === 'on_sale' && active.length === 1 && active[0].id === type?.id;
  const add = {
    icon: 'plus',
    label: t('Add ticket type'),
    disabled: offline,
    onPress: () => open('type'),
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
          onEdit={() => open('type', type)}
          onSchedule={() => open('changes', type)}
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
      {sheet.kind === 'type' && (
        <TicketTypeSheet
          key={sheet.key}
          type={sheet.type}
          isLastOnSale={isLastOnSale(sheet.type)}
          {...shared}
        />
      )}
      {sheet.kind === 'changes' && (
        <ScheduledChangesSheet
          key={sheet.key}
          type={types.find(({ id }) => id === sheet.type.id) ?? sheet.type}
          {...shared}
        />
      )}
    </>
  );
};

export default TicketTypeList;
