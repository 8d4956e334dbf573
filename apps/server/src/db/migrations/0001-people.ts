export default `
  create table accounts (
    id uuid primary key,
    email text not null unique,
    created_at timestamptz not null
  );

  create table sign_in_codes (
    id uuid primary key,
    email text not null,
    code_hash bytea not null,
    ip_address text not null,
    attempt_count integer not null default 0,
    used boolean not null default false,
    created_at timestamptz not null,
    expires_at timestamptz not null
  );
  create index on sign_in_codes (email, created_at);
  create index on sign_in_codes (ip_address, created_at);

  create table sessions (
    token_hash bytea primary key,
    account_id uuid not null references accounts,
    expires_at timestamptz not null
  );

  create table organisations (
    id uuid primary key,
    name text not null,
    timezone text not null,
    currency text not null,
    created_at timestamptz not null
  );

  create table members (
    org_id uuid not null references organisations,
    id uuid not null references accounts,
    name text not null,
    email text not null,
    roles text[] not null,
    active boolean not null,
    site_ids uuid[] not null default '{}',
    primary key (org_id, id),
    unique (org_id, email)
  );
  create index on members (id);

  create table invites (
    org_id uuid not null references organisations,
    id uuid not null,
    code text not null,
    email text not null,
    roles text[] not null,
    expires_at timestamptz not null,
    used boolean not null,
    revoked boolean not null,
    primary key (org_id, id)
  );
  create index on invites (code);

  create table sites (
    org_id uuid not null,
    id uuid not null,
    name text not null,
    code text not null,
    timezone text not null,
    lead_id uuid not null,
    primary key (org_id, id),
    foreign key (org_id, lead_id) references members
  );
  create index on sites (org_id, lead_id);
`;
