-- Rises whenever a person may have lost sight of something. A phone that was closed, offline or
-- signed out at the time learns from it that its stored replies must be checked again.
alter table app.profiles add rights_version int not null default 0;

create function private.raise_rights_version() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  people uuid[];
begin
  if tg_level = 'ROW' then
    people := array[new.user_id];
  else
    people := array(
      select user_id from app.memberships where id = any(array(select membership_id from removed)));
  end if;
  update app.profiles set rights_version = rights_version + 1 where user_id = any(people);
  return null;
end $$;
create trigger raise_rights_version after update of role, active on app.memberships
  for each row when (new.role > old.role or new.active < old.active)
  execute function private.raise_rights_version();
create trigger raise_rights_version after delete on app.event_assignments
  referencing old table as removed for each statement
  execute function private.raise_rights_version();
