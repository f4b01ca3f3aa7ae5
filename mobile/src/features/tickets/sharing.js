import { formatDateTime } from '@event-sales/core/time';
import { attempt, toast } from '../../components';
import { copyText } from '../../services/clipboard';
import { shareText } from '../../services/share';

export const typeLabel = ({ channel, ticketTypeName }) =>
  channel === 'guest' ? `${ticketTypeName} invitation` : ticketTypeName;

export const copyCodes = (codes) => attempt(copyText(codes.join('\n')), 'Copied');

/** Shares what the holder needs at the door. `ticket` describes all of `codes`. */
export const shareCodes = (event, ticket, codes) => {
  const message = [
    event.name,
    [formatDateTime(event.startsAt, event.timezone), event.venue].filter(Boolean).join(' · '),
    [typeLabel(ticket), ticket.holderName].filter(Boolean).join(' · '),
    '',
    ...codes,
  ].join('\n');
  return attempt(shareText(message).then((how) => how === 'copied' && toast('Copied')));
};
