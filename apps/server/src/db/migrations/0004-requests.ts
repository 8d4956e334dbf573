export default `
  create table request_types (
    org_id uuid not null,
    id uuid not null,
    name text not null,
    template_id uuid not null,
    approver_ids uuid[] not null,
    has_amount boolean not null,
    has_date_range boolean not null,
    is_leave boolean not null,
    archived boolean not null,
    primary key (org_id, id),
    foreign key (org_id, template_id) references templates
  );

  create table requests (
    org_id uuid not null,
    id uuid not null,
    type_id uuid not null,
    requester_id uuid not null,
    approver_id uuid check (approver_id <> requester_id),
    template_id uuid not null,
    template_version integer not null,
    amount numeric(12, 2) check (amount > 0),
    currency text not null,
    start_date date,
    end_date date check (end_date >= start_date),
    is_leave boolean not null,
    status text not null,
    comment text,
    created_at timestamptz not null,
    decided_at timestamptz,
    decided_by_id uuid,
    primary key (org_id, id),
    foreign key (org_id, type_id) references request_types,
    foreign key (org_id, requester_id) references members,
    foreign key (org_id, approver_id) references members,
    foreign key (org_id, decided_by_id) references members,
    foreign key (org_id, template_id, template_version) references template_versions
  );
  create index on requests (org_id, created_at, id);
  create index on requests (org_id, created_at, id) where status = 'pending';
  create index on requests (org_id, requester_id, created_at, id);
  create index on requests (org_id, approver_id, created_at, id);
  create index on requests (org_id, decided_at);

  alter table responses add foreign key (org_id, request_id) references requests;
  create index on responses (org_id, request_id) where request_id is not null;

  -- Approved leave. It is apart from requests because more members may read it.
  create table absences (
    org_id uuid not null,
    id uuid not null,
    member_id uuid not null,
    start_date date not null,
    end_date date not null,
    primary key (org_id, id),
    foreign key (org_id, member_id) references members
  );
  create index on absences (org_id, end_date);
`;
