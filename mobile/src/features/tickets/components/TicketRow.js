import { formatDateTime } from '@event-sales/core/time';
import { Pill, Row } from '../../../components';
import { channelLooks } from '../../../theme';
import { typeLabel } from '../sharing';

const SPENT = { used: { label: 'Used', tone: 'good' }, void: { label: 'Voided', tone: 'muted' } };

const joined = (...parts) => parts.filter(Boolean).join(' · ');

/** `actions` show while the ticket is valid. */
const TicketRow = ({ ticket, withEvent, actions }) => (
  <Row
    icon={channelLooks[ticket.channel].icon}
    tone={ticket.channel}
    title={joined(ticket.code, ticket.holderName)}
    subtitle={joined(
      typeLabel(ticket),
      withEvent && ticket.eventName,
      formatDateTime(ticket.createdAt, ticket.timezone),
    )}
    right={ticket.status === 'valid' ? actions : <Pill {...SPENT[ticket.status]} />}
  />
);

export default TicketRow;
