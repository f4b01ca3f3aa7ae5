-- An invitation that has become void stays void, even if its sender gets their rights back.
create function private.drop_void_invitations(sender uuid) returns void language sql as $$
  delete from private.invitations i
  where sender_id = sender and not exists (select from private.valid_invitations where id = i.id)
$$;
select private.drop_void_invitations(sender_id) from private.invitations group by sender_id;

create view private.invitations_to_members as
select i.id, i.role, m.id as membership_id
from app.memberships m
join private.accounts a on a.id = m.user_id
join private.invitations i on i.organization_id = m.organization_id and i.email = a.email;

-- Someone who leaves starts afresh, so a spare invitation could otherwise give a lost role back.
create function private.standing_changed() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.drop_void_invitations(new.id);
  delete from private.invitations where id = any(array(
    select id from private.invitations_to_members
    where membership_id = new.id and (not new.active or role < new.role)));
  return null;
end $$;
create trigger standing_changed after update of role, active on app.memberships
  for each row when ((new.role, new.active) <> (old.role, old.active))
  execute function private.standing_changed();

-- Nor may an earlier invitation put someone back on an event that they were taken off. This runs
-- once a statement, since leaving removes all of a member's assignments.
create function private.assignments_removed() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  member uuid;
begin
  for member in select distinct membership_id from removed loop
    perform private.drop_void_invitations(member);
    delete from private.invited_assignments
    where invitation_id = any(array(
        select id from private.invitations_to_members where membership_id = member))
      and event_id = any(array(select event_id from removed where membership_id = member));
  end loop;
  return null;
end $$;
create trigger assignments_removed after delete on app.event_assignments
  referencing old table as removed for each statement execute function private.assignments_removed();
