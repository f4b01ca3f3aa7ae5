-- With statistics from before an organization had many events, a lookup by the whole key could
-- take an index on half of it, and read a row of every event. Now either index finds the one row.
drop index app.tallies_audience_idx, app.event_assignments_membership_id_idx;
create index on app.tallies (audience, event_id);
create index on app.event_assignments (membership_id, event_id);
