-- Written from server/schema/ by npm run migration.
create function app.delete_ticket_type(event uuid, type_id uuid) returns void
language plpgsql security definer set search_path = '' as $$
begin
  perform private.lock_managed_event(event);
  delete from app.scheduled_price_changes where event_id = event and ticket_type_id = type_id;
  delete from app.ticket_types where event_id = event and id = type_id;
  perform private.announce_resync(event);
exception when foreign_key_violation then
  perform app.refuse(409, 'has_sales',
    'This ticket type has had sales, so it stays in the books. Switch off Active to stop selling it');
end $$;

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
    and app.type_name_key(name) = app.type_name_key(new.name);
  if found then
    perform app.refuse(409, 'name_taken',
      format('This event already has a ticket type named %s', namesake), 'name');
  end if;
  return null;
end $$;

create function private.check_price_change_fits() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if new.effective_at >= (select ends_at from app.events where id = new.event_id for share) then
    perform app.refuse(400, 'invalid_input', 'Choose a time before the event ends', 'effectiveAt');
  end if;
  return null;
end $$;

create function app.type_name_key(name text) returns text language sql immutable
return regexp_replace(app.plain_name(name), '\s+', ' ', 'g');

create function private.lock_managed_event(event uuid) returns app.events language plpgsql as $$
declare
  locked app.events;
begin
  select * into locked from app.events where id = event for no key update;
  perform private.require_managed_event(app.require_role(locked.organization_id, 'promoter'), event);
  return locked;
end $$;

create function app.delete_draft(event uuid) returns void
language plpgsql security definer set search_path = '' as $$
declare
  draft constant app.events := private.lock_managed_event(event);
begin
  if draft.status <> 'draft' then
    perform app.refuse(409, 'wrong_status', 'Only a draft can be deleted');
  end if;
  -- Before the team goes, or a promoter's invitations would be void for their other events too.
  delete from private.invited_assignments where event_id = event;
  delete from app.event_assignments where event_id = event;
  delete from app.event_images where event_id = event;
  delete from app.scheduled_price_changes
  where ticket_type_id = any(array(select id from app.ticket_types where event_id = event));
  delete from app.ticket_types where event_id = event;
  update app.profiles set followed_event_id = null where followed_event_id = event;
  update app.events set duplicated_from = draft.duplicated_from
  where organization_id = draft.organization_id and duplicated_from = event;
  delete from app.events where id = event;

  -- Organizers' phones drop what they keep of it. The team's do so for their lost assignment.
  update app.profiles set rights_version = rights_version + 1 where user_id in (
    select user_id from app.memberships
    where organization_id = draft.organization_id and role = 'organizer' and active);
  perform private.announce_access(user_id) from app.memberships
  where organization_id = draft.organization_id and role = 'organizer' and active;
exception when foreign_key_violation then
  perform app.refuse(409, 'has_sales',
    'This draft has sales or payments, so it stays in the books. Cancel the event instead');
end $$;

create trigger check_type_fits after insert or update of name, capacity on app.ticket_types
  for each row execute function private.check_type_fits();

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

create function app.copy_ticket_types(original uuid, copy uuid) returns void language sql as $$
  insert into app.ticket_types (organization_id, event_id, name, price_cents, capacity, active, sort)
  select t.organization_id, e.id,
    case nth when 1 then t.name else format('%s (%s)', left(t.name, 74), nth) end,
    t.price_cents, case when t.capacity > e.capacity then e.capacity else t.capacity end,
    t.active, row_number() over (order by t.sort, t.id)
  from app.events e, (
    select *, row_number() over (partition by app.type_name_key(name) order by sort, id) as nth
    from app.priced_ticket_types where event_id = original
  ) t
  where e.id = copy
$$;

grant execute on function app.copy_ticket_types to event_sales_member;
grant execute on function app.delete_draft to event_sales_member;
grant execute on function app.delete_ticket_type to event_sales_member;
grant execute on function app.type_name_key to event_sales_member;
grant update (effective_at) on app.scheduled_price_changes to event_sales_member;
