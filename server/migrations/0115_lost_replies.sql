alter table private.sessions
  add sign_out_key uuid not null unique default gen_random_uuid(),
  add set_password boolean not null default false;

alter table private.shop_key_secrets drop constraint shop_key_secrets_shop_key_id_key;
create index on private.shop_key_secrets (shop_key_id);

create index on app.sale_reversals (voided_by_membership_id)
  where voided_by_membership_id is not null;
