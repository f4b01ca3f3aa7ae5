create type app.alert_style as enum ('each', 'summary', 'milestones');

create table app.profiles (
  user_id uuid primary key references private.accounts on delete cascade,
  display_name text not null check (length(display_name) between 1 and 80),
  followed_event_id uuid references app.events,
  notify_sales boolean not null default false,
  push_token text,
  -- Rises whenever the person may have lost sight of something. A phone that was closed, offline or
  -- signed out at the time learns from it that its stored replies must be checked again.
  rights_version int not null default 0,
  alert_style app.alert_style not null default 'each',
  summary_minutes smallint not null default 15 check (summary_minutes > 0),
  -- On the clock of whichever device would alert.
  quiet_from time,
  quiet_until time,
  hide_amounts boolean not null default false,
  follow_next boolean not null default false,
  -- Null: that of each device.
  language text,
  constraint quiet_hours check (
    (quiet_from is null) = (quiet_until is null) and quiet_from <> quiet_until)
);

alter table app.profiles enable row level security;
create policy member_select on app.profiles for select to event_sales_member
  using (user_id = (select app.viewer_id()));
create policy member_update on app.profiles for update to event_sales_member
  using (user_id = (select app.viewer_id()));
grant select on app.profiles to event_sales_member;
grant update (display_name, followed_event_id, notify_sales, push_token, alert_style,
  summary_minutes, quiet_from, quiet_until, hide_amounts, follow_next, language)
  on app.profiles to event_sales_member;

-- A change of setting holds at once on the person's other devices.
create trigger announce_access after update on app.profiles
  for each row
  when (to_jsonb(old) - '{display_name, push_token, rights_version}'::text[]
    <> to_jsonb(new) - '{display_name, push_token, rights_version}'::text[])
  execute function private.announce_row_access();
