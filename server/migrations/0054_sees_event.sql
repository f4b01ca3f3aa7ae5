-- The same test in PL/pgSQL, which keeps its plan. An invitation runs it once for each event.
create or replace function private.sees_event(person uuid, event uuid) returns boolean
language plpgsql stable as $$
begin
  return exists (
    select from app.events e join app.memberships m using (organization_id)
    where e.id = event and m.user_id = person and m.active and (m.role = 'organizer' or (
      select true from app.event_assignments a where a.event_id = e.id and a.membership_id = m.id)));
end $$;
