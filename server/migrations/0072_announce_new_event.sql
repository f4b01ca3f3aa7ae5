-- A new event joins its organizers' open lists. Everyone else hears of it when they are assigned.
create function private.announce_new_event() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.announce_access(user_id) from app.memberships
  where organization_id = new.organization_id and role = 'organizer' and active;
  return null;
end $$;
create trigger announce_new_event after insert on app.events
  for each row execute function private.announce_new_event();
