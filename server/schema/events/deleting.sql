-- Settings go with a deleted draft or ticket type. Whatever holds money keeps it, by foreign key.
create function private.lock_managed_event(event uuid) returns app.events language plpgsql as $$
declare
  locked app.events;
begin
  select * into locked from app.events where id = event for no key update;
  perform private.require_managed_event(app.require_role(locked.organization_id, 'promoter'), event);
  return locked;
end $$;

-- Removes a ticket type whose sales, if any, were all withdrawn, and says whether it did.
-- The caller holds the event's lock.
create function private.discard_ticket_type(event uuid, type_id uuid) returns boolean
language plpgsql as $$
declare
  ever_sold constant uuid[] := array(
    select ticket_type_id from app.sales_totals where event_id = event and audience = app.whole_event());
begin
  if type_id = any(ever_sold) and exists (
    select from app.sales where event_id = event and ticket_type_id = type_id and withdrawn_at is null
  ) then
    return false;
  end if;
  delete from app.scheduled_price_changes where event_id = event and ticket_type_id = type_id;
  -- To delete it, the foreign key would read all of the event's sales while holding up the next.
  if cardinality(ever_sold) = 0 then
    delete from app.ticket_types where event_id = event and id = type_id;
  else
    update app.ticket_types set discarded = true, active = false, capacity = null where id = type_id;
    delete from app.milestones where event_id = event and ticket_type_id = type_id;
    delete from app.price_edits where event_id = event and ticket_type_id = type_id;
  end if;
  return true;
end $$;

create function app.delete_ticket_type(event uuid, type_id uuid) returns void
language plpgsql security definer set search_path = '' as $$
begin
  perform private.lock_managed_event(event);
  if not private.discard_ticket_type(event, type_id) then
    perform app.refuse(409, 'has_sales',
      'This ticket type has had sales, so it stays in the books. Switch off Active to stop selling it');
  end if;
  perform private.announce_resync(event);
end $$;
grant execute on function app.delete_ticket_type to event_sales_member;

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
grant execute on function app.delete_draft to event_sales_member;
