create table app.shop_activity (
  organization_id uuid not null references app.organizations,
  event_id uuid,
  sold_at timestamptz,
  refused_at timestamptz,
  refusal jsonb,
  unique nulls not distinct (organization_id, event_id),
  foreign key (organization_id, event_id) references app.events (organization_id, id) on delete cascade
) with (fillfactor = 70);
alter table app.shop_activity enable row level security;

insert into app.shop_activity (organization_id, event_id, sold_at)
select organization_id, event_id, max(created_at) from app.sales where reference is not null group by 1, 2;
