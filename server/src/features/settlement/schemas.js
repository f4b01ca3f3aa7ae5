import { limits } from '#core/limits';
import { BALANCE_FIGURES } from '#core/settlement';
import * as is from '../../http/schemas.js';

const { boolean, described, instant, integer, listOf, nullable, object, string, uuid } = is;

const money = { currency: string, currencyDigits: integer };
const figures = Object.fromEntries(BALANCE_FIGURES.map((figure) => [figure, integer]));
const stillOpen = {
  toCollectCents: integer,
  toPayCents: integer,
  open: described(integer, 'How many balances are not 0'),
};

export const terms = {
  percent: described({ type: 'number', minimum: 0, maximum: 100 }, 'Of revenue, to 2 decimals'),
  perTicketCents: is.between(0, limits.priceCents),
};

export const newPayment = object(
  {
    membershipId: uuid,
    amountCents: described(
      is.between(-limits.paymentCents, limits.paymentCents),
      'Positive when they hand money in, negative when they are paid',
    ),
  },
  {
    note: is.text(limits.noteLength, 0),
    expectedPaidCents: described(
      is.between(Number.MIN_SAFE_INTEGER, Number.MAX_SAFE_INTEGER),
      'Their `paidCents` as you last read it. If someone has recorded a payment since, this is a 409',
    ),
    correctsPaymentId: described(uuid, 'The mistaken payment that this one is the opposite of'),
  },
);

const balance = object({
  membershipId: uuid,
  displayName: described(nullable(string), 'Null once the account is deleted'),
  email: nullable(string),
  photoPath: nullable(string),
  joinedAt: instant,
  role: string,
  active: boolean,
  sold: described(integer, 'Link and Generated tickets'),
  revenueCents: integer,
  managerSold: described(
    integer,
    "Those generated as a manager, which the event's terms leave out",
  ),
  managerCents: integer,
  terms: described(is.oneOf(['event', 'own', 'none']), 'Whose terms apply'),
  ...terms,
  ...figures,
  wasSettled: described(boolean, 'Their last payment left the balance at 0'),
});

export const settlement = object({
  id: uuid,
  organizationId: uuid,
  name: string,
  status: string,
  startsAt: instant,
  endsAt: instant,
  timezone: string,
  role: string,
  ownSales: boolean,
  seq: integer,
  updatedAt: instant,
  ...money,
  terms: object(terms),
  ...is.page(balance).properties,
});

export const history = object({
  displayName: nullable(string),
  payments: listOf(
    object({
      id: uuid,
      amountCents: integer,
      balanceAfterCents: integer,
      note: nullable(string),
      correctsPaymentId: nullable(uuid),
      recordedBy: nullable(string),
      recordedAt: instant,
    }),
  ),
  termChanges: listOf(
    object({
      own: described(boolean, "False for the event's terms"),
      percent: described(nullable(terms.percent), 'Null when their own terms were taken away'),
      perTicketCents: nullable(integer),
      recordedBy: nullable(string),
      recordedAt: instant,
    }),
  ),
});

export const openBalances = object({
  totals: described(listOf(object({ ...money, ...stillOpen })), 'Over all pages, one a currency'),
  ...is.page(
    object({
      id: uuid,
      name: string,
      organizationName: string,
      status: string,
      startsAt: instant,
      endsAt: instant,
      timezone: string,
      ...money,
      ...stillOpen,
    }),
  ).properties,
});
