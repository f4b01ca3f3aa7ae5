import { useNavigation } from '@react-navigation/native';

import { Button, Card, Notice, Text } from '../../../components';
import { useEventStatus } from '../useEventStatus';

const NOTES = {
  draft: { tone: 'warning', icon: 'pencil', words: 'This event is not on sale yet.' },
  closed: { tone: 'muted', icon: 'lock', words: 'Sales are closed.' },
  cancelled: { tone: 'error', icon: 'cancel', words: 'This event is cancelled.' },
};

const DraftSteps = ({ event }) => {
  const navigation = useNavigation();
  const [putOnSale] = useEventStatus(event);
  const ready = event.ticketTypes.some((type) => type.active);
  return (
    <Card stripe="warning">
      <Text variant="detail">
        {ready
          ? 'This event is a draft. Put it on sale to start selling.'
          : 'This event is a draft. It needs a ticket type before it can go on sale.'}
      </Text>
      {ready ? (
        <Button label={putOnSale.title} disabled={putOnSale.disabled} onPress={putOnSale.onPress} />
      ) : (
        <Button
          label="Set prices"
          onPress={() => navigation.navigate('Prices', { eventId: event.id })}
        />
      )}
    </Card>
  );
};

/** Says why nothing is selling, and offers a draft's next step to whoever can take it. */
const StatusNote = ({ event }) => {
  if (event.status === 'on_sale') return null;
  if (event.status === 'draft' && event.role !== 'seller') return <DraftSteps event={event} />;
  const { words, ...look } = NOTES[event.status];
  return <Notice {...look}>{words}</Notice>;
};

export default StatusNote;
