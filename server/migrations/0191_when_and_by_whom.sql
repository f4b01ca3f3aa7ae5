-- Rows stored so far count as recorded before any export.
alter table app.sales
  add column recorded_at timestamptz not null default '-infinity',
  add column by_manager boolean not null default false;
alter table app.sales alter recorded_at drop default, alter by_manager drop default;
alter table app.sale_reversals add column recorded_at timestamptz not null default '-infinity';
alter table app.sale_reversals alter recorded_at set default clock_timestamp();

alter table app.balances
  add column manager_sold bigint not null default 0,
  add column manager_cents bigint not null default 0;
update app.balances set manager_sold = sold, manager_cents = revenue_cents where not sold_as_seller;
update app.sales s set by_manager = true from app.balances b
where s.channel = 'generated' and (b.event_id, b.membership_id) = (s.event_id, s.seller_membership_id)
  and not b.sold_as_seller;

create index sales_by_managers on app.sales (seller_membership_id, event_id) where by_manager;
create index sales_withdrawn on app.sales (event_id, created_at) where withdrawn_at is not null;
create index on private.check_ins (undone_by_membership_id) where undone_by_membership_id is not null;
