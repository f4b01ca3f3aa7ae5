-- No audience means every reader of the event, and 'sellers' every seller.
create function private.announce_resync(event uuid, audience text default null) returns void
language sql
return private.announce(json_strip_nulls(
  json_build_object('kind', 'resync', 'eventId', event, 'audience', audience)));

-- The caller holds the event's lock, so no sale can come between this check and the commit.
create function private.check_capacity(capacity int, sold numeric) returns void language sql
return case when capacity < sold then app.refuse(409, 'capacity_below_sold',
  format('Capacity cannot be below the %s already sold', sold), 'capacity') end;

create function private.check_event() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  was app.event_status := app.status_now(old.status, old.ends_at);
  seats_sold bigint;
begin
  if new.ends_at <= new.starts_at then
    perform app.refuse(400, 'invalid_input', 'The end must be later than the start', 'endsAt');
  end if;
  if tg_op = 'INSERT' then
    return new;
  end if;

  -- An event that has closed by the clock stays closed when its end is moved.
  if new.status = old.status then
    new.status := was;
  end if;
  if new.capacity <> old.capacity then
    select coalesce(sum(sold), 0) into seats_sold
    from app.tallies where event_id = new.id and audience = app.whole_event();
    perform private.check_capacity(new.capacity, seats_sold);
    new.sold_out := seats_sold >= new.capacity;
  end if;
  return new;
end $$;
create trigger check_event before insert or update on app.events
  for each row execute function private.check_event();
create trigger check_timezone before insert or update of timezone on app.events
  for each row execute function app.check_timezone();

-- Triggers fire in name order: this one sees the status as it was asked for.
create function private.check_status_change() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  was app.event_status := app.status_now(old.status, old.ends_at);
begin
  if new.status = was then
    return new;
  end if;
  if (was, new.status) not in (
    ('draft', 'on_sale'), ('on_sale', 'closed'), ('draft', 'cancelled'), ('on_sale', 'cancelled')
  ) then
    perform app.refuse(409, 'wrong_status', replace(
      format('An event cannot go from %s to %s', was, new.status), '_', ' '));
  end if;
  if new.status = 'on_sale'
    and not exists (select from app.ticket_types where event_id = new.id and active)
  then
    perform app.refuse(409, 'no_ticket_type', 'Add an active ticket type before going on sale');
  end if;
  return new;
end $$;
create trigger allow_status_change before update of status on app.events
  for each row execute function private.check_status_change();

create function private.event_changed() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if tg_op = 'INSERT' then
    insert into app.event_assignments (organization_id, event_id, membership_id)
    select organization_id, new.id, id from private.viewer_memberships
    where organization_id = new.organization_id and role = 'promoter';
  elsif to_jsonb(new) - 'sold_out' <> to_jsonb(old) - 'sold_out' then
    perform private.announce_resync(new.id);
  elsif new.sold_out <> old.sold_out then
    perform private.announce_resync(new.id, 'sellers');
  end if;
  return null;
end $$;
create trigger event_changed after insert or update on app.events
  for each row execute function private.event_changed();

create function private.ticket_type_changed() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if tg_op = 'UPDATE' and new.capacity is distinct from old.capacity then
    perform from app.events where id = new.event_id for no key update;
    perform private.check_capacity(new.capacity, sum(sold)) from app.sales_totals
    where event_id = new.event_id and audience = app.whole_event() and ticket_type_id = new.id;
  end if;
  perform private.announce_resync(new.event_id);
  return null;
end $$;
create trigger ticket_type_changed after insert or update on app.ticket_types
  for each row execute function private.ticket_type_changed();

-- Whoever sets the price, a person or the timed job, supersedes the changes that are due.
create function private.settle_due_prices() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  update app.scheduled_price_changes set status = 'applied'
  where ticket_type_id = new.id and status = 'pending' and effective_at <= now();
  return null;
end $$;
create trigger settle_due_prices after update of price_cents on app.ticket_types
  for each row execute function private.settle_due_prices();

create function app.check_price_change() returns trigger language plpgsql as $$
begin
  if tg_op = 'INSERT' then
    if new.effective_at <= now() then
      perform app.refuse(400, 'invalid_input', 'Choose a time in the future', 'effectiveAt');
    end if;
  elsif old.status <> 'pending'
    or new.status <> (case when old.effective_at <= now() then 'applied' else 'cancelled' end)::app.price_change_status
  then
    perform app.refuse(409, 'wrong_status', 'Only a change that is still to come can be cancelled');
  elsif new.status = 'applied' and pg_trigger_depth() = 1 then
    perform app.refuse(403, 'forbidden', 'A change is applied when its time comes');
  end if;
  return new;
end $$;
create trigger check_price_change before insert or update of status on app.scheduled_price_changes
  for each row execute function app.check_price_change();

-- Stores what the clock has already decided. Rows in use are left for the next run.
create function private.apply_due_changes() returns void
language plpgsql security definer set search_path = '' as $$
declare
  due uuid[] := array(
    select id from app.ticket_types where id in (
      select ticket_type_id from app.scheduled_price_changes
      where status = 'pending' and effective_at <= now())
    for no key update skip locked);
begin
  update app.ticket_types set price_cents = app.due_price(id)
  where id = any(due) and app.due_price(id) is not null;
  update app.events set status = 'closed' where id in (
    select id from app.events where status = 'on_sale' and ends_at <= now()
    for no key update skip locked);
end $$;
grant execute on function private.apply_due_changes to event_sales_gateway;
