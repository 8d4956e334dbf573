export default `
  create table column_mappings (
    org_id uuid not null references organisations,
    id uuid not null,
    name text not null,
    mapping jsonb not null,
    updated_at timestamptz not null,
    primary key (org_id, id)
  );

  create table import_batches (
    org_id uuid not null,
    id uuid not null,
    creator_id uuid not null,
    file_name text not null,
    mapping_id uuid,
    headers jsonb not null,
    fingerprint text not null,
    created_at timestamptz not null,
    primary key (org_id, id),
    foreign key (org_id, creator_id) references members,
    foreign key (org_id, mapping_id) references column_mappings
  );
  create index on import_batches (org_id, created_at, id);
  create index on import_batches (org_id, creator_id, created_at, id);
  create index on import_batches (org_id, mapping_id) where mapping_id is not null;

  -- The planned rows that are still pending. Generating a chunk deletes it and inserts its rows into import_rows.
  create table import_chunks (
    org_id uuid not null,
    batch_id uuid not null,
    first_row integer not null,
    assignee_ids uuid[] not null,
    "rows" json not null,
    primary key (org_id, batch_id, first_row),
    foreign key (org_id, batch_id) references import_batches
  );
  -- A chunk is too short-lived to be worth compressing.
  alter table import_chunks alter "rows" set storage external;

  -- Each row has either a task_id or an error_code.
  create table import_rows (
    org_id uuid not null,
    batch_id uuid not null,
    "row" integer not null,
    cells json not null,
    fingerprint text collate "C",
    task_id uuid,
    error_code text,
    error_reason text,
    primary key (org_id, batch_id, "row"),
    foreign key (org_id, batch_id) references import_batches,
    foreign key (org_id, task_id) references tasks
  );
  create index on import_rows (org_id, fingerprint, task_id) where task_id is not null;
`;
