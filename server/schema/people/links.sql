create type private.link_kind as enum ('first_run', 'reset_password', 'confirm_email');

-- Single-use links. The email is the address that a confirmation would switch to.
create table private.links (
  token_hash bytea primary key,
  kind private.link_kind not null,
  user_id uuid references private.accounts on delete cascade,
  email text,
  expires_at timestamptz not null
);
create index on private.links (user_id);
alter table private.links enable row level security;

-- Only the newest change of email can be confirmed, unless it is cancelled and so has no address.
-- The others stay behind to count against the limit.
create view private.open_links as
select * from private.links l
where expires_at > now() and (kind <> 'confirm_email' or email is not null and not exists (
  select from private.links newer
  where newer.user_id = l.user_id and newer.kind = l.kind
    and (newer.expires_at, newer.token_hash) > (l.expires_at, l.token_hash)));

create function private.refuse_link() returns void language sql
return app.refuse(401, 'invalid_link',
  'This link has expired or was already used. Ask for a new one.');

create function private.withdraw_link(hash bytea) returns void
language sql security definer set search_path = '' as $$
  delete from private.links where token_hash = hash
$$;
grant execute on function private.withdraw_link to event_sales_gateway;

create function private.preview_link(hash bytea, wanted private.link_kind) returns text
language plpgsql security definer set search_path = '' as $$
declare
  address text;
begin
  select coalesce(l.email, a.email) into address
  from private.open_links l left join private.accounts a on a.id = l.user_id
  where l.token_hash = hash and l.kind = wanted;
  if not found or wanted = 'first_run' and exists (select from app.organizations) then
    perform private.refuse_link();
  end if;
  return address;
end $$;
grant execute on function private.preview_link to event_sales_gateway;

-- The account is locked before its link, as in every change to it, so that none can deadlock.
create function private.use_link(hash bytea, wanted private.link_kind) returns private.links
language plpgsql as $$
declare
  link private.links;
begin
  perform from private.accounts
  where id = (select user_id from private.links where token_hash = hash) for no key update;
  delete from private.open_links where token_hash = hash and kind = wanted returning * into link;
  if not found then
    perform private.refuse_link();
  end if;
  return link;
end $$;

create function private.offer_first_run(hash bytea) returns boolean
language plpgsql security definer set search_path = '' as $$
begin
  insert into private.links (token_hash, kind, expires_at)
  select hash, 'first_run', now() + interval '7 days'
  where not exists (select from app.organizations);
  return found;
end $$;
grant execute on function private.offer_first_run to event_sales_gateway;

-- Every server process prints a link of its own, and the first organization ends them all.
create function private.complete_first_run(hash bytea, organization json, address text,
  password_hash text, person_name text, tokens private.new_tokens)
returns void language plpgsql security definer set search_path = '' as $$
begin
  perform pg_advisory_xact_lock(hashtextextended('first run', 0));
  perform private.use_link(hash, 'first_run');
  if exists (select from app.organizations) then
    perform private.refuse_link();
  end if;
  delete from private.links where kind = 'first_run';
  perform private.create_organization(organization, address, hash);
  perform private.accept_invitation(hash, password_hash, person_name, tokens);
end $$;
grant execute on function private.complete_first_run to event_sales_gateway;

-- A limit on open links keeps anyone from filling another person's mailbox.
create function private.has_room_for_link(person uuid, wanted private.link_kind) returns boolean
language sql
return (select count(*) < 3 from private.links
  where user_id = person and kind = wanted and expires_at > now());

create function private.offer_reset(address text, hash bytea, by_operator boolean) returns boolean
language plpgsql security definer set search_path = '' as $$
declare
  person uuid;
begin
  select id into person from private.accounts where email = address for no key update;
  insert into private.links (token_hash, kind, user_id, expires_at)
  select hash, 'reset_password', person,
    now() + case when by_operator then interval '24 hours' else interval '1 hour' end
  where person is not null and (by_operator or private.has_room_for_link(person, 'reset_password'));
  return found;
end $$;
grant execute on function private.offer_reset to event_sales_gateway;

create function private.reset_password(hash bytea, new_hash text) returns text
language plpgsql security definer set search_path = '' as $$
declare
  person uuid := (private.use_link(hash, 'reset_password')).user_id;
  address text := (select email from private.accounts where id = person);
begin
  perform private.set_password(person, new_hash, null);
  update app.profiles set push_token = null where user_id = person;
  delete from private.password_failures where email_hash = private.email_hash(address);
  return address;
end $$;
grant execute on function private.reset_password to event_sales_gateway;

create function private.offer_email_change(
  address text, tested_hash text, new_address text, hash bytea)
returns void language plpgsql security definer set search_path = '' as $$
declare
  person uuid := private.lock_account(address, tested_hash);
begin
  if not private.has_room_for_link(person, 'confirm_email') then
    perform app.refuse(429, 'too_many_attempts',
      'Three confirmation links were sent already. Use the last one, or try again in an hour.');
  end if;
  insert into private.links
  values (hash, 'confirm_email', person, new_address, now() + interval '1 hour');
end $$;
grant execute on function private.offer_email_change to event_sales_gateway;

create function app.cancel_email_change() returns void
language sql security definer set search_path = '' as $$
  update private.links set email = null where user_id = (select app.viewer_id())
$$;
grant execute on function app.cancel_email_change to event_sales_member;

create function private.confirm_email(hash bytea, out former_address text, out new_address text)
language plpgsql security definer set search_path = '' as $$
declare
  link private.links := private.use_link(hash, 'confirm_email');
begin
  select email, link.email into former_address, new_address
  from private.accounts where id = link.user_id;
  perform private.set_email(link.user_id, link.email);
end $$;
grant execute on function private.confirm_email to event_sales_gateway;
