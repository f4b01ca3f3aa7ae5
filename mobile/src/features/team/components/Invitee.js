import { t } from '@event-sales/core/language';

import { Row } from '../../../components';
import { describeOutcome, getsInvited } from '../invitations';

const describeDelivery = ({ mailed }) => {
  if (mailed === undefined) return '';
  if (mailed === null) return t('Invited. The mail is still on its way.');
  return mailed ? t('Invited by mail.') : t('Invited. No mail was sent, so share their link.');
};

/** One entry of a pasted list, with what will happen or has happened to it. */
const Invitee = ({ person, ...row }) => {
  const name = person.displayName || person.name;
  const words = [describeDelivery(person), describeOutcome(person)].filter(Boolean).join(' ');
  return (
    <Row
      icon={getsInvited(person) ? 'check' : 'minus'}
      tone={getsInvited(person) ? 'good' : 'warning'}
      title={name || person.email}
      subtitle={name ? `${person.email}\n${words}` : words}
      {...row}
    />
  );
};

export default Invitee;
