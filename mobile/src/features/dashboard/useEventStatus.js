import { t, worded } from '@event-sales/core/language';

import { attempt, confirm, toast } from '../../components';
import { useOffline } from '../../sync';
import { useDeleteDraft } from '../editor';
import { useChangeEventStatusMutation } from './dashboardApi';

const ALREADY_OVER = worded({
  title: () => t('This event has already ended'),
  message: () =>
    t('Its end is in the past, so its sales would close at once and could not be reopened.'),
  cancel: () => t('Keep draft'),
});

// By the status that the server reports: a draft whose end has passed closes as it goes on sale.
const OUTCOMES = worded({
  on_sale: () => t('Now on sale'),
  closed: () => t('Sales closed'),
  cancelled: () => t('Event cancelled'),
});

const MOVES = [
  worded({ from: ['draft'], to: 'on_sale', icon: 'play', title: () => t('Put on sale') }),
  worded({
    from: ['on_sale'],
    to: 'closed',
    icon: 'lock',
    title: () => t('Close sales'),
    question: worded({
      title: () => t('Close sales?'),
      message: () => t('No more tickets can be sold or generated, and sales cannot be reopened.'),
      cancel: () => t('Keep selling'),
    }),
  }),
  worded({
    from: ['draft', 'on_sale'],
    to: 'cancelled',
    icon: 'cancel',
    tone: 'error',
    title: () => t('Cancel event'),
    question: worded({
      title: () => t('Cancel this event?'),
      message: () => t('This cannot be undone. It refunds nothing: make any refunds in your shop.'),
      cancel: () => t('Keep event'),
    }),
  }),
];

/** The changes of status open to the reader, and a draft's deletion, each as a menu option. */
export const useEventStatus = (event) => {
  const offline = useOffline();
  const [changeStatus, { isLoading }] = useChangeEventStatusMutation();
  const deleteDraft = useDeleteDraft(event.id);
  if (event.role === 'seller') return [];
  const moves = MOVES.filter(({ from }) => from.includes(event.status)).map(
    ({ to, icon, tone, title, question }) => ({
      icon,
      tone,
      title,
      disabled: offline || isLoading,
      onPress: async () => {
        const hasEnded = Date.parse(event.endsAt) <= Date.now();
        const asked = question ?? (hasEnded && ALREADY_OVER);
        if (asked && !(await confirm({ ...asked, action: title, danger: true }))) return;
        await attempt(
          changeStatus({ id: event.id, status: to })
            .unwrap()
            .then(({ status }) => toast(OUTCOMES[status])),
        );
      },
    }),
  );
  return event.status === 'draft' ? [...moves, deleteDraft] : moves;
};
