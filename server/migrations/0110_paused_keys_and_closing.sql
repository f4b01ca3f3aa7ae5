alter table app.shop_keys add column paused boolean not null default false;
alter table app.organizations add column closed_at timestamptz;
