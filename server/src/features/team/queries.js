import { oneRow } from '../../http/errors.js';
import { pageOf, readCursor, wholeList } from '../../http/paging.js';
import { PAGE_SIZE } from './schemas.js';

/** The events that a member is assigned to, has sold for or has a balance on, latest first. */
export async function listMemberEvents({ query }, id, { cursor }) {
  oneRow(await query('select from app.members where id = $1', [id]), 'Team member');
  const { rows } = await query(
    `with m as materialized (select role, generation_quota from app.members where id = $1)
     select e.id as "eventId", e.name, app.status_now(e.status, e.ends_at) as status,
       e.starts_at::timestamptz(3) as "startsAt", e.ends_at as "endsAt", e.timezone,
       a.event_id is not null as assigned, a.quota, a.guest_quota as "guestQuota",
       coalesce(a.door, false) as door,
       case when m.role = 'seller' then coalesce(a.quota, m.generation_quota) end as "quotaInForce",
       coalesce(t.sold, 0) as sold, coalesce(t.revenue_cents, 0) as "revenueCents",
       coalesce(t.generated, 0) as generated, b.balance_cents as "balanceCents"
     from (select * from app.event_assignments where membership_id = $1) a
     full join (select * from app.tallies where audience = $1) t using (event_id)
     full join (
       select * from app.balances
       where membership_id = $1 and (cash_cents, commission_cents, paid_cents) <> (0, 0, 0)
     ) b using (event_id)
     join app.events e on e.id = event_id
     cross join m
     where $2::timestamptz is null or (e.starts_at::timestamptz(3), e.id) < ($2, $3::uuid)
     order by e.starts_at::timestamptz(3) desc, e.id desc limit ${PAGE_SIZE + 1}`,
    [id, ...readCursor(cursor, 2)],
  );
  return pageOf(rows, PAGE_SIZE, (event) => [event.startsAt, event.eventId]);
}

export async function listAssignableEvents({ query }, organizationId) {
  const { rows } = await query(
    `select id, name, status, starts_at as "startsAt", ends_at as "endsAt", timezone from app.events
     where organization_id = $1 and ends_at > now() and status <> 'cancelled'
     order by starts_at, id`,
    [organizationId],
  );
  return wholeList(rows);
}
