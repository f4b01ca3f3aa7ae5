import { t, worded } from '@event-sales/core/language';
import { formatDateTime } from '@event-sales/core/time';
import { StyleSheet, View } from 'react-native';
import { EventStatePill, Pill, Row } from '../../../components';
import { channelLooks, space } from '../../../theme';
import { joined } from '../../../utils/lists';
import { typeLabel } from '../wording';

const SPENT = {
  used: worded({ label: () => t('Used'), tone: 'good' }),
  void: worded({ label: () => t('Voided'), tone: 'muted' }),
};

export const Standing = ({ ticket: { status, eventStatus }, actions }) => {
  if (status !== 'valid') return <Pill {...SPENT[status]} />;
  // Closed sales leave a ticket good for the door. A cancellation does not.
  return (
    <View style={styles.standing}>
      {eventStatus === 'cancelled' && <EventStatePill event={{ status: eventStatus }} />}
      {actions}
    </View>
  );
};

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
    right={<Standing ticket={ticket} actions={actions} />}
  />
);

const styles = StyleSheet.create({
  standing: { alignItems: 'flex-end', gap: space.xs },
});

export default TicketRow;
