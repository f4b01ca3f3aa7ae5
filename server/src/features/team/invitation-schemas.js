import { limits } from '#core/limits';
import * as is from '../../http/schemas.js';
import { role, sentInvitation } from '../auth/index.js';
import { place } from './schemas.js';

const { described, email, instant, listOf, nullable, object, string, uuid } = is;

const assignments = (maxItems) =>
  listOf(object({ eventId: uuid }, place), { maxItems, default: [] });
const eventQuota = object({ eventId: uuid, eventName: string, ...place });

export const oneInvitation = object({ email, role }, { assignments: assignments(1000) });

export const manyInvitations = object(
  {
    people: listOf(object({ email }, { name: is.text(limits.nameLength, 0) }), {
      minItems: 1,
      maxItems: limits.invitedAtOnce,
    }),
    role,
  },
  { assignments: assignments(100) },
);

export const NEEDS_INVITING = ['invited', 'adds_events'];

const outcome = {
  email,
  outcome: described(
    is.oneOf([...NEEDS_INVITING, 'already_member', 'other_role', 'deactivated', 'yourself']),
    'All but `invited` are members already, to whom an invitation can only add events',
  ),
  role: described(role, 'The role that they will have. A member keeps theirs'),
  membershipId: nullable(uuid),
  displayName: nullable(string),
  keptQuotas: described(
    listOf(object({ ...eventQuota.properties, isOnEvent: is.boolean })),
    'Quotas that hold in place of those asked for: they are on the event, or were given one before',
  ),
};

export const foreseen = object(outcome);
export const invited = object({ ...outcome, ...sentInvitation.properties });
export const invitedIfNeeded = object(outcome, sentInvitation.properties);

export const pendingInvitation = object({
  id: uuid,
  email,
  name: nullable(string),
  role,
  assignments: listOf(eventQuota),
  isOwn: described(is.boolean, 'You sent it, so you can get another link to it'),
  createdAt: instant,
  expiresAt: instant,
});
