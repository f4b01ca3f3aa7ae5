import { t } from '@event-sales/core/language';
import { formatDateTime } from '@event-sales/core/time';
import {
  attempt,
  confirm,
  EmptyState,
  IconButton,
  PagedList,
  Row,
  Sheet,
  useSheet,
} from '../../../components';
import { useOffline } from '../../../sync';
import { joined } from '../../../utils/lists';
import { extrasOf, roleOf } from '../members';
import {
  useAddInvitationLinkMutation,
  useRevokeInvitationMutation,
  useTeamInvitationsInfiniteQuery,
} from '../teamApi';
import InvitationLink from './InvitationLink';

const describePlace = ({ eventName: name, quota, ...place }) =>
  [
    quota === null ? name : t('{name} (quota {quota, number})', { name, quota }),
    ...extrasOf(place),
  ].join(', ');

const describe = (invitation, zone) => {
  const events = invitation.assignments.map(describePlace);
  const offer = joined(invitation.name, roleOf(invitation).label, ...events);
  return [offer, t('Expires {date}', { date: formatDateTime(invitation.expiresAt, zone) })].join(
    '\n',
  );
};

const InvitationList = ({ manager, header, invite }) => {
  const query = useTeamInvitationsInfiniteQuery(manager.organizationId);
  const [revokeInvitation] = useRevokeInvitationMutation();
  const [addLink] = useAddInvitationLinkMutation();
  const link = useSheet();
  const offline = useOffline();

  const showLink = async ({ id, email }) => link.open({ email, ...(await addLink(id).unwrap()) });

  const revoke = async ({ id, email }) => {
    const confirmed = await confirm({
      title: t('Revoke this invitation?'),
      message: t('The link for {email} will stop working.', { email }),
      action: t('Revoke'),
      danger: true,
    });
    if (confirmed) await attempt(revokeInvitation(id).unwrap(), t('Invitation revoked'));
  };

  return (
    <>
      <PagedList
        ruled
        query={query}
        header={header}
        skeleton={[64, 64, 64]}
        renderItem={({ item }) => (
          <Row
            title={item.email}
            subtitle={describe(item, manager.timezone)}
            right={
              <>
                {item.isOwn && (
                  <IconButton
                    kind="raised"
                    icon="qrcode"
                    label={t('Show the link for {email}', { email: item.email })}
                    disabled={offline}
                    onPress={() => attempt(showLink(item))}
                  />
                )}
                <IconButton
                  icon="close"
                  tone="error"
                  label={t('Revoke the invitation for {email}', { email: item.email })}
                  disabled={offline}
                  onPress={() => revoke(item)}
                />
              </>
            }
          />
        )}
        empty={
          <EmptyState
            icon="email-outline"
            title={t('No pending invitations')}
            message={t('An invitation waits here until it is accepted, for up to 7 days.')}
            action={{ ...invite, label: t('Invite someone') }}
          />
        }
      />
      <Sheet title={t('Invitation link')} {...link.props}>
        {link.subject && <InvitationLink invitation={link.subject} />}
      </Sheet>
    </>
  );
};

export default InvitationList;
