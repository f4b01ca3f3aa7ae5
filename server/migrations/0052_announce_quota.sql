create or replace function private.announce_quota(event uuid, membership uuid) returns void
language sql
return private.announce_resync(event, membership::text);
