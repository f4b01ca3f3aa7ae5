import { formatCount } from '@event-sales/core/money';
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
import { roleOf } from '../members';
import {
  useAddInvitationLinkMutation,
  useRevokeInvitationMutation,
  useTeamInvitationsInfiniteQuery,
} from '../teamApi';
import InvitationLink from './InvitationLink';

const describe = (invitation, zone) => {
  const events = invitation.assignments.map(({ eventName, quota }) =>
    quota === null ? eventName : `${eventName} (quota ${formatCount(quota)})`,
  );
  const offer = [invitation.name, roleOf(invitation).label, ...events].filter(Boolean).join(' · ');
  return `${offer}\nExpires ${formatDateTime(invitation.expiresAt, zone)}`;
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
      title: 'Revoke this invitation?',
      message: `The link for ${email} will stop working.`,
      action: 'Revoke',
      danger: true,
    });
    if (confirmed) await attempt(revokeInvitation(id).unwrap(), 'Invitation revoked');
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
                    label={`Show the link for ${item.email}`}
                    disabled={offline}
                    onPress={() => attempt(showLink(item))}
                  />
                )}
                <IconButton
                  icon="close"
                  tone="error"
                  label={`Revoke the invitation for ${item.email}`}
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
            title="No pending invitations"
            message="An invitation waits here until it is accepted, for up to 7 days."
            action={{ ...invite, label: 'Invite someone' }}
          />
        }
      />
      <Sheet title="Invitation link" {...link.props}>
        {link.subject && <InvitationLink invitation={link.subject} />}
      </Sheet>
    </>
  );
};

export default InvitationList;
