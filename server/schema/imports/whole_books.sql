-- An import is stored in steps, so whatever money is settled on is refused until its last one.

create function private.require_no_import(organization uuid, event uuid) returns void
language plpgsql stable as $$
begin
  if exists (
    select from app.imports
    where status = 'running' and organization_id = organization and (event is null or event_id = event)
  ) then
    perform app.refuse(409, 'import_running',
      'An import is changing these figures. Try again when it has finished');
  end if;
end $$;

-- For organizers. With no event, it is about all of the organization's books.
create function app.require_whole_books(organization uuid, event uuid) returns void
language plpgsql stable security definer set search_path = '' as $$
begin
  perform app.require_role(organization, 'organizer');
  perform private.require_no_import(organization, event);
end $$;
grant execute on function app.require_whole_books to event_sales_member;

-- The same for an event's files that its promoters export too.
create function app.require_whole_event(event uuid) returns void
language plpgsql stable security definer set search_path = '' as $$
begin
  perform private.require_ticket_manager(event);
  perform private.require_no_import((select organization_id from app.events where id = event), event);
end $$;
grant execute on function app.require_whole_event to event_sales_member;
