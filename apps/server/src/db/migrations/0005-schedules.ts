export default `
  -- tasks.schedule_id has no foreign key to this table, because tasks outlive a deleted schedule.
  create table schedules (
    org_id uuid not null,
    id uuid not null,
    creator_id uuid not null,
    task_draft jsonb not null,
    frequency text not null,
    weekdays integer[] not null,
    month_day integer,
    time text not null,
    timezone text not null,
    start_date date not null,
    end_date date,
    due_offset_minutes integer not null,
    paused boolean not null,
    pause_reason text,
    effective_from timestamptz not null,
    last_run_dates jsonb not null,
    last_run_at timestamptz,
    next_run_at timestamptz,
    created_at timestamptz not null,
    primary key (org_id, id),
    foreign key (org_id, creator_id) references members
  );
  create index on schedules (org_id, creator_id, id);
  create index on schedules (next_run_at) where not paused;
`;
