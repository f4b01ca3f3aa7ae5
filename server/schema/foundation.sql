-- Requests run as one of two roles that own nothing and cannot bypass row security:
-- the member for a signed-in person, the gateway for sign-in, shops, the operator and timed jobs.
do $$
declare
  weak_role text;
begin
  foreach weak_role in array array['event_sales_member', 'event_sales_gateway'] loop
    -- Roles belong to the cluster, so another database may be creating them right now.
    begin
      if to_regrole(weak_role) is null then
        execute format('create role %I nologin noinherit nobypassrls', weak_role);
      end if;
    exception when duplicate_object or unique_violation then null;
    end;
    begin
      -- PostgreSQL 16 makes a role's creator a member who may not yet switch to it.
      if not pg_has_role(current_user, weak_role,
        case when current_setting('server_version_num')::int >= 160000 then 'set' else 'member' end)
      then
        execute format('grant %I to %I', weak_role, current_user);
      end if;
    exception when unique_violation then null;
    end;
    if exists (select from pg_roles where rolname = weak_role and (rolsuper or rolbypassrls)) then
      raise exception 'The role % must not be able to bypass row security', weak_role;
    end if;
  end loop;
exception when insufficient_privilege then
  raise exception 'The database user may not create or join the request roles. As an administrator, run: '
    'CREATE ROLE event_sales_member; CREATE ROLE event_sales_gateway; '
    'GRANT event_sales_member, event_sales_gateway TO %;', quote_ident(current_user);
end $$;

alter default privileges revoke execute on functions from public;

create schema app;
create schema private;
grant usage on schema app to event_sales_member, event_sales_gateway;
grant usage on schema private to event_sales_gateway;

-- The server turns SQLSTATE ES<status> into a reply with that status.
create function app.refuse(status int, code text, message text, field text default '')
returns void language plpgsql as $$
begin
  raise exception using errcode = 'ES' || status, message = message, hint = code, column = field;
end $$;
grant execute on function app.refuse to event_sales_member, event_sales_gateway;

-- Tells every server process, when the transaction commits, unless it has asked to be quiet.
create function private.announce(message json) returns void language sql
return case when current_setting('app.quiet', true) is distinct from 'on'
  then pg_notify('event_sales', message::text) end;

-- 50 random bits in Crockford's alphabet, which is one half of Base64's and stands in for the other.
-- The overlay drops the UUID's fixed version bits.
create function private.random_code() returns text language sql volatile
return translate(
  left(overlay(encode(uuid_send(gen_random_uuid()), 'base64') placing '' from 9 for 4), 10),
  'ILOUabcdefghijklmnopqrstuvwxyz+/', '0123456789ABCDEFGHJKMNPQRSTVWXYZ');

create function app.check_timezone() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if not exists (select from private.zone_rules where name = new.timezone) then
    perform app.refuse(400, 'invalid_input', 'Choose a time zone such as Europe/Madrid', 'timezone');
  end if;
  return new;
end $$;
