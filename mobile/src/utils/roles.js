import { t, worded } from '@event-sales/core/language';

export const roleNames = worded({
  organizer: () => t('Organizer'),
  promoter: () => t('Promoter'),
  seller: () => t('Seller'),
});

export const roleRights = worded({
  organizer: () =>
    t('Run every event, manage the team and shop keys, and read reports and billing.'),
  promoter: () =>
    t('Create events, and run the ones you are assigned to with their sellers. No billing.'),
  seller: () => t('See your own sales for your events, and generate tickets within your quota.'),
});
