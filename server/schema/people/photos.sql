-- A new photo gets a new id, so that a phone can keep a path's picture for good.
create table app.photos (
  user_id uuid primary key references private.accounts on delete cascade,
  id uuid not null unique default gen_random_uuid(),
  jpeg bytea not null
);

alter table app.photos enable row level security;
create policy member_all on app.photos for all to event_sales_member
  using (user_id = (select app.viewer_id()));
-- Whoever may see the name may see the photo.
create policy member_select on app.photos for select to event_sales_member
  using ((select true from app.members m where m.user_id = photos.user_id limit 1));
grant select, delete, insert (user_id, jpeg), update (id, jpeg) on app.photos to event_sales_member;
