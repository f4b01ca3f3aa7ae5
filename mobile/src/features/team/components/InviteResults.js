import { t } from '@event-sales/core/language';
import {
  attempt,
  Button,
  IconButton,
  Notice,
  RowGroup,
  Sheet,
  useSheet,
} from '../../../components';
import { copyText } from '../../../services/clipboard';
import { describeOutcome, getsInvited } from '../invitations';
import InvitationLink from './InvitationLink';
import Invitee from './Invitee';

const describeMail = ({ email, mailed }) => {
  if (mailed === null)
    return t('The mail to {email} is still on its way. You can also share the link.', { email });
  return mailed
    ? t('The invitation was mailed to {email}. You can also share its link.', { email })
    : t('No mail was sent. Share this link with {email}, or let them scan it.', { email });
};

const One = ({ person }) => (
  <>
    <Notice tone={person.mailed ? 'good' : 'accent'}>{describeMail(person)}</Notice>
    {!!describeOutcome(person) && <Invitee person={{ ...person, mailed: undefined }} />}
    <InvitationLink invitation={person} />
  </>
);

const Several = ({ people }) => {
  const link = useSheet();
  const invited = people.filter(getsInvited);
  const leftOut = people.filter((person) => !getsInvited(person));
  const allLinks = invited.map(({ email, invitationLink }) => `${email}\t${invitationLink}`);
  return (
    <>
      <Notice tone={leftOut.length > 0 ? 'warning' : 'good'}>
        {t('{count, number} of {total, number} invited. An invitation works once, for 7 days.', {
          count: invited.length,
          total: people.length,
        })}
      </Notice>
      {invited.length > 1 && (
        <Button
          kind="secondary"
          icon="content-copy"
          label={t('Copy all links')}
          onPress={() =>
            attempt(
              copyText(allLinks.join('\n')),
              t('Copied. Send each person only their own link'),
            )
          }
        />
      )}
      {leftOut.length > 0 && (
        <RowGroup title={t('Left out')}>
          {leftOut.map((person) => (
            <Invitee key={person.email} person={person} />
          ))}
        </RowGroup>
      )}
      {invited.length > 0 && (
        <RowGroup title={t('Invited')}>
          {invited.map((person) => (
            <Invitee
              key={person.email}
              person={person}
              right={
                <IconButton
                  kind="raised"
                  icon="qrcode"
                  label={t('Show the link for {email}', { email: person.email })}
                  onPress={() => link.open(person)}
                />
              }
            />
          ))}
        </RowGroup>
      )}
      <Sheet title={t('Invitation link')} {...link.props}>
        {link.subject && <InvitationLink invitation={link.subject} />}
      </Sheet>
    </>
  );
};

const InviteResults = ({ people }) =>
  people.length === 1 && getsInvited(people[0]) ? (
    <One person={people[0]} />
  ) : (
    <Several people={people} />
  );

export default InviteResults;
