import { t, worded } from '@event-sales/core/language';

export const getsInvited = ({ outcome }) => outcome === 'invited' || outcome === 'adds_events';

const OTHER_ROLE = worded({
  seller: () => t('Is a seller already. An invitation changes no role: do that on their page.'),
  promoter: () => t('Is a promoter already. An invitation changes no role: do that on their page.'),
  organizer: () =>
    t('Is an organizer already. An invitation changes no role: do that on their page.'),
});
const OUTCOMES = worded({
  adds_events: () => t('Is on the team already, so the invitation only adds events.'),
  already_member: () => t('Is on the team, and needs no invitation.'),
  deactivated: () => t('Is deactivated. An organizer can reactivate them on their page.'),
  yourself: () => t('This is your own address.'),
  unread: () => t('This is not an email address.'),
});

const describeKeptQuota = ({ eventName, quota, isOnEvent }) => {
  if (quota === null)
    return isOnEvent && t('Is on {eventName} already, with no limit.', { eventName });
  return isOnEvent
    ? t('Is on {eventName} already, with a quota of {quota, number}.', { eventName, quota })
    : t('Keeps their quota of {quota, number} for {eventName}.', { quota, eventName });
};

const describeKept = ({ guestQuota, door, ...kept }) => {
  const { eventName } = kept;
  return [
    describeKeptQuota(kept),
    Number.isInteger(guestQuota) &&
      t('Keeps their guest quota of {quota, number} for {eventName}.', {
        quota: guestQuota,
        eventName,
      }),
    door && t('Has door duty for {eventName}.', { eventName }),
  ];
};

/** How an invitation differs from what the form offers. Empty if it does not. */
export const describeOutcome = ({ outcome, role, keptQuotas = [] }) =>
  [
    outcome === 'other_role' ? OTHER_ROLE[role] : OUTCOMES[outcome],
    ...keptQuotas.flatMap(describeKept),
  ]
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
