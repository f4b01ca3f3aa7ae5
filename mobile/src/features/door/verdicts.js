import { t, worded } from '@event-sales/core/language';

import { isFinal, isFromServer, isUnreachable } from '../../api/errors';

const ONE_BUZZ = 120;
const THREE_BUZZES = [0, 250, 150, 250, 150, 250];

export const CHECKING = worded({
  title: () => t('Checking…'),
  icon: 'timer-sand',
  tone: 'muted',
  isPending: true,
});

const REFUSALS = {
  ticket_used: worded({ title: () => t('Already in'), icon: 'account-alert', tone: 'warning' }),
  ticket_void: worded({
    title: () => t('Void|a ticket’s state'),
    icon: 'cancel',
    advice: () => t('This ticket was voided or refunded.'),
  }),
  wrong_event: worded({
    title: () => t('Another event'),
    icon: 'calendar-remove',
    advice: () => t('This ticket is for another event.'),
  }),
  event_cancelled: worded({
    title: () => t('Event cancelled'),
    icon: 'cancel',
    advice: () => t('Its tickets admit nobody.'),
  }),
};
const UNKNOWN = worded({
  title: () => t('Unknown ticket'),
  icon: 'help-circle',
  advice: () => t('No ticket has this code.'),
  isUnknown: true,
});

export const admittedVerdict = ({ id, order }) => ({
  title: t('Admitted'),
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
    return { title: t('Not admitted'), icon: 'cancel', advice: error.message };
  }
  return {
    title: t('Not checked'),
    icon: 'wifi-off',
    tone: 'muted',
    advice: isUnreachable(error)
      ? t('The door needs a connection, and the server did not answer.')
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
