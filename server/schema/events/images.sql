-- Each event holds its own copy of an image, so a duplicate's outlive the original's.
create table app.event_images (
  organization_id uuid not null,
  event_id uuid not null,
  id uuid not null default gen_random_uuid(),
  jpeg bytea not null,
  primary key (event_id, id),
  foreign key (organization_id, event_id) references app.events (organization_id, id)
);

alter table app.event_images enable row level security;
create policy member_select on app.event_images for select to event_sales_member
  using (organization_id = any(array(select app.organization_ids('organizer')))
    or event_id in (select app.assigned_event_ids('seller')));
create policy member_all on app.event_images for all to event_sales_member
  using (organization_id = any(array(select app.organization_ids('organizer')))
    or event_id in (select app.assigned_event_ids('promoter')));
grant select, insert, delete on app.event_images to event_sales_member;
