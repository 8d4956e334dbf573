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
  create index on requests using gin (fold_text(amount::text) gin_trgm_ops) with (fastupdate = off);

  alter table responses add foreign key (org_id, request_id) references requests;

  -- Not marked parallel safe: starting workers takes longer than finding a page of matches.
  create function join_text_answers(answers jsonb) returns text language sql immutable
  return (select string_agg(value #>> '{}', E'\\n') from jsonb_each(answers) where jsonb_typeof(value) = 'string');

  create index on responses using gin (fold_text(join_text_answers("values")) gin_trgm_ops)
    with (fastupdate = off) where request_id is not null;
  -- A partial index gives the planner no statistics, without which it would read every match of a common word.
  create statistics responses_text_answers on (fold_text(join_text_answers("values"))) from responses;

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
