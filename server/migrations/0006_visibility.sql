-- Who reads what. A connection with no session matches none of these policies.
create view private.viewer_memberships as
select m.* from app.memberships m join private.sessions s using (user_id)
where s.id = nullif(current_setting('app.session_id', true), '')::uuid and m.active;

create function app.viewer_id() returns uuid
language plpgsql stable security definer set search_path = '' as $$
begin
  return (select user_id from private.sessions
    where id = nullif(current_setting('app.session_id', true), '')::uuid);
end $$;

create function app.own_membership_ids() returns setof uuid
language plpgsql stable security definer set search_path = '' as $$
begin
  return query select id from private.viewer_memberships;
end $$;

-- Roles sort from most to fewest rights, so "up to promoter" means organizers and promoters.
create function app.organization_ids(up_to app.role) returns setof uuid
language plpgsql stable security definer set search_path = '' as $$
begin
  return query select organization_id from private.viewer_memberships where role <= up_to;
end $$;

create function app.assigned_event_ids(up_to app.role) returns setof uuid
language plpgsql stable security definer set search_path = '' as $$
begin
  return query
  select a.event_id
  from private.viewer_memberships m join app.event_assignments a on a.membership_id = m.id
  where m.role <= up_to;
end $$;

grant execute on function app.viewer_id, app.own_membership_ids, app.organization_ids,
  app.assigned_event_ids to event_sales_member;

-- The conditions are spelled into each policy because an array subquery runs once a statement,
-- while a function would run once a row.
do $$
declare
  organizes constant text := $c$organization_id = any(array(select app.organization_ids('organizer')))$c$;
  assigned constant text := $c$%I = any(array(select app.assigned_event_ids(%L)))$c$;
  own constant text := $c$%I = any(array(select app.own_membership_ids()))$c$;
  sees_event constant text := organizes || ' or ' || format(assigned, 'event_id', 'seller');
  manages_event constant text := organizes || ' or ' || format(assigned, 'event_id', 'promoter');
  manages_or_own constant text :=
    manages_event || ' or (' || own || ' and ' || format(assigned, 'event_id', 'seller') || ')';
  rule record;
begin
  for rule in select * from (values
    ('events', 'select', organizes || ' or ' || format(assigned, 'id', 'seller')),
    ('events', 'update', organizes || ' or ' || format(assigned, 'id', 'promoter')),
    ('event_assignments', 'select', format(manages_or_own, 'membership_id')),
    ('ticket_types', 'select', sees_event),
    ('ticket_types', 'all', manages_event),
    ('scheduled_price_changes', 'all', manages_event),
    ('sales', 'select', format(manages_or_own, 'seller_membership_id')),
    ('tallies', 'select', format(manages_or_own, 'audience')),
    ('sales_totals', 'select', format(manages_or_own, 'audience')),
    ('sales_buckets', 'select', format(manages_or_own, 'audience')),
    ('sales_facets', 'select', format(manages_or_own, 'audience')),
    ('ledger', 'select', organizes),
    ('statement_months', 'select', organizes),
    ('shop_keys', 'select', organizes)
  ) rules (relation, command, condition) loop
    execute format('create policy %I on app.%I for %s to event_sales_member using (%s)',
      'member_' || rule.command, rule.relation, rule.command, rule.condition);
  end loop;
end $$;

create policy member_insert on app.events for insert to event_sales_member
  with check (organization_id = any(array(select app.organization_ids('promoter'))));
create policy member_select on app.organizations for select to event_sales_member
  using (id = any(array(select app.organization_ids('seller'))));
create policy member_select on app.memberships for select to event_sales_member
  using (id = any(array(select app.own_membership_ids()))
    or organization_id = any(array(select app.organization_ids('promoter'))));
create policy member_select on app.profiles for select to event_sales_member
  using (user_id = (select app.viewer_id()));
-- A code admits its holder, so the codes that a shop sold are nobody's to read.
create policy member_select on app.tickets for select to event_sales_member
  using ((select not app.from_shop(s.channel) from app.sales s where s.id = sale_id));
create policy member_select on app.sale_reversals for select to event_sales_member
  using ((select true from app.sales s where s.id = sale_id));

-- Names and addresses of the memberships that the viewer can see.
create view app.members with (security_barrier) as
select m.*, p.display_name, a.email
from app.memberships m
left join app.profiles p using (user_id)
left join private.accounts a on a.id = m.user_id
where m.id = any(array(select app.own_membership_ids()))
  or m.organization_id = any(array(select app.organization_ids('promoter')));

-- Each visible event with the viewer's role in it, and the figures that the role may see.
create view app.my_events with (security_invoker) as
select e.id, e.organization_id, o.name as organization_name, o.currency, o.currency_digits,
  e.name, e.venue, e.description, e.starts_at, e.ends_at, e.timezone, e.capacity,
  app.status_now(e.status, e.ends_at) as status,
  e.sold_out, e.shop_url, e.image_paths, e.duplicated_from,
  m.id as membership_id, m.role, m.role = 'seller' as own_sales, reader.audience,
  coalesce(t.seq, 0) as seq, coalesce(t.sold, 0) as sold,
  coalesce(t.revenue_cents, 0) as revenue_cents,
  case when m.role = 'seller' then coalesce(a.quota, m.generation_quota) end as quota,
  case when m.role = 'seller' then coalesce(t.generated, 0) end as quota_used,
  case when m.role = 'seller' then m.seller_code end as seller_code
from app.events e
join app.organizations o on o.id = e.organization_id
join app.memberships m
  on m.organization_id = e.organization_id and m.user_id = (select app.viewer_id())
cross join lateral (
  select case when m.role = 'seller' then m.id else app.whole_event() end as audience
) reader
left join app.event_assignments a on a.event_id = e.id and a.membership_id = m.id
left join app.tallies t on t.event_id = e.id and t.audience = reader.audience;

grant select on app.organizations, app.profiles, app.memberships, app.members, app.shop_keys,
  app.events, app.my_events, app.event_assignments, app.ticket_types, app.priced_ticket_types,
  app.scheduled_price_changes, app.tickets, app.tallies, app.sales_totals, app.sales_buckets,
  app.sales_facets, app.ledger, app.statement_months, app.statements
to event_sales_member;

-- No fee here: organizers read fees from the ledger, and nobody else reads them at all.
grant select (id, organization_id, event_id, ticket_type_id, channel, seller_membership_id,
  quantity, amount_cents, original_quantity, original_amount_cents, device, buyer_province, status,
  created_at) on app.sales to event_sales_member;
grant select (id, organization_id, sale_id, kind, quantity, amount_cents, reversed_at,
  voided_by_membership_id) on app.sale_reversals to event_sales_member;

grant insert (id, organization_id, name, venue, description, starts_at, ends_at, timezone, capacity,
    shop_url, duplicated_from),
  update (name, venue, description, starts_at, ends_at, timezone, capacity, shop_url, status)
on app.events to event_sales_member;
grant insert (organization_id, event_id, name, price_cents, capacity, active, sort),
  update (name, price_cents, capacity, active, sort)
on app.ticket_types to event_sales_member;
grant insert (organization_id, event_id, ticket_type_id, new_price_cents, effective_at),
  update (status)
on app.scheduled_price_changes to event_sales_member;
