export default `
-- Which transaction changed an alert: how a server keeps its copy for demand exact.
create table alert_changes (
  alert_id uuid not null,
  changed_in xid8 not null default pg_current_xact_id(),
  logged_at timestamptz not null default now()
);
create index alert_changes_since on alert_changes (changed_in);
create index alert_changes_age on alert_changes (logged_at);

create function record_alert_change() returns trigger language plpgsql as $$
begin
  insert into alert_changes (alert_id) values (coalesce(new.id, old.id));
  return null;
end $$;
create trigger alert_changed after insert or update or delete on alerts
  for each row execute function record_alert_change();

-- Only demand looked alerts up by place.
drop index alerts_origin;
delete from deadlines where kind = 'locate_alerts';
`;
