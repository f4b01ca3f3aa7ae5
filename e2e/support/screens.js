export const ROLES = ['organizer', 'promoter', 'seller'];
const MANAGERS = ['organizer', 'promoter'];
const ORGANIZERS = ['organizer'];
const SIGNED_OUT = [];

/** What the tour calls the things that screens are titled after. */
export const NAMES = { organization: 'Norte Live', event: 'Noche Eléctrica', seller: 'Ana Gil' };

const screen = (path, title, roles = ROLES) => ({ path, title, roles });

/**
 * Every screen: its address, its heading (with a seller's after a bar), and the roles that it is
 * for. mobile/test/addresses.test.js fails when the app has one that is not here.
 */
export const SCREENS = [
  screen('sign-in', 'Event Sales', SIGNED_OUT),
  screen('forgot-password', 'Reset your password', SIGNED_OUT),
  screen('first-run', 'Set up Event Sales', SIGNED_OUT),
  screen('invitation#token=:invitationToken', 'Invitation', SIGNED_OUT),
  screen('reset-password', 'Choose a new password', SIGNED_OUT),
  screen('confirm-email', 'Confirm your email', SIGNED_OUT),

  screen('events', 'Events'),
  screen('event-editor', 'New event', MANAGERS),
  screen('event-editor?eventId=:eventId', 'Edit event', MANAGERS),
  screen('events/:eventId', NAMES.event),
  screen('events/:eventId/channels/:channel', 'Link'),
  screen('events/:eventId/ranking', 'Ranking', MANAGERS),
  screen('events/:eventId/tagged-link', 'Tagged link'),
  screen('events/:eventId/sales', 'Sales|Your sales'),
  screen('events/:eventId/sales/:saleId', 'Sale'),
  screen('events/:eventId/wall', NAMES.event),
  screen('events/:eventId/prices', 'Prices', MANAGERS),
  screen('events/:eventId/imports', 'Import sales', ORGANIZERS),
  screen('events/:eventId/imports/:importId', 'Import', ORGANIZERS),
  screen('events/:eventId/generate', 'Generate ticket'),
  screen('events/:eventId/guests', 'Add guests'),
  screen('events/:eventId/tickets', 'Tickets|Your tickets'),
  screen('events/:eventId/orders/:saleId', 'Order'),
  screen('events/:eventId/door', 'Door', MANAGERS),
  screen('events/:eventId/team', 'Event team', MANAGERS),
  screen('events/:eventId/invite/:organizationId', 'Invite to the team', MANAGERS),
  screen('events/:eventId/settlement', `Settle up|${NAMES.seller}`),
  screen('events/:eventId/settlement/:sellerId', NAMES.seller),
  screen('events/:eventId/statistics', 'Statistics'),
  screen('events/:eventId/report', 'Financial report', ORGANIZERS),
  screen('events/:eventId/shop', 'Connect your shop', ORGANIZERS),

  screen('team', 'Team', MANAGERS),
  screen('team/invite/:organizationId', 'Invite to the team', MANAGERS),
  screen('team/members/:sellerId', NAMES.seller, MANAGERS),
  screen('team/balances', 'Open balances', MANAGERS),
  screen('team/events/:eventId', 'Event team', MANAGERS),
  screen('team/events/:eventId/settlement', 'Settle up', MANAGERS),
  screen('team/events/:eventId/settlement/:sellerId', NAMES.seller, MANAGERS),

  screen('billing', 'Billing', ORGANIZERS),
  screen('billing/:statementId', 'Statement', ORGANIZERS),

  screen('profile', 'Profile'),
  screen('profile/edit', 'Edit profile'),
  screen('profile/email', 'Change email'),
  screen('profile/password', 'Change password'),
  screen('profile/organizations/:membershipId', NAMES.organization),
  screen('profile/following', 'Following'),
  screen('profile/alerts', 'Alerts'),
  screen('profile/devices', 'Devices'),
  screen('profile/data', 'Your data'),
  screen('profile/delete', 'Delete account'),
  screen('profile/work', 'Your work'),
  screen('profile/work/:eventId/settlement', `Settle up|${NAMES.seller}`),
  screen('profile/work/:eventId/settlement/:sellerId', NAMES.seller),
];

export const isAboutAnEvent = ({ path }) => path.includes(':eventId');

/** A screen's address with its params filled in, or nothing if one of them is missing. */
export function addressOf({ path }, params) {
  const address = path.replace(/:(\w+)/g, (placeholder, name) => params[name] ?? placeholder);
  return address.includes(':') ? undefined : address;
}
