create type app.alert_style as enum ('each', 'summary', 'milestones');

alter table app.profiles
  add alert_style app.alert_style not null default 'each',
  add summary_minutes smallint not null default 15 check (summary_minutes > 0),
  add quiet_from time,
  add quiet_until time,
  add hide_amounts boolean not null default false,
  add follow_next boolean not null default false,
  add constraint quiet_hours check (
    (quiet_from is null) = (quiet_until is null) and quiet_from <> quiet_until);
create index on app.profiles (followed_event_id) where follow_next;

create table app.photos (
  user_id uuid primary key references private.accounts on delete cascade,
  id uuid not null unique default gen_random_uuid(),
  jpeg bytea not null
);
alter table app.photos enable row level security;
