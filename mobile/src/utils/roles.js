export const roleNames = { organizer: 'Organizer', promoter: 'Promoter', seller: 'Seller' };

export const roleRights = {
  organizer: 'Run every event, manage the team and shop keys, and read reports and billing.',
  promoter: 'Create events, and run the ones you are assigned to with their sellers. No billing.',
  seller: 'See your own sales for your events, and generate tickets within your quota.',
};
