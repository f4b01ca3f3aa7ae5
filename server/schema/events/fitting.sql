-- Ticket types and price changes must fit their event. Only what changes is checked, so rows
-- stored without these rules can still be edited.
create function app.type_name_key(name text) returns text language sql immutable
return regexp_replace(app.plain_name(name), '\s+', ' ', 'g');
grant execute on function app.type_name_key to event_sales_member;

create function private.check_type_fits() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  seats int;
  namesake text;
begin
  select capacity into seats from app.events where id = new.event_id for no key update;
  if new.capacity is distinct from old.capacity and new.capacity > seats then
    perform app.refuse(400, 'invalid_input',
      format('Capacity cannot be above the event''s %s', seats), 'capacity');
  end if;
  select name into namesake from app.ticket_types
  where new.name is distinct from old.name and event_id = new.event_id and id <> new.id
    and not discarded and app.type_name_key(name) = app.type_name_key(new.name);
  if found then
    perform app.refuse(409, 'name_taken',
      format('This event already has a ticket type named %s', namesake), 'name');
  end if;
  return null;
end $$;
create trigger check_type_fits after insert or update of name, capacity on app.ticket_types
  for each row execute function private.check_type_fits();

create function private.check_price_change_fits() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if new.effective_at >= (select ends_at from app.events where id = new.event_id for share) then
    perform app.refuse(400, 'invalid_input', 'Choose a time before the event ends', 'effectiveAt');
  end if;
  return null;
end $$;
create trigger check_price_change_fits after insert on app.scheduled_price_changes
  for each row execute function private.check_price_change_fits();

create function private.check_event_fits() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  misfit app.ticket_types;
begin
  if new.capacity < old.capacity then
    select * into misfit from app.ticket_types
    where event_id = new.id and capacity > new.capacity order by capacity desc;
    if found then
      perform app.refuse(400, 'invalid_input', format(
        '%s has a capacity of %s. Lower that in Prices first', misfit.name, misfit.capacity),
        'capacity');
    end if;
  end if;
  -- An end in the past closes sales, and then no price matters.
  if new.ends_at > now() and (new.ends_at < old.ends_at or new.timezone <> old.timezone) then
    select t.* into misfit
    from app.ticket_types t join app.scheduled_price_changes c on c.ticket_type_id = t.id
    where t.event_id = new.id and c.status = 'pending' and c.effective_at >= new.ends_at;
    if found then
      perform app.refuse(400, 'invalid_input', format(
        'A price change of %s would come after this end. Cancel it in Prices first', misfit.name),
        'endsAt');
    end if;
  end if;
  return null;
end $$;
create trigger check_event_fits after update of capacity, ends_at, timezone on app.events
  for each row execute function private.check_event_fits();

-- At today's prices and in order, made to fit the copy.
create function app.copy_ticket_types(original uuid, copy uuid) returns void language sql as $$
  insert into app.ticket_types
    (organization_id, event_id, name, price_cents, capacity, active, for_sellers, sort)
  select t.organization_id, e.id,
    case nth when 1 then t.name else format('%s (%s)', left(t.name, 74), nth) end,
    t.price_cents, case when t.capacity > e.capacity then e.capacity else t.capacity end,
    t.active, t.for_sellers, row_number() over (order by t.sort, t.id)
  from app.events e, (
    select *, row_number() over (partition by app.type_name_key(name) order by sort, id) as nth
    from app.priced_ticket_types where event_id = original
  ) t
  where e.id = copy
$$;
grant execute on function app.copy_ticket_types to event_sales_member;
