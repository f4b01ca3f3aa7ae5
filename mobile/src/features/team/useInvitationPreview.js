import { limits } from '@event-sales/core/limits';
import { parsePeople } from '@event-sales/core/people';
import { countRule } from '../../utils/rules';
import { assignmentsFor, asUnread } from './invitations';
import { useInvitationOutcomesQuery } from './teamApi';
import { useAfterPause } from '../../utils/useAfterPause';

const quotaRule = countRule();
const readQuota = (typed) => (quotaRule.isValidSync(typed) ? quotaRule.cast(typed) : null);
const readPlace = ({ eventId, quota, guestQuota, door }) => ({
  eventId,
  quota: readQuota(quota),
  guestQuota: readQuota(guestQuota),
  door,
});

/** What the form as it stands would do for each entry. Until the server has said, all count as new. */
export const useInvitationPreview = (organizationId, { email, role, assignments }) => {
  const { people, unread } = parsePeople(email);
  const offer = JSON.stringify({
    organizationId,
    people: people.slice(0, limits.invitedAtOnce),
    role,
    assignments: assignmentsFor({ role, assignments: assignments.map(readPlace) }),
  });
  const asked = JSON.parse(useAfterPause(offer));
  const { data, currentData } = useInvitationOutcomesQuery(asked, {
    skip: asked.people.length === 0,
  });
  const known = new Map(data?.items.map((person) => [person.email, person]));
  return {
    isCurrent: !!currentData && JSON.stringify(asked) === offer,
    people: people.map((person) => ({ ...person, outcome: 'invited', ...known.get(person.email) })),
    // One address that is still being typed is no mistake yet.
    unread: people.length > 0 ? unread.map(asUnread) : [],
  };
};
