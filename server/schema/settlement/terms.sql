-- Append-only, and the latest row holds. A row with no member is the event's terms, and one with no
-- figures takes a member's own terms away again.
create table app.commission_terms (
  organization_id uuid not null,
  event_id uuid not null,
  position int not null,
  membership_id uuid,
  percent numeric(5, 2) check (percent between 0 and 100),
  per_ticket_cents int check (per_ticket_cents between 0 and 100000000),
  set_by_membership_id uuid not null,
  set_at timestamptz(3) not null default clock_timestamp(),
  primary key (event_id, position),
  constraint whole_terms check ((percent is null) = (per_ticket_cents is null)
    and (percent is not null or membership_id is not null)),
  foreign key (organization_id, event_id) references app.events (organization_id, id)
    on delete cascade,
  foreign key (organization_id, membership_id) references app.memberships (organization_id, id),
  foreign key (organization_id, set_by_membership_id)
    references app.memberships (organization_id, id)
);
create index on app.commission_terms (event_id, membership_id, position);

alter table app.commission_terms enable row level security;
create policy member_select on app.commission_terms for select to event_sales_member
  using (organization_id = any(array(select app.organization_ids('organizer')))
    or event_id in (select app.assigned_event_ids('promoter'))
    or ((membership_id is null or membership_id = any(array(select app.own_membership_ids())))
      and event_id in (select app.assigned_event_ids('seller'))));
grant select on app.commission_terms to event_sales_member;

create function app.event_terms(event uuid) returns table (percent numeric, per_ticket_cents int)
language sql stable as $$
  select percent, per_ticket_cents from app.commission_terms
  where event_id = event and membership_id is null
  order by membership_id desc, position desc limit 1
$$;
grant execute on function app.event_terms to event_sales_member;

-- With no member these are the event's terms. With no figures a member goes back to those.
create function app.set_commission(event uuid, member uuid, new_percent numeric, per_ticket int)
returns void language plpgsql security definer set search_path = '' as $$
declare
  manager constant app.memberships := private.lock_to_settle(event, member);
  held app.commission_terms;
begin
  if new_percent <> round(new_percent, 2) then
    perform app.refuse(400, 'invalid_input', 'A percentage has at most 2 decimals', 'percent');
  elsif member is null and manager.role = 'promoter' and exists (
    select from app.balances
    where event_id = event and membership_id = manager.id and sold_as_seller and not has_own_terms
  ) then
    perform app.refuse(403, 'forbidden',
      'These terms apply to your own sales too, so only an organizer can change them');
  end if;

  select * into held from app.commission_terms
  where event_id = event and membership_id is not distinct from member
  order by position desc limit 1;
  if (held.percent, held.per_ticket_cents) is not distinct from (new_percent, per_ticket) then
    return;
  end if;

  insert into app.commission_terms
  select manager.organization_id, event, coalesce(max(position), 0) + 1, member, new_percent,
    per_ticket, manager.id
  from app.commission_terms where event_id = event;
  if member is null then
    perform private.rebalance(array_agg(event_id), array_agg(membership_id))
    from app.balances where event_id = event;
  else
    perform private.rebalance(array[event], array[member]);
  end if;
  perform private.announce_balance(event, member);
end $$;
grant execute on function app.set_commission to event_sales_member;

-- Gives a new event the active team of another, with their quotas and terms. A promoter carries
-- over only what they could set by hand: the sellers.
create function app.copy_team(original uuid, event uuid) returns void
language plpgsql security definer set search_path = '' as $$
declare
  manager constant app.memberships := private.lock_to_settle(event, null);
  place app.event_assignments;
begin
  perform private.require_managed_event(manager, original);
  perform app.set_commission(event, null, percent, per_ticket_cents) from app.event_terms(original);
  for place in
    select a.* from app.event_assignments a join app.memberships m on m.id = a.membership_id
    where a.event_id = original and m.active and (m.role = 'seller' or manager.role = 'organizer')
    order by m.id
  loop
    place.event_id := event;
    insert into app.event_assignments select place.* on conflict do nothing;
  end loop;
  perform app.set_commission(event, m.id, b.percent, b.per_ticket_cents)
  from app.balances b join app.memberships m on m.id = b.membership_id
  where b.event_id = original and b.has_own_terms and private.sees_event(m.user_id, event)
    and (m.role = 'seller' or manager.role = 'organizer');
end $$;
grant execute on function app.copy_team to event_sales_member;
