import { oneRow } from '../../http/errors.js';
import { pageOf, readCursor, wholeList } from '../../http/paging.js';
import { PAGE_SIZE } from './schemas.js';

// Row security limits the tallies, so a promoter's sums cover only the promoter's own events.
// They are summed in one pass, since the tallies of an event's sellers lie side by side.
const withFigures = (members) => `
  with m as (${members}), figures as materialized (
    select audience, sum(sold) as sold, sum(revenue_cents) as revenue_cents,
      sum(generated) as generated
    from app.tallies where audience = any(array(select id from m)) group by audience
  )
  select m.id, m.organization_id as "organizationId", m.display_name as "displayName", m.email,
    m.role, m.active, m.left_at is not null as "left", m.generation_quota as "generationQuota",
    m.seller_code as "sellerCode", o.currency, o.currency_digits as "currencyDigits",
    coalesce(sold, 0) as sold, coalesce(revenue_cents, 0) as "revenueCents",
    coalesce(generated, 0) as generated
  from m join app.organizations o on o.id = m.organization_id
  left join figures on audience = m.id`;

export async function readMember({ query }, id) {
  const found = await query(withFigures('select * from app.members where id = $1'), [id]);
  return oneRow(found, 'Team member');
}

const BY_NAME = `not m.active, app.plain_name(coalesce(m.display_name, '')), m.id`;

/** Everyone but the reader: active members first, by name. */
export async function listMembers({ query }, organizationId, { cursor, search }) {
  const members = `
    select * from app.members m
    where organization_id = $1 and user_id is distinct from (select app.viewer_id())
      and ($2::text is null
        or strpos(app.plain_name(display_name || ' ' || email), app.plain_name($2)) > 0)
      and ($3::boolean is null
        or (${BY_NAME}) > ($3, app.plain_name($4::jsonb #>> '{}'), $5::uuid))
    order by ${BY_NAME} limit ${PAGE_SIZE + 1}`;
  const { rows } = await query(`${withFigures(members)} order by ${BY_NAME}`, [
    organizationId,
    search || null,
    ...readCursor(cursor, 3),
  ]);
  // As JSON, a name cannot hold the cursor's separator.
  return pageOf(rows, PAGE_SIZE, (m) => [!m.active, JSON.stringify(m.displayName ?? ''), m.id]);
}

/** The events that a member is assigned to or has sold for, latest first. */
export async function listMemberEvents({ query }, id, { cursor }) {
  oneRow(await query('select from app.memberships where id = $1', [id]), 'Team member');
  const { rows } = await query(
    `select e.id as "eventId", e.name, e.starts_at::timestamptz(3) as "startsAt", e.timezone,
       a.event_id is not null as assigned, a.quota,
       case when m.role = 'seller' then coalesce(a.quota, m.generation_quota) end as "quotaInForce",
       coalesce(t.sold, 0) as sold, coalesce(t.revenue_cents, 0) as "revenueCents",
       coalesce(t.generated, 0) as generated
     from (select * from app.event_assignments where membership_id = $1) a
     full join (select * from app.tallies where audience = $1) t using (event_id)
     join app.events e on e.id = event_id
     join app.memberships m on m.id = $1
     where $2::timestamptz is null or (e.starts_at::timestamptz(3), e.id) < ($2, $3::uuid)
     order by e.starts_at::timestamptz(3) desc, e.id desc limit ${PAGE_SIZE + 1}`,
    [id, ...readCursor(cursor, 2)],
  );
  return pageOf(rows, PAGE_SIZE, (event) => [event.startsAt, event.eventId]);
}

export async function listInvitations({ query }, organizationId, { cursor }) {
  const { rows } = await query(
    `select id, email, role, assignments, created_at as "createdAt", expires_at as "expiresAt"
     from app.pending_invitations
     where organization_id = $1 and ($2::timestamptz is null or (created_at, id) < ($2, $3::uuid))
     order by created_at desc, id desc limit ${PAGE_SIZE + 1}`,
    [organizationId, ...readCursor(cursor, 2)],
  );
  return pageOf(rows, PAGE_SIZE, (invitation) => [invitation.createdAt, invitation.id]);
}

export async function listAssignableEvents({ query }, organizationId) {
  const { rows } = await query(
    `select id, name, starts_at as "startsAt", timezone from app.events
     where organization_id = $1 and ends_at > now() and status <> 'cancelled'
     order by starts_at, id`,
    [organizationId],
  );
  return wholeList(rows);
}
