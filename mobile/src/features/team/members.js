import { formatCount } from '@event-sales/core/money';
import { membershipsAs, useProfile } from '../../api/profileApi';
import { roleNames } from '../../utils/roles';

export const ROLE_OPTIONS = [
  {
    value: 'seller',
    label: roleNames.seller,
    detail: 'Sells for their events and sees only their own sales',
  },
  {
    value: 'promoter',
    label: roleNames.promoter,
    detail: 'Manages their events and sellers, without billing',
  },
  {
    value: 'organizer',
    label: roleNames.organizer,
    detail: 'Manages every event, the team and billing',
  },
];

export const roleOf = ({ role }) => ROLE_OPTIONS.find(({ value }) => value === role);

export const quotaHint = ({ generationQuota }) =>
  generationQuota === null
    ? 'Tickets they may generate. Leave empty for no limit.'
    : `Tickets they may generate. Leave empty for their default of ${formatCount(generationQuota)}.`;

export const standingOf = ({ active, left }) => {
  if (active) return { label: 'Active', tone: 'good' };
  return left ? { label: 'Left', tone: 'muted' } : { label: 'Deactivated', tone: 'warning' };
};

/** The signed-in person's memberships that have a team to manage. */
export const useManagedMemberships = () => membershipsAs(useProfile(), 'organizer', 'promoter');

export const useManager = (organizationId) =>
  useManagedMemberships().find((membership) => membership.organizationId === organizationId);
