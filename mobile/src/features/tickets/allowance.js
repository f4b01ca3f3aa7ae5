import {
  availability,
  guestsLeft,
  quotaLeft,
  salesAreOver,
  typeAvailability,
} from '@event-sales/core/availability';
import { t } from '@event-sales/core/language';

import { joined } from '../../utils/lists';

export const typesOnOffer = (event, types) =>
  types.filter(({ active, forSellers = true }) => active && (forSellers || !event.ownSales));

const seatsOf = (event, typeId) => {
  const type = event.ticketTypes.find(({ id }) => id === typeId);
  return type ? typeAvailability(type, event) : availability(event);
};

/** The seats and quota that are left for `{ typeId, invitation }`. */
export const describeAllowance = (event, { typeId, invitation }) => {
  if (salesAreOver(event)) return '';
  const [left, guests] = [quotaLeft(event), invitation ? guestsLeft(event) : null];
  return joined(
    seatsOf(event, typeId).label,
    left !== null &&
      t('{count, number} of your {quota, number} left', { count: left, quota: event.quota }),
    guests !== null &&
      t('{count, number} of your {quota, number} guests left', {
        count: guests,
        quota: event.guestQuota,
      }),
  );
};

/** Why the ways to Generate are off, whatever the ticket type. Nothing while they are on. */
export const whyNoMore = (event) => {
  if (event.soldOut) return t('This event is sold out.');
  return quotaLeft(event) === 0 && t('You have no quota left. Your link still sells.');
};

/** Why not even one ticket can be made, in the order that the server checks. */
export const obstacleOf = (event, { typeId, invitation }) => {
  if (event.status !== 'on_sale')
    return t('Tickets can be generated only while the event is on sale.');
  if (quotaLeft(event) === 0) {
    return t('Quota reached ({used, number} of {quota, number})', {
      used: event.quotaUsed,
      quota: event.quota,
    });
  }
  if (invitation && guestsLeft(event) === 0) {
    return t('Guest quota reached ({used, number} of {quota, number})', {
      used: event.channels.guest.sold,
      quota: event.guestQuota,
    });
  }
  return seatsOf(event, typeId).left === 0 ? t('Not enough capacity') : null;
};
