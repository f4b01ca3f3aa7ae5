import { limits } from '#core/limits';
import * as is from '../../http/schemas.js';

const { described, instant, integer, nullable, object, string, uuid } = is;

export const orderParams = object({ id: uuid, orderId: uuid });

export const search = described(
  is.text(limits.emailLength, 0),
  "The beginnings of words of a holder's name or email, or a whole code, barcode or shop reference",
);

export const checkIn = object({
  id: uuid,
  at: instant,
  by: described(nullable(string), 'Null for a shop'),
});
const ticket = object({
  id: uuid,
  code: nullable(string),
  status: string,
  checkIn: nullable(checkIn),
});

export const order = described(
  object({
    id: described(uuid, "The sale's id"),
    holderName: nullable(string),
    ticketTypeName: string,
    quantity: described(integer, 'Its tickets that are not void'),
    admitted: integer,
    channel: nullable(string),
    sellerName: nullable(string),
    createdAt: nullable(instant),
    holderEmail: nullable(string),
    reference: nullable(string),
    tickets: is.listOf(ticket),
  }),
  "A seller gets codes and an email only for an order that they made. Of another's, door duty gets the name, type and state",
);
