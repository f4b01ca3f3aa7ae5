import { formatCount } from '@event-sales/core/money';
import { formatDateTime } from '@event-sales/core/time';
import { attempt, Button, confirm, EmptyState, PagedList, Row } from '../../../components';
import { useOffline } from '../../../sync';
import { roleOf } from '../members';
import { useRevokeInvitationMutation, useTeamInvitationsInfiniteQuery } from '../teamApi';

const describe = (invitation, zone) => {
  const events = invitation.assignments.map(({ eventName, quota }) =>
    quota === null ? eventName : `${eventName} (quota ${formatCount(quota)})`,
  );
  const offer = [roleOf(invitation).label, ...events].join(' · ');
  return `${offer}\nExpires ${formatDateTime(invitation.expiresAt, zone)}`;
};

const InvitationList = ({ manager, header, invite }) => {
  const query = useTeamInvitationsInfiniteQuery(manager.organizationId);
  const [revokeInvitation] = useRevokeInvitationMutation();
  const offline = useOffline();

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
    <PagedList
      ruled
      query={query}
      header={header}
      skeleton={[64, 64, 64]}
      renderItem={({ item }) => (
        <Row
          icon="email-outline"
          title={item.email}
          subtitle={describe(item, manager.timezone)}
          right={
            <Button
              compact
              kind="danger"
              label="Revoke"
              aria-label={`Revoke the invitation for ${item.email}`}
              disabled={offline}
              onPress={() => revoke(item)}
            />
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
  );
};

export default InvitationList;
