create function private.check_followed_event() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if not private.sees_event(new.user_id, new.followed_event_id) then
    perform app.refuse(404, 'not_found', 'Event not found');
  end if;
  return new;
end $$;
create trigger check_followed_event before update of followed_event_id on app.profiles
  for each row when (new.followed_event_id is not null)
  execute function private.check_followed_event();

create index on app.profiles (followed_event_id) where follow_next;

-- Once the followed event is over, the first of the person's published events that has yet to end.
-- Null while it is not over, or if there is no such event.
create function private.event_after(person uuid, followed uuid) returns uuid
language plpgsql stable as $$
begin
  if (select ends_at > now() and status <> 'cancelled' from app.events where id = followed) then
    return null;
  end if;
  return (
    select e.id from app.memberships m join app.events e using (organization_id)
    where m.user_id = person and m.active and e.ends_at > now() and e.status in ('on_sale', 'closed')
      and private.sees_event(person, e.id)
    order by e.starts_at, e.id limit 1);
end $$;

create function private.start_following_next() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  new.followed_event_id :=
    coalesce(private.event_after(new.user_id, new.followed_event_id), new.followed_event_id);
  return new;
end $$;
create trigger start_following_next before update of follow_next on app.profiles
  for each row when (new.follow_next) execute function private.start_following_next();

-- The trigger above does the moving. A profile that is being changed waits for the next run.
create function private.follow_next_events() returns void
language sql security definer set search_path = '' as $$
  update app.profiles set follow_next = true where user_id in (
    select user_id from app.profiles
    where follow_next and private.event_after(user_id, followed_event_id) is not null
    for no key update skip locked)
$$;
grant execute on function private.follow_next_events to event_sales_gateway;
