export default `
  alter table notifications add column digested boolean not null default false;
  create index on notifications (org_id, member_id, created_at) where read_at is null and not digested;

  create table notification_preferences (
    org_id uuid not null,
    member_id uuid not null,
    toggles jsonb not null,
    primary key (org_id, member_id),
    foreign key (org_id, member_id) references members
  );

  -- The tasks that the reminder job has handled. Only that job writes here, so task writes pay nothing for reminders.
  create table reminder_claims (
    org_id uuid not null,
    due_at timestamptz not null,
    task_id uuid not null,
    primary key (org_id, due_at, task_id)
  );
`;
