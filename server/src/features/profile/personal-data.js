import {
  boolean,
  described,
  instant,
  integer,
  listOf,
  nullable,
  object,
  string,
  uuid,
} from '../../http/schemas.js';
import { role } from '../auth/index.js';
import { listDevices, readAccount } from './queries.js';
import { device, settings } from './schemas.js';
import { totalOf, workFigures } from './work.js';

const whileVisible = described(nullable(string), 'Null once you can no longer see the event');

const ticket = object({
  eventName: string,
  ticketTypeName: string,
  channel: string,
  priceCents: integer,
  status: string,
  createdAt: instant,
  voidedAt: nullable(instant),
  code: whileVisible,
  holderName: whileVisible,
});

const workedEvent = object({
  eventName: string,
  startsAt: instant,
  ...workFigures,
  percent: { type: 'number' },
  perTicketCents: integer,
  payments: listOf(object({ amountCents: integer, note: nullable(string), recordedAt: instant })),
});

const record = object(
  { kind: string, at: nullable(instant), eventName: nullable(string) },
  {
    comparedWith: nullable(string),
    until: nullable(instant),
    percent: nullable({ type: 'number' }),
    perTicketCents: nullable(integer),
    fileName: string,
    role,
  },
);

const pastOrPresentMembership = object({
  organizationName: string,
  role,
  active: boolean,
  generationQuota: nullable(integer),
  sellerCode: string,
  joinedAt: instant,
  leftAt: nullable(instant),
  currency: string,
  assignments: listOf(
    object({
      eventName: string,
      quota: nullable(integer),
      guestQuota: nullable(integer),
      door: boolean,
    }),
  ),
  admissions: listOf(
    object({ eventName: string, admittedAt: instant, undoneAt: nullable(instant) }),
  ),
  sales: listOf(
    object({ eventName: string, sold: integer, revenueCents: integer, generated: integer }),
  ),
  work: listOf(workedEvent),
  generatedTickets: listOf(ticket),
  voidedTickets: listOf(ticket),
  records: described(listOf(record), 'Whatever else you chose, did or were given'),
});

export const personalData = object({
  exportedAt: instant,
  account: object({
    id: uuid,
    displayName: string,
    email: string,
    pendingEmail: nullable(string),
    createdAt: instant,
    photo: described(nullable(string), 'A JPEG in base64'),
    ...settings,
    pushToken: nullable(string),
  }),
  memberships: listOf(pastOrPresentMembership),
  devices: listOf(device),
});

// A code admits its holder, so it comes from app.tickets, where row security decides.
async function readTickets({ query }, column, membershipId) {
  const { rows } = await query(
    `select h.event_name as "eventName", h.ticket_type_name as "ticketTypeName", h.channel,
       h.price_cents as "priceCents", h.status, h.created_at as "createdAt",
       h.voided_at as "voidedAt", t.code, t.holder_name as "holderName"
     from app.my_ticket_history h
     left join lateral (select code, holder_name from app.tickets where id = h.id offset 0) t on true
     where h.${column} = $1 order by h.created_at, h.sale_id, h.position`,
    [membershipId],
  );
  return rows;
}

async function readWorkedEvents({ query }, membershipId) {
  const { rows } = await query(
    `select name as "eventName", starts_at as "startsAt", sales, percent::float8,
       per_ticket_cents as "perTicketCents", commission_cents as "commissionCents",
       balance_cents as "balanceCents", payments
     from app.my_work where membership_id = $1 order by starts_at`,
    [membershipId],
  );
  return rows.map((event) => ({ ...event, ...totalOf([event]) }));
}

async function readRecords({ query }, membershipId) {
  const { rows } = await query(
    `select kind, nullif(at, '-infinity') as at, event_name as "eventName", details
     from app.my_records where membership_id = $1 order by at, kind`,
    [membershipId],
  );
  return rows.map(({ details, ...row }) => ({ ...row, ...details }));
}

export async function readPersonalData(db) {
  const { rows: memberships } = await db.query(
    `select id, organization_name as "organizationName", role, active,
       generation_quota as "generationQuota", seller_code as "sellerCode", created_at as "joinedAt",
       left_at as "leftAt", currency, assignments, admissions, sales
     from app.my_membership_history order by created_at`,
  );
  for (const membership of memberships) {
    membership.records = await readRecords(db, membership.id);
    membership.work = await readWorkedEvents(db, membership.id);
    membership.generatedTickets = await readTickets(db, 'generated_by', membership.id);
    membership.voidedTickets = await readTickets(db, 'voided_by', membership.id);
  }
  const account = await readAccount(db);
  const { rows } = await db.query('select jpeg from app.photos where user_id = $1', [account.id]);
  account.photo = rows[0]?.jpeg.toString('base64') ?? null;
  return { exportedAt: new Date(), account, memberships, devices: await listDevices(db) };
}
