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
import { role } from '../auth/schemas.js';
import { listDevices, readAccount } from './queries.js';
import { device } from './schemas.js';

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

const pastOrPresentMembership = object({
  organizationName: string,
  role,
  active: boolean,
  generationQuota: nullable(integer),
  sellerCode: string,
  joinedAt: instant,
  leftAt: nullable(instant),
  currency: string,
  assignments: listOf(object({ eventName: string, quota: nullable(integer) })),
  sales: listOf(
    object({ eventName: string, sold: integer, revenueCents: integer, generated: integer }),
  ),
  generatedTickets: listOf(ticket),
  voidedTickets: listOf(ticket),
});

export const personalData = object({
  exportedAt: instant,
  account: object({
    id: uuid,
    displayName: string,
    email: string,
    pendingEmail: nullable(string),
    createdAt: instant,
    followedEventId: nullable(uuid),
    notifySales: boolean,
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

export async function readPersonalData(db) {
  const { rows: memberships } = await db.query(
    `select id, organization_name as "organizationName", role, active,
       generation_quota as "generationQuota", seller_code as "sellerCode", created_at as "joinedAt",
       left_at as "leftAt", currency, assignments, sales
     from app.my_membership_history order by created_at`,
  );
  for (const membership of memberships) {
    membership.generatedTickets = await readTickets(db, 'generated_by', membership.id);
    membership.voidedTickets = await readTickets(db, 'voided_by', membership.id);
  }
  const account = await readAccount(db);
  return { exportedAt: new Date(), account, memberships, devices: await listDevices(db) };
}
