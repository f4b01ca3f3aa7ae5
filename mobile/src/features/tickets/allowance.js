import {
  availability,
  guestsLeft,
  quotaLeft,
  typeAvailability,
} from '@event-sales/core/availability';
import { formatCount } from '@event-sales/core/money';

import { joined } from './wording';

export const typesOnOffer = (event, types) =>
  types.filter(({ active, forSellers = true }) => active && (forSellers || !event.ownSales));

const seatsOf = (event, typeId) => {
  const type = event.ticketTypes.find(({ id }) => id === typeId);
  return type ? typeAvailability(type, event) : availability(event);
};

/** The seats and quota that are left for `{ typeId, invitation }`. */
export const describeAllowance = (event, { typeId, invitation }) => {
  const [left, guests] = [quotaLeft(event), invitation ? guestsLeft(event) : null];
  return joined(
    seatsOf(event, typeId).label,
    left !== null && `${formatCount(left)} of your ${formatCount(event.quota)} left`,
    guests !== null &&
      `${formatCount(guests)} of your ${formatCount(event.guestQuota)} guests left`,
  );
};

/** Why not even one ticket can be made, in the order that the server checks. */
export const obstacleOf = (event, { typeId, invitation }) => {
  if (event.status !== 'on_sale')
    return 'Tickets can be generated only while the event is on sale.';
  if (quotaLeft(event) === 0) {
    return `Quota reached (${formatCount(event.quotaUsed)} of ${formatCount(event.quota)})`;
  }
  if (invitation && guestsLeft(event) === 0) {
    return `Guest quota reached (${formatCount(event.channels.guest.sold)} of ${formatCount(event.guestQuota)})`;
  }
  return seatsOf(event, typeId).left === 0 ? 'Not enough capacity' : null;
};
