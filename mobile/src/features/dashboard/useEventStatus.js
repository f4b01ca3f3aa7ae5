import { attempt, confirm, toast } from '../../components';
import { useOffline } from '../../sync';
import { useDeleteDraft } from '../editor';
import { useChangeEventStatusMutation } from './dashboardApi';

const ALREADY_OVER = {
  title: 'This event has already ended',
  message: 'Its end is in the past, so its sales would close at once and could not be reopened.',
  cancel: 'Keep draft',
};

// By the status that the server reports: a draft whose end has passed closes as it goes on sale.
const OUTCOMES = { on_sale: 'Now on sale', closed: 'Sales closed', cancelled: 'Event cancelled' };

const MOVES = [
  { from: ['draft'], to: 'on_sale', icon: 'play', title: 'Put on sale' },
  {
    from: ['on_sale'],
    to: 'closed',
    icon: 'lock',
    title: 'Close sales',
    question: {
      title: 'Close sales?',
      message: 'No more tickets can be sold or generated, and sales cannot be reopened.',
      cancel: 'Keep selling',
    },
  },
  {
    from: ['draft', 'on_sale'],
    to: 'cancelled',
    icon: 'cancel',
    tone: 'error',
    title: 'Cancel event',
    question: {
      title: 'Cancel this event?',
      message: 'This cannot be undone. It refunds nothing: make any refunds in your shop.',
      cancel: 'Keep event',
    },
  },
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
