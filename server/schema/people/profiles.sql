create table app.profiles (
  user_id uuid primary key references private.accounts on delete cascade,
  display_name text not null check (length(display_name) between 1 and 80),
  followed_event_id uuid references app.events,
  notify_sales boolean not null default false,
  push_token text,
  -- Rises whenever the person may have lost sight of something. A phone that was closed, offline or
  -- signed out at the time learns from it that its stored replies must be checked again.
  rights_version int not null default 0
);

alter table app.profiles enable row level security;
create policy member_select on app.profiles for select to event_sales_member
  using (user_id = (select app.viewer_id()));
create policy member_update on app.profiles for update to event_sales_member
  using (user_id = (select app.viewer_id()));
grant select on app.profiles to event_sales_member;
grant update (display_name, followed_event_id, notify_sales, push_token) on app.profiles
  to event_sales_member;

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
