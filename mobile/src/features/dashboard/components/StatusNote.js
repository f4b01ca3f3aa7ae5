import { t } from '@event-sales/core/language';
import { useNavigation } from '@react-navigation/native';

import { Button, Card, EventStateNote, Notice, Text } from '../../../components';
import { useEventStatus } from '../useEventStatus';

const nothingActive = () => t('No ticket type is active, so nothing can be sold.');

const NextStep = ({ event, ready }) => {
  const navigation = useNavigation();
  const [putOnSale] = useEventStatus(event);
  const draftWords = ready
    ? t('This event is a draft. Put it on sale to start selling.')
    : t('This event is a draft. It needs an active ticket type before it can go on sale.');
  return (
    <Card stripe="warning">
      <Text variant="detail">{event.status === 'draft' ? draftWords : nothingActive()}</Text>
      {ready ? (
        <Button label={putOnSale.title} disabled={putOnSale.disabled} onPress={putOnSale.onPress} />
      ) : (
        <Button
          label={t('Set prices')}
          onPress={() => navigation.navigate('Prices', { eventId: event.id })}
        />
      )}
    </Card>
  );
};

/** Says why nothing is selling, and offers the next step to whoever can take it. */
const StatusNote = ({ event, isFinal }) => {
  // "Final" says all there is to say of an event that ran its course.
  if (isFinal && event.status !== 'cancelled') return null;
  const ready = event.ticketTypes.some((type) => type.active);
  const isStalled = event.status === 'on_sale' && !ready;
  if ((isStalled || event.status === 'draft') && event.role !== 'seller') {
    return <NextStep event={event} ready={ready} />;
  }
  return isStalled ? (
    <Notice tone="warning">{nothingActive()}</Notice>
  ) : (
    <EventStateNote event={event} />
  );
};

export default StatusNote;
