import { quotaLeft } from '@event-sales/core/availability';
import { formatCount, formatTickets } from '@event-sales/core/money';
import { useNavigation } from '@react-navigation/native';

import { attempt, Button, Card, ProgressBar, Row, toast } from '../../../components';
import { shareText } from '../../../services/share';
import { useOffline } from '../../../sync';
import { sellerLink } from '../sellerLink';

const share = async (link) => {
  if ((await shareText(link)) === 'copied') toast('Link copied');
};

/** A seller's two ways to sell: generating within their quota, and their personal link. */
const SellerTools = ({ event }) => {
  const navigation = useNavigation();
  const offline = useOffline();
  const left = quotaLeft(event);
  const used = formatCount(event.quotaUsed);
  const link = event.shopUrl && sellerLink(event);

  return (
    <Card>
      <Row
        icon="ticket-confirmation"
        tone="generated"
        title={left === null ? 'No quota limit' : `${formatTickets(left)} left to generate`}
        subtitle={
          left === null ? `${used} generated` : `${used} of ${formatCount(event.quota)} used`
        }
      />
      {left !== null && <ProgressBar value={event.quotaUsed} max={event.quota} tone="generated" />}
      <Button
        label="Generate ticket"
        disabled={offline || event.status !== 'on_sale'}
        onPress={() => navigation.navigate('GenerateTicket', { eventId: event.id })}
      />
      <Row
        icon="link-variant"
        tone="link"
        title={link ? 'Your link' : `Your code: ${event.sellerCode}`}
        subtitle={link || 'For a link to share, ask the organizer to add the shop address.'}
      />
      {!!link && (
        <Button
          kind="secondary"
          icon="share-variant"
          label="Share your link"
          onPress={() => attempt(share(link))}
        />
      )}
    </Card>
  );
};

export default SellerTools;
