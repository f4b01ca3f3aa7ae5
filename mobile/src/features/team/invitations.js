import { formatCount } from '@event-sales/core/money';

export const getsInvited = ({ outcome }) => outcome === 'invited' || outcome === 'adds_events';

const OTHER_ROLE = {
  seller: 'Is a seller already. An invitation changes no role: do that on their page.',
  promoter: 'Is a promoter already. An invitation changes no role: do that on their page.',
  organizer: 'Is an organizer already. An invitation changes no role: do that on their page.',
};
const OUTCOMES = {
  adds_events: 'Is on the team already, so the invitation only adds events.',
  already_member: 'Is on the team, and needs no invitation.',
  deactivated: 'Is deactivated. An organizer can reactivate them on their page.',
  yourself: 'This is your own address.',
  unread: 'This is not an email address.',
};

const describeKept = ({ eventName, quota, isOnEvent }) => {
  if (quota === null) return `Is on ${eventName} already, with no limit.`;
  return isOnEvent
    ? `Is on ${eventName} already, with a quota of ${formatCount(quota)}.`
    : `Keeps their quota of ${formatCount(quota)} for ${eventName}.`;
};

/** How an invitation differs from what the form offers. Empty if it does not. */
export const describeOutcome = ({ outcome, role, keptQuotas = [] }) =>
  [outcome === 'other_role' ? OTHER_ROLE[role] : OUTCOMES[outcome], ...keptQuotas.map(describeKept)]
    .filter(Boolean)
    .join(' ');

export const asUnread = (text) => ({ email: text, outcome: 'unread' });

export const BLANK_PLACE = { quota: '', guestQuota: '', door: false };

// Organizers see every event, and quotas bind only sellers.
export const assignmentsFor = ({ role, assignments }) =>
  role === 'organizer'
    ? []
    : assignments.map(({ eventId, quota, guestQuota, door }) => ({
        eventId,
        ...(role === 'seller' && { quota, guestQuota, door }),
      }));
