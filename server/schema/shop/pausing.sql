-- A backup cannot know what was revoked after it, so a restore trusts none of its tokens.
create function private.end_restored_access() returns void language sql as $$
  delete from private.sessions;
  delete from private.links;
  delete from private.invitations;
  update app.profiles set push_token = null where push_token is not null;
  update app.shop_keys set paused = true where revoked_at is null;
$$;

create function app.resume_shop_key(shop_key uuid) returns void
language plpgsql security definer set search_path = '' as $$
declare
  organization uuid;
begin
  update app.shop_keys set paused = false
  where id = shop_key and revoked_at is null
    and organization_id in (select app.organization_ids('organizer'))
  returning organization_id into organization;
  if not found then
    perform app.refuse(404, 'not_found', 'Shop key not found');
  end if;
  perform private.announce_access(user_id)
  from app.memberships where organization_id = organization and role = 'organizer' and active;
end $$;
grant execute on function app.resume_shop_key to event_sales_member;
