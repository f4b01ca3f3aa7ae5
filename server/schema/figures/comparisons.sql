-- The event that a member chose to compare another with, in place of its original.
create table app.comparison_choices (
  organization_id uuid not null,
  event_id uuid not null,
  membership_id uuid not null,
  -- Null compares with nothing.
  compared_with uuid check (compared_with <> event_id),
  primary key (event_id, membership_id),
  foreign key (organization_id, event_id) references app.events (organization_id, id)
    on delete cascade,
  foreign key (organization_id, compared_with) references app.events (organization_id, id)
    on delete cascade,
  foreign key (organization_id, membership_id) references app.memberships (organization_id, id)
    on delete cascade
);
alter table app.comparison_choices enable row level security;
create policy member_all on app.comparison_choices for all to event_sales_member
  using (membership_id = any(array(select app.own_membership_ids()))
    and (select true from app.events e where e.id = event_id));
grant select, insert, update (compared_with) on app.comparison_choices to event_sales_member;
