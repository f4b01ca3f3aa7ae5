import { t, worded } from '@event-sales/core/language';
import { membershipsAs, useProfile } from '../../api/profileApi';
import { roleNames } from '../../utils/roles';

export const ROLE_OPTIONS = [
  worded({
    value: 'seller',
    label: () => roleNames.seller,
    detail: () => t('Sells for their events and sees only their own sales'),
  }),
  worded({
    value: 'promoter',
    label: () => roleNames.promoter,
    detail: () => t('Manages their events and sellers, without billing'),
  }),
  worded({
    value: 'organizer',
    label: () => roleNames.organizer,
    detail: () => t('Manages every event, the team and billing'),
  }),
];

export const roleOf = ({ role }) => ROLE_OPTIONS.find(({ value }) => value === role);

export const quotaHint = ({ generationQuota }) =>
  generationQuota === null
    ? t('Tickets they may generate. Leave empty for no limit.')
    : t('Tickets they may generate. Leave empty for their default of {quota, number}.', {
        quota: generationQuota,
      });

/** What a seller's place in an event has beside its quota. */
export const extrasOf = ({ guestQuota, door }) =>
  [
    Number.isInteger(guestQuota) && t('Guest quota {quota, number}', { quota: guestQuota }),
    door && t('Door duty'),
  ].filter(Boolean);

export const standingOf = ({ active, left }) => {
  if (active) return { label: t('Active|a member'), tone: 'good' };
  return left
    ? { label: t('Left|the organization'), tone: 'muted' }
    : { label: t('Deactivated'), tone: 'warning' };
};

/** The signed-in person's memberships that have a team to manage. */
export const useManagedMemberships = () => membershipsAs(useProfile(), 'organizer', 'promoter');

export const useManager = (organizationId) =>
  useManagedMemberships().find((membership) => membership.organizationId === organizationId);
