export default `
  -- Apart from organisations, whose rows are locked by foreign key checks.
  create table organisation_versions (
    org_id uuid primary key references organisations,
    version bigint not null,
    changed_at timestamptz not null
  );

  create table changes (
    org_id uuid not null,
    scope uuid not null,
    version bigint not null,
    kind text not null,
    record_id uuid not null,
    changed_at timestamptz not null,
    primary key (org_id, scope, version, kind, record_id)
  );
  create index on changes (org_id, version);

  -- outcome and version are null only inside the transaction that inserts the row.
  create table receipts (
    org_id uuid not null,
    member_id uuid not null,
    key text not null,
    fingerprint bytea not null,
    outcome json,
    version bigint,
    created_at timestamptz not null,
    primary key (org_id, member_id, key)
  );

  create table notifications (
    org_id uuid not null,
    member_id uuid not null,
    id uuid not null,
    title text not null,
    body text not null,
    data jsonb not null,
    created_at timestamptz not null,
    read_at timestamptz,
    primary key (org_id, member_id, id),
    foreign key (org_id, member_id) references members
  );
`;
