import { t } from './language.js';

const UNKNOWN = { state: 'unknown', left: null, label: null };
const soldOut = () => ({ state: 'soldOut', left: 0, label: t('Sold out') });

/** A past event that was filled from a file has never left its draft, and never will. */
export const isPastDraft = ({ status, sold, endsAt, clockOffsetMs = 0 }) =>
  status === 'draft' && sold !== 0 && Date.parse(endsAt) <= Date.now() + clockOffsetMs;

/** Nothing more will be sold, so no seats, quota or link should be offered. */
export const salesAreOver = (event) =>
  !!event && (['closed', 'cancelled'].includes(event.status) || isPastDraft(event));

function ofSeats(left, event) {
  if (left > 0 && salesAreOver(event)) return { state: 'over', left, label: null };
  if (left > 0)
    return { state: 'available', left, label: t('{count, number} left', { count: left }) };
  if (left === 0) return soldOut();
  return { state: 'oversold', left: 0, label: t('Oversold by {count, number}', { count: -left }) };
}

/** `{ state, left, label }`. A seller learns only whether the event is sold out. */
export function availability(event) {
  if (event.ownSales) return event.soldOut ? soldOut() : UNKNOWN;
  return ofSeats(event.capacity - event.sold, event);
}

/** The same for a ticket type, which never has more left than its event. */
export function typeAvailability(ticketType, event) {
  if (event.ownSales) return availability(event);
  const ownLeft = (ticketType.capacity ?? Infinity) - ticketType.sold;
  return ofSeats(Math.min(ownLeft, availability(event).left), event);
}

/** How many more tickets the reader may generate; null if there is no limit. */
export const quotaLeft = ({ quota, quotaUsed }) =>
  quota === null ? null : Math.max(0, quota - quotaUsed);

/** The same for invitations alone, from a dashboard. */
export const guestsLeft = ({ guestQuota = null, channels }) =>
  guestQuota === null ? null : Math.max(0, guestQuota - channels.guest.sold);
