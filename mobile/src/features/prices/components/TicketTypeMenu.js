import { t } from '@event-sales/core/language';

import { unlessGone } from '../../../api/errors';
import { attempt, confirm, OptionsMenu } from '../../../components';
import { useOffline } from '../../../sync';
import { moved } from '../../../utils/lists';
import { useDeleteTicketTypeMutation, useOrderTicketTypesMutation } from '../pricesApi';

/** Moves `type` among `types`, or deletes it. */
const TicketTypeMenu = ({ event, type, types, isLastOnSale }) => {
  const offline = useOffline();
  const [order] = useOrderTicketTypesMutation();
  const [remove] = useDeleteTicketTypeMutation();
  const ids = types.map(({ id }) => id);
  const index = ids.indexOf(type.id);
  const hasSold = event.ticketTypes.some(({ id, sold }) => id === type.id && sold > 0);

  const move = (title, icon, step) =>
    ids[index + step] && {
      title,
      icon,
      disabled: offline,
      onPress: () => attempt(order({ eventId: event.id, ids: moved(ids, index, step) }).unwrap()),
    };

  const askToDelete = async () => {
    const confirmed = await confirm({
      title: t('Delete {name}?', { name: type.name }),
      message: isLastOnSale
        ? t(
            'It is the only active ticket type. Nothing can be sold or generated until you add another.',
          )
        : t('Its scheduled changes go with it. If your shop offers it, take it off there first.'),
      action: t('Delete ticket type'),
      cancel: t('Keep it'),
      danger: true,
    });
    if (!confirmed) return;
    await attempt(
      remove({ eventId: event.id, id: type.id }).unwrap().catch(unlessGone),
      t('Ticket type deleted'),
    );
  };

  return (
    <OptionsMenu
      label={t('Options for {name}', { name: type.name })}
      title={type.name}
      options={[
        move(t('Move up'), 'arrow-up', -1),
        move(t('Move down'), 'arrow-down', 1),
        {
          title: t('Delete'),
          subtitle:
            hasSold && t('It has sales. To stop selling it, edit it and switch off Active.'),
          icon: 'delete',
          tone: 'error',
          disabled: offline || hasSold,
          onPress: askToDelete,
        },
      ]}
    />
  );
};

export default TicketTypeMenu;
