import { isFinal, isFromServer, isUnreachable } from '../../api/errors';

const ONE_BUZZ = 120;
const THREE_BUZZES = [0, 250, 150, 250, 150, 250];

export const CHECKING = { title: 'Checking…', icon: 'timer-sand', tone: 'muted', isPending: true };

const REFUSALS = {
  ticket_used: { title: 'Already in', icon: 'account-alert', tone: 'warning' },
  ticket_void: { title: 'Void', icon: 'cancel', advice: 'This ticket was voided or refunded.' },
  wrong_event: {
    title: 'Another event',
    icon: 'calendar-remove',
    advice: 'This ticket is for another event.',
  },
  event_cancelled: {
    title: 'Event cancelled',
    icon: 'cancel',
    advice: 'Its tickets admit nobody.',
  },
};
const UNKNOWN = {
  title: 'Unknown ticket',
  icon: 'help-circle',
  advice: 'No ticket has this code.',
  isUnknown: true,
};

export const admittedVerdict = ({ id, order }) => ({
  title: 'Admitted',
  icon: 'check-circle',
  tone: 'good',
  vibration: ONE_BUZZ,
  admits: order.tickets.filter(({ checkIn }) => checkIn?.id === id).length || 1,
  checkIn: { id },
  order,
});

const looksOf = (error, request) => {
  if (REFUSALS[error.code]) return REFUSALS[error.code];
  if (request.code && ['not_found', 'invalid_input'].includes(error.code)) return UNKNOWN;
  if (isFromServer(error) && isFinal(error)) {
    return { title: 'Not admitted', icon: 'cancel', advice: error.message };
  }
  return {
    title: 'Not checked',
    icon: 'wifi-off',
    tone: 'muted',
    advice: isUnreachable(error)
      ? 'The door needs a connection, and the server did not answer.'
      : error.message,
    retry: request,
  };
};

export const refusedVerdict = (error, request) => ({
  tone: 'error',
  vibration: THREE_BUZZES,
  ...error.details,
  ...looksOf(error, request),
});
